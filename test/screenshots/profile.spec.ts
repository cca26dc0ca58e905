import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { HOUR_MS } from "@/lib/time";
import { test } from "@/test/e2e/support/fixtures";
import { expectTilesDrawn } from "@/test/e2e/support/map";
import {
  disableAirplaneMode,
  enableAirplaneMode,
  getVisibleText,
  openTab,
  pickGalleryPhotos,
  pressButton,
  restartApp,
  setPreviewSetting,
} from "@/test/e2e/support/phone";
import {
  createFriendship,
  requestFriendship,
} from "@/test/support/api/friends";
import { submitObservation } from "@/test/support/api/observations";

import {
  captureScreen,
  enlargeText,
  SMALL_VIEWPORT,
} from "./support/captureScreen";

const LONG_NAME = "Marie-Hélène de La Rochefoucauld-Doudeau";
const NOTIFICATIONS = [
  ["hunt_started", "Claire Martin", "Battue du Bois Joli"],
  ["friend_request", "Yves Bonnet", ""],
  ["hunt_cancelled", null, "Battue aux sangliers"],
  [
    "hunt_invitation",
    LONG_NAME,
    "Grande battue de clôture de la saison, suivie du repas des sociétaires",
  ],
  ["territory_shared", "Luc Perrin", "Combe Noire"],
  [
    "post_commented",
    "Hélène Dubois",
    "Beaucoup de pieds frais à la coulée du ruisseau.",
  ],
  ["group_request", "Paul Girod", "ACCA du Val"],
  ["hunt_invitation_declined", "Anne Favre", "Battue du Bois Joli"],
].map(([kind, displayName, subjectName], index) => ({
  id: randomUUID(),
  kind,
  actor: displayName && {
    id: randomUUID(),
    displayName,
    country: "FR",
    photoKey: null,
  },
  subjectId: randomUUID(),
  subjectName,
  isRead: index > 2,
  createdAt: new Date(Date.now() - index ** 2 * 4 * HOUR_MS).toISOString(),
}));

async function openAndCapture(page: Page, path: string, name: string) {
  await restartApp(page, path);
  await page.getByRole("heading").first().waitFor();
  await captureScreen(page, `profile/${name}`);
}

async function captureLargeText(page: Page, name: string) {
  await enlargeText(page);
  await captureScreen(page, `profile/${name}-large-text`);
}

test("profile, account and About", async ({
  openPhone,
  createUser,
  apiUrl,
}) => {
  const user = await createUser();
  await createFriendship(user, await createUser("Claire Martin"));
  await createFriendship(user, await createUser("Luc Perrin"));
  await requestFriendship(await createUser("Yves Bonnet"), user);
  const page = await openPhone(user);
  await openTab(page, "Profil");
  await captureScreen(page, "profile/profile");
  await pressButton(page, /^Langue/);
  await captureScreen(page, "profile/language-sheet");
  await openAndCapture(page, "/account/edit", "edit");
  await openAndCapture(page, "/about", "about");
  await openAndCapture(page, "/community-rules", "community-rules");
  await openAndCapture(page, "/account", "account");
  await pressButton(page, "Supprimer mon compte");
  await captureScreen(page, "profile/deletion");
  await pressButton(page, "Supprimer définitivement");
  await captureScreen(page, "profile/deletion-dialog");
  await page.route(`${apiUrl}/me`, (route) =>
    route.fulfill({ status: 409, json: { code: "live_hunt_in_progress" } }),
  );
  await pressButton(page.getByRole("dialog"), "Supprimer");
  await captureScreen(page, "profile/deletion-refused");
  await page.unroute(`${apiUrl}/me`);
  await pressButton(page, "Retour");
  await enableAirplaneMode(page);
  await page.getByRole("switch").click();
  await captureScreen(page, "profile/account-offline");
  await openAndCapture(page, "/profile", "profile-offline");
});

test("observations", async ({ openPhone, createUser, apiUrl }) => {
  const user = await createUser();
  await submitObservation(user, {
    category: "disease_or_death",
    description:
      "Chevrette trouvée morte près de la mare, sans blessure visible.",
    createdAt: new Date(Date.now() - 72 * HOUR_MS).toISOString(),
  });
  const page = await openPhone(user, {
    previewSettings: {
      locationPermission: "denied",
      position: { lat: 46.7119, lon: 5.6702, accuracyM: 140 },
    },
  });
  await restartApp(page, "/observations/new");
  await page.getByRole("radio", { name: "Incident" }).click();
  await captureScreen(page, "profile/observation-denied");
  await pressButton(page, "Autoriser la localisation");
  await captureScreen(page, "profile/observation-denied-dialog");
  await setPreviewSetting(page, "locationPermission", "granted");
  await restartApp(page, "/observations/new");
  await page.getByRole("radio", { name: "Dégâts de gibier" }).click();
  await page
    .getByLabel("Description")
    .fill("Prairie retournée sur 30 m le long du bois.");
  await expectTilesDrawn(page);
  await captureScreen(page, "profile/observation-inaccurate");
  await pressButton(page, "Confirmer");
  await pressButton(page, "Ajouter une photo");
  await pickGalleryPhotos(page);
  await page.locator("img[src^='blob:']").waitFor();
  await pressButton(page, "Effacer le brouillon");
  await captureScreen(page, "profile/observation-discard-dialog");
  await pressButton(page, "Garder");
  await enableAirplaneMode(page);
  await captureScreen(page, "profile/observation-offline");
  await pressButton(page, "Envoyer");
  await captureScreen(page, "profile/observations-pending");
  await page.route(`${apiUrl}/media`, (route) =>
    route.fulfill({ status: 422, json: { code: "invalid_image" } }),
  );
  await disableAirplaneMode(page);
  await getVisibleText(page, "Non envoyé").waitFor();
  await captureScreen(page, "profile/observations-failed");
});

for (const resource of ["observations", "notifications"]) {
  test(`${resource} without stored rows`, async ({
    openPhone,
    createUser,
    apiUrl,
  }) => {
    const page = await openPhone(null, {
      previewSettings: { account: (await createUser()).account },
    });
    const url = `${apiUrl}/${resource}`;
    await page.route(url, () => undefined);
    await pressButton(page, /Google/);
    await page.getByRole("tab", { name: "Profil" }).waitFor();
    await openAndCapture(page, `/${resource}`, `${resource}-loading`);
    await page.route(url, (route) => route.fulfill({ status: 500, json: {} }));
    await openAndCapture(page, `/${resource}`, `${resource}-error`);
    await enableAirplaneMode(page);
    await page.unroute(url);
    await pressButton(page, "Réessayer");
    await captureScreen(page, `profile/${resource}-offline`);
    await disableAirplaneMode(page);
    await page
      .getByRole("button", { name: "Réessayer" })
      .waitFor({ state: "hidden" });
    await captureScreen(page, `profile/${resource}-empty`);
  });
}

test("notifications", async ({ openPhone, createUser, apiUrl }) => {
  const page = await openPhone(await createUser());
  await page.route(`${apiUrl}/notifications`, (route) =>
    route.fulfill({ json: NOTIFICATIONS }),
  );
  await openAndCapture(page, "/notifications", "notifications");
});

test("in English on a small phone", async ({
  openPhone,
  createUser,
  apiUrl,
}) => {
  const user = await createUser(LONG_NAME, "CH");
  await submitObservation(user, {
    category: "disease_or_death",
    accuracyM: 1400,
  });
  const page = await openPhone(user, {
    locale: "en-GB",
    viewport: SMALL_VIEWPORT,
  });
  await page.route(`${apiUrl}/notifications`, (route) =>
    route.fulfill({ json: NOTIFICATIONS }),
  );
  await openAndCapture(page, "/profile", "profile-en-320");
  await captureLargeText(page, "profile-en-320");
  await openAndCapture(page, "/account", "account-en-320");
  await openAndCapture(page, "/account/delete", "deletion-en-320");
  await captureLargeText(page, "deletion-en-320");
  await openAndCapture(page, "/notifications", "notifications-en-320");
  await captureLargeText(page, "notifications-en-320");
  await openAndCapture(page, "/observations", "observations-en-320");
  await pressButton(page, "New observation");
  await expectTilesDrawn(page);
  await captureScreen(page, "profile/observation-en-320");
  await captureLargeText(page, "observation-en-320");
});

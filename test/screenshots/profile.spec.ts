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
  captureBothTextSizes,
  captureScreen,
  SMALL_VIEWPORT,
} from "./support/captureScreen";
import { LONG_NAME } from "./support/community";
import { openLink } from "./support/openLink";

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
  await openLink(page, path);
  await page.getByRole("heading").first().waitFor();
  await captureScreen(page, `profile/${name}`);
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
  await page.getByRole("radio", { name: "Français" }).click();
  await openAndCapture(page, "/observations", "observations-empty");
  await openAndCapture(page, "/account/edit", "edit");
  await openAndCapture(page, "/about", "about");
  await openAndCapture(page, "/community-rules", "community-rules");
  await openAndCapture(page, "/account", "account");
  await page.route(`${apiUrl}/me/export`, async (route) => {
    await captureScreen(page, "profile/export-loading");
    await route.fulfill({ status: 500 });
  });
  await pressButton(page, "Exporter mes données");
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "profile/export-error");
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
  await enableAirplaneMode(page);
  await openAndCapture(page, "/account/edit", "edit-offline");
  await openAndCapture(page, "/account/delete", "deletion-offline");
  await openLink(page, "/account");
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
  await openLink(page, "/observations/new");
  await page.getByRole("radio", { name: "Incident" }).click();
  await captureScreen(page, "profile/observation-denied");
  await pressButton(page, "Autoriser la localisation");
  await captureScreen(page, "profile/observation-denied-dialog");
  await setPreviewSetting(page, "locationPermission", "granted");
  await setPreviewSetting(page, "hasGpsSignal", false);
  await restartApp(page, "/observations/new");
  await page.getByRole("radio", { name: "Dégâts de gibier" }).click();
  await captureScreen(page, "profile/observation-searching");
  await setPreviewSetting(page, "hasGpsSignal", true);
  await getVisibleText(page, "GPS imprécis").waitFor();
  await page
    .getByLabel("Description")
    .fill("Prairie retournée sur 30 m le long du bois.");
  await expectTilesDrawn(page);
  await captureScreen(page, "profile/observation-inaccurate");
  await pressButton(page, "Déplacer le repère");
  await expectTilesDrawn(page);
  await captureScreen(page, "profile/observation-pin-picker");
  await page.keyboard.press("Escape");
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

test("notifications", async ({ openPhone, createUser, apiUrl }) => {
  const page = await openPhone(await createUser());
  await pressButton(page, "Notifications");
  await getVisibleText(page, "Rien de nouveau").waitFor();
  await captureScreen(page, "profile/notifications-empty");
  await page.route(`${apiUrl}/notifications`, (route) =>
    route.fulfill({ json: NOTIFICATIONS }),
  );
  await restartApp(page, "/notifications");
  await getVisibleText(page, "Claire Martin").waitFor();
  await captureScreen(page, "profile/notifications");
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
  await restartApp(page, "/notifications");
  await getVisibleText(page, "Claire Martin").waitFor();
  await captureBothTextSizes(page, "profile/notifications-en-320");
  for (const [path, name] of [
    ["/profile", "profile"],
    ["/account", "account"],
    ["/account/delete", "deletion"],
    ["/observations", "observations"],
  ]) {
    await openLink(page, path);
    await captureBothTextSizes(page, `profile/${name}-en-320`);
  }
  await pressButton(page, "New observation");
  await expectTilesDrawn(page);
  await captureBothTextSizes(page, "profile/observation-en-320");
});

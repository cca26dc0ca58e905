import { test } from "@/test/e2e/support/fixtures";
import {
  disableAirplaneMode,
  enableAirplaneMode,
  getVisibleText,
  openTab,
  pickGalleryPhotos,
  pressButton,
} from "@/test/e2e/support/phone";
import { grantModeratorRole } from "@/test/support/api/posts";

import {
  captureScreen,
  enlargeText,
  SMALL_VIEWPORT,
} from "./support/captureScreen";
import { LONG_NAME } from "./support/community";
import { openLink } from "./support/openLink";

test("sign-in and profile setup", async ({ openPhone }) => {
  const page = await openPhone(null);
  await getVisibleText(page, "Continuer avec Google").waitFor();
  await captureScreen(page, "accounts/sign-in");
  await enableAirplaneMode(page);
  await captureScreen(page, "accounts/sign-in-offline");
  await pressButton(page, /Google/);
  await captureScreen(page, "accounts/sign-in-error");
  await disableAirplaneMode(page);
  await pressButton(page, /Google/);
  await captureScreen(page, "accounts/test-login");
  await page.route("**/auth/google", async (route) => {
    await captureScreen(page, "accounts/sign-in-loading");
    await route.continue();
  });
  await pressButton(page, /Nouveau compte/);
  await pressButton(page, "Commencer");
  await captureScreen(page, "accounts/profile-setup-invalid");
  await page.getByLabel("Nom affiché").fill("Mathieu Roche");
  await captureScreen(page, "accounts/profile-setup");
  await pressButton(page, "Choisir une photo de profil");
  await captureScreen(page, "accounts/photo-sheet");
  await pickGalleryPhotos(page);
  await page.locator("img[src^='blob:']").waitFor();
  await captureScreen(page, "accounts/profile-setup-photo");
  await pressButton(page, "Choisir une photo de profil");
  await captureScreen(page, "accounts/photo-sheet-with-photo");
  await pressButton(page, "Retirer la photo");
  await page.setViewportSize(SMALL_VIEWPORT);
  await enlargeText(page);
  await captureScreen(page, "accounts/profile-setup-320-large-text");
});

test("sign-in and profile setup in English on a small phone", async ({
  openPhone,
}) => {
  const page = await openPhone(null, {
    locale: "en-GB",
    viewport: SMALL_VIEWPORT,
  });
  await getVisibleText(page, "Continue with Google").waitFor();
  await captureScreen(page, "accounts/sign-in-en-320");
  await pressButton(page, /Google/);
  await pressButton(page, /Nouveau compte/);
  await page.getByLabel("Display name").fill(LONG_NAME);
  await captureScreen(page, "accounts/profile-setup-en-320");
});

test("expired sign-in", async ({ openPhone, createUser, apiUrl }) => {
  const page = await openPhone(await createUser(), {
    viewport: SMALL_VIEWPORT,
  });
  await page.route(`${apiUrl}/{me,auth/refresh}`, (route) =>
    route.fulfill({ status: 401, json: { code: "invalid_token" } }),
  );
  // The reconnection pulls the profile.
  await enableAirplaneMode(page);
  await getVisibleText(page, /Hors ligne|Pas de réseau/)
    .first()
    .waitFor();
  await disableAirplaneMode(page);
  await getVisibleText(page, /expiré/).waitFor();
  await enlargeText(page);
  await captureScreen(page, "accounts/sign-in-expired-320-large-text");
  await enableAirplaneMode(page);
  await getVisibleText(page, "Il faut du réseau").waitFor();
  await enlargeText(page);
  await captureScreen(page, "accounts/sign-in-expired-offline-320-large-text");
});

test("unsent items", async ({ openPhone, apiUrl }) => {
  const page = await openPhone(null);
  await pressButton(page, /Google/);
  await pressButton(page, /Nouveau compte/);
  await page.getByLabel("Nom affiché").fill("Mathieu Roche");
  await enableAirplaneMode(page);
  await pressButton(page, "Commencer");
  await openTab(page, "Profil");
  await pressButton(page, "Se déconnecter");
  await captureScreen(page, "accounts/sign-out-dialog");
  await pressButton(page, "Rester connecté");
  await pressButton(page, /^Hors ligne/);
  await captureScreen(page, "sync/unsent-items-pending");

  await page.route(`${apiUrl}/me`, (route) =>
    route.fulfill({ status: 422, json: { code: "invalid_input" } }),
  );
  await disableAirplaneMode(page);
  await getVisibleText(page, "Non envoyé").waitFor();
  await captureScreen(page, "sync/unsent-items-failed");
  await pressButton(page, "Retour");
  await openTab(page, "Profil");
  await captureScreen(page, "profile/profile-failed");
  await pressButton(page, /^Envois/);
  await pressButton(page, "Abandonner");
  await captureScreen(page, "sync/discard-dialog");
  await pressButton(page, "Garder");
  await page.unroute(`${apiUrl}/me`);
  await pressButton(page, "Réessayer");
  await getVisibleText(page, "Tout est envoyé").waitFor();
  await captureScreen(page, "sync/unsent-items-empty");
});

test("an unknown link and a render error", async ({
  openPhone,
  createUser,
}) => {
  const user = await createUser();
  await grantModeratorRole(user);
  const page = await openPhone(user);
  await openLink(page, "/unknown-route");
  await getVisibleText(page, "plus disponible").waitFor();
  await captureScreen(page, "navigation/not-found");

  // React and the preview's crash reporter log the render error, which would fail the test.
  page.removeAllListeners("console");
  // FlaggedSubjectCard throws on a subject without its fields.
  await page.route("**/moderation/flags*", (route) =>
    route.fulfill({ json: [{ subjectId: user.id }] }),
  );
  await openLink(page, "/moderation");
  await getVisibleText(page, "rencontré un problème").waitFor();
  await captureScreen(page, "navigation/recovery");
  await page.setViewportSize(SMALL_VIEWPORT);
  await enlargeText(page);
  await captureScreen(page, "navigation/recovery-320-large-text");
});

import { readFileSync } from "node:fs";

import type { Page } from "@playwright/test";
import { strFromU8, unzipSync } from "fflate";

import {
  fetchOwnObservations,
  submitObservation,
} from "@/test/support/api/observations";

import { expect, test } from "./support/fixtures";
import { setMapCamera } from "./support/map";
import {
  disableAirplaneMode,
  enableAirplaneMode,
  getVisibleText,
  openTab,
  pickGalleryPhotos,
  pressButton,
} from "./support/phone";

const PIN_COORDINATE = { lat: 46.7152, lon: 5.6651 };
const EXPECTED_PIN_POSITION = {
  lat: expect.closeTo(PIN_COORDINATE.lat, 5),
  lon: expect.closeTo(PIN_COORDINATE.lon, 5),
  accuracyM: null,
};

async function startObservation(page: Page) {
  await openTab(page, "Profil");
  await pressButton(page, "Mes observations");
  await pressButton(page, "Nouvelle observation");
  await page.getByRole("radio", { name: "Dégâts de gibier" }).click();
}

async function placePin(page: Page) {
  await setMapCamera(page, PIN_COORDINATE, 15);
  await pressButton(page, "Valider la position");
}

async function openAccountScreen(page: Page) {
  await openTab(page, "Profil");
  await pressButton(page, "Compte et confidentialité");
}

test("acceptance 10: with location denied, an observation needs the permission or a manual pin", async ({
  openPhone,
  createUser,
}) => {
  const user = await createUser();
  const page = await openPhone(user, {
    previewSettings: { locationPermission: "denied" },
  });

  await startObservation(page);

  await expect(page.getByRole("button", { name: "Envoyer" })).toBeDisabled();
  await expect(
    page.getByRole("button", { name: "Autoriser la localisation" }),
  ).toBeVisible();

  await pressButton(page, "Placer le repère à la main");
  await placePin(page);
  await pressButton(page, "Envoyer");

  await expect(getVisibleText(page, /^Envoyée$/)).toBeVisible();
  expect(await fetchOwnObservations(user)).toMatchObject([
    EXPECTED_PIN_POSITION,
  ]);
});

test("a pin moved from an inaccurate fix is the stored position", async ({
  openPhone,
  createUser,
}) => {
  const user = await createUser();
  const page = await openPhone(user, {
    previewSettings: { position: { accuracyM: 140 } },
  });
  await startObservation(page);

  await pressButton(page, "Déplacer le repère");
  await placePin(page);
  await pressButton(page, "Envoyer");

  await expect
    .poll(() => fetchOwnObservations(user))
    .toMatchObject([EXPECTED_PIN_POSITION]);
});

test("an observation with a photo is pending offline and sent on reconnection", async ({
  openPhone,
  createUser,
}) => {
  const user = await createUser();
  const page = await openPhone(user);
  await enableAirplaneMode(page);
  await startObservation(page);
  await pressButton(page, "Ajouter une photo");
  await pickGalleryPhotos(page);
  await page.locator("img[src^='blob:']").waitFor();
  await pressButton(page, "Envoyer");
  await expect(getVisibleText(page, /^En attente$/)).toBeVisible();

  await disableAirplaneMode(page);

  await expect
    .poll(() => fetchOwnObservations(user))
    .toMatchObject([{ mediaKey: expect.any(String), accuracyM: 8 }]);
});

test("the data export is a ZIP with the user's observations", async ({
  openPhone,
  createUser,
}) => {
  const user = await createUser();
  await submitObservation(user, { description: "Prairie retournée" });
  const page = await openPhone(user);
  await openAccountScreen(page);

  const download = page.waitForEvent("download");
  await pressButton(page, "Exporter mes données");

  const files = unzipSync(readFileSync(await (await download).path()));
  expect(strFromU8(files["sentinel_observations.geojson"])).toContain(
    "Prairie retournée",
  );
});

test("account deletion revokes the user's tokens and returns to sign-in", async ({
  openPhone,
  createUser,
}) => {
  const user = await createUser();
  const page = await openPhone(user);
  await openAccountScreen(page);

  await pressButton(page, "Supprimer mon compte");
  await pressButton(page, "Supprimer définitivement");
  await pressButton(page.getByRole("dialog"), "Supprimer");

  await expect(getVisibleText(page, "Continuer avec Google")).toBeVisible();
  await expect(user.api.get("/me")).rejects.toMatchObject({ status: 401 });
});

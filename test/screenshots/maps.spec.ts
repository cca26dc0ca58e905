import type { Page } from "@playwright/test";

import { MINUTE_MS } from "@/lib/time";
import { expect, test } from "@/test/e2e/support/fixtures";
import {
  expectTilesDrawn,
  setMapCamera,
  waitUntilMapIdle,
} from "@/test/e2e/support/map";
import {
  enableAirplaneMode,
  getVisibleText,
  openTab,
  pressButton,
  restartApp,
  setPreviewSetting,
} from "@/test/e2e/support/phone";
import {
  buildFeature,
  createDemoTerritory,
  createFeature,
  createTerritory,
} from "@/test/support/api/territories";

import {
  captureScreen,
  enlargeText,
  SMALL_VIEWPORT,
} from "./support/captureScreen";
import { openLink } from "./support/openLink";

const DEMO_CENTER = { lat: 46.7106, lon: 5.6687 };
const LONG_NAME = "Société de chasse de Saint-Laurent-la-Roche";

test.slow();

function buildPoint(lon: number, lat: number, standNumber?: number) {
  return {
    type: "poi",
    category: "stand",
    name: "",
    standNumber,
    geometry: { type: "Point", coordinates: [lon, lat] },
  };
}

async function selectLayer(page: Page, name: string | RegExp) {
  await page.getByRole("radio", { name }).click();
  await waitUntilMapIdle(page);
}

function replaceRasters(page: Page, transformRasters) {
  return page.route("**/map-rasters", async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: transformRasters(await response.json()),
    });
  });
}

test("layer sheet and storage", async ({ openPhone, createUser }) => {
  const user = await createUser();
  const territory = await createDemoTerritory(user);
  await createFeature(user, (await createTerritory(user, LONG_NAME)).id);
  await createTerritory(user, "Val d’Hérens");
  const page = await openPhone(user);
  await page.context().route("**/dev/tiles/satellite/16/**", () => undefined);
  await page.context().route("**/dev/tiles/relief/16/**", (route) =>
    route.fulfill({
      status: 403,
      headers: { "Access-Control-Allow-Origin": "*" },
    }),
  );
  await openTab(page, "Carte");
  await expectTilesDrawn(page);
  await captureScreen(page, "maps/satellite");
  await pressButton(page, "Fond de carte");
  await selectLayer(page, /1:25/);
  await captureScreen(page, "maps/layer-sheet");

  await pressButton(page, /^Télécharger la carte/);
  await expect(getVisibleText(page, /^Téléchargé/)).toBeVisible({
    timeout: 60_000,
  });
  await selectLayer(page, "Satellite");
  await pressButton(page, /^Télécharger la carte/);
  await selectLayer(page, /1:25/);
  await captureScreen(page, "maps/layer-sheet-downloading");
  await pressButton(page, /^Mettre en pause/);
  await selectLayer(page, "Relief");
  await pressButton(page, /^Télécharger la carte/);
  await expect(getVisibleText(page, /^Échec/)).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, "maps/layer-sheet-failed");

  await createFeature(user, territory.id, buildPoint(5.69, 46.72));
  await restartApp(page, "/offline-maps");
  await getVisibleText(page, /à mettre à jour/).waitFor();
  await captureScreen(page, "maps/storage");
  await enableAirplaneMode(page);
  await pressButton(page, /^Reprendre/);
  await captureScreen(page, "maps/storage-offline");
  await pressButton(page, /^Supprimer/);
  await captureScreen(page, "maps/delete-dialog");

  await restartApp(page, "/map");
  await pressButton(page, "Fond de carte");
  await selectLayer(page, "Satellite");
  await pressButton(page, /^Annuler.*Satellite/);
  await captureScreen(page, "maps/layer-sheet-fallback");
  await page.keyboard.press("Escape");
  await captureScreen(page, "maps/offline-fallback");
  await setMapCamera(page, DEMO_CENTER, 10);
  await captureScreen(page, "maps/offline-zoomed-out");
});

test("no Mapbox token", async ({ openPhone, createUser }) => {
  const user = await createUser();
  await createDemoTerritory(user);
  const page = await openPhone(user, {
    previewSettings: { hasMapToken: false },
  });
  await openTab(page, "Carte");
  await getVisibleText(page, "Le Grand Bois").waitFor();
  await captureScreen(page, "maps/no-token");
});

test("limits and a missing cadastre", async ({ openPhone, createUser }) => {
  const user = await createUser();
  const page = await openPhone(user, {
    previewSettings: { locationPermission: "blocked" },
  });
  await openLink(page, "/offline-maps");
  await getVisibleText(page, "Aucune carte hors ligne").waitFor();
  await captureScreen(page, "maps/storage-empty");

  const territory = await createTerritory(user, "Val d’Hérens");
  await pressButton(page, "Ouvrir la carte");
  await expectTilesDrawn(page);
  await pressButton(page, "Autoriser la localisation");
  await captureScreen(page, "maps/location-denied");
  await pressButton(page, "Pas maintenant");
  await setMapCamera(page, DEMO_CENTER, 13);
  await pressButton(page, "Fond de carte");
  await captureScreen(page, "maps/layer-sheet-no-boundary");

  await createFeature(user, territory.id, buildPoint(5.6, 46.6));
  await createFeature(user, territory.id, buildPoint(6, 47));
  await replaceRasters(page, (rasters) =>
    rasters.filter(({ layer }) => layer !== "cadastre"),
  );
  await restartApp(page, "/map");
  await getVisibleText(page, "2 points").waitFor();
  await expectTilesDrawn(page);
  await pressButton(page, "Fond de carte");
  await captureScreen(page, "maps/layer-sheet-too-large");
  await selectLayer(page, "Cadastre");
  await captureScreen(page, "maps/layer-sheet-no-cadastre");
});

test("a cadastre that cannot be downloaded, and no position fix", async ({
  openPhone,
  createUser,
}) => {
  const user = await createUser();
  await createDemoTerritory(user);
  const page = await openPhone(null, {
    previewSettings: { account: user.account },
  });
  await replaceRasters(page, (rasters) =>
    rasters.map((raster) => ({
      ...raster,
      isDownloadable: raster.layer !== "cadastre",
    })),
  );
  await pressButton(page, /Google/);
  await openTab(page, "Carte");
  await pressButton(page, "Fond de carte");
  await selectLayer(page, "Cadastre");
  await getVisibleText(page, /pas téléchargeables/).waitFor();
  await captureScreen(page, "maps/layer-sheet-online-only");
  await page.keyboard.press("Escape");
  await expectTilesDrawn(page);
  await captureScreen(page, "maps/cadastre");

  // The app has already read the permission, so this only stops the simulated fixes.
  await setPreviewSetting(page, "locationPermission", "denied");
  await page.clock.install();
  await pressButton(page, "Centrer sur ma position");
  await page.getByLabel("Recherche de votre position").waitFor();
  await page.clock.fastForward(MINUTE_MS);
  await getVisibleText(page, "Position introuvable").waitFor();
  await captureScreen(page, "maps/location-timeout");
  await pressButton(page, "Fermer");
  await enlargeText(page);
  await captureScreen(page, "maps/map-large-text");
});

test("5,000 points and an inaccurate position", async ({
  openPhone,
  createUser,
}) => {
  const user = await createUser();
  const territory = await createTerritory(user);
  for (let rowIndex = 0; rowIndex < 50; rowIndex++) {
    const features = Array.from({ length: 100 }, (_, columnIndex) =>
      buildFeature(
        buildPoint(
          5.62 + columnIndex * 0.001,
          46.68 + rowIndex * 0.0014,
          columnIndex + 1,
        ),
      ),
    );
    await user.api.post("/features/batch", {
      territoryId: territory.id,
      features,
    });
  }
  const page = await openPhone(user);
  await setPreviewSetting(page, "position", { ...DEMO_CENTER, accuracyM: 90 });
  await openTab(page, "Carte");
  await getVisibleText(page, /5\s000\spoints/).waitFor({ timeout: 60_000 });
  await expectTilesDrawn(page);
  await captureScreen(page, "maps/many-points");
  await setMapCamera(page, DEMO_CENTER, 15.5);
  await captureScreen(page, "maps/many-points-zoomed");
});

test("layer sheet and storage in English on a small phone", async ({
  openPhone,
  createUser,
}) => {
  const user = await createUser();
  await createDemoTerritory(user, LONG_NAME);
  const page = await openPhone(user, {
    viewport: SMALL_VIEWPORT,
    locale: "en-GB",
  });
  await page.context().route("**/dev/tiles/cadastre/16/**", () => undefined);
  await openTab(page, "Map");
  await expectTilesDrawn(page);
  await pressButton(page, "Base map");
  await captureScreen(page, "maps/layer-sheet-small-en");
  await pressButton(page, /^Download all/);
  await page
    .getByRole("progressbar", { name: "Cadastre" })
    .waitFor({ timeout: 60_000 });
  await captureScreen(page, "maps/layer-sheet-downloading-small-en");
  await enlargeText(page);
  await captureScreen(page, "maps/layer-sheet-large-text");
  await restartApp(page, "/offline-maps");
  await getVisibleText(page, /^Downloaded/).waitFor();
  await captureScreen(page, "maps/storage-small-en");
});

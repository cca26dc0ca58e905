import {
  createDemoTerritory,
  shareTerritory,
} from "@/test/support/api/territories";

import { expect, test } from "./support/fixtures";
import {
  expectTilesDrawn,
  getTileCoverage,
  setMapCamera,
  waitUntilMapIdle,
} from "./support/map";
import {
  disableAirplaneMode,
  enableAirplaneMode,
  getVisibleText,
  openTab,
  pressButton,
  restartApp,
} from "./support/phone";

const TILE_URL_PATTERN = "**/dev/tiles/**";
const THIRD_STAND = { lat: 46.709824, lon: 5.668817 };

test("acceptance 6: a viewer cannot edit a shared territory, whose downloaded tiles render offline", async ({
  openPhone,
  createUser,
}) => {
  const [owner, viewer] = await Promise.all([createUser(), createUser()]);
  const territory = await createDemoTerritory(owner);
  await shareTerritory(owner, territory.id, { userId: viewer.id }, "viewer");
  const page = await openPhone(viewer);

  await test.step("the viewer sees the territory and no editing tool", async () => {
    await openTab(page, "Carte");
    await expect(getVisibleText(page, "La Combe")).toBeVisible();
    await expect(
      page.getByRole("button", { name: /^(Limite|Traque|Point)$/ }),
    ).toHaveCount(0);
    await pressButton(page, "Poste 3 · Carrefour");
    const sheet = page.getByRole("dialog");
    await expect(sheet).toContainText("Carrefour");
    await expect(sheet.getByRole("textbox")).toHaveCount(0);
    await expect(
      sheet.getByRole("button", { name: /Modifier|Supprimer|Enregistrer/ }),
    ).toHaveCount(0);
    await page.keyboard.press("Escape");
  });

  await test.step("the server refuses the viewer's edit", async () => {
    const edit = {
      ...territory.features[0],
      territoryId: territory.id,
      name: "Renommée",
      updatedAt: new Date().toISOString(),
    };
    await expect(viewer.api.post("/features", edit)).rejects.toMatchObject({
      status: 403,
    });
  });

  await test.step("the viewer downloads the map", async () => {
    await pressButton(page, "Fond de carte");
    await pressButton(page, /^Télécharger la carte/);
    await expect(getVisibleText(page, /^Téléchargé/)).toBeVisible({
      timeout: 60_000,
    });
  });

  await test.step("after an offline restart, the tiles are drawn at zoom 15 and enlarged at 17.5", async () => {
    await page.context().route(TILE_URL_PATTERN, (route) => route.abort());
    await enableAirplaneMode(page);
    await restartApp(page, "/map");
    await expect(getVisibleText(page, "Disponible hors ligne")).toBeVisible();
    for (const zoom of [15, 17.5]) {
      await setMapCamera(page, THIRD_STAND, zoom);
      await expectTilesDrawn(page);
    }
  });

  await test.step("outside the download, the map is blank", async () => {
    await setMapCamera(page, { ...THIRD_STAND, lon: 6 }, 15);
    expect(await getTileCoverage(page)).toBe(0);
  });
});

test("features are drawn when no tile can be loaded", async ({
  openPhone,
  createUser,
}) => {
  const user = await createUser();
  await createDemoTerritory(user);
  const page = await openPhone(user);
  await page.context().route(TILE_URL_PATTERN, (route) => route.abort());

  await openTab(page, "Carte");

  await expect(getVisibleText(page, "La Combe")).toBeVisible();
  await waitUntilMapIdle(page);
  // The outlines are the only opaque pixels.
  await expect.poll(() => getTileCoverage(page)).toBeGreaterThan(0);
  expect(await getTileCoverage(page)).toBeLessThan(0.1);
});

test("a download and the chosen layer survive a restart", async ({
  openPhone,
  createUser,
}) => {
  const user = await createUser();
  await createDemoTerritory(user);
  const page = await openPhone(user);
  // Requests for the last zoom level never get an answer.
  await page.context().route("**/dev/tiles/*/16/**", () => undefined);
  await openTab(page, "Carte");
  await pressButton(page, "Fond de carte");
  await page.getByRole("radio", { name: "Relief" }).click();
  await pressButton(page, /^Télécharger la carte/);
  await expect(page.getByRole("progressbar", { name: "Relief" })).toBeVisible();
  await expect(getVisibleText(page, "Disponible hors ligne")).toHaveCount(0);

  await enableAirplaneMode(page);
  await page.context().unroute("**/dev/tiles/*/16/**");
  await restartApp(page, "/map");
  await disableAirplaneMode(page);

  await expect(getVisibleText(page, "Disponible hors ligne")).toBeVisible({
    timeout: 60_000,
  });
  await pressButton(page, "Fond de carte");
  await expect(page.getByRole("radio", { name: "Relief" })).toBeChecked();
});

import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { toCoordinate } from "@/lib/geometry/positions";
import {
  createDemoTerritory,
  createTerritory,
  SQUARE,
} from "@/test/support/api/territories";
import type { ApiUser } from "@/test/support/apiUsers";

import { expect, test } from "./support/fixtures";
import { dragOnMap, getMapCamera, setMapCamera, tapMap } from "./support/map";
import {
  disableAirplaneMode,
  enableAirplaneMode,
  getVisibleText,
  openTab,
  pressButton,
  restartApp,
} from "./support/phone";

const CORNERS = SQUARE.coordinates[0].slice(0, -1).map(toCoordinate);
const CENTER = { lat: 46.005, lon: 5.005 };
const SQUARE_AREA_HECTARES = 86.094;

async function drawBoundary(page: Page, vertices: typeof CORNERS) {
  await openTab(page, "Carte");
  await pressButton(page, "Limite");
  await getVisibleText(page, "Nouvelle limite").waitFor();
  await setMapCamera(page, CENTER, 14);
  for (const vertex of vertices) {
    await tapMap(page, vertex);
  }
}

async function fetchFeatures(user: ApiUser, territoryId: string) {
  return (await user.api.get(`/territories/${territoryId}/features`)).data
    .features;
}

test("acceptance 4: a boundary of 2 vertices shows an error and saves nothing", async ({
  openPhone,
  createUser,
}) => {
  const user = await createUser();
  const territory = await createTerritory(user);
  const page = await openPhone(user);

  await drawBoundary(page, CORNERS.slice(0, 2));
  await pressButton(page, "Enregistrer");

  await expect(page.getByRole("alert")).toContainText("au moins 3 points");
  await pressButton(page, "Fermer");
  await pressButton(page, "Abandonner");
  await expect(getVisibleText(page, "Rien de tracé")).toBeVisible();
  expect(await fetchFeatures(user, territory.id)).toEqual([]);
});

test("acceptance 5: a drawn boundary shows its area within 1%", async ({
  openPhone,
  createUser,
}) => {
  const user = await createUser();
  const territory = await createTerritory(user);
  const page = await openPhone(user);

  await drawBoundary(page, CORNERS);
  await pressButton(page, "Enregistrer");

  const areaText = await page
    .getByRole("button", { name: territory.name })
    .getByText(/ha$/)
    .innerText();
  const areaHectares = parseFloat(areaText.replace(",", "."));
  expect(Math.abs(areaHectares / SQUARE_AREA_HECTARES - 1)).toBeLessThan(0.01);
  await expect
    .poll(() => fetchFeatures(user, territory.id))
    .toMatchObject([{ type: "boundary" }]);
});

test("an unfinished drawing survives an offline restart with its moved vertex", async ({
  openPhone,
  createUser,
}) => {
  const user = await createUser();
  const territory = await createTerritory(user);
  const page = await openPhone(user);
  await drawBoundary(page, CORNERS.slice(0, 3));
  await dragOnMap(page, CORNERS[2], CORNERS[3]);

  await enableAirplaneMode(page);
  await restartApp(page, "/map");
  await pressButton(page, "Reprendre le tracé en cours");
  await pressButton(page, "Enregistrer");
  await disableAirplaneMode(page);

  await expect
    .poll(
      async () =>
        (await fetchFeatures(user, territory.id))[0]?.geometry
          .coordinates[0][2],
    )
    .toEqual([
      expect.closeTo(CORNERS[3].lon, 3),
      expect.closeTo(CORNERS[3].lat, 3),
    ]);
});

test("a shared link opens the territory after sign-in", async ({
  openPhone,
  createUser,
}) => {
  const owner = await createUser("Yann Berthet");
  const territory = await createDemoTerritory(owner);
  const ownerPage = await openPhone(owner);
  await restartApp(ownerPage, `/territories/${territory.id}`);
  const download = ownerPage.waitForEvent("download");
  await pressButton(ownerPage, "Créer un lien");
  const [url] = (await readFile(await (await download).path(), "utf8")).match(
    /http\S+/,
  );

  const page = await openPhone(null);
  await page.goto(url);
  await pressButton(page, /Google/);
  await pressButton(page, /Nouveau compte/);
  await page.getByLabel("Nom affiché").fill("Claire Martin");
  await pressButton(page, "Commencer");

  await expect(
    page.getByRole("button", { name: /Le Grand Bois.*Yann Berthet/ }),
  ).toBeVisible();
});

test("the feature list shows a feature of another territory on the map", async ({
  openPhone,
  createUser,
}) => {
  const user = await createUser();
  await createTerritory(user, "Étang des Aulnes");
  const { features } = await createDemoTerritory(user);
  const [lon] = features.find(({ name }) => name === "Souille").geometry
    .coordinates;
  const page = await openPhone(user);

  await openTab(page, "Carte");
  await pressButton(page, /Étang des Aulnes/);
  await pressButton(page, "Gérer les territoires");
  await pressButton(page, /Le Grand Bois/);
  await pressButton(page, /^Éléments/);
  await page.getByRole("searchbox").fill("souille");
  await pressButton(page, "Voir Souille sur la carte");

  await expect
    .poll(async () => (await getMapCamera(page)).center.lon)
    .toBeCloseTo(lon, 4);
});

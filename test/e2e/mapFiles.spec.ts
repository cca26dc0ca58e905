import { readFile } from "node:fs/promises";

import { createDemoTerritory } from "@/test/support/api/territories";
import type { ApiUser } from "@/test/support/apiUsers";
import { createGeoJson, POINT, SQUARE } from "@/test/support/mapFiles";

import { expect, test } from "./support/fixtures";
import { pickMapFile } from "./support/mapFiles";
import {
  disableAirplaneMode,
  enableAirplaneMode,
  getVisibleText,
  pressButton,
  restartApp,
} from "./support/phone";

/** Returns the content of the features of each of `user`'s territories, without ids or timestamps. */
async function fetchFeatureSets(user: ApiUser) {
  const { data: listings } = await user.api.get("/territories");
  return Promise.all<Set<unknown>>(
    listings.map(async ({ territory }) => {
      const { data } = await user.api.get(
        `/territories/${territory.id}/features`,
      );
      return new Set(
        data.features.map(
          ({ id, territoryId, updatedAt, ...content }) => content,
        ),
      );
    }),
  );
}

test("a file imported offline opens on the map and syncs later", async ({
  createUser,
  openPhone,
}) => {
  const user = await createUser();
  const page = await openPhone(user);
  await enableAirplaneMode(page);
  await restartApp(page, "/territories/import");

  await pickMapFile(
    page,
    "Bois.geojson",
    createGeoJson([{ geometry: SQUARE }, { geometry: POINT }]),
  );
  await pressButton(page, "Importer 2 éléments");

  await expect(page).toHaveURL(/\/map/);
  await expect(getVisibleText(page, /85,9\sha/)).toBeVisible();
  await disableAirplaneMode(page);
  await expect
    .poll(async () => (await fetchFeatureSets(user))[0]?.size)
    .toBe(2);
});

test("an exported territory imports back unchanged", async ({
  createUser,
  openPhone,
}) => {
  const user = await createUser();
  const territory = await createDemoTerritory(user);
  const [expectedFeatures] = await fetchFeatureSets(user);
  const page = await openPhone(user);
  await restartApp(page, `/territories/${territory.id}`);

  const downloadEvent = page.waitForEvent("download");
  await pressButton(page, "Exporter");
  await pressButton(page, /Fichier KML/);
  const download = await downloadEvent;
  const bytes = await readFile(await download.path());
  await restartApp(page, "/territories/import");
  await pickMapFile(page, download.suggestedFilename(), bytes);
  await pressButton(page, /Importer \d+ éléments/);

  await expect
    .poll(() => fetchFeatureSets(user))
    .toEqual([expectedFeatures, expectedFeatures]);
});

import { test } from "@/test/e2e/support/fixtures";
import { waitUntilMapIdle } from "@/test/e2e/support/map";
import { pickMapFile } from "@/test/e2e/support/mapFiles";
import { enableAirplaneMode, pressButton } from "@/test/e2e/support/phone";
import { createDemoTerritory } from "@/test/support/api/territories";
import {
  createGeoJson,
  encodeText,
  OPEN_LINE,
  POINT,
  SQUARE,
} from "@/test/support/mapFiles";

import {
  captureScreen,
  enlargeText,
  SMALL_VIEWPORT,
} from "./support/captureScreen";
import { openLink } from "./support/openLink";

const SKIPPED_ITEMS = [
  { name: "Chemin de la Croix", geometry: OPEN_LINE },
  { name: "Ancienne cabane", geometry: null },
];

test("import preview", async ({ createUser, openPhone }) => {
  const user = await createUser();
  const { features } = await createDemoTerritory(user);
  const page = await openPhone(user);
  await openLink(page, "/territories/import");
  await page.getByText("Formats acceptés").waitFor();
  await captureScreen(page, "mapFiles/guide");
  await pickMapFile(
    page,
    "Bois de Freyr.geojson",
    createGeoJson([...features, ...SKIPPED_ITEMS]),
  );
  await captureScreen(page, "mapFiles/preview");
  await page.getByRole("radio", { name: /existant/ }).click();
  await captureScreen(page, "mapFiles/territory-picker");
  await page.getByRole("radio", { name: /Le Grand Bois/ }).click();
  await pressButton(page, /La Combe/);
  await captureScreen(page, "mapFiles/area-choice");
  await pressButton(page, "Ne pas importer");
  await captureScreen(page, "mapFiles/preview-excluded");
  await pressButton(page, /Tout modifier\s: Points/);
  await captureScreen(page, "mapFiles/point-choice");
  await page.keyboard.press("Escape");
  await page.getByRole("dialog").waitFor({ state: "hidden" });
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, "mapFiles/preview-skipped");
  await enableAirplaneMode(page);
  await captureScreen(page, "mapFiles/preview-offline");
  await pressButton(page, /Importer \d+/);
  await waitUntilMapIdle(page);
  await captureScreen(page, "mapFiles/imported-offline");
});

test("import failures", async ({ createUser, openPhone }) => {
  const user = await createUser();
  const territory = await createDemoTerritory(user);
  const page = await openPhone(user);
  await openLink(page, `/territories/import?territoryId=${territory.id}`);
  await pickMapFile(page, "Bois.gpx", encodeText("<gpx><trk>"));
  await captureScreen(page, "mapFiles/malformed-file");
  await pickMapFile(
    page,
    "Bois.geojson",
    createGeoJson([{ geometry: POINT }], "EPSG:27572"),
  );
  await captureScreen(page, "mapFiles/unknown-crs");
  await pickMapFile(
    page,
    "Relevés.geojson",
    createGeoJson(Array(5000).fill({ geometry: POINT })),
  );
  await pressButton(page, /Importer \d+/);
  await captureScreen(page, "mapFiles/territory-full");
  await pickMapFile(
    page,
    "Sortie du 9 janvier.geojson",
    createGeoJson(SKIPPED_ITEMS),
  );
  await captureScreen(page, "mapFiles/nothing-importable");
});

test("reading a file", async ({ createUser, openPhone }) => {
  const page = await openPhone(await createUser());
  await openLink(page, "/territories/import");
  await page.evaluate(() => {
    File.prototype.arrayBuffer = () => new Promise(() => undefined);
  });
  await pickMapFile(page, "Bois.gpx", encodeText("<gpx/>"));
  await captureScreen(page, "mapFiles/reading");
});

test("import in English on a small phone", async ({
  createUser,
  openPhone,
}) => {
  const page = await openPhone(await createUser(), {
    locale: "en-GB",
    viewport: SMALL_VIEWPORT,
  });
  await openLink(page, "/territories/import");
  await page.getByText("Accepted formats").waitFor();
  await captureScreen(page, "mapFiles/guide-en-320");
  const name =
    "Association communale de chasse agréée de Saint-Remy-en-Bouzemont-Saint-Genest-et-Isson";
  await pickMapFile(
    page,
    `${name}.geojson`,
    createGeoJson([
      { name, geometry: SQUARE },
      { name: "Poste 128", geometry: POINT },
      { geometry: POINT },
      ...SKIPPED_ITEMS,
    ]),
  );
  await captureScreen(page, "mapFiles/preview-en-320");
  await page.getByText("Poste 128").scrollIntoViewIfNeeded();
  await captureScreen(page, "mapFiles/rows-en-320");
  await pressButton(page, /Poste 128/);
  await captureScreen(page, "mapFiles/point-choice-en-320");
  await page.keyboard.press("Escape");
  await enlargeText(page);
  await captureScreen(page, "mapFiles/rows-large-text");
});

test("export sheet", async ({ createUser, openPhone }) => {
  const user = await createUser();
  const territory = await createDemoTerritory(user);
  const page = await openPhone(user);
  await openLink(page, `/territories/${territory.id}`);
  await pressButton(page, "Exporter");
  await captureScreen(page, "mapFiles/export-sheet");
});

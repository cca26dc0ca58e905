import { screen } from "expo-router/testing-library";

import { getFeatureSummaries } from "@/services/database/queries/featureSummaries";
import { getTerritories } from "@/services/database/queries/territories";
import { saveFeatures } from "@/services/operations/features";
import { createTerritory } from "@/services/operations/territories";
import {
  createGeoJson,
  OPEN_LINE,
  POINT,
  SQUARE,
} from "@/test/support/mapFiles";
import { createSignedInPhone, type Phone } from "@/test/support/phone";
import { pressButton, pressElement, renderApp } from "@/test/support/renderApp";

const AREA_ITEM = { name: "La Combe", geometry: SQUARE };
const POINT_ITEM = { name: "Chêne", geometry: POINT };

async function pickFile(phone: Phone, bytes: Uint8Array, query = "") {
  phone.adapters.documentPicker.setDocument("Grand_Bois.geojson", bytes);
  await renderApp(phone, `/territories/import${query}`);
  await pressButton("Choisir un fichier");
}

async function openPreview(items: Record<string, unknown>[]) {
  const phone = await createSignedInPhone();
  await pickFile(phone, createGeoJson(items));
  return phone;
}

function selectOption(name: string) {
  return pressElement(screen.getByRole("radio", { name }));
}

function getStoredTerritories({ session: { database } }: Phone) {
  return getTerritories(database).map(({ id, name }) => ({
    name,
    features: getFeatureSummaries(database, id),
  }));
}

test("an import creates a territory named after the file", async () => {
  const phone = await openPreview([AREA_ITEM]);

  await pressButton("Importer 1 élément");

  expect(getStoredTerritories(phone)).toMatchObject([
    { name: "Grand Bois", features: [{ name: "La Combe" }] },
  ]);
});

test("an import opened with a territoryId adds to that territory", async () => {
  const phone = await createSignedInPhone();
  const territoryId = createTerritory(phone.session, "Les Aulnes");
  await pickFile(
    phone,
    createGeoJson([AREA_ITEM]),
    `?territoryId=${territoryId}`,
  );

  await pressButton("Importer 1 élément");

  expect(getStoredTerritories(phone)).toMatchObject([
    { name: "Les Aulnes", features: [{ name: "La Combe" }] },
  ]);
});

test("an area is saved with the selected type", async () => {
  const phone = await openPreview([AREA_ITEM]);
  await pressButton(/La Combe/);
  await selectOption("Traque");

  await pressButton("Importer 1 élément");

  expect(getStoredTerritories(phone)[0].features).toMatchObject([
    { type: "drive" },
  ]);
});

test("an excluded item is not saved", async () => {
  const phone = await openPreview([AREA_ITEM, POINT_ITEM]);
  await pressButton(/La Combe/);
  await pressButton("Ne pas importer");

  await pressButton("Importer 1 élément");

  expect(getStoredTerritories(phone)[0].features).toMatchObject([
    { name: "Chêne" },
  ]);
});

test("all points can become stands, numbered from their names", async () => {
  const phone = await openPreview([
    { name: "001", geometry: POINT },
    { name: "002", geometry: POINT },
  ]);
  await pressButton(/Tout modifier/);
  await selectOption("Poste");

  await pressButton("Importer 2 éléments");

  expect(getStoredTerritories(phone)[0].features).toMatchObject([
    { standNumber: 1 },
    { standNumber: 2 },
  ]);
});

test("items that the territory already has can be excluded", async () => {
  const phone = await createSignedInPhone();
  const territoryId = createTerritory(phone.session, "Les Aulnes");
  saveFeatures(phone.session, territoryId, [
    { ...AREA_ITEM, type: "boundary" },
  ]);
  await pickFile(
    phone,
    createGeoJson([AREA_ITEM, POINT_ITEM]),
    `?territoryId=${territoryId}`,
  );
  await pressButton("Écarter le doublon");

  await pressButton("Importer 1 élément");

  expect(getStoredTerritories(phone)[0].features).toMatchObject([
    { name: "La Combe" },
    { name: "Chêne" },
  ]);
});

test("a skipped item shows its name and reason", async () => {
  await openPreview([{ name: "Sentier", geometry: OPEN_LINE }]);

  expect(screen.getByText("Sentier")).toBeOnTheScreen();
  expect(
    screen.getByText(/ne revient pas à son point de départ/),
  ).toBeOnTheScreen();
});

test("an unknown projection is refused by name", async () => {
  await pickFile(
    await createSignedInPhone(),
    createGeoJson([AREA_ITEM], "EPSG:27572"),
  );

  expect(screen.getByText(/La projection EPSG:27572/)).toBeVisible();
});

test("cancelling the system picker keeps the preview", async () => {
  const phone = await openPreview([AREA_ITEM]);
  phone.adapters.documentPicker.document = null;

  await pressButton("Choisir un autre fichier");

  expect(screen.getByText("La Combe")).toBeOnTheScreen();
});

test("an import into a full territory names the limit", async () => {
  const phone = await createSignedInPhone();
  await phone.setConnected(false);
  const territoryId = createTerritory(phone.session, "Les Aulnes");
  saveFeatures(
    phone.session,
    territoryId,
    Array(5000).fill({ ...POINT_ITEM, type: "poi" }),
  );
  await pickFile(
    phone,
    createGeoJson([AREA_ITEM]),
    `?territoryId=${territoryId}`,
  );

  await pressButton("Importer 1 élément");

  expect(screen.getByText(/ne peut pas dépasser 5\s000/)).toBeVisible();
});

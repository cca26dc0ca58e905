import { MAX_MAP_FILE_BYTE_COUNT } from "@/lib/mapFiles/errors";
import { parseMapFile } from "@/lib/mapFiles/parseMapFile";
import {
  getTerritories,
  updateTerritory,
} from "@/services/database/queries/territories";
import {
  exportTerritory,
  importFeatures,
  readMapFile,
} from "@/services/operations/mapFiles";
import { createGeoJson, POINT, SQUARE } from "@/test/support/mapFiles";
import { createSignedInPhone } from "@/test/support/phone";

const NEW_TERRITORY = { newTerritoryName: "Le Grand Bois" };
const { features: FEATURES } = parseMapFile(
  "map.geojson",
  createGeoJson([
    { name: "Limite", geometry: SQUARE },
    { name: "Poste 4", geometry: POINT },
  ]),
);

function createOversizedDocument() {
  return {
    fileName: "map.kml",
    byteCount: MAX_MAP_FILE_BYTE_COUNT + 1,
    readBytes: jest.fn(),
    deleteCopy: jest.fn(),
  };
}

test("readMapFile refuses an oversized file without reading it", async () => {
  const document = createOversizedDocument();

  await expect(readMapFile(document)).rejects.toMatchObject({
    code: "file_too_large",
  });

  expect(document.readBytes).not.toHaveBeenCalled();
});

test("readMapFile deletes the copy of a refused file", async () => {
  const document = createOversizedDocument();

  await expect(readMapFile(document)).rejects.toThrow();

  expect(document.deleteCopy).toHaveBeenCalled();
});

test("features imported offline reach the server after reconnection", async () => {
  const phone = await createSignedInPhone();
  await phone.setConnected(false);
  importFeatures(phone.session, NEW_TERRITORY, FEATURES);

  await phone.setConnected(true);

  expect([...phone.server.getTable("features").values()]).toMatchObject([
    { type: "boundary", geometry: SQUARE },
    { category: "stand", standNumber: 4 },
  ]);
});

test("importFeatures creates no territory when the features are refused", async () => {
  const { session } = await createSignedInPhone();

  expect(() =>
    importFeatures(session, NEW_TERRITORY, Array(5001).fill(FEATURES[1])),
  ).toThrow();

  expect(getTerritories(session.database)).toEqual([]);
});

test("exportTerritory refuses a guest", async () => {
  const { session } = await createSignedInPhone();
  const territoryId = importFeatures(session, NEW_TERRITORY, FEATURES);
  updateTerritory(session.database, territoryId, { role: "guest" });

  await expect(
    exportTerritory(session, territoryId, "kml"),
  ).rejects.toMatchObject({ code: "export_forbidden" });
});

import { findFeature } from "@/services/database/queries/features";
import { getMapFeatures } from "@/services/database/queries/mapFeatures";
import { createFeature } from "@/services/operations/features";
import { createTerritory } from "@/services/operations/territories";
import { SQUARE } from "@/test/support/api/territories";
import { createSignedInPhone } from "@/test/support/phone";

test.each([
  { type: "boundary", name: 'Lot "A", 50 %s \\ 🐗', geometry: SQUARE },
  { type: "drive", name: "La Combe", geometry: SQUARE },
  {
    type: "poi",
    name: "Le gros chêne",
    category: "stand",
    standNumber: 3,
    geometry: {
      type: "Point",
      coordinates: [5.670212345678901, 46.71191234567891],
    },
  },
])("a $type on the map has the values of its stored row", async (input) => {
  const { session } = await createSignedInPhone();
  const territoryId = createTerritory(session, "Le Grand Bois");
  const featureId = createFeature(session, territoryId, input);

  expect([findFeature(session.database, featureId)]).toMatchObject(
    getMapFeatures(session.database, territoryId),
  );
});

test("an empty territory has no map features", async () => {
  const { session } = await createSignedInPhone();
  const territoryId = createTerritory(session, "Le Grand Bois");

  expect(getMapFeatures(session.database, territoryId)).toEqual([]);
});

test("map features are ordered by type, then by id", async () => {
  const { session } = await createSignedInPhone();
  const territoryId = createTerritory(session, "Le Grand Bois");
  const createArea = (type) =>
    createFeature(session, territoryId, { type, name: "", geometry: SQUARE });
  const driveIds = ["drive", "drive", "drive"].map(createArea);
  const boundaryId = createArea("boundary");

  const features = getMapFeatures(session.database, territoryId);

  expect(features.map(({ id }) => id)).toEqual([
    boundaryId,
    ...driveIds.sort(),
  ]);
});

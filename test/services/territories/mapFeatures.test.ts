import {
  findFeature,
  getMapFeatures,
} from "@/services/database/queries/features";
import { createFeature } from "@/services/operations/features";
import { createTerritory } from "@/services/operations/territories";
import { SQUARE } from "@/test/support/api/territories";
import { createSignedInPhone } from "@/test/support/phone";

test.each([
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

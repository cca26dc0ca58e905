import { findFeature } from "@/services/database/queries/features";
import { getFeatureSummaries } from "@/services/database/queries/featureSummaries";
import { createFeature } from "@/services/operations/features";
import { createTerritory } from "@/services/operations/territories";
import { SQUARE } from "@/test/support/api/territories";
import { advanceTime, createSignedInPhone } from "@/test/support/phone";

const POINT = {
  type: "poi",
  geometry: { type: "Point", coordinates: [5.67, 46.71] },
};

test.each([true, false])(
  "a summary has the values of its stored row, with isOnServer=%s",
  async (isOnServer) => {
    const phone = await createSignedInPhone();
    const { session } = phone;
    await phone.setConnected(isOnServer);
    const territoryId = createTerritory(session, "Le Grand Bois");
    const featureId = createFeature(session, territoryId, {
      ...POINT,
      name: "Le gros chêne",
      category: "stand",
      standNumber: 3,
      notes: 'Échelle "neuve"\nAccès nord',
    });
    await advanceTime();

    const [summary] = getFeatureSummaries(session.database, territoryId);

    expect(summary.isOnServer).toBe(isOnServer);
    expect(findFeature(session.database, featureId)).toMatchObject(summary);
  },
);

test("summaries list boundaries, drives, stands by number, then other points", async () => {
  const { session } = await createSignedInPhone();
  const territoryId = createTerritory(session, "Le Grand Bois");
  const expectedFeatures = [
    { type: "boundary", name: "Limite", geometry: SQUARE },
    { type: "drive", name: "La Combe", geometry: SQUARE },
    { ...POINT, name: "Sapin", category: "stand", standNumber: 2 },
    { ...POINT, name: "Chêne", category: "stand", standNumber: 10 },
    { ...POINT, name: "Affût", category: "hide" },
  ];
  for (const input of expectedFeatures.toReversed()) {
    createFeature(session, territoryId, input);
  }

  const summaries = getFeatureSummaries(session.database, territoryId);

  expect(summaries.map(({ name }) => name)).toEqual(
    expectedFeatures.map(({ name }) => name),
  );
});

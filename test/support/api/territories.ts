import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import type { Polygon } from "geojson";

import type { ApiUser } from "@/test/support/apiUsers";

/** 86.094 ha on WGS84. */
export const SQUARE: Polygon = {
  type: "Polygon",
  coordinates: [
    [
      [5, 46],
      [5.01, 46],
      [5.01, 46.01],
      [5, 46.01],
      [5, 46],
    ],
  ],
};

export async function createTerritory(user: ApiUser, name = "Le Grand Bois") {
  return (await user.api.post("/territories", { id: randomUUID(), name })).data;
}

export function buildFeature(overrides = {}) {
  return {
    id: randomUUID(),
    type: "boundary",
    name: "Limite",
    geometry: SQUARE,
    updatedAt: new Date().toISOString(),
    ...overrides,
  };
}

export async function createFeature(
  user: ApiUser,
  territoryId: string,
  overrides = {},
) {
  return (
    await user.api.post(
      "/features",
      buildFeature({ territoryId, ...overrides }),
    )
  ).data;
}

/** Creates the territory that matches the demo tiles: a boundary of 268.78 ha, drives, stands and other points. */
export async function createDemoTerritory(user: ApiUser, name?: string) {
  const territory = await createTerritory(user, name);
  const collection = JSON.parse(
    readFileSync("server/dev/artwork/demo-territory.geojson", "utf8"),
  );
  const features = collection.features.map(({ properties, geometry }) =>
    buildFeature({ ...properties, geometry }),
  );
  await user.api.post("/features/batch", {
    territoryId: territory.id,
    features,
  });
  return { ...territory, features };
}

export function shareTerritory(
  owner: ApiUser,
  territoryId: string,
  recipient: { userId: string } | { groupId: string },
  role: "viewer" | "editor" = "viewer",
) {
  return owner.api.post(`/territories/${territoryId}/shares`, {
    ...recipient,
    role,
  });
}

export async function createTerritoryLink(
  owner: ApiUser,
  territoryId: string,
  overrides = {},
) {
  return (
    await owner.api.post(`/territories/${territoryId}/link`, {
      id: randomUUID(),
      ...overrides,
    })
  ).data;
}

import { createGroup } from "@/test/support/api/groups";
import { createAcceptedHuntDay } from "@/test/support/api/hunts";
import {
  createDemoTerritory,
  createFeature,
  createTerritory,
  shareTerritory,
} from "@/test/support/api/territories";
import type { ApiUser } from "@/test/support/apiUsers";

export const LONG_NAME = "Forêt domaniale de Saint-Hubert-les-Bois";

function createWavyRing(lon: number, radius: number, vertexCount: number) {
  return Array.from({ length: vertexCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    const distance = radius * (1 + 0.15 * Math.sin(5 * angle));
    return [
      lon + 1.4 * distance * Math.cos(angle),
      47 + distance * Math.sin(angle),
    ];
  });
}

/** Two parts and a hole, with 9,000 vertices. */
export async function createComplexTerritory(owner: ApiUser, name: string) {
  const territory = await createTerritory(owner, name);
  const coordinates = [
    [createWavyRing(5, 0.01, 8000), createWavyRing(5, 0.003, 500)],
    [createWavyRing(5.025, 0.004, 500)],
  ];
  await createFeature(owner, territory.id, {
    name,
    geometry: { type: "MultiPolygon", coordinates },
  });
  return territory;
}

export async function createClubTerritories(
  createUser: (name?: string) => Promise<ApiUser>,
) {
  const user = await createUser();
  const yann = await createUser("Yann Berthet");
  const claire = await createUser("Marie-Hélène de La Rochefoucauld-Doudeau");
  const territory = await createDemoTerritory(user);
  await shareTerritory(user, territory.id, { userId: yann.id }, "editor");
  await shareTerritory(user, territory.id, { userId: claire.id });
  await createGroup(user, { name: "ACCA de Saint-Hubert" });
  await createTerritory(user, "Étang des Aulnes");
  const sharedTerritory = await createDemoTerritory(yann, "Crêt de la Dôle");
  await shareTerritory(yann, sharedTerritory.id, { userId: user.id });
  await createFeature(yann, sharedTerritory.id, {
    ...sharedTerritory.features[3],
    notes: "Accès par le layon nord. Tir interdit vers la route.",
    updatedAt: new Date().toISOString(),
  });
  const { id: territoryId } = await createComplexTerritory(claire, LONG_NAME);
  await createAcceptedHuntDay(claire, [user], { territoryId });
  return { user, territory };
}

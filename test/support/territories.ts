import { createFeature } from "@/services/operations/features";
import { createTerritory } from "@/services/operations/territories";
import type { Session } from "@/services/session";

import { SQUARE } from "./api/territories";

/** Creates a territory whose boundary is SQUARE through the app's operations, and returns its id. */
export function createLocalTerritory(session: Session) {
  const territoryId = createTerritory(session, "Le Grand Bois");
  createFeature(session, territoryId, {
    type: "boundary",
    name: "",
    geometry: SQUARE,
  });
  return territoryId;
}

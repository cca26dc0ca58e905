import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { getBoundsCenter } from "@/lib/geometry/bounds";
import type { Coordinate } from "@/lib/geometry/types";
import type { Database } from "@/services/database/database";
import { getLargestFeatures } from "@/services/database/queries/features";
import type { HuntDay } from "@/services/database/schema/hunts";

function findTerritoryCenter(
  database: Database,
  territoryId: string | null,
): Coordinate | null {
  const features = territoryId
    ? getLargestFeatures(database, territoryId, 1)
    : [];
  return features.length > 0 ? getBoundsCenter(features[0]) : null;
}

/** Returns null if the hunt day has no territory, or if this phone has none of its features. */
export function useHuntLocation({ territoryId }: HuntDay): Coordinate | null {
  return useDatabaseQuery(findTerritoryCenter, territoryId);
}

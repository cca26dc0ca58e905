import { router } from "expo-router";

import type { FeatureType } from "./territories";

export interface DrawingTarget {
  territoryId: string;
  type: FeatureType;
  /** Absent for a new feature. */
  featureId?: string;
}

/** Closes the screens above the tabs and shows `territoryId` in the Map tab, framed on `featureId` if given. */
export function openTerritoryMap(
  territoryId: string,
  featureId?: string,
): void {
  router.dismissTo({ pathname: "/map", params: { territoryId, featureId } });
}

export function openDrawing(target: DrawingTarget): void {
  router.push({
    pathname: "/territories/[territoryId]/draw",
    params: { ...target },
  });
}

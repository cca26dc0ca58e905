import { getBoundsAreaHectares, padBounds } from "@/lib/geometry/bounds";
import type { Bounds } from "@/lib/geometry/types";

import { containsBounds } from "./boundsRelations";
import type { ZoomRange } from "./tiles";

export const OFFLINE_ZOOM_RANGE: ZoomRange = { minZoom: 12, maxZoom: 16 };
export const MAX_OFFLINE_AREA_HECTARES = 50_000;

const MARGIN_M = 500;
// Less than MARGIN_M, so that a small correction of the boundary needs no new download.
const MIN_MARGIN_M = 100;

export function isWithinOfflineLimit(bounds: Bounds): boolean {
  return getBoundsAreaHectares(bounds) <= MAX_OFFLINE_AREA_HECTARES;
}

/** Returns the bounds that a download of `bounds` saves. */
export function getRegionBounds(bounds: Bounds): Bounds {
  return padBounds(bounds, MARGIN_M);
}

export function coversTerritory(
  regionBounds: Bounds,
  territoryBounds: Bounds,
): boolean {
  return containsBounds(regionBounds, padBounds(territoryBounds, MIN_MARGIN_M));
}

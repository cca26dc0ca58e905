import { getBoundsAreaHectares, padBounds } from "@/lib/geometry/bounds";
import type { Bounds } from "@/lib/geometry/types";

import { containsBounds } from "./boundsRelations";
import { getFramingCamera } from "./camera";
import type { ZoomRange } from "./tiles";

export const MAX_OFFLINE_AREA_HECTARES = 50_000;

const MIN_ZOOM = 12;
const MAX_ZOOM = 16;
// The size of the map inside its padding on the smallest phones, in points.
const OVERVIEW_SIZE = { width: 256, height: 256 };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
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

/** Returns MIN_ZOOM to MAX_ZOOM, extended down to the zoom that shows the whole of a large region. */
export function getOfflineZoomRange(regionBounds: Bounds): ZoomRange {
  const { zoom } = getFramingCamera(regionBounds, OVERVIEW_SIZE, NO_PADDING);
  return { minZoom: Math.min(Math.floor(zoom), MIN_ZOOM), maxZoom: MAX_ZOOM };
}

export function coversTerritory(
  regionBounds: Bounds,
  territoryBounds: Bounds,
): boolean {
  return containsBounds(regionBounds, padBounds(territoryBounds, MIN_MARGIN_M));
}

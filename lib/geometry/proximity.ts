import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import { circle } from "@turf/circle";

import { toPosition } from "./positions";
import type { Coordinate, FeatureGeometry } from "./types";

const SAMPLE_COUNT = 16;

/** Tests `coordinate` and SAMPLE_COUNT points at `distanceM` around it, so it can miss an area narrower than that. */
export function isNearArea(
  coordinate: Coordinate,
  area: FeatureGeometry,
  distanceM: number,
): boolean {
  if (area.type === "Point") {
    return false;
  }
  const center = toPosition(coordinate);
  const [ring] = circle(center, distanceM, {
    units: "meters",
    steps: SAMPLE_COUNT,
  }).geometry.coordinates;
  return [center, ...ring].some((position) =>
    booleanPointInPolygon(position, area),
  );
}

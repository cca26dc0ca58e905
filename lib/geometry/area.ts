import { area } from "@turf/area";
import { distance } from "@turf/distance";

import { getOverlapFraction } from "./overlap";
import { getPolygons } from "./positions";
import type { FeatureGeometry } from "./types";

const SQUARE_METRES_PER_HECTARE = 10_000;

/** Returns the geodesic area without the holes; 0 for a point. Overlapping parts count once. Rings must be closed. */
export function getAreaHectares(geometry: FeatureGeometry): number {
  const overlapFraction =
    geometry.type === "MultiPolygon" ? getOverlapFraction(geometry) : 0;
  return (area(geometry) * (1 - overlapFraction)) / SQUARE_METRES_PER_HECTARE;
}

/** Returns the total length of the outer rings; 0 for a point. Rings must be closed. */
export function getPerimeterM(geometry: FeatureGeometry): number {
  let perimeterM = 0;
  for (const [outerRing] of getPolygons(geometry)) {
    for (let index = 1; index < outerRing.length; index++) {
      perimeterM += distance(outerRing[index - 1], outerRing[index], {
        units: "meters",
      });
    }
  }
  return perimeterM;
}

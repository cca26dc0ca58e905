import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import type { Position } from "geojson";

import { closeRing, getPolygons } from "./positions";
import type { FeatureGeometry } from "./types";

export function isInsideRing(
  position: Position,
  vertices: Position[],
  { ignoreBoundary = false } = {},
): boolean {
  return booleanPointInPolygon(
    position,
    { type: "Polygon", coordinates: [closeRing(vertices)] },
    { ignoreBoundary },
  );
}

/** Returns the first outside vertex of each hole that leaves its part. Such a hole would falsify the area. */
export function findOutsideHoleVertices(geometry: FeatureGeometry): Position[] {
  return getPolygons(geometry)
    .flatMap(([outerRing, ...holes]) =>
      holes.map((hole) =>
        hole.find((vertex) => !isInsideRing(vertex, outerRing)),
      ),
    )
    .filter((vertex) => vertex !== undefined);
}

function groupRingsIntoParts(rings: Position[][]): Position[][][] {
  const parts: Position[][][] = [];
  for (const ring of rings) {
    const enclosingPart = parts.find(([outerRing]) =>
      ring.some((vertex) =>
        isInsideRing(vertex, outerRing, { ignoreBoundary: true }),
      ),
    );
    if (enclosingPart) {
      enclosingPart.push(ring);
    } else {
      parts.push([ring]);
    }
  }
  return parts;
}

/** Makes a part of each hole that has no vertex inside its outer ring: some files list every part in one polygon. */
export function separateDisjointRings(
  geometry: FeatureGeometry,
): FeatureGeometry {
  const polygons = getPolygons(geometry);
  const parts = polygons.flatMap(groupRingsIntoParts);
  return parts.length > polygons.length
    ? { type: "MultiPolygon", coordinates: parts }
    : geometry;
}

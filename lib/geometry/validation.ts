import type { Position } from "geojson";

import { findRingCrossings } from "./crossings";
import { closeRing, getPolygons, isSamePosition } from "./positions";
import type { FeatureGeometry } from "./types";

export const MIN_RING_VERTEX_COUNT = 3;
export const MAX_VERTEX_COUNT = 10_000;
// About 10 cm²: above the rounding error of collinear vertices.
const MIN_RING_AREA_SQUARE_DEGREES = 1e-13;

export type InvalidGeometryReason =
  | "invalid_coordinates"
  | "too_few_vertices"
  | "too_many_vertices"
  | "self_intersection"
  | "zero_area";

export type GeometryValidation =
  | { isValid: true; geometry: FeatureGeometry }
  | { isValid: false; reason: InvalidGeometryReason; crossings: Position[] };

function isWgs84Position(position: Position): boolean {
  return Math.abs(position[0]) <= 180 && Math.abs(position[1]) <= 90;
}

function cleanRing(ring: Position[]): Position[] {
  const distinctPositions = ring.filter(
    (position, index) =>
      index === 0 || !isSamePosition(position, ring[index - 1]),
  );
  return closeRing(distinctPositions.map((position) => position.slice(0, 2)));
}

function cleanGeometry(geometry: FeatureGeometry): FeatureGeometry {
  const { type, coordinates } = geometry;
  switch (type) {
    case "Point":
      return { type, coordinates: coordinates.slice(0, 2) };
    case "Polygon":
      return { type, coordinates: coordinates.map(cleanRing) };
    case "MultiPolygon":
      return {
        type,
        coordinates: coordinates.map((rings) => rings.map(cleanRing)),
      };
  }
}

/** Shoelace formula. Vertices that are collinear on the map still enclose a geodesic area. */
function getPlanarAreaSquareDegrees(ring: Position[]): number {
  const originLat = ring[0][1];
  let doubleArea = 0;
  for (let index = 1; index < ring.length; index++) {
    const start = ring[index - 1];
    const end = ring[index];
    const startHeight = start[1] - originLat;
    const endHeight = end[1] - originLat;
    doubleArea += (end[0] - start[0]) * (startHeight + endHeight);
  }
  return Math.abs(doubleArea) / 2;
}

function countRingVertices(closedRing: Position[]): number {
  return closedRing.length - 1;
}

function createFailure(
  reason: InvalidGeometryReason,
  crossings: Position[] = [],
): GeometryValidation {
  return { isValid: false, reason, crossings };
}

/**
 * Drops altitudes and consecutive repeated vertices, closes each ring, then checks each ring alone.
 * test/fixtures/geometryVectors.json states the rule that the server shares.
 */
export function validateGeometry(input: FeatureGeometry): GeometryValidation {
  const geometry = cleanGeometry(input);
  if (geometry.type === "Point") {
    return isWgs84Position(geometry.coordinates)
      ? { isValid: true, geometry }
      : createFailure("invalid_coordinates");
  }

  const polygons = getPolygons(geometry);
  const rings = polygons.flat();
  if (!rings.every((ring) => ring.every(isWgs84Position))) {
    return createFailure("invalid_coordinates");
  }

  const vertexCounts = rings.map(countRingVertices);
  const hasEmptyPart =
    polygons.length === 0 || polygons.some((part) => part.length === 0);
  if (
    hasEmptyPart ||
    vertexCounts.some((count) => count < MIN_RING_VERTEX_COUNT)
  ) {
    return createFailure("too_few_vertices");
  }
  if (vertexCounts.reduce((sum, count) => sum + count) > MAX_VERTEX_COUNT) {
    return createFailure("too_many_vertices");
  }

  const crossings = rings.flatMap(findRingCrossings);
  if (crossings.length > 0) {
    return createFailure("self_intersection", crossings);
  }
  const hasZeroArea = rings.some(
    (ring) => getPlanarAreaSquareDegrees(ring) < MIN_RING_AREA_SQUARE_DEGREES,
  );
  return hasZeroArea ? createFailure("zero_area") : { isValid: true, geometry };
}

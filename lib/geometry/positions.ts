import type { Position } from "geojson";

import type { Coordinate, FeatureGeometry } from "./types";

export function toPosition({ lat, lon }: Coordinate): Position {
  return [lon, lat];
}

export function toCoordinate([lon, lat]: Position): Coordinate {
  return { lat, lon };
}

export function isSamePosition(first: Position, second: Position): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

/** Appends the first of `positions` unless it is also the last. */
export function closeRing(positions: Position[]): Position[] {
  const isClosed =
    positions.length === 0 ||
    isSamePosition(positions[0], positions[positions.length - 1]);
  return isClosed ? positions : [...positions, positions[0]];
}

/** Returns the rings of each part, outer ring first. A point has no parts. */
export function getPolygons(geometry: FeatureGeometry): Position[][][] {
  switch (geometry.type) {
    case "Point":
      return [];
    case "Polygon":
      return [geometry.coordinates];
    case "MultiPolygon":
      return geometry.coordinates;
  }
}

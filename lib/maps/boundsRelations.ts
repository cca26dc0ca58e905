import type { Position } from "geojson";

import { toCoordinate } from "@/lib/geometry/positions";
import type { Bounds, Coordinate } from "@/lib/geometry/types";

export function getPointBounds({ lat, lon }: Coordinate): Bounds {
  return { west: lon, south: lat, east: lon, north: lat };
}

export function containsBounds(outer: Bounds, inner: Bounds): boolean {
  return (
    outer.west <= inner.west &&
    outer.south <= inner.south &&
    outer.east >= inner.east &&
    outer.north >= inner.north
  );
}

export function isInBounds(position: Position, bounds: Bounds): boolean {
  return containsBounds(bounds, getPointBounds(toCoordinate(position)));
}

/** Returns null if `first` and `second` do not overlap. */
export function intersectBounds(first: Bounds, second: Bounds): Bounds | null {
  const west = Math.max(first.west, second.west);
  const south = Math.max(first.south, second.south);
  const east = Math.min(first.east, second.east);
  const north = Math.min(first.north, second.north);
  return west <= east && south <= north ? { west, south, east, north } : null;
}

import { kinks } from "@turf/kinks";
import type { Position } from "geojson";

import { isSamePosition } from "./positions";
import type { Bounds } from "./types";

// A ring of n vertices can have about n² / 2 crossings.
const MAX_CROSSING_COUNT = 20;

interface Segment extends Bounds {
  index: number;
  positions: Position[];
}

function getSegments(ring: Position[]): Segment[] {
  return ring.slice(1).map((end, index) => {
    const start = ring[index];
    return {
      index,
      positions: [start, end],
      west: Math.min(start[0], end[0]),
      south: Math.min(start[1], end[1]),
      east: Math.max(start[0], end[0]),
      north: Math.max(start[1], end[1]),
    };
  });
}

function findSegmentCrossing(
  first: Segment,
  second: Segment,
): Position | undefined {
  const { features } = kinks({
    type: "MultiLineString",
    coordinates: [first.positions, second.positions],
  });
  return features[0]?.geometry.coordinates;
}

/**
 * Returns up to MAX_CROSSING_COUNT positions at which the closed `ring` intersects itself.
 *
 * `kinks` on a whole ring compares every pair of segments: 50 million for 10,000 vertices. A sweep
 * from west to east passes it only the pairs whose bounds overlap.
 */
export function findRingCrossings(ring: Position[]): Position[] {
  const segments = getSegments(ring).sort(
    (first, second) => first.west - second.west,
  );
  const crossings: Position[] = [];
  for (let sweepIndex = 0; sweepIndex < segments.length; sweepIndex++) {
    const first = segments[sweepIndex];
    for (let index = sweepIndex + 1; index < segments.length; index++) {
      const second = segments[index];
      if (second.west > first.east) break;
      if (second.south > first.north || second.north < first.south) continue;
      const indexGap = Math.abs(first.index - second.index);
      const isAdjacent = indexGap === 1 || indexGap === segments.length - 1;
      if (isAdjacent) continue;

      const crossing = findSegmentCrossing(first, second);
      if (!crossing) continue;
      if (crossings.some((other) => isSamePosition(other, crossing))) continue;
      crossings.push(crossing);
      if (crossings.length === MAX_CROSSING_COUNT) return crossings;
    }
  }
  return crossings;
}

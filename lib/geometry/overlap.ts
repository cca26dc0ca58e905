import { bbox } from "@turf/bbox";
import type { MultiPolygon, Position } from "geojson";

const SCANLINE_COUNT = 500;

interface Span {
  west: number;
  east: number;
}

/** Returns, by scanline index, the longitudes at which `rings` cross it. Scanline 0 lies half a step above `south`. */
function getScanlineCrossings(
  rings: Position[][],
  south: number,
  stepDegrees: number,
): Map<number, number[]> {
  const crossings = new Map<number, number[]>();
  for (const ring of rings) {
    for (let vertexIndex = 1; vertexIndex < ring.length; vertexIndex++) {
      const start = ring[vertexIndex - 1];
      const end = ring[vertexIndex];
      const startY = (start[1] - south) / stepDegrees - 0.5;
      const endY = (end[1] - south) / stepDegrees - 0.5;
      const maxY = Math.max(startY, endY);
      for (let y = Math.ceil(Math.min(startY, endY)); y < maxY; y++) {
        const fraction = (y - startY) / (endY - startY);
        const longitudes = crossings.get(y) ?? [];
        longitudes.push(start[0] + fraction * (end[0] - start[0]));
        crossings.set(y, longitudes);
      }
    }
  }
  return crossings;
}

/** Returns, for each scanline, the spans that lie inside a part of `geometry`. */
function getScanlineSpans(geometry: MultiPolygon): Span[][] {
  const [, south, , north] = bbox(geometry, { recompute: true });
  const stepDegrees = (north - south) / SCANLINE_COUNT;
  const scanlines = Array.from({ length: SCANLINE_COUNT }, (): Span[] => []);
  for (const rings of geometry.coordinates) {
    getScanlineCrossings(rings, south, stepDegrees).forEach((longitudes, y) => {
      longitudes.sort((first, second) => first - second);
      for (let index = 1; index < longitudes.length; index += 2) {
        scanlines[y].push({
          west: longitudes[index - 1],
          east: longitudes[index],
        });
      }
    });
  }
  return scanlines;
}

/** Returns the fraction of the parts' summed area that repeats another part, sampled along SCANLINE_COUNT parallels. */
export function getOverlapFraction(geometry: MultiPolygon): number {
  if (geometry.coordinates.length < 2) {
    return 0;
  }
  let totalDegrees = 0;
  let overlapDegrees = 0;
  for (const spans of getScanlineSpans(geometry)) {
    spans.sort((first, second) => first.west - second.west);
    let coveredEast = -Infinity;
    for (const { west, east } of spans) {
      totalDegrees += east - west;
      overlapDegrees += Math.max(Math.min(east, coveredEast) - west, 0);
      coveredEast = Math.max(coveredEast, east);
    }
  }
  return totalDegrees > 0 ? overlapDegrees / totalDegrees : 0;
}

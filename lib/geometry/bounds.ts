import { bbox } from "@turf/bbox";
import { destination } from "@turf/destination";
import type { Position } from "geojson";

import { getAreaHectares } from "./area";
import { getPolygons, toCoordinate } from "./positions";
import type { Bounds, Coordinate, FeatureGeometry } from "./types";

export function getGeometryBounds(geometry: FeatureGeometry): Bounds {
  const [west, south, east, north] = bbox(geometry, { recompute: true });
  return { west, south, east, north };
}

/** Returns null when `parts` is empty. */
export function mergeBounds(parts: Bounds[]): Bounds | null {
  if (parts.length === 0) return null;
  return parts.reduce((first, second) => ({
    west: Math.min(first.west, second.west),
    south: Math.min(first.south, second.south),
    east: Math.max(first.east, second.east),
    north: Math.max(first.north, second.north),
  }));
}

/** Returns null when `geometries` is empty. */
export function getBounds(geometries: FeatureGeometry[]): Bounds | null {
  return mergeBounds(geometries.map(getGeometryBounds));
}

export function padBounds(bounds: Bounds, paddingM: number): Bounds {
  const { west, south, east, north } = bounds;
  const movePosition = (
    position: Position,
    bearingDegrees: number,
  ): Coordinate =>
    toCoordinate(
      destination(position, paddingM, bearingDegrees, { units: "meters" })
        .geometry.coordinates,
    );
  // A metre spans the most longitude on the edge nearest to a pole.
  const polewardLat = Math.max(Math.abs(south), Math.abs(north));
  return {
    west: movePosition([west, polewardLat], -90).lon,
    south: movePosition([west, south], 180).lat,
    east: movePosition([east, polewardLat], 90).lon,
    north: movePosition([east, north], 0).lat,
  };
}

export function getBoundsCenter(bounds: Bounds): Coordinate {
  return {
    lat: (bounds.south + bounds.north) / 2,
    lon: (bounds.west + bounds.east) / 2,
  };
}

export function getBoundsAreaHectares(bounds: Bounds): number {
  const { west, south, east, north } = bounds;
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return getAreaHectares({ type: "Polygon", coordinates: [ring] });
}

/** Returns the longitudes, ascending, at which `rings` cross the parallel `lat`. */
function getCrossingLongitudes(rings: Position[][], lat: number): number[] {
  const longitudes: number[] = [];
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const start = toCoordinate(ring[index - 1]);
      const end = toCoordinate(ring[index]);
      const isStartNorth = start.lat > lat;
      const isEndNorth = end.lat > lat;
      if (isStartNorth === isEndNorth) continue;
      const fraction = (lat - start.lat) / (end.lat - start.lat);
      longitudes.push(start.lon + fraction * (end.lon - start.lon));
    }
  }
  return longitudes.sort((first, second) => first - second);
}

/**
 * Returns a coordinate inside the largest part of `geometry`: the middle of its widest span at
 * mid-latitude. The centroid of a concave polygon can lie outside it.
 */
export function getLabelCoordinate(geometry: FeatureGeometry): Coordinate {
  if (geometry.type === "Point") return toCoordinate(geometry.coordinates);

  const [{ polygon }] = getPolygons(geometry)
    .map((coordinates) => ({ type: "Polygon" as const, coordinates }))
    .map((part) => ({ polygon: part, areaHectares: getAreaHectares(part) }))
    .sort((first, second) => second.areaHectares - first.areaHectares);
  const center = getBoundsCenter(getGeometryBounds(polygon));
  const longitudes = getCrossingLongitudes(polygon.coordinates, center.lat);

  let lon = center.lon;
  let maxWidthDegrees = 0;
  for (let index = 1; index < longitudes.length; index += 2) {
    const widthDegrees = longitudes[index] - longitudes[index - 1];
    if (widthDegrees > maxWidthDegrees) {
      maxWidthDegrees = widthDegrees;
      lon = longitudes[index] - widthDegrees / 2;
    }
  }
  return { lat: center.lat, lon };
}

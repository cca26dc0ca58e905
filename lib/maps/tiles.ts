import { pointToTile } from "@mapbox/tilebelt";

import type { Bounds } from "@/lib/geometry/types";

import { EQUATOR_LENGTH_M } from "./camera";

export interface Tile {
  zoom: number;
  x: number;
  y: number;
}

export interface ZoomRange {
  minZoom: number;
  maxZoom: number;
}

/** Returns the tiles that cover `bounds`, lowest zoom first. */
export function getCoveringTiles(
  bounds: Bounds,
  { minZoom, maxZoom }: ZoomRange,
): Tile[] {
  const tiles: Tile[] = [];
  for (let zoom = minZoom; zoom <= maxZoom; zoom++) {
    const [minX, minY] = pointToTile(bounds.west, bounds.north, zoom);
    const [maxX, maxY] = pointToTile(bounds.east, bounds.south, zoom);
    for (let x = minX; x <= maxX; x++) {
      for (let y = minY; y <= maxY; y++) {
        tiles.push({ zoom, x, y });
      }
    }
  }
  return tiles;
}

/** Substitutes the placeholders that the map engine does, for tile services and for WMS. */
export function getTileUrl(urlTemplate: string, { zoom, x, y }: Tile): string {
  const sideM = EQUATOR_LENGTH_M / 2 ** zoom;
  const westM = x * sideM - EQUATOR_LENGTH_M / 2;
  const northM = EQUATOR_LENGTH_M / 2 - y * sideM;
  const boundsM = [westM, northM - sideM, westM + sideM, northM];
  return urlTemplate
    .replaceAll("{z}", String(zoom))
    .replaceAll("{x}", String(x))
    .replaceAll("{y}", String(y))
    .replaceAll(
      "{bbox-epsg-3857}",
      boundsM.map((edgeM) => edgeM.toFixed(2)).join(","),
    );
}

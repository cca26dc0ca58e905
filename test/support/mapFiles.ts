import type { Position } from "geojson";

import { SQUARE } from "./api/territories";

export { SQUARE };
export const [SQUARE_RING] = SQUARE.coordinates;
export const HOLE_RING = SQUARE_RING.map(([lon, lat]) => [
  (lon + 5.005) / 2,
  (lat + 46.005) / 2,
]);
export const EAST_RING = SQUARE_RING.map(([lon, lat]) => [lon + 0.02, lat]);
export const POINT = { type: "Point" as const, coordinates: [5, 46] };
export const OPEN_LINE = {
  type: "LineString" as const,
  coordinates: SQUARE_RING.slice(0, 4),
};

export function encodeText(text: string) {
  return new TextEncoder().encode(text);
}

/** Each item is a geometry with the feature's properties beside it. */
export function createGeoJson(
  items: Record<string, unknown>[],
  crsName?: string,
) {
  return encodeText(
    JSON.stringify({
      type: "FeatureCollection",
      crs: crsName && { type: "name", properties: { name: crsName } },
      features: items.map(({ geometry, ...properties }) => ({
        type: "Feature",
        properties,
        geometry,
      })),
    }),
  );
}

export function createCircleRing(vertexCount: number): Position[] {
  return Array.from({ length: vertexCount + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index % vertexCount)) / vertexCount;
    return [5 + 0.01 * Math.cos(angle), 46 + 0.01 * Math.sin(angle)];
  });
}

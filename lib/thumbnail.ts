import type { Position } from "geojson";

import { getBoundsCenter } from "./geometry/bounds";
import { getPolygons } from "./geometry/positions";
import type { Bounds, FeatureGeometry } from "./geometry/types";

export const VIEW_BOX_SIZE = 100;
const CONTENT_SIZE = 76;
const MAX_RING_VERTEX_COUNT = 120;
// Keeps the scale finite for a single point.
const MIN_SPAN_DEGREES = 1e-6;

export type Projection = (position: Position) => { x: number; y: number };

/** Returns an equirectangular projection that centres `bounds` in the view box. */
export function createProjection(bounds: Bounds): Projection {
  const center = getBoundsCenter(bounds);
  const lonScale = Math.cos((center.lat * Math.PI) / 180);
  const scale =
    CONTENT_SIZE /
    Math.max(
      (bounds.east - bounds.west) * lonScale,
      bounds.north - bounds.south,
      MIN_SPAN_DEGREES,
    );
  return ([lon, lat]) => ({
    x: VIEW_BOX_SIZE / 2 + (lon - center.lon) * lonScale * scale,
    y: VIEW_BOX_SIZE / 2 - (lat - center.lat) * scale,
  });
}

function createRingPath(ring: Position[], projectPosition: Projection): string {
  const stride = Math.ceil(ring.length / MAX_RING_VERTEX_COUNT);
  const points = ring
    .filter((_position, index) => index % stride === 0)
    .map(projectPosition);
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}Z`;
}

/** Returns the SVG path data of a simplified `geometry`. */
export function createOutlinePath(
  geometry: FeatureGeometry,
  projectPosition: Projection,
): string {
  return getPolygons(geometry)
    .flat()
    .map((ring) => createRingPath(ring, projectPosition))
    .join("");
}

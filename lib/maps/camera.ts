import type { Bounds, Coordinate } from "@/lib/geometry/types";

export const MIN_MAP_ZOOM = 3;
export const MAX_MAP_ZOOM = 19;
/** The zoom at which a single coordinate is shown. */
export const POINT_ZOOM = 15;
export const EQUATOR_LENGTH_M = 40_075_016.686;

const MAX_FRAMING_ZOOM = 16;
// The side of the world in points at map zoom 0.
const WORLD_SIZE = 512;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** North is always up, and `center` is the centre of the whole view. */
export interface MapCamera {
  center: Coordinate;
  zoom: number;
}

export interface MapViewport extends MapCamera {
  bounds: Bounds;
}

export interface MapSize {
  width: number;
  height: number;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Web Mercator, from 0 to 1 eastwards and southwards. */
interface MercatorPoint {
  x: number;
  y: number;
}

/** In screen points from the world's north-west corner. */
export interface WorldPoint {
  x: number;
  y: number;
}

function projectCoordinate({ lat, lon }: Coordinate): MercatorPoint {
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

function unprojectPoint({ x, y }: MercatorPoint): Coordinate {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (x - 0.5) * 360,
  };
}

export function getWorldPoint(
  coordinate: Coordinate,
  zoom: number,
): WorldPoint {
  const { x, y } = projectCoordinate(coordinate);
  const worldSize = WORLD_SIZE * 2 ** zoom;
  return { x: x * worldSize, y: y * worldSize };
}

/**
 * Returns the camera that shows `bounds` inside `padding`. Mapbox's own fitBounds keeps its padding
 * afterwards, which moves the reported centre away from a pin drawn at the centre of the view.
 */
export function getFramingCamera(
  bounds: Bounds,
  size: MapSize,
  padding: MapPadding,
): MapCamera {
  const northWest = projectCoordinate({ lat: bounds.north, lon: bounds.west });
  const southEast = projectCoordinate({ lat: bounds.south, lon: bounds.east });
  const innerWidth = Math.max(size.width - padding.left - padding.right, 1);
  const innerHeight = Math.max(size.height - padding.top - padding.bottom, 1);
  const fittingZoom = Math.log2(
    Math.min(
      innerWidth / (southEast.x - northWest.x),
      innerHeight / (southEast.y - northWest.y),
    ) / WORLD_SIZE,
  );
  const zoom = Number.isFinite(fittingZoom)
    ? Math.max(MIN_MAP_ZOOM, Math.min(fittingZoom, MAX_FRAMING_ZOOM))
    : POINT_ZOOM;

  const worldSize = WORLD_SIZE * 2 ** zoom;
  const center = unprojectPoint({
    x:
      (northWest.x + southEast.x + (padding.right - padding.left) / worldSize) /
      2,
    y:
      (northWest.y + southEast.y + (padding.bottom - padding.top) / worldSize) /
      2,
  });
  return { center, zoom };
}

export function getViewport(camera: MapCamera, size: MapSize): MapViewport {
  const { x, y } = projectCoordinate(camera.center);
  const worldSize = WORLD_SIZE * 2 ** camera.zoom;
  const halfWidth = size.width / 2 / worldSize;
  const halfHeight = size.height / 2 / worldSize;
  const northWest = unprojectPoint({ x: x - halfWidth, y: y - halfHeight });
  const southEast = unprojectPoint({ x: x + halfWidth, y: y + halfHeight });
  return {
    ...camera,
    bounds: {
      west: northWest.lon,
      south: southEast.lat,
      east: southEast.lon,
      north: northWest.lat,
    },
  };
}

/** Returns the longest distance of 1, 2 or 5 times a power of ten that fits in `maxWidth` points. */
export function getScaleBar(
  { center, zoom }: MapCamera,
  maxWidth: number,
): { distanceM: number; width: number } {
  const metresPerPoint =
    (EQUATOR_LENGTH_M * Math.cos(center.lat * RADIANS_PER_DEGREE)) /
    (WORLD_SIZE * 2 ** zoom);
  const maxDistanceM = maxWidth * metresPerPoint;
  const magnitudeM = 10 ** Math.floor(Math.log10(maxDistanceM));
  const factor =
    [5, 2].find((candidate) => candidate * magnitudeM <= maxDistanceM) ?? 1;
  const distanceM = factor * magnitudeM;
  return { distanceM, width: distanceM / metresPerPoint };
}

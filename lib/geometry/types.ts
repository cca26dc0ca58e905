import type { MultiPolygon, Point, Polygon } from "geojson";

/** GeoJSON in WGS84: a position is `[longitude, latitude]`. */
export type AreaGeometry = Polygon | MultiPolygon;
export type FeatureGeometry = Point | AreaGeometry;

export interface Coordinate {
  lat: number;
  lon: number;
}

/** WGS84 degrees. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

import type { Geometry, LineString, Point, Polygon, Position } from "geojson";

import { getAreaHectares } from "../geometry/area";
import { getGeometryBounds } from "../geometry/bounds";
import { getDistanceM } from "../geometry/direction";
import {
  findOutsideHoleVertices,
  separateDisjointRings,
} from "../geometry/holes";
import { closeRing, toCoordinate } from "../geometry/positions";
import type { FeatureGeometry } from "../geometry/types";
import { validateGeometry } from "../geometry/validation";
import type { SkipReason } from "./types";

// A track recorded on foot ends near its start, never exactly on it.
const MAX_GAP_M = 15;
const MIN_CLOSED_LINE_POSITION_COUNT = 4;
// Too large for a mistyped degree value.
const MIN_PROJECTED_ORDINATE = 1000;

type SimpleGeometry = Point | LineString | Polygon;
type Conversion = { geometry: FeatureGeometry } | { skipReason: SkipReason };

function endsNear(line: Position[], position: Position): boolean {
  const end = toCoordinate(line[line.length - 1]);
  return getDistanceM(end, toCoordinate(position)) <= MAX_GAP_M;
}

function isClosedLine(line: Position[]): boolean {
  return (
    line.length >= MIN_CLOSED_LINE_POSITION_COUNT && endsNear(line, line[0])
  );
}

/** Joins consecutive `segments` that continue one another: a GPS starts a new one after each pause. */
function joinSegments(segments: Position[][]): Position[][] {
  const lines: Position[][] = [];
  for (const segment of segments.filter(({ length }) => length > 0)) {
    const line = lines.at(-1);
    if (line && !isClosedLine(line) && endsNear(line, segment[0])) {
      segment.forEach((position) => line.push(position));
    } else {
      lines.push([...segment]);
    }
  }
  return lines;
}

function createLineGeometry(line: Position[]): SimpleGeometry {
  return isClosedLine(line)
    ? { type: "Polygon", coordinates: [line] }
    : { type: "LineString", coordinates: line };
}

/** Moves the largest ring first: some files list a hole before the outer ring. */
function createPolygon(rings: Position[][]): Polygon {
  if (rings.length < 2) {
    return { type: "Polygon", coordinates: rings };
  }
  const areas = rings.map((ring) =>
    getAreaHectares({ type: "Polygon", coordinates: [closeRing(ring)] }),
  );
  const maxArea = areas.reduce((first, second) => Math.max(first, second));
  const outerRing = rings[areas.indexOf(maxArea)] ?? rings[0];
  const holes = rings.filter((ring) => ring !== outerRing);
  return { type: "Polygon", coordinates: [outerRing, ...holes] };
}

function splitGeometry(geometry: Geometry): SimpleGeometry[] {
  switch (geometry.type) {
    case "Point":
      return [geometry];
    case "MultiPoint":
      return geometry.coordinates.map((coordinates) => ({
        type: "Point",
        coordinates,
      }));
    case "LineString":
      return [createLineGeometry(geometry.coordinates)];
    case "MultiLineString":
      return joinSegments(geometry.coordinates).map(createLineGeometry);
    case "Polygon":
      return [createPolygon(geometry.coordinates)];
    case "MultiPolygon":
      return geometry.coordinates.map(createPolygon);
    case "GeometryCollection":
      return geometry.geometries.flatMap(splitGeometry);
  }
}

function mergePolygons(polygons: Polygon[]): FeatureGeometry[] {
  if (polygons.length < 2) {
    return polygons;
  }
  const coordinates = polygons.map((polygon) => polygon.coordinates);
  return [{ type: "MultiPolygon", coordinates }];
}

function checkHoles(geometry: FeatureGeometry): Conversion {
  return findOutsideHoleVertices(geometry).length > 0
    ? { skipReason: "hole_outside" }
    : { geometry };
}

function checkGeometry(geometry: FeatureGeometry): Conversion {
  const validation = validateGeometry(geometry);
  if (validation.isValid) {
    return checkHoles(separateDisjointRings(validation.geometry));
  }
  const { east, north } = getGeometryBounds(geometry);
  const isProjected = Math.max(east, north) >= MIN_PROJECTED_ORDINATE;
  return {
    skipReason: isProjected ? "projected_coordinates" : validation.reason,
  };
}

/** Returns one result for all the polygons and closed lines of `geometry`, one per point, and one for its open lines. */
export function convertGeometry(geometry: Geometry): Conversion[] {
  const parts = splitGeometry(geometry);
  if (parts.length === 0) {
    return [{ skipReason: "no_geometry" }];
  }
  const areas = mergePolygons(parts.filter((part) => part.type === "Polygon"));
  const points = parts.filter((part) => part.type === "Point");
  const conversions = [...areas, ...points].map(checkGeometry);
  if (parts.some((part) => part.type === "LineString")) {
    conversions.push({ skipReason: "open_line" });
  }
  return conversions;
}

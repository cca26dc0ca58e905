import type { Position } from "geojson";

import { findOutsideHoleVertices } from "@/lib/geometry/holes";
import { closeRing, getPolygons } from "@/lib/geometry/positions";
import type { AreaGeometry, FeatureGeometry } from "@/lib/geometry/types";
import {
  type InvalidGeometryReason,
  validateGeometry,
} from "@/lib/geometry/validation";
import type { FeatureType } from "@/lib/territories";

import {
  addVertex,
  type Drawing,
  EMPTY_DRAWING,
  getPartIndex,
  getVertices,
} from "./drawing";

export interface DrawingError {
  isValid: false;
  reason: InvalidGeometryReason | "hole_outside" | "position_missing";
  /** The positions to mark on the map. */
  crossings: Position[];
}

export function convertToDrawing(geometry: FeatureGeometry): Drawing {
  if (geometry.type === "Point") {
    return addVertex(EMPTY_DRAWING, geometry.coordinates);
  }
  const rings = getPolygons(geometry).flatMap((polygon) =>
    polygon.map((ring, index) => ({
      vertices: ring.slice(0, -1),
      isHole: index > 0,
    })),
  );
  return { rings, selection: null, tracedRingIndex: null };
}

export function convertToAreaGeometry(drawing: Drawing): AreaGeometry {
  const polygonsByPartIndex = new Map<number, Position[][]>();
  drawing.rings.forEach(({ vertices }, ringIndex) => {
    if (vertices.length > 0) {
      const partIndex = getPartIndex(drawing, ringIndex);
      polygonsByPartIndex.set(partIndex, [
        ...(polygonsByPartIndex.get(partIndex) ?? []),
        closeRing(vertices),
      ]);
    }
  });
  const polygons = [...polygonsByPartIndex.values()];
  return polygons.length === 1
    ? { type: "Polygon", coordinates: polygons[0] }
    : { type: "MultiPolygon", coordinates: polygons };
}

export function validateDrawing(
  drawing: Drawing,
  type: FeatureType,
): { isValid: true; geometry: FeatureGeometry } | DrawingError {
  if (type === "poi") {
    const position = getVertices(drawing).at(0);
    return position
      ? validateGeometry({ type: "Point", coordinates: position })
      : { isValid: false, reason: "position_missing", crossings: [] };
  }
  const validation = validateGeometry(convertToAreaGeometry(drawing));
  const crossings = validation.isValid
    ? findOutsideHoleVertices(validation.geometry)
    : [];
  return crossings.length > 0
    ? { isValid: false, reason: "hole_outside", crossings }
    : validation;
}

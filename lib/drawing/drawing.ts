import type { Position } from "geojson";

import { isInsideRing } from "@/lib/geometry/holes";
import { isSamePosition } from "@/lib/geometry/positions";

export interface DrawingRing {
  /** Without the closing position. */
  vertices: Position[];
  isHole: boolean;
}

export interface VertexAddress {
  ringIndex: number;
  vertexIndex: number;
}

/** An immutable shape under edit, which may be invalid. A point is one ring of one vertex. This is a stored format. */
export interface Drawing {
  /** The first ring is never a hole. Only the last may have no vertex. */
  rings: DrawingRing[];
  selection: VertexAddress | null;
  /** The new ring that added vertices extend in order. If null, each joins the nearest segment. */
  tracedRingIndex: number | null;
}

export const EMPTY_DRAWING: Drawing = {
  rings: [{ vertices: [], isHole: false }],
  selection: null,
  tracedRingIndex: 0,
};

export function getVertices(drawing: Drawing): Position[] {
  return drawing.rings.flatMap((ring) => ring.vertices);
}

/** Returns the index of the outer ring of `ringIndex`: for a hole, the earlier part that contains it, or else the first part. */
export function getPartIndex({ rings }: Drawing, ringIndex: number): number {
  const { vertices, isHole } = rings[ringIndex];
  if (!isHole) {
    return ringIndex;
  }
  const partIndex = rings
    .slice(0, ringIndex)
    .findLastIndex(
      (ring) => !ring.isHole && isInsideRing(vertices[0], ring.vertices),
    );
  return Math.max(partIndex, 0);
}

function replaceVertices(
  drawing: Drawing,
  ringIndex: number,
  vertices: Position[],
): DrawingRing[] {
  return drawing.rings.map((ring, index) =>
    index === ringIndex ? { ...ring, vertices } : ring,
  );
}

/** Selecting a vertex of another ring ends tracing. */
export function selectVertex(
  drawing: Drawing,
  selection: VertexAddress,
): Drawing {
  const isTraced = selection.ringIndex === drawing.tracedRingIndex;
  return {
    ...drawing,
    selection,
    tracedRingIndex: isTraced ? selection.ringIndex : null,
  };
}

export function insertVertex(
  drawing: Drawing,
  address: VertexAddress,
  position: Position,
): Drawing {
  const vertices = [...drawing.rings[address.ringIndex].vertices];
  vertices.splice(address.vertexIndex, 0, position);
  return {
    ...selectVertex(drawing, address),
    rings: replaceVertices(drawing, address.ringIndex, vertices),
  };
}

export function moveVertex(
  drawing: Drawing,
  { ringIndex, vertexIndex }: VertexAddress,
  position: Position,
): Drawing {
  const vertices = [...drawing.rings[ringIndex].vertices];
  vertices[vertexIndex] = position;
  return { ...drawing, rings: replaceVertices(drawing, ringIndex, vertices) };
}

/** Deleting a part also deletes its holes. */
export function deleteRing(drawing: Drawing, ringIndex: number): Drawing {
  const rings = drawing.rings.filter(
    (ring, index) =>
      index !== ringIndex &&
      ring.vertices.length > 0 &&
      getPartIndex(drawing, index) !== ringIndex,
  );
  return rings.length > 0
    ? { rings, selection: null, tracedRingIndex: null }
    : EMPTY_DRAWING;
}

/** Selects the previous vertex. */
export function deleteVertex(
  drawing: Drawing,
  { ringIndex, vertexIndex }: VertexAddress,
): Drawing {
  const vertices = drawing.rings[ringIndex].vertices.filter(
    (_vertex, index) => index !== vertexIndex,
  );
  if (vertices.length === 0) {
    return deleteRing(drawing, ringIndex);
  }
  return {
    ...drawing,
    rings: replaceVertices(drawing, ringIndex, vertices),
    selection: {
      ringIndex,
      vertexIndex: vertexIndex > 0 ? vertexIndex - 1 : vertices.length - 1,
    },
  };
}

export function startRing(
  drawing: Drawing,
  { isHole }: { isHole: boolean },
): Drawing {
  const rings = drawing.rings.filter((ring) => ring.vertices.length > 0);
  return {
    rings: [...rings, { vertices: [], isHole }],
    selection: null,
    tracedRingIndex: rings.length,
  };
}

/** In degrees of latitude, on a plane tangent at `position`. */
function getSegmentDistance(
  [lon, lat]: Position,
  start: Position,
  end: Position,
): number {
  const lonScale = Math.cos((lat * Math.PI) / 180);
  const offsetX = (lon - start[0]) * lonScale;
  const offsetY = lat - start[1];
  const segmentX = (end[0] - start[0]) * lonScale;
  const segmentY = end[1] - start[1];
  const projection =
    (offsetX * segmentX + offsetY * segmentY) /
    (segmentX ** 2 + segmentY ** 2 || 1);
  const fraction = Math.max(0, Math.min(projection, 1));
  return Math.hypot(
    offsetX - fraction * segmentX,
    offsetY - fraction * segmentY,
  );
}

/** Returns the address at which a vertex splits the segment nearest to `position`. */
function findNearestInsertion(
  { rings }: Drawing,
  position: Position,
): VertexAddress {
  let address = { ringIndex: 0, vertexIndex: 0 };
  let minDistance = Infinity;
  rings.forEach(({ vertices }, ringIndex) => {
    vertices.forEach((start, index) => {
      const distance = getSegmentDistance(
        position,
        start,
        vertices[(index + 1) % vertices.length],
      );
      if (distance < minDistance) {
        minDistance = distance;
        address = { ringIndex, vertexIndex: index + 1 };
      }
    });
  });
  return address;
}

/** Returns `drawing` itself if `position` repeats the selected vertex. */
export function addVertex(drawing: Drawing, position: Position): Drawing {
  const { rings, selection, tracedRingIndex } = drawing;
  if (
    selection &&
    isSamePosition(
      rings[selection.ringIndex].vertices[selection.vertexIndex],
      position,
    )
  ) {
    return drawing;
  }
  const address =
    tracedRingIndex === null
      ? findNearestInsertion(drawing, position)
      : {
          ringIndex: tracedRingIndex,
          vertexIndex: selection ? selection.vertexIndex + 1 : 0,
        };
  return insertVertex(drawing, address, position);
}

import type { Position } from "geojson";

import type { Bounds } from "@/lib/geometry/types";
import { isInBounds } from "@/lib/maps/boundsRelations";

import type { Drawing, VertexAddress } from "./drawing";

// Each handle is a native view, and a map holds about 100.
const MAX_VERTEX_HANDLE_COUNT = 50;
const MAX_MIDPOINT_HANDLE_COUNT = 25;
// As fractions of the view's width.
const MIN_VERTEX_SPACING = 0.1;
const MIN_SPLITTABLE_SEGMENT_LENGTH = 0.2;

export interface Handle {
  /** For a midpoint, the address of the vertex that it inserts. */
  address: VertexAddress;
  position: Position;
}

interface Handles {
  /** Includes the selected vertex whenever it is in view. */
  vertexHandles: Handle[];
  midpointHandles: Handle[];
  /** Whether some vertices in view have no handle. */
  hasHiddenVertices: boolean;
}

export function isSelectedVertex(
  { selection }: Drawing,
  { ringIndex, vertexIndex }: VertexAddress,
): boolean {
  return (
    selection?.ringIndex === ringIndex && selection.vertexIndex === vertexIndex
  );
}

/** Returns the on-screen distance as a fraction of the view's width. */
function getViewDistance(
  first: Position,
  second: Position,
  view: Bounds,
): number {
  const latScale = 1 / Math.cos((first[1] * Math.PI) / 180);
  return (
    Math.hypot(second[0] - first[0], (second[1] - first[1]) * latScale) /
    (view.east - view.west)
  );
}

function selectSpacedHandles(candidates: Handle[], view: Bounds): Handle[] {
  const handles: Handle[] = [];
  for (const candidate of candidates) {
    if (handles.length === MAX_VERTEX_HANDLE_COUNT) {
      break;
    }
    if (
      handles.every(
        ({ position }) =>
          getViewDistance(position, candidate.position, view) >=
          MIN_VERTEX_SPACING,
      )
    ) {
      handles.push(candidate);
    }
  }
  return handles;
}

/** Returns the handles inside `view`, few and far enough apart for a finger whatever the vertex count. */
export function getHandles(drawing: Drawing, view: Bounds): Handles {
  const visibleVertices: Handle[] = [];
  const midpoints: Handle[] = [];
  drawing.rings.forEach(({ vertices }, ringIndex) => {
    vertices.forEach((position, vertexIndex) => {
      if (isInBounds(position, view)) {
        visibleVertices.push({ address: { ringIndex, vertexIndex }, position });
      }
      const next = vertices[(vertexIndex + 1) % vertices.length];
      const midpoint = [
        (position[0] + next[0]) / 2,
        (position[1] + next[1]) / 2,
      ];
      if (
        vertices.length > 2 &&
        isInBounds(midpoint, view) &&
        getViewDistance(position, next, view) >= MIN_SPLITTABLE_SEGMENT_LENGTH
      ) {
        midpoints.push({
          address: { ringIndex, vertexIndex: vertexIndex + 1 },
          position: midpoint,
        });
      }
    });
  });

  const selectedVertices = visibleVertices.filter(({ address }) =>
    isSelectedVertex(drawing, address),
  );
  const vertexHandles = selectSpacedHandles(
    [...selectedVertices, ...visibleVertices],
    view,
  );
  return {
    vertexHandles,
    midpointHandles: midpoints.slice(0, MAX_MIDPOINT_HANDLE_COUNT),
    hasHiddenVertices: vertexHandles.length < visibleVertices.length,
  };
}

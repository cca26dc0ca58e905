import type { Coordinate } from "@/lib/geometry/types";

import { getWorldPoint, type WorldPoint } from "./camera";

export const MARKER_RADIUS = 19;
export const DOT_RADIUS = 8;

// Below this distance in points, a marker covers the text of its neighbour.
const MIN_MARKER_DISTANCE = 32;
// Estimates at a font scale of 1: a label is not measured before it is placed.
const LABEL_HALF_HEIGHT = 11;
const AGE_WIDTH = 46;
const CHARACTER_WIDTH = 6;
const GROUP_LABEL_WIDTH = 118;

interface NamedPosition extends Coordinate {
  name: string;
}

/** "labelled" has a name and an age below it, "compact" has its age inside, and a "dot" has it in its group's label. */
export type MarkerVariant = "labelled" | "compact" | "dot";
export type LabelSide = "below" | "above";

/** Markers that would overlap at full size. */
export interface MarkerGroup<Position> {
  positions: Position[];
  /** The position nearest to the mean of `positions`. */
  centralPosition: Position;
  labelPosition: Position;
  labelSide: LabelSide;
}

export interface MarkerLayout<Position> {
  variants: Map<Position, MarkerVariant>;
  groups: MarkerGroup<Position>[];
}

interface Marker<Position> extends WorldPoint {
  position: Position;
}

interface Box extends WorldPoint {
  halfWidth: number;
  halfHeight: number;
}

/** Returns the connected components of `markers`, in which two markers closer than MIN_MARKER_DISTANCE are adjacent. */
function groupOverlappingMarkers<Position>(
  markers: Marker<Position>[],
): Marker<Position>[][] {
  const unvisitedMarkers = new Set(markers);
  const groups = [];
  for (const firstMarker of unvisitedMarkers) {
    const group = [firstMarker];
    unvisitedMarkers.delete(firstMarker);
    for (const { x, y } of group) {
      for (const marker of unvisitedMarkers) {
        if (Math.hypot(marker.x - x, marker.y - y) < MIN_MARKER_DISTANCE) {
          group.push(marker);
          unvisitedMarkers.delete(marker);
        }
      }
    }
    groups.push(group);
  }
  return groups;
}

function getMarkerBox({ x, y }: WorldPoint, radius: number): Box {
  // A round marker does not fill the corners of its frame.
  const halfSide = radius * Math.SQRT1_2;
  return { x, y, halfWidth: halfSide, halfHeight: halfSide };
}

function getLabelBox(
  { x, y }: WorldPoint,
  side: LabelSide,
  markerRadius: number,
  width: number,
): Box {
  const offset = markerRadius + LABEL_HALF_HEIGHT;
  return {
    x,
    y: side === "below" ? y + offset : y - offset,
    halfWidth: width / 2,
    halfHeight: LABEL_HALF_HEIGHT,
  };
}

/** Adds `box` to `occupiedBoxes` unless it intersects one of them. Returns whether it was added. */
function reserveBox(occupiedBoxes: Box[], box: Box): boolean {
  const isClear = occupiedBoxes.every(
    ({ x, y, halfWidth, halfHeight }) =>
      Math.abs(x - box.x) >= halfWidth + box.halfWidth ||
      Math.abs(y - box.y) >= halfHeight + box.halfHeight,
  );
  if (isClear) {
    occupiedBoxes.push(box);
  }
  return isClear;
}

function getCentralPosition<Position>(markers: Marker<Position>[]): Position {
  const meanX = markers.reduce((sum, { x }) => sum + x, 0) / markers.length;
  const meanY = markers.reduce((sum, { y }) => sum + y, 0) / markers.length;
  const getDistance = ({ x, y }: WorldPoint): number =>
    Math.hypot(x - meanX, y - meanY);
  return markers.reduce((nearest, marker) =>
    getDistance(marker) < getDistance(nearest) ? marker : nearest,
  ).position;
}

/** Puts the label below the southernmost of `markers`, or else above the northernmost. */
function createGroup<Position>(
  markers: Marker<Position>[],
  occupiedBoxes: Box[],
  labelWidth: number,
): MarkerGroup<Position> {
  const sortedMarkers = [...markers].sort(
    (first, second) => first.y - second.y,
  );
  const anchors = {
    below: sortedMarkers[sortedMarkers.length - 1],
    above: sortedMarkers[0],
  };
  const clearSide = (["below", "above"] as const).find((side) =>
    reserveBox(
      occupiedBoxes,
      getLabelBox(anchors[side], side, DOT_RADIUS, labelWidth),
    ),
  );
  const labelSide = clearSide ?? "below";
  return {
    positions: markers.map(({ position }) => position),
    centralPosition: getCentralPosition(markers),
    labelPosition: anchors[labelSide].position,
    labelSide,
  };
}

/** Selects how each of `positions` is drawn at `zoom`. Each keeps its own marker, on its own coordinate. */
export function getMarkerLayout<Position extends NamedPosition>(
  positions: Position[],
  zoom: number,
  fontScale = 1,
): MarkerLayout<Position> {
  const components = groupOverlappingMarkers(
    positions.map((position) => ({
      position,
      ...getWorldPoint(position, zoom),
    })),
  );
  const dotGroups = components.filter((markers) => markers.length > 1);
  const fullMarkers = components
    .filter((markers) => markers.length === 1)
    .flat();
  const occupiedBoxes = [
    ...dotGroups.flat().map((marker) => getMarkerBox(marker, DOT_RADIUS)),
    ...fullMarkers.map((marker) => getMarkerBox(marker, MARKER_RADIUS)),
  ];

  // Group labels are placed first, since a dot has no other way to show its age.
  const groups = dotGroups.map((markers) =>
    createGroup(markers, occupiedBoxes, GROUP_LABEL_WIDTH * fontScale),
  );
  const variants = new Map<Position, MarkerVariant>(
    positions.map((position) => [position, "dot"]),
  );
  for (const marker of fullMarkers) {
    const labelWidth =
      AGE_WIDTH + CHARACTER_WIDTH * marker.position.name.length;
    const hasLabel = reserveBox(
      occupiedBoxes,
      getLabelBox(marker, "below", MARKER_RADIUS, labelWidth * fontScale),
    );
    variants.set(marker.position, hasLabel ? "labelled" : "compact");
  }
  return { variants, groups };
}

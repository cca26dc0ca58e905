import type { MultiPolygon, Position } from "geojson";

import {
  convertToAreaGeometry,
  convertToDrawing,
  validateDrawing,
} from "@/lib/drawing/conversion";
import {
  addVertex,
  deleteRing,
  deleteVertex,
  EMPTY_DRAWING,
  getVertices,
  selectVertex,
  startRing,
} from "@/lib/drawing/drawing";
import { getHandles } from "@/lib/drawing/handles";
import { closeRing } from "@/lib/geometry/positions";

const VIEW = { west: -1, south: -1, east: 5, north: 5 };

function createSquare(west: number, south: number, side: number) {
  return [
    [west, south],
    [west + side, south],
    [west + side, south + side],
    [west, south + side],
  ];
}

function traceRing(positions: Position[], drawing = EMPTY_DRAWING) {
  return positions.reduce(addVertex, drawing);
}

function createCircleDrawing(vertexCount: number) {
  const ring = Array.from({ length: vertexCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    return [2 + 2 * Math.cos(angle), 2 + 2 * Math.sin(angle)];
  });
  return convertToDrawing({ type: "Polygon", coordinates: [closeRing(ring)] });
}

const OUTER_RING = createSquare(0, 0, 4);
const HOLE = createSquare(1, 1, 1);
const SECOND_PART = createSquare(6, 0, 2);
const TWO_PARTS: MultiPolygon = {
  type: "MultiPolygon",
  coordinates: [
    [closeRing(OUTER_RING), closeRing(HOLE)],
    [closeRing(SECOND_PART)],
  ],
};

test("a shape with parts and holes converts to a drawing and back unchanged", () => {
  expect(convertToAreaGeometry(convertToDrawing(TWO_PARTS))).toEqual(TWO_PARTS);
});

test("addVertex extends a new ring in order", () => {
  expect(getVertices(traceRing(OUTER_RING))).toEqual(OUTER_RING);
});

test("addVertex ignores a repeat of the last position", () => {
  expect(
    getVertices(
      traceRing([
        [1, 1],
        [1, 1],
      ]),
    ),
  ).toHaveLength(1);
});

test("addVertex splits the nearest segment of a saved shape", () => {
  const drawing = addVertex(convertToDrawing(TWO_PARTS), [2.1, 1.5]);

  expect(drawing.selection).toEqual({ ringIndex: 1, vertexIndex: 2 });
});

test("deleteVertex selects the previous vertex", () => {
  const drawing = deleteVertex(traceRing(OUTER_RING), {
    ringIndex: 0,
    vertexIndex: 0,
  });

  expect(drawing.selection).toEqual({ ringIndex: 0, vertexIndex: 2 });
});

test("deleting the only part also deletes its holes", () => {
  const drawing = traceRing(
    HOLE,
    startRing(traceRing(OUTER_RING), { isHole: true }),
  );

  expect(deleteRing(drawing, 0)).toBe(EMPTY_DRAWING);
});

test("deleting one of two parts also deletes its holes", () => {
  expect(getVertices(deleteRing(convertToDrawing(TWO_PARTS), 0))).toEqual(
    SECOND_PART,
  );
});

test("a new hole belongs to the part that contains it", () => {
  const parts = traceRing(
    SECOND_PART,
    startRing(traceRing(OUTER_RING), { isHole: false }),
  );

  const drawing = traceRing(HOLE, startRing(parts, { isHole: true }));

  expect(convertToAreaGeometry(drawing)).toEqual(TWO_PARTS);
});

test("validateDrawing marks a hole that leaves its part", () => {
  const drawing = traceRing(
    createSquare(3, 1, 2),
    startRing(traceRing(OUTER_RING), { isHole: true }),
  );

  expect(validateDrawing(drawing, "boundary")).toEqual({
    isValid: false,
    reason: "hole_outside",
    crossings: [[5, 1]],
  });
});

test.each([
  { positions: [], expectedReason: "too_few_vertices" },
  { positions: [[0, 0]], expectedReason: "too_few_vertices" },
  {
    positions: [
      [0, 0],
      [1, 1],
      [2, 2],
    ],
    expectedReason: "zero_area",
  },
])(
  "validateDrawing returns $expectedReason for $positions.length vertices",
  ({ positions, expectedReason }) => {
    expect(validateDrawing(traceRing(positions), "drive")).toMatchObject({
      reason: expectedReason,
    });
  },
);

test("a hole after a part of one vertex is refused without an exception", () => {
  const parts = traceRing(
    [[9, 9]],
    startRing(traceRing(OUTER_RING), { isHole: false }),
  );

  const drawing = traceRing(HOLE, startRing(parts, { isHole: true }));

  expect(validateDrawing(drawing, "boundary")).toMatchObject({
    reason: "too_few_vertices",
  });
});

test("getHandles gives each vertex and each side of a square a handle", () => {
  expect(getHandles(traceRing(OUTER_RING), VIEW)).toMatchObject({
    vertexHandles: { length: 4 },
    midpointHandles: { length: 4 },
    hasHiddenVertices: false,
  });
});

test("getHandles returns at most 50 handles for 10,000 vertices", () => {
  expect(
    getHandles(createCircleDrawing(10_000), VIEW).vertexHandles.length,
  ).toBeLessThanOrEqual(50);
});

test("getHandles hides no vertex of a dense ring in a small view", () => {
  const view = { west: 3.995, south: 1.995, east: 4.005, north: 2.005 };

  expect(getHandles(createCircleDrawing(10_000), view)).toMatchObject({
    vertexHandles: { length: 7 },
    hasHiddenVertices: false,
  });
});

test("getHandles keeps the selected vertex of a dense ring", () => {
  const address = { ringIndex: 0, vertexIndex: 1 };

  const { vertexHandles } = getHandles(
    selectVertex(createCircleDrawing(10_000), address),
    VIEW,
  );

  expect(vertexHandles.map((handle) => handle.address)).toContainEqual(address);
});

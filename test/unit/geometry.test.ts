import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import { kinks } from "@turf/kinks";
import fc from "fast-check";

import { getAreaHectares, getPerimeterM } from "@/lib/geometry/area";
import {
  getBounds,
  getLabelCoordinate,
  padBounds,
} from "@/lib/geometry/bounds";
import { findRingCrossings } from "@/lib/geometry/crossings";
import { getCompassDirection, getDistanceM } from "@/lib/geometry/direction";
import { closeRing, toPosition } from "@/lib/geometry/positions";
import type { FeatureGeometry } from "@/lib/geometry/types";
import { validateGeometry } from "@/lib/geometry/validation";
import { vectors } from "@/test/fixtures/geometryVectors.json";
import { createCircleRing, SQUARE, SQUARE_RING } from "@/test/support/mapFiles";

function createPolygon(ring: number[][]) {
  return { type: "Polygon" as const, coordinates: [closeRing(ring)] };
}

test.each(vectors.filter((vector) => vector.expectedReason === null))(
  "validateGeometry accepts $name",
  ({ geometry, expectedGeometry = geometry }) => {
    expect(validateGeometry(geometry as FeatureGeometry)).toEqual({
      isValid: true,
      geometry: expectedGeometry,
    });
  },
);

test.each(vectors.filter((vector) => vector.expectedReason !== null))(
  "validateGeometry returns $expectedReason for $name",
  ({ geometry, expectedReason }) => {
    expect(validateGeometry(geometry as FeatureGeometry)).toMatchObject({
      reason: expectedReason,
    });
  },
);

test.each([
  { vertexCount: 10_000, expected: { isValid: true } },
  { vertexCount: 10_001, expected: { reason: "too_many_vertices" } },
])(
  "validateGeometry returns $expected for $vertexCount vertices",
  ({ vertexCount, expected }) => {
    const polygon = createPolygon(createCircleRing(vertexCount));

    expect(validateGeometry(polygon)).toMatchObject(expected);
  },
);

test("validateGeometry returns the position of a crossing", () => {
  const [southWest, southEast, northEast, northWest] = SQUARE_RING;
  const polygon = createPolygon([southWest, northEast, southEast, northWest]);

  expect(validateGeometry(polygon)).toMatchObject({
    crossings: [[expect.closeTo(5.005, 6), expect.closeTo(46.005, 6)]],
  });
});

test("findRingCrossings agrees with kinks on the whole ring", () => {
  const position = fc.tuple(fc.nat(20), fc.nat(20));
  fc.assert(
    fc.property(
      fc.array(position, { minLength: 3, maxLength: 7 }),
      (positions) => {
        const polygon = createPolygon(positions);

        const hasCrossing =
          findRingCrossings(polygon.coordinates[0]).length > 0;

        expect(hasCrossing).toBe(kinks(polygon).features.length > 0);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  { winding: "anticlockwise", ring: SQUARE_RING },
  { winding: "clockwise", ring: [...SQUARE_RING].reverse() },
])(
  "getAreaHectares is within 1% of the geodesic area, $winding",
  ({ ring }) => {
    const relativeError = Math.abs(
      getAreaHectares(createPolygon(ring)) / 86.094 - 1,
    );

    expect(relativeError).toBeLessThan(0.01);
  },
);

test.each([
  { relation: "identical", lonOffset: 0, latOffset: 0, expectedRatio: 1 },
  {
    relation: "overlapping",
    lonOffset: 0.005,
    latOffset: 0.005,
    expectedRatio: 1.75,
  },
  { relation: "adjacent", lonOffset: 0.01, latOffset: 0, expectedRatio: 2 },
])(
  "getAreaHectares counts two $relation squares as $expectedRatio",
  ({ lonOffset, latOffset, expectedRatio }) => {
    const secondRing = SQUARE_RING.map(([lon, lat]) => [
      lon + lonOffset,
      lat + latOffset,
    ]);

    const areaHectares = getAreaHectares({
      type: "MultiPolygon",
      coordinates: [[SQUARE_RING], [secondRing]],
    });

    expect(areaHectares / getAreaHectares(SQUARE)).toBeCloseTo(
      expectedRatio,
      2,
    );
  },
);

test("getPerimeterM sums the sides", () => {
  expect(getPerimeterM(SQUARE)).toBeCloseTo(2 * 1112 + 2 * 772, -1);
});

test("getBounds covers every geometry", () => {
  const bounds = getBounds([SQUARE, { type: "Point", coordinates: [4, 47] }]);

  expect(bounds).toEqual({ west: 4, south: 46, east: 5.01, north: 47 });
});

test("padBounds moves each edge by paddingM", () => {
  const bounds = padBounds({ west: 5, south: 46, east: 5, north: 46 }, 500);

  expect(bounds).toEqual({
    west: expect.closeTo(4.9935, 4),
    south: expect.closeTo(45.9955, 4),
    east: expect.closeTo(5.0065, 4),
    north: expect.closeTo(46.0045, 4),
  });
});

test("getLabelCoordinate avoids a hole at the polygon's centre", () => {
  const outerRing = createCircleRing(12);
  const hole = outerRing.map(([lon, lat]) => [(lon + 5) / 2, (lat + 46) / 2]);
  const polygon = { type: "Polygon" as const, coordinates: [outerRing, hole] };

  const position = toPosition(getLabelCoordinate(polygon));

  expect(booleanPointInPolygon(position, polygon)).toBe(true);
});

test("getDistanceM returns 1,112 m for 0.01° of latitude", () => {
  expect(getDistanceM({ lat: 46, lon: 5 }, { lat: 46.01, lon: 5 })).toBeCloseTo(
    1112,
    0,
  );
});

test.each([
  { lat: 46.01, lon: 4.999, expectedDirection: "north" },
  { lat: 46, lon: 5.01, expectedDirection: "east" },
  { lat: 45.99, lon: 5, expectedDirection: "south" },
  { lat: 46.007, lon: 4.99, expectedDirection: "northWest" },
])(
  "getCompassDirection returns $expectedDirection",
  ({ lat, lon, expectedDirection }) => {
    expect(getCompassDirection({ lat: 46, lon: 5 }, { lat, lon })).toBe(
      expectedDirection,
    );
  },
);

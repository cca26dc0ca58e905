import {
  IDENTITY_TRANSFORM,
  panTransform,
  zoomTransform,
} from "@/lib/photoZoom";

const FRAME = { width: 400, height: 800 };
const CORNER = { x: 0, y: 0 };

test("zoomTransform keeps the focal point in position", () => {
  expect(
    zoomTransform(IDENTITY_TRANSFORM, 2, { x: 300, y: 200 }, FRAME),
  ).toEqual({ x: -100, y: 200, scale: 2 });
});

test.each([
  { factor: 0.1, expectedScale: 1 },
  { factor: 10, expectedScale: 5 },
])(
  "zoomTransform limits factor $factor to scale $expectedScale",
  ({ factor, expectedScale }) => {
    expect(zoomTransform(IDENTITY_TRANSFORM, factor, CORNER, FRAME).scale).toBe(
      expectedScale,
    );
  },
);

test("panTransform stops at the frame's edge", () => {
  expect(
    panTransform({ x: 0, y: 0, scale: 2 }, { x: 1000, y: -1000 }, FRAME),
  ).toEqual({ x: 200, y: -400, scale: 2 });
});

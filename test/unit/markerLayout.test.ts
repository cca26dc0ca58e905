import { getMarkerLayout } from "@/lib/maps/markerLayout";

const ZOOM = 15;
// At the equator.
const DEGREES_PER_POINT = 360 / (512 * 2 ** ZOOM);

/** `points` are [x, y] on screen at ZOOM. */
function createPositions(...points: number[][]) {
  return points.map(([x, y]) => ({
    name: "Anne",
    lat: -y * DEGREES_PER_POINT,
    lon: x * DEGREES_PER_POINT,
  }));
}

function getVariants(positions, zoom = ZOOM) {
  const { variants } = getMarkerLayout(positions, zoom);
  return positions.map((position) => variants.get(position));
}

test.each([
  { point: [100, 0], expectedVariants: ["labelled", "labelled"] },
  { point: [0, 40], expectedVariants: ["compact", "labelled"] },
  { point: [55, 0], expectedVariants: ["labelled", "compact"] },
  { point: [20, 0], expectedVariants: ["dot", "dot"] },
  { point: [0, 0], expectedVariants: ["dot", "dot"] },
])(
  "markers at the origin and at $point are $expectedVariants",
  ({ point, expectedVariants }) => {
    expect(getVariants(createPositions([0, 0], point))).toEqual(
      expectedVariants,
    );
  },
);

test("dots become labelled markers at a higher zoom", () => {
  expect(getVariants(createPositions([0, 0], [20, 0]), ZOOM + 2)).toEqual([
    "labelled",
    "labelled",
  ]);
});

test("a long name leaves no space for the next label", () => {
  const [first, second] = createPositions([0, 0], [80, 0]);

  expect(getVariants([{ ...first, name: "Jean-Baptiste" }, second])).toEqual([
    "labelled",
    "compact",
  ]);
});

test("a group's central position is its middle dot", () => {
  const positions = createPositions([0, 0], [50, 0], [25, 0]);

  expect(getMarkerLayout(positions, ZOOM).groups[0].centralPosition).toBe(
    positions[2],
  );
});

test("a chain of overlapping markers is one group", () => {
  const positions = createPositions([0, 0], [50, 0], [25, 0]);

  const { groups } = getMarkerLayout(positions, ZOOM);

  expect(groups.map((group) => group.positions.length)).toEqual([3]);
});

test("a group's label is below its southernmost dot", () => {
  const positions = createPositions([0, 10], [0, 0]);

  expect(getMarkerLayout(positions, ZOOM).groups).toMatchObject([
    { labelPosition: positions[0], labelSide: "below" },
  ]);
});

test("a group's label is above it when a marker is below", () => {
  const positions = createPositions([0, 10], [0, 0], [0, 45]);

  expect(getMarkerLayout(positions, ZOOM).groups).toMatchObject([
    { labelPosition: positions[1], labelSide: "above" },
  ]);
});

test("a group's label stays below it when markers are on both sides", () => {
  const positions = createPositions([0, 10], [0, 0], [0, 45], [0, -35]);

  expect(getMarkerLayout(positions, ZOOM).groups).toMatchObject([
    { labelPosition: positions[0], labelSide: "below" },
  ]);
});

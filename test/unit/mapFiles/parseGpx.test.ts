import { parseMapFile } from "@/lib/mapFiles/parseMapFile";
import {
  encodeText,
  POINT,
  SQUARE,
  SQUARE_RING,
} from "@/test/support/mapFiles";

const WAYPOINT =
  '<wpt lat="46" lon="5"><ele>310</ele><name>Chêne</name><desc>Près du gué</desc></wpt>';

function parseGpx(content: string) {
  return parseMapFile("map.gpx", encodeText(`<gpx>${content}</gpx>`));
}

function createPoints(tagName: string, positions: unknown[][]) {
  return positions
    .map(([lon, lat]) => `<${tagName} lat="${lat}" lon="${lon}"/>`)
    .join("");
}

function createTrack(...segments: unknown[][][]) {
  const elements = segments.map(
    (segment) => `<trkseg>${createPoints("trkpt", segment)}</trkseg>`,
  );
  return `<trk><name>Tour</name>${elements.join("")}</trk>`;
}

test("a waypoint becomes a point with its name and notes", () => {
  expect(parseGpx(WAYPOINT).features).toMatchObject([
    { name: "Chêne", notes: "Près du gué", geometry: POINT },
  ]);
});

test.each([
  { source: "a closed track", content: createTrack(SQUARE_RING) },
  {
    source: "a closed route",
    content: `<rte>${createPoints("rtept", SQUARE_RING)}</rte>`,
  },
  {
    source: "a closed track with a repeated vertex",
    content: createTrack([SQUARE_RING[0], ...SQUARE_RING]),
  },
  {
    source: "a closed track in two segments",
    content: createTrack(SQUARE_RING.slice(0, 3), SQUARE_RING.slice(2)),
  },
])("$source becomes a polygon", ({ content }) => {
  expect(parseGpx(content).features).toMatchObject([{ geometry: SQUARE }]);
});

test("a track that ends 11 m from its start becomes a polygon", () => {
  const track = createTrack([...SQUARE_RING.slice(0, 4), [5, 46.0001]]);

  expect(parseGpx(track).features[0].geometry.type).toBe("Polygon");
});

test.each([
  {
    fault: "is open",
    positions: SQUARE_RING.slice(0, 4),
    expectedReason: "open_line",
  },
  {
    fault: "crosses itself",
    positions: [0, 2, 1, 3, 0].map((index) => SQUARE_RING[index]),
    expectedReason: "self_intersection",
  },
  {
    fault: "has one point",
    positions: SQUARE_RING.slice(0, 1),
    expectedReason: "too_few_vertices",
  },
  {
    fault: "has a decimal comma",
    positions: [...SQUARE_RING, ["5,0", "46,0"]],
    expectedReason: "invalid_coordinates",
  },
])(
  "a track that $fault is skipped as $expectedReason, and the rest is kept",
  ({ positions, expectedReason }) => {
    expect(parseGpx(WAYPOINT + createTrack(positions))).toMatchObject({
      features: [{ name: "Chêne" }],
      skippedFeatures: [{ name: "Tour", reason: expectedReason }],
    });
  },
);

test("a waypoint without a latitude is skipped by name", () => {
  const { skippedFeatures } = parseGpx('<wpt lon="5"><name>Mare</name></wpt>');

  expect(skippedFeatures).toEqual([
    { name: "Mare", reason: "invalid_coordinates" },
  ]);
});

test("an ASCII file that declares ISO-8859-1 is read", () => {
  const text =
    '<?xml version="1.0" encoding="ISO-8859-1"?><gpx><wpt lat="46" lon="5"/></gpx>';

  expect(parseMapFile("map.gpx", encodeText(text)).features).toMatchObject([
    { name: "", geometry: POINT },
  ]);
});

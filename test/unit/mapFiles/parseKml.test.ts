import { zipSync } from "fflate";

import { parseMapFile } from "@/lib/mapFiles/parseMapFile";
import {
  EAST_RING,
  encodeText,
  HOLE_RING,
  POINT,
  SQUARE,
  SQUARE_RING,
} from "@/test/support/mapFiles";

const POINT_KML =
  "<kml><Placemark><Point><coordinates>5,46,0</coordinates></Point></Placemark></kml>";

function parseKml(content: string) {
  return parseMapFile("map.kml", encodeText(`<kml>${content}</kml>`));
}

function parsePlacemark(content: string) {
  return parseKml(`<Placemark><name>Bois</name>${content}</Placemark>`);
}

function createBoundary(tagName: string, tuples: unknown[]) {
  return `<${tagName}><LinearRing><coordinates>${tuples.join(" ")}</coordinates></LinearRing></${tagName}>`;
}

function createPolygon(tuples: unknown[]) {
  return `<Polygon>${createBoundary("outerBoundaryIs", tuples)}</Polygon>`;
}

test("a Placemark with two polygons becomes one feature with two parts", () => {
  const { features } = parsePlacemark(
    `<MultiGeometry>${createPolygon(SQUARE_RING)}${createPolygon(EAST_RING)}</MultiGeometry>`,
  );

  expect(features).toMatchObject([
    {
      geometry: {
        type: "MultiPolygon",
        coordinates: [[SQUARE_RING], [EAST_RING]],
      },
    },
  ]);
});

test("a hole listed before its outer ring stays a hole", () => {
  const { features } = parsePlacemark(
    `<Polygon>${createBoundary("innerBoundaryIs", HOLE_RING)}${createBoundary("outerBoundaryIs", SQUARE_RING)}</Polygon>`,
  );

  expect(features[0].geometry.coordinates).toEqual([SQUARE_RING, HOLE_RING]);
});

test("a space after a tuple's comma is accepted", () => {
  const tuples = SQUARE_RING.map((position) => position.join(", "));

  expect(parsePlacemark(createPolygon(tuples)).features).toMatchObject([
    { geometry: SQUARE },
  ]);
});

test.each(["5.01,north", "5,01,46,01"])(
  "a polygon with the tuple %s is skipped whole",
  (tuple) => {
    const tuples = [...SQUARE_RING.slice(0, 2), tuple, ...SQUARE_RING.slice(3)];

    expect(parsePlacemark(createPolygon(tuples))).toEqual({
      features: [],
      skippedFeatures: [{ name: "Bois", reason: "invalid_coordinates" }],
    });
  },
);

test.each([
  { tagName: "Placemark", content: "", expectedReason: "no_geometry" },
  {
    tagName: "NetworkLink",
    content: "<Link><href>other.kml</href></Link>",
    expectedReason: "network_link",
  },
  {
    tagName: "GroundOverlay",
    content:
      "<LatLonBox><north>47</north><south>46</south><east>6</east><west>5</west></LatLonBox>",
    expectedReason: "image_overlay",
  },
])(
  "a $tagName without a shape is skipped as $expectedReason",
  ({ tagName, content, expectedReason }) => {
    const { skippedFeatures } = parseKml(
      `<${tagName}><name>Plan</name>${content}</${tagName}>`,
    );

    expect(skippedFeatures).toEqual([{ name: "Plan", reason: expectedReason }]);
  },
);

test("an HTML description becomes plain notes", () => {
  const description =
    "<description><![CDATA[<b>Acc&egrave;s</b> nord<br>pente < 5 %</i>]]></description>";

  const { features } = parsePlacemark(description + createPolygon(SQUARE_RING));

  expect(features[0].notes).toBe("Accès nord\npente < 5 %");
});

test.each([
  { variant: "a byte-order mark", text: `\ufeff${POINT_KML}` },
  {
    variant: "a blank line before the declaration",
    text: `\n<?xml version="1.0"?>${POINT_KML}`,
  },
  {
    variant: "a namespace prefix",
    text: POINT_KML.replace(/<\/?/g, "$&k:").replace(
      ">",
      ' xmlns:k="http://www.opengis.net/kml/2.2">',
    ),
  },
])("a file with $variant is read", ({ text }) => {
  expect(parseMapFile("map.kml", encodeText(text)).features).toMatchObject([
    { geometry: POINT },
  ]);
});

test("a KMZ made on macOS is read without its metadata entry", () => {
  const archive = zipSync({
    "__MACOSX/._bois.kml": Uint8Array.of(0, 5, 22, 7, 255),
    "bois.kml": encodeText(POINT_KML),
  });

  expect(parseMapFile("map.kmz", archive).features).toMatchObject([
    { geometry: POINT },
  ]);
});

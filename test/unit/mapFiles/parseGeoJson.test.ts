import { getDistanceM } from "@/lib/geometry/direction";
import { toCoordinate } from "@/lib/geometry/positions";
import { parseMapFile } from "@/lib/mapFiles/parseMapFile";
import {
  createCircleRing,
  createGeoJson,
  encodeText,
  OPEN_LINE,
  POINT,
  SQUARE,
  SQUARE_RING,
} from "@/test/support/mapFiles";

function parseGeoJson(items: Record<string, unknown>[], crsName?: string) {
  return parseMapFile("map.geojson", createGeoJson(items, crsName));
}

function createTriangle(west: number) {
  return [
    [west, 46.002],
    [west + 0.004, 46.002],
    [west, 46.004],
    [west, 46.002],
  ];
}

test.each([
  {
    crsName: "urn:ogc:def:crs:EPSG::2154",
    coordinates: [700_000, 6_600_000],
    expected: [3, 46.5],
  },
  {
    crsName: "EPSG:2056",
    coordinates: [2_600_000, 1_200_000],
    expected: [7.438632, 46.951083],
  },
  {
    crsName: "EPSG:31370",
    coordinates: [150_000, 170_000],
    expected: [4.368752, 50.840411],
  },
  {
    crsName: "http://www.opengis.net/def/crs/EPSG/0/3812",
    coordinates: [649_328, 665_262],
    expected: [4.359216, 50.797815],
  },
  {
    crsName: "urn:ogc:def:crs:OGC:1.3:CRS84",
    coordinates: [5, 46],
    expected: [5, 46],
  },
])(
  "$crsName converts to WGS84 within 3 m",
  ({ crsName, coordinates, expected }) => {
    const { features } = parseGeoJson(
      [{ geometry: { type: "Point", coordinates } }],
      crsName,
    );

    const coordinate = toCoordinate(
      features[0].geometry.coordinates as number[],
    );
    expect(getDistanceM(coordinate, toCoordinate(expected))).toBeLessThan(3);
  },
);

test("degrees under a projected crs are skipped, not converted", () => {
  const { skippedFeatures } = parseGeoJson(
    [{ name: "Bois", geometry: SQUARE }],
    "EPSG:2154",
  );

  expect(skippedFeatures).toEqual([
    { name: "Bois", reason: "invalid_coordinates" },
  ]);
});

test.each([
  { geometry: null, expectedReason: "no_geometry" },
  { geometry: OPEN_LINE, expectedReason: "open_line" },
  {
    geometry: { type: "Polygon", coordinates: [5, 46] },
    expectedReason: "invalid_coordinates",
  },
  {
    geometry: { type: "Point", coordinates: [700_000, 6_600_000] },
    expectedReason: "projected_coordinates",
  },
  {
    geometry: { type: "Polygon", coordinates: [createCircleRing(10_001)] },
    expectedReason: "too_many_vertices",
  },
  {
    geometry: {
      type: "Polygon",
      coordinates: [SQUARE_RING, createTriangle(5.008)],
    },
    expectedReason: "hole_outside",
  },
])(
  "an item is skipped as $expectedReason, and the rest is kept",
  ({ geometry, expectedReason }) => {
    expect(
      parseGeoJson([{ name: "Haie", geometry }, { geometry: POINT }]),
    ).toMatchObject({
      features: [{ geometry: POINT }],
      skippedFeatures: [{ name: "Haie", reason: expectedReason }],
    });
  },
);

test("a hole wholly outside its polygon becomes a second part", () => {
  const outsideRing = createTriangle(5.02);
  const geometry = { type: "Polygon", coordinates: [SQUARE_RING, outsideRing] };

  expect(parseGeoJson([{ geometry }]).features[0].geometry).toEqual({
    type: "MultiPolygon",
    coordinates: [[SQUARE_RING], [outsideRing]],
  });
});

test("coordinates written as strings are read", () => {
  const geometry = { type: "Point", coordinates: ["5.0", "46"] };

  expect(parseGeoJson([{ geometry }]).features).toMatchObject([
    { geometry: POINT },
  ]);
});

test("a GeometryCollection is split into its area, point and skipped line", () => {
  const geometry = {
    type: "GeometryCollection",
    geometries: [OPEN_LINE, POINT, SQUARE],
  };

  expect(parseGeoJson([{ geometry }])).toMatchObject({
    features: [{ geometry: SQUARE }, { geometry: POINT }],
    skippedFeatures: [{ reason: "open_line" }],
  });
});

test.each([SQUARE, { type: "Feature", properties: null, geometry: SQUARE }])(
  "a root $type is read",
  (root) => {
    const { features } = parseMapFile(
      "map.json",
      encodeText(JSON.stringify(root)),
    );

    expect(features).toMatchObject([{ geometry: SQUARE }]);
  },
);

test.each(["name", "nom", "NAAM"])("the %s property gives the name", (key) => {
  expect(
    parseGeoJson([{ [key]: "Bois", geometry: SQUARE }]).features[0].name,
  ).toBe("Bois");
});

test.each([
  {
    name: "Poste 12",
    geometry: POINT,
    expected: { category: "stand", standNumber: 12 },
  },
  {
    name: "Mirador 2024",
    geometry: POINT,
    expected: { category: "stand", standNumber: null },
  },
  { name: "Parking", geometry: POINT, expected: { category: "other" } },
  { name: "Traque du haut", geometry: SQUARE, expected: { type: "drive" } },
  { name: "Le Grand Bois", geometry: SQUARE, expected: { type: "boundary" } },
])("the name $name suggests $expected", ({ name, geometry, expected }) => {
  expect(parseGeoJson([{ name, geometry }]).features).toMatchObject([expected]);
});

test("a name over the limit is truncated and kept whole in the notes", () => {
  const name = "🐗".repeat(81);

  expect(parseGeoJson([{ name, geometry: POINT }]).features).toMatchObject([
    { name: `${"🐗".repeat(79)}…`, notes: name, isTextTruncated: true },
  ]);
});

test("notes over the limit are truncated and flagged", () => {
  const notes = "a".repeat(1001);

  expect(parseGeoJson([{ notes, geometry: POINT }]).features).toMatchObject([
    { notes: `${"a".repeat(999)}…`, isTextTruncated: true },
  ]);
});

test("control characters are removed from a name", () => {
  expect(
    parseGeoJson([{ name: "Bois\u0000", geometry: POINT }]).features[0].name,
  ).toBe("Bois");
});

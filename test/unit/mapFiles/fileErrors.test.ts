import { zipSync } from "fflate";

import { MAX_MAP_FILE_BYTE_COUNT } from "@/lib/mapFiles/errors";
import { parseMapFile } from "@/lib/mapFiles/parseMapFile";
import { createGeoJson, encodeText, POINT } from "@/test/support/mapFiles";

const PROJECTED_ITEM = {
  geometry: { type: "Point", coordinates: [700_000, 6_600_000] },
};
const OVERSIZED_BYTES = new Uint8Array(MAX_MAP_FILE_BYTE_COUNT + 1);

test.each([
  {
    fault: "no bytes",
    fileName: "map.gpx",
    bytes: new Uint8Array(),
    expectedCode: "empty_file",
  },
  {
    fault: "no items",
    fileName: "map.gpx",
    bytes: encodeText("<gpx/>"),
    expectedCode: "no_features",
  },
  {
    fault: "truncated XML",
    fileName: "map.gpx",
    bytes: encodeText('<gpx><wpt lat="46" lon="5"/>'),
    expectedCode: "malformed_file",
  },
  {
    fault: "truncated JSON",
    fileName: "map.geojson",
    bytes: encodeText('{"type":'),
    expectedCode: "malformed_file",
  },
  {
    fault: "a truncated archive",
    fileName: "map.kmz",
    bytes: zipSync({ "doc.kml": encodeText("<kml/>") }).slice(0, 40),
    expectedCode: "malformed_file",
  },
  {
    fault: "Latin-1 text",
    fileName: "map.gpx",
    bytes: Buffer.from("<gpx>Forêt</gpx>", "latin1"),
    expectedCode: "not_utf8",
  },
  {
    fault: "a photo",
    fileName: "map.jpg",
    bytes: Uint8Array.of(0xff, 0xd8, 0xff),
    expectedCode: "unsupported_format",
  },
  {
    fault: "other XML",
    fileName: "map.kml",
    bytes: encodeText("<html/>"),
    expectedCode: "unsupported_format",
  },
  {
    fault: "other JSON",
    fileName: "map.json",
    bytes: encodeText('{"type":"Topology"}'),
    expectedCode: "unsupported_format",
  },
  {
    fault: "a zipped shapefile",
    fileName: "map.zip",
    bytes: zipSync({ "map.shp": Uint8Array.of(0) }),
    expectedCode: "archive_without_kml",
  },
  {
    fault: "over 20 MB",
    fileName: "map.kml",
    bytes: OVERSIZED_BYTES,
    expectedCode: "file_too_large",
  },
  {
    fault: "over 20 MB after decompression",
    fileName: "map.kmz",
    bytes: zipSync({ "doc.kml": OVERSIZED_BYTES }, { level: 1 }),
    expectedCode: "file_too_large",
  },
  {
    fault: "5,001 features",
    fileName: "map.geojson",
    bytes: createGeoJson(Array(5001).fill({ geometry: POINT })),
    expectedCode: "too_many_features",
  },
  {
    fault: "projected coordinates without a crs",
    fileName: "map.geojson",
    bytes: createGeoJson([PROJECTED_ITEM]),
    expectedCode: "missing_crs",
  },
])(
  "parseMapFile throws $expectedCode for $fault",
  ({ fileName, bytes, expectedCode }) => {
    expect(() => parseMapFile(fileName, bytes)).toThrow(
      expect.objectContaining({ code: expectedCode }),
    );
  },
);

test("parseMapFile names an unknown crs", () => {
  const bytes = createGeoJson([PROJECTED_ITEM], "urn:ogc:def:crs:EPSG::27572");

  expect(() => parseMapFile("map.geojson", bytes)).toThrow(
    expect.objectContaining({ code: "unknown_crs", crsName: "EPSG:27572" }),
  );
});

test("parseMapFile reads a map file whatever its extension", () => {
  expect(
    parseMapFile("attachment.bin", createGeoJson([{ geometry: POINT }]))
      .features,
  ).toHaveLength(1);
});

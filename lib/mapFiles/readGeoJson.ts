import type { Geometry } from "geojson";
import * as v from "valibot";

import { MapFileError } from "./errors";
import { createPositionConverter } from "./projections";
import type { SourceFeature } from "./types";

type GeometrySchema = v.GenericSchema<unknown, Geometry>;

const DEFAULT_CRS_NAME = "EPSG:4326";
const GEOMETRY_TYPES = [
  "Point",
  "MultiPoint",
  "LineString",
  "MultiLineString",
  "Polygon",
  "MultiPolygon",
  "GeometryCollection",
];

/** Returns the members of a JSON object, and none for any other value. */
function getMembers(value: unknown): Record<string, unknown> {
  return typeof value === "object" ? { ...value } : {};
}

/** Reads the `crs` member of GeoJSON 2008, which QGIS, GDAL and PostGIS still write. */
function getCrsName(crs: unknown): string {
  if (typeof crs === "string") {
    return crs;
  }
  const { name, code, href } = getMembers(getMembers(crs).properties);
  return code ? `EPSG:${code}` : String(name || href || JSON.stringify(crs));
}

/** Returns a schema that checks a geometry's structure and converts it from `crsName` to WGS84. */
function createGeometrySchema(crsName: string): GeometrySchema {
  const convertPosition = createPositionConverter(crsName);
  // Converters from spreadsheets write numbers as strings.
  const decimalText = v.pipe(v.string(), v.decimal(), v.toNumber());
  const ordinate = v.pipe(v.union([v.number(), decimalText]), v.finite());
  const position = v.pipe(
    v.tuple([ordinate, ordinate]),
    v.transform((ordinates) => convertPosition(ordinates)),
    v.array(v.number()),
  );
  const line = v.array(position);
  const lines = v.array(line);
  const geometry: GeometrySchema = v.variant("type", [
    v.object({ type: v.literal("Point"), coordinates: position }),
    v.object({ type: v.literal("MultiPoint"), coordinates: line }),
    v.object({ type: v.literal("LineString"), coordinates: line }),
    v.object({ type: v.literal("MultiLineString"), coordinates: lines }),
    v.object({ type: v.literal("Polygon"), coordinates: lines }),
    v.object({ type: v.literal("MultiPolygon"), coordinates: v.array(lines) }),
    v.object({
      type: v.literal("GeometryCollection"),
      geometries: v.array(v.lazy(() => geometry)),
    }),
  ]);
  return geometry;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new MapFileError("malformed_file", `invalid JSON: ${error}`);
  }
}

function getRootFeatures(root: Record<string, unknown>): unknown[] {
  if (Array.isArray(root.features) && root.type === "FeatureCollection") {
    return root.features;
  }
  if (root.type === "Feature") {
    return [root];
  }
  if (v.is(v.picklist(GEOMETRY_TYPES), root.type)) {
    return [{ geometry: root }];
  }
  throw new MapFileError(
    "unsupported_format",
    "unsupported JSON format; expected a GeoJSON geometry, Feature or FeatureCollection",
  );
}

export function readGeoJson(text: string): SourceFeature[] {
  const root = getMembers(parseJson(text));
  const schemasByCrsName = new Map<string, GeometrySchema>();

  function getGeometrySchema(crsName: string): GeometrySchema {
    const schema =
      schemasByCrsName.get(crsName) ?? createGeometrySchema(crsName);
    schemasByCrsName.set(crsName, schema);
    return schema;
  }

  function readFeature(feature: Record<string, unknown>): SourceFeature {
    const properties = getMembers(feature.properties);
    if (!feature.geometry) {
      return { properties, skipReason: "no_geometry" };
    }
    const crs = getMembers(feature.geometry).crs ?? feature.crs ?? root.crs;
    const schema = getGeometrySchema(getCrsName(crs ?? DEFAULT_CRS_NAME));
    const result = v.safeParse(schema, feature.geometry, { abortEarly: true });
    return result.success
      ? { properties, geometry: result.output }
      : { properties, skipReason: "invalid_coordinates" };
  }

  return getRootFeatures(root).map(getMembers).map(readFeature);
}

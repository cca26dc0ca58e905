import { MAX_FEATURE_COUNT } from "../territories";
import { convertGeometry } from "./convertGeometry";
import { checkMapFileSize, MapFileError } from "./errors";
import { extractKmlFiles, isZipArchive } from "./extractKmlFiles";
import { readAttributes, readName } from "./readAttributes";
import { readGeoJson } from "./readGeoJson";
import { readXml } from "./readXml";
import type { ParsedMapFile, SourceFeature } from "./types";

const MAP_FILE_NAME_PATTERN = /\.(gpx|kml|kmz|geojson|json)$/i;

function decodeText(fileName: string, bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    // A photo or a PDF is not UTF-8 either, but saving it again would not help.
    throw MAP_FILE_NAME_PATTERN.test(fileName)
      ? new MapFileError("not_utf8", `fileName=${fileName} is not UTF-8 text`)
      : createFormatError(fileName);
  }
}

function createFormatError(fileName: string): MapFileError {
  return new MapFileError(
    "unsupported_format",
    `fileName=${fileName} has an unsupported format; expected GPX, KML, KMZ or GeoJSON`,
  );
}

/** The content selects the reader, because mail and messaging apps change extensions. */
function readDocument(fileName: string, bytes: Uint8Array): SourceFeature[] {
  const text = decodeText(fileName, bytes).trim();
  if (text === "") {
    throw new MapFileError("empty_file", `fileName=${fileName} is empty`);
  }
  if (text.startsWith("<")) {
    return readXml(text);
  }
  if (text.startsWith("{")) {
    return readGeoJson(text);
  }
  throw createFormatError(fileName);
}

function convertFeatures(sourceFeatures: SourceFeature[]): ParsedMapFile {
  const result: ParsedMapFile = { features: [], skippedFeatures: [] };
  for (const source of sourceFeatures) {
    const conversions =
      "geometry" in source ? convertGeometry(source.geometry) : [source];
    for (const conversion of conversions) {
      if ("geometry" in conversion) {
        const { geometry } = conversion;
        const attributes = readAttributes(source.properties, geometry);
        result.features.push({ ...attributes, geometry });
      } else {
        const name = readName(source.properties);
        result.skippedFeatures.push({ name, reason: conversion.skipReason });
      }
    }
    if (result.features.length > MAX_FEATURE_COUNT) {
      throw new MapFileError(
        "too_many_features",
        `file exceeds the limit of ${MAX_FEATURE_COUNT} features`,
      );
    }
  }
  return result;
}

/**
 * Reads a GPX, KML, KMZ or GeoJSON file into valid WGS84 features. An item that cannot be imported
 * is listed in `skippedFeatures`. Throws MapFileError for a fault of the whole file.
 */
export function parseMapFile(
  fileName: string,
  bytes: Uint8Array,
): ParsedMapFile {
  checkMapFileSize(bytes.length);
  const documents = isZipArchive(bytes) ? extractKmlFiles(bytes) : [bytes];
  const sourceFeatures = documents.flatMap((document) =>
    readDocument(fileName, document),
  );
  if (sourceFeatures.length === 0) {
    throw new MapFileError(
      "no_features",
      `fileName=${fileName} contains no features`,
    );
  }

  const { features, skippedFeatures } = convertFeatures(sourceFeatures);
  const hasProjectedCoordinates = skippedFeatures.some(
    ({ reason }) => reason === "projected_coordinates",
  );
  if (features.length === 0 && hasProjectedCoordinates) {
    throw new MapFileError(
      "missing_crs",
      `fileName=${fileName} has projected coordinates but declares no projected crs`,
    );
  }
  return { features, skippedFeatures };
}

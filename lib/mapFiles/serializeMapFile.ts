import type { Position } from "geojson";

import type { FeatureType } from "../territories";
import type { FeatureGeometry } from "../geometry/types";
import { removeInvalidCharacters } from "./readAttributes";
import type { MapFileFeature } from "./types";

// KML orders channels as aabbggrr. Without a style, Google Earth fills polygons in opaque white.
const KML_AREA_COLORS = {
  boundary: { line: "ffffffff", fill: "1affffff" },
  drive: { line: "ff1f7aff", fill: "4d1f7aff" },
} satisfies Partial<Record<FeatureType, { line: string; fill: string }>>;
// Markup, and the line separators that an XML parser would normalise.
const XML_ESCAPE_PATTERN = /[&<>\r\u0085\u2028\u2029]/g;

function escapeXml(text: string): string {
  return removeInvalidCharacters(text).replace(
    XML_ESCAPE_PATTERN,
    (character) => `&#${character.charCodeAt(0)};`,
  );
}

function serializeElement(tagName: string, ...children: string[]): string {
  return `<${tagName}>${children.join("")}</${tagName}>`;
}

function serializeCoordinates(positions: Position[]): string {
  const tuples = positions.map((position) => position.join(","));
  return serializeElement("coordinates", tuples.join(" "));
}

function serializePolygon(rings: Position[][]): string {
  const boundaries = rings.map((ring, ringIndex) =>
    serializeElement(
      ringIndex === 0 ? "outerBoundaryIs" : "innerBoundaryIs",
      serializeElement("LinearRing", serializeCoordinates(ring)),
    ),
  );
  return serializeElement("Polygon", ...boundaries);
}

function serializeGeometry({ type, coordinates }: FeatureGeometry): string {
  switch (type) {
    case "Point":
      return serializeElement("Point", serializeCoordinates([coordinates]));
    case "Polygon":
      return serializePolygon(coordinates);
    case "MultiPolygon":
      return serializeElement(
        "MultiGeometry",
        ...coordinates.map(serializePolygon),
      );
  }
}

function serializePlacemark(feature: MapFileFeature): string {
  const { name, notes, type, category, standNumber, geometry } = feature;
  const dataElements = Object.entries({ type, category, standNumber })
    .filter(([, value]) => value !== null)
    .map(
      ([key, value]) => `<Data name="${key}"><value>${value}</value></Data>`,
    );
  return serializeElement(
    "Placemark",
    serializeElement("name", escapeXml(name)),
    notes ? serializeElement("description", escapeXml(notes)) : "",
    type in KML_AREA_COLORS ? serializeElement("styleUrl", `#${type}`) : "",
    serializeElement("ExtendedData", ...dataElements),
    serializeGeometry(geometry),
  );
}

export function serializeKml(
  territoryName: string,
  features: MapFileFeature[],
): string {
  const styles = Object.entries(KML_AREA_COLORS).map(
    ([type, { line, fill }]) =>
      `<Style id="${type}"><LineStyle><color>${line}</color><width>3</width></LineStyle><PolyStyle><color>${fill}</color></PolyStyle></Style>`,
  );
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<kml xmlns="http://www.opengis.net/kml/2.2"><Document>',
    serializeElement("name", escapeXml(territoryName)),
    ...styles,
    ...features.map(serializePlacemark),
    "</Document></kml>",
  ].join("\n");
}

export function serializeGeoJson(
  territoryName: string,
  features: MapFileFeature[],
): string {
  return JSON.stringify({
    type: "FeatureCollection",
    name: territoryName,
    features: features.map(
      ({ name, type, category, standNumber, notes, geometry }) => ({
        type: "Feature",
        properties: { name, type, category, standNumber, notes },
        geometry,
      }),
    ),
  });
}

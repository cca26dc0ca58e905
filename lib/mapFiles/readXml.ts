import { gpx, kml } from "@tmcw/togeojson";
import {
  type Document,
  DOMParser,
  type Element,
  onErrorStopParsing,
} from "@xmldom/xmldom";
import type { Feature } from "geojson";

import { MapFileError } from "./errors";
import type { SkipReason, SourceFeature } from "./types";

const GPX_ITEM_TAGS = ["trk", "rte", "wpt"];
// togeojson gives these a polygon: the extent of the image or of the linked region.
const KML_SKIP_REASONS: Partial<Record<string, SkipReason>> = {
  groundoverlay: "image_overlay",
  networklink: "network_link",
};

function findElements(parent: Document | Element, tagName: string): Element[] {
  return Array.from(parent.getElementsByTagName(tagName));
}

// togeojson drops an unreadable vertex and reads "46,5" as 46, so coordinates are checked first.
function isNumeric(text: string | null): boolean {
  return text !== null && text.trim() !== "" && Number.isFinite(Number(text));
}

function isValidGpxPoint(point: Element): boolean {
  return (
    isNumeric(point.getAttribute("lon")) && isNumeric(point.getAttribute("lat"))
  );
}

function isValidKmlTuple(tuple: string): boolean {
  const values = tuple.split(",");
  return [2, 3].includes(values.length) && values.slice(0, 2).every(isNumeric);
}

function hasValidKmlCoordinates(placemark: Element): boolean {
  return findElements(placemark, "coordinates")
    .flatMap((element) => element.textContent?.match(/\S+/g) ?? [])
    .every(isValidKmlTuple);
}

function readGpxItem(
  item: Element,
  feature: Feature | undefined,
): SourceFeature {
  const points =
    item.tagName === "wpt"
      ? [item]
      : findElements(item, item.tagName === "trk" ? "trkpt" : "rtept");
  const isValid = points.every(isValidGpxPoint);
  if (isValid && feature) {
    return feature;
  }
  const nameElement = findElements(item, "name").find(
    (element) => element.parentNode === item,
  );
  return {
    properties: { name: nameElement?.textContent },
    skipReason: isValid ? "too_few_vertices" : "invalid_coordinates",
  };
}

function readGpx(document: Document): SourceFeature[] {
  const items = GPX_ITEM_TAGS.flatMap((tagName) =>
    findElements(document, tagName),
  );
  // togeojson omits an unusable item without reporting it. To find which, each item carries its
  // index in <keywords>, which togeojson copies to the properties and GPX allows only in metadata.
  items.forEach((item, index) => {
    const keywords = document.createElement("keywords");
    keywords.textContent = String(index);
    item.insertBefore(keywords, item.firstChild);
  });
  const featuresByIndex = new Map(
    gpx(document).features.map((feature) => [
      Number(feature.properties?.keywords),
      feature,
    ]),
  );
  return items.map((item, index) =>
    readGpxItem(item, featuresByIndex.get(index)),
  );
}

function convertHtmlToText(html: string): string {
  // Descriptions are rarely well-formed enough for xmldom, which only decodes the entities here.
  const escapedText = html
    .replace(/<head>[^]*<\/head>/i, "")
    .replace(/<(br|\/p|\/div|\/tr|\/li)\b[^<>]*>/gi, "\n")
    .replace(/<\/t[dh]>/gi, " ")
    .replace(/<\/?[a-z][^<>]*>/gi, "")
    .replaceAll("<", "&lt;");
  const { documentElement } = new DOMParser({
    onError: () => undefined,
  }).parseFromString(`<p>${escapedText}</p>`, "text/html");
  return (documentElement?.textContent ?? "")
    .split("\n")
    .map((line) => line.trim())
    .filter(Boolean)
    .join("\n");
}

function readKml(document: Document): SourceFeature[] {
  // Google Earth accepts spaces around a tuple's commas; togeojson does not.
  for (const element of findElements(document, "coordinates")) {
    const values = (element.textContent ?? "").split(",");
    element.textContent = values.map((value) => value.trim()).join(",");
  }

  // togeojson returns one feature per Placemark, in document order, before any other feature.
  const placemarks = findElements(document, "Placemark");
  return kml(document).features.map((feature, index) => {
    const properties = { ...feature.properties };
    if (properties.description?.["@type"] === "html") {
      properties.description = convertHtmlToText(properties.description.value);
    }
    const skipReason = KML_SKIP_REASONS[properties["@geometry-type"]];
    if (skipReason) {
      return { properties, skipReason };
    }
    if (!hasValidKmlCoordinates(placemarks[index])) {
      return { properties, skipReason: "invalid_coordinates" };
    }
    return feature.geometry
      ? { properties, geometry: feature.geometry }
      : { properties, skipReason: "no_geometry" };
  });
}

function parseXml(text: string): Document {
  try {
    // The locator would compute a line and a column for every node.
    const parser = new DOMParser({
      onError: onErrorStopParsing,
      locator: false,
    });
    return parser.parseFromString(text, "text/xml");
  } catch (error) {
    throw new MapFileError("malformed_file", `invalid XML: ${error}`);
  }
}

/** togeojson finds elements by qualified name, so it would miss `<ns0:Placemark>`. */
function parseXmlWithoutRootPrefix(text: string): Document {
  const document = parseXml(text);
  const prefix = document.documentElement?.prefix;
  if (!prefix) {
    return document;
  }
  return parseXml(
    text.replaceAll(`<${prefix}:`, "<").replaceAll(`</${prefix}:`, "</"),
  );
}

/** Reads a GPX or KML document. */
export function readXml(text: string): SourceFeature[] {
  const document = parseXmlWithoutRootPrefix(text);
  const rootTag = document.documentElement?.tagName;
  switch (rootTag) {
    case "gpx":
      return readGpx(document);
    case "kml":
    case "Document":
      return readKml(document);
    default:
      throw new MapFileError(
        "unsupported_format",
        `unsupported XML format: rootTag=${rootTag}; expected gpx or kml`,
      );
  }
}

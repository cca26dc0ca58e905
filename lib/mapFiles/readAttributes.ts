import type { GeoJsonProperties } from "geojson";

import {
  FEATURE_CATEGORIES,
  type FeatureCategory,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_STAND_NUMBER,
} from "../territories";
import type { FeatureGeometry } from "../geometry/types";
import type { MapFileFeature, ParsedFeature } from "./types";

// Lowercase, in order of preference.
const NAME_KEYS = [
  "name",
  "nom",
  "naam",
  "title",
  "titre",
  "label",
  "libelle",
  "libellé",
];
const NOTES_KEYS = [
  "notes",
  "description",
  "desc",
  "cmt",
  "comment",
  "commentaire",
];
const DRIVE_NAME_PATTERN = /^(traque|enceinte|drive)\b/i;
const CATEGORY_NAME_PATTERNS: Partial<Record<FeatureCategory, RegExp>> = {
  stand: /^(poste|mirador|stand)\b/i,
  feeder: /^(agrainoir|feeder)\b/i,
  hide: /^(aff[uû]t|hutte|hide)\b/i,
};
// Control characters and unpaired surrogates, which XML 1.0 cannot represent.
const INVALID_CHARACTER_PATTERN =
  /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

type Classification = Pick<MapFileFeature, "type" | "category" | "standNumber">;

export function removeInvalidCharacters(text: string): string {
  return text.replace(INVALID_CHARACTER_PATTERN, "");
}

/** Returns the first non-empty value among `keys`, ignoring their case, or "". */
function readText(properties: GeoJsonProperties, keys: string[]): string {
  const getKeyIndex = (key: string): number => keys.indexOf(key.toLowerCase());
  const texts = Object.keys(properties ?? {})
    .filter((key) => getKeyIndex(key) >= 0)
    .sort((first, second) => getKeyIndex(first) - getKeyIndex(second))
    .map((key) => properties?.[key])
    .filter((value) => ["string", "number"].includes(typeof value))
    .map((value) => removeInvalidCharacters(String(value)).trim());
  return texts.find(Boolean) ?? "";
}

export function truncateText(text: string, maxLength: number): string {
  const codePoints = [...text];
  return codePoints.length > maxLength
    ? `${codePoints.slice(0, maxLength - 1).join("")}…`
    : text;
}

/** Returns the only number in `text`, as in "Poste 12", if it is a valid stand number. */
export function findStandNumber(text: string): number | null {
  const standNumber = Number(/^\D*(\d+)\D*$/.exec(text)?.[1]);
  return standNumber >= 1 && standNumber <= MAX_STAND_NUMBER
    ? standNumber
    : null;
}

function classifyArea(
  properties: GeoJsonProperties,
  name: string,
): Classification {
  const declaredType = readText(properties, ["type"]);
  const isDrive =
    declaredType === "drive" ||
    (declaredType !== "boundary" && DRIVE_NAME_PATTERN.test(name));
  const type = isDrive ? "drive" : "boundary";
  return { type, category: null, standNumber: null };
}

function classifyPoint(
  properties: GeoJsonProperties,
  name: string,
): Classification {
  const categoryText = readText(properties, ["category"]);
  const declaredCategory = FEATURE_CATEGORIES.find(
    (category) => category === categoryText,
  );
  const inferredCategory = FEATURE_CATEGORIES.find((category) =>
    CATEGORY_NAME_PATTERNS[category]?.test(name),
  );
  const category = declaredCategory ?? inferredCategory ?? "other";
  const numberText = declaredCategory
    ? readText(properties, ["standnumber"])
    : name;
  const standNumber = category === "stand" ? findStandNumber(numberText) : null;
  return { type: "poi", category, standNumber };
}

export function readName(properties: GeoJsonProperties): string {
  return truncateText(readText(properties, NAME_KEYS), MAX_NAME_LENGTH);
}

/** Reads the type that Layon's exports declare, or infers one from the name. A truncated name is kept whole in the notes. */
export function readAttributes(
  properties: GeoJsonProperties,
  geometry: FeatureGeometry,
): Omit<ParsedFeature, "geometry"> {
  const fullName = readText(properties, NAME_KEYS);
  const name = truncateText(fullName, MAX_NAME_LENGTH);
  const isNameTruncated = name !== fullName;
  const fullNotes = [
    isNameTruncated && fullName,
    readText(properties, NOTES_KEYS),
  ]
    .filter(Boolean)
    .join("\n");
  const notes = truncateText(fullNotes, MAX_NOTES_LENGTH);
  const classification =
    geometry.type === "Point"
      ? classifyPoint(properties, name)
      : classifyArea(properties, name);

  return {
    name,
    ...classification,
    notes: notes || null,
    isTextTruncated: isNameTruncated || notes !== fullNotes,
  };
}

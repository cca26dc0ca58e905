import { getAreaHectares } from "../geometry/area";
import {
  FEATURE_CATEGORIES,
  type FeatureCategory,
  type FeatureType,
  MAX_NAME_LENGTH,
} from "../territories";
import { findStandNumber, truncateText } from "./readAttributes";
import type { ParsedFeature } from "./types";

const AREA_TYPES = ["boundary", "drive"] as const;

/** An area's type, a point's category, or leaving the item out. */
export type ImportChoice =
  Exclude<FeatureType, "poi"> | FeatureCategory | "excluded";

/** A feature in the import preview. */
export interface ImportItem extends ParsedFeature {
  index: number;
  areaHectares: number;
  isIncluded: boolean;
}

export function createImportItems(features: ParsedFeature[]): ImportItem[] {
  return features.map((feature, index) => ({
    ...feature,
    index,
    areaHectares: getAreaHectares(feature.geometry),
    isIncluded: true,
  }));
}

export function getTypeChoices(item: ImportItem): readonly ImportChoice[] {
  return item.type === "poi" ? FEATURE_CATEGORIES : AREA_TYPES;
}

export function getChoice({
  isIncluded,
  type,
  category,
}: ImportItem): ImportChoice {
  if (!isIncluded) {
    return "excluded";
  }
  return type === "poi" ? (category ?? "other") : type;
}

export function applyChoice(
  item: ImportItem,
  choice: ImportChoice,
): ImportItem {
  switch (choice) {
    case "excluded":
      return { ...item, isIncluded: false };
    case "boundary":
    case "drive":
      return { ...item, isIncluded: true, type: choice };
    case "stand": {
      const standNumber = item.standNumber ?? findStandNumber(item.name);
      return { ...item, isIncluded: true, category: choice, standNumber };
    }
    default:
      return { ...item, isIncluded: true, category: choice, standNumber: null };
  }
}

/** Returns "Grand Bois" for "Grand_Bois.gpx". */
export function getDefaultTerritoryName(fileName: string): string {
  const stem = fileName
    .replace(/\.[a-z]+$/i, "")
    .replaceAll("_", " ")
    .trim();
  return truncateText(stem || fileName, MAX_NAME_LENGTH);
}

export const FEATURE_TYPES = ["boundary", "drive", "poi"] as const;
export const FEATURE_CATEGORIES = [
  "stand",
  "feeder",
  "hide",
  "animal",
  "habitat",
  "other",
] as const;

/** Of a territory or a feature. */
export const MAX_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 1000;
export const MAX_STAND_NUMBER = 999;
export const MAX_FEATURE_COUNT = 5000;
export const MAX_SHARE_COUNT = 200;
export const MAX_OWNED_TERRITORY_COUNT = 100;

const LINK_ID_PATTERN = /territory-link\/([\da-f-]{36})/i;

export type FeatureType = (typeof FEATURE_TYPES)[number];
export type FeatureCategory = (typeof FEATURE_CATEGORIES)[number];

/** Returns the id of the first territory link in `text`, which may be a whole message. */
export function findLinkId(text: string): string | null {
  return LINK_ID_PATTERN.exec(text)?.[1] ?? null;
}

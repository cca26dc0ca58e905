import { i18next } from "@/locales";

import type { FeatureCategory, FeatureType } from "./territories";

interface FeatureKind {
  type: FeatureType;
  category?: FeatureCategory | null;
  standNumber?: number | null;
}

/** "Traque", "Agrainoir" or "Poste 4". */
export function getFeatureKindLabel({
  type,
  category,
  standNumber,
}: FeatureKind): string {
  if (standNumber) {
    return i18next.t("territories.numberedStand", { number: standNumber });
  }
  return category && category !== "other"
    ? i18next.t(`territories.categories.${category}`)
    : i18next.t(`territories.types.${type}`);
}

/** The name, or the kind of an unnamed feature. */
export function getFeatureTitle(
  feature: FeatureKind & { name: string },
): string {
  return feature.name || getFeatureKindLabel(feature);
}

import * as v from "valibot";

import { createTextSchema } from "./text";

export const OBSERVATION_DRAFT_KEY = "observation";
export const MAX_DESCRIPTION_LENGTH = 1000;
export const OBSERVATION_CATEGORIES = [
  "wildlife_damage",
  "disease_or_death",
  "incident",
  "other",
] as const;
const MAX_UNCONFIRMED_ACCURACY_M = 100;

const positionSchema = v.object({
  lat: v.number(),
  lon: v.number(),
  /** Null for a manually placed pin. */
  accuracyM: v.nullable(v.number()),
  isConfirmed: v.boolean(),
});

/** A draft may lack its category and position; findMissingInput blocks its submission. */
export const observationFormSchema = v.object({
  category: v.nullable(v.picklist(OBSERVATION_CATEGORIES)),
  position: v.nullable(positionSchema),
  description: createTextSchema({ maxLength: MAX_DESCRIPTION_LENGTH }),
  mediaKey: v.nullable(v.string()),
});

export type ObservationPosition = v.InferOutput<typeof positionSchema>;
export type ObservationFormValues = v.InferOutput<typeof observationFormSchema>;

export function isConfirmationRequired({
  accuracyM,
  isConfirmed,
}: ObservationPosition): boolean {
  return (
    !isConfirmed &&
    (accuracyM === null || accuracyM > MAX_UNCONFIRMED_ACCURACY_M)
  );
}

export function findMissingInput({
  category,
  position,
}: ObservationFormValues): "category" | "position" | "confirmation" | null {
  if (category === null) {
    return "category";
  }
  if (position === null) {
    return "position";
  }
  return isConfirmationRequired(position) ? "confirmation" : null;
}

/** False for a form that holds only its automatic position. */
export function hasUserInput({
  category,
  position,
  description,
  mediaKey,
}: ObservationFormValues): boolean {
  return (
    category !== null ||
    description !== "" ||
    mediaKey !== null ||
    position?.isConfirmed === true
  );
}

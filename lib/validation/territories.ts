import * as v from "valibot";

import {
  FEATURE_CATEGORIES,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_STAND_NUMBER,
} from "@/lib/territories";
import { i18next } from "@/locales";

import { createTextSchema } from "./text";

function isStandNumber(text: string): boolean {
  return (
    /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_STAND_NUMBER
  );
}

export const territoryFormSchema = v.object({
  name: createTextSchema({ minLength: 1, maxLength: MAX_NAME_LENGTH }),
});

export const featureFormSchema = v.pipe(
  v.object({
    name: createTextSchema({ maxLength: MAX_NAME_LENGTH }),
    category: v.nullable(v.picklist(FEATURE_CATEGORIES)),
    standNumber: v.pipe(v.string(), v.trim()),
    notes: createTextSchema({ maxLength: MAX_NOTES_LENGTH }),
  }),
  v.forward(
    v.check(
      ({ category, standNumber }) =>
        category !== "stand" ||
        standNumber === "" ||
        isStandNumber(standNumber),
      () =>
        i18next.t("territories.editor.invalidStandNumber", {
          maxNumber: MAX_STAND_NUMBER,
        }),
    ),
    ["standNumber"],
  ),
);

export type TerritoryFormValues = v.InferOutput<typeof territoryFormSchema>;
export type FeatureFormValues = v.InferOutput<typeof featureFormSchema>;

import * as v from "valibot";

import type { Report } from "@/lib/reports/types";
import {
  getSpeciesChoice,
  isReportKindAllowed,
  REPORT_KINDS,
  type ReportKind,
} from "@/lib/species";
import type { Locale } from "@/lib/time";
import { i18next } from "@/locales";

import { MAX_GUEST_NAME_LENGTH } from "./rosters";
import { createTextSchema } from "./text";

export const MAX_NOTE_LENGTH = 500;
export const MAX_ANIMAL_COUNT = 50;
export const MAX_TAG_NUMBER_LENGTH = 30;
export const SEX_CHOICES = ["unknown", "male", "female"] as const;

const MAX_SPECIES_NAME_LENGTH = 40;
const MAX_WEIGHT_KG = 500;
const WEIGHT_PATTERN = /^\d*[.,]?\d{0,3}$/;

/** Accepts a decimal comma or point. Returns null for an empty, malformed or out-of-range `text`. */
export function parseWeightKg(text: string): number | null {
  const weightKg = Number(text.replace(",", "."));
  return WEIGHT_PATTERN.test(text) && weightKg > 0 && weightKg <= MAX_WEIGHT_KG
    ? weightKg
    : null;
}

/** Whether a report of `kind` may have a weight and a tag number. */
export function canBeHarvested(kind: ReportKind): boolean {
  return kind === "shot" || kind === "wounded";
}

export const reportFormSchema = v.pipe(
  v.object({
    kind: v.picklist(REPORT_KINDS),
    species: v.pipe(
      createTextSchema({ maxLength: MAX_SPECIES_NAME_LENGTH }),
      v.nonEmpty(() => i18next.t("live.report.speciesRequired")),
    ),
    count: v.pipe(
      v.number(),
      v.integer(),
      v.minValue(1),
      v.maxValue(MAX_ANIMAL_COUNT),
    ),
    note: createTextSchema({ maxLength: MAX_NOTE_LENGTH }),
  }),
  v.forward(
    v.check(
      ({ species, kind }) => isReportKindAllowed(species, kind),
      () => i18next.t("live.errors.species_sighting_only"),
    ),
    ["species"],
  ),
);

export const detailedReportFormSchema = v.intersect([
  reportFormSchema,
  v.object({
    hunter: v.object({
      hunterId: v.nullable(v.string()),
      guestName: v.nullable(
        createTextSchema({ maxLength: MAX_GUEST_NAME_LENGTH }),
      ),
    }),
    position: v.pipe(
      v.nullable(v.object({ lat: v.number(), lon: v.number() })),
      v.check(
        (position) => position !== null,
        () => i18next.t("summary.form.positionRequired"),
      ),
    ),
    sex: v.picklist(SEX_CHOICES),
    weight: v.pipe(
      v.string(),
      v.trim(),
      v.check(
        (text) => text === "" || parseWeightKg(text) !== null,
        () =>
          i18next.t("summary.form.invalidWeight", {
            maxWeightKg: MAX_WEIGHT_KG,
          }),
      ),
    ),
    tagNumber: createTextSchema({ maxLength: MAX_TAG_NUMBER_LENGTH }),
  }),
]);

export type ReportFormValues = v.InferOutput<typeof reportFormSchema>;
export type DetailedReportFormValues = v.InferOutput<
  typeof detailedReportFormSchema
>;

export const EMPTY_DETAILED_REPORT: Omit<DetailedReportFormValues, "hunter"> = {
  kind: "shot",
  species: "",
  count: 1,
  note: "",
  position: null,
  sex: "unknown",
  weight: "",
  tagNumber: "",
};

export function convertReportToFormValues(
  report: Report,
  locale: Locale,
): DetailedReportFormValues {
  const { kind, count, hunterId, guestName, lat, lon } = report;
  return {
    kind,
    species: getSpeciesChoice(report),
    count,
    note: report.note ?? "",
    hunter: { hunterId, guestName },
    position: { lat, lon },
    sex: report.sex ?? "unknown",
    weight: report.weightKg?.toLocaleString(locale) ?? "",
    tagNumber: report.tagNumber ?? "",
  };
}

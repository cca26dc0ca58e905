import * as v from "valibot";

import { isReportKindAllowed, REPORT_KINDS } from "@/lib/species";
import { i18next } from "@/locales";

import { createTextSchema } from "./text";

export const MAX_MESSAGE_LENGTH = 500;
export const MAX_NOTE_LENGTH = 500;
export const MAX_ANIMAL_COUNT = 50;

const MAX_SPECIES_LENGTH = 40;

export const messageFormSchema = v.object({
  text: createTextSchema({ minLength: 1, maxLength: MAX_MESSAGE_LENGTH }),
});

export const reportFormSchema = v.pipe(
  v.object({
    kind: v.picklist(REPORT_KINDS),
    species: v.pipe(
      createTextSchema({ maxLength: MAX_SPECIES_LENGTH }),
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

export type ReportFormValues = v.InferOutput<typeof reportFormSchema>;

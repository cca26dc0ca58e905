import * as v from "valibot";

import { i18next } from "@/locales";

import { createTextSchema } from "./text";

export const MAX_FLAG_NOTE_LENGTH = 500;
export const FLAG_REASONS = [
  "harassment",
  "shocking",
  "illegal",
  "spam",
  "other",
] as const;

export const flagFormSchema = v.object({
  reason: v.picklist(FLAG_REASONS, () =>
    i18next.t("moderation.flag.reasonRequired"),
  ),
  note: createTextSchema({ maxLength: MAX_FLAG_NOTE_LENGTH }),
});

export type FlagFormValues = v.InferOutput<typeof flagFormSchema>;

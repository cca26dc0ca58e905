import * as v from "valibot";

import { countCodePoints } from "@/lib/text";
import { i18next } from "@/locales";

interface TextLimits {
  minLength?: number;
  maxLength: number;
}

/** Trimmed user text. Lengths count code points, like the server's Text field. */
export function createTextSchema({
  minLength = 0,
  maxLength,
}: TextLimits): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.check(
      (text) => countCodePoints(text) >= minLength,
      () => i18next.t("common.validation.minLength", { count: minLength }),
    ),
    v.check(
      (text) => countCodePoints(text) <= maxLength,
      () => i18next.t("common.validation.maxLength", { maxLength }),
    ),
  );
}

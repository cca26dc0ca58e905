import * as v from "valibot";

import { createTextSchema } from "./text";

export const MAX_DISPLAY_NAME_LENGTH = 40;
export const COUNTRIES = ["FR", "CH", "BE"] as const;

export const profileFormSchema = v.object({
  displayName: createTextSchema({
    minLength: 2,
    maxLength: MAX_DISPLAY_NAME_LENGTH,
  }),
  country: v.picklist(COUNTRIES),
  photoKey: v.nullable(v.string()),
});

export type ProfileFormValues = v.InferOutput<typeof profileFormSchema>;

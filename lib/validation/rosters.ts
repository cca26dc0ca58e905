import * as v from "valibot";

import { HUNT_ROLES } from "@/lib/huntRoles";

import { createTextSchema } from "./text";

export const MAX_GUEST_NAME_LENGTH = 40;
export const MAX_DRIVE_COUNT = 30;
export const MAX_BRIEFING_LENGTHS = {
  meetingPoint: 120,
  instructions: 4000,
  hornCode: 1000,
};
export const BRIEFING_FIELD_NAMES = [
  "meetingPoint",
  "instructions",
  "hornCode",
] as const;

export const guestFormSchema = v.object({
  name: createTextSchema({ minLength: 1, maxLength: MAX_GUEST_NAME_LENGTH }),
  role: v.picklist(HUNT_ROLES),
});

export const briefingFormSchema = v.object({
  meetingPoint: createTextSchema({
    maxLength: MAX_BRIEFING_LENGTHS.meetingPoint,
  }),
  instructions: createTextSchema({
    maxLength: MAX_BRIEFING_LENGTHS.instructions,
  }),
  hornCode: createTextSchema({ maxLength: MAX_BRIEFING_LENGTHS.hornCode }),
});

export type GuestFormValues = v.InferOutput<typeof guestFormSchema>;
export type BriefingFormValues = v.InferOutput<typeof briefingFormSchema>;

import * as v from "valibot";

import { convertScheduleToPeriod } from "@/lib/huntSchedule";
import { i18next } from "@/locales";

import { COUNTRIES } from "./profile";
import { createTextSchema } from "./text";

export const MAX_HUNT_TITLE_LENGTH = 80;
export const MAX_HUNT_NOTES_LENGTH = 2000;
/** With the organiser, a hunt day has at most 200 participants. */
export const MAX_INVITEE_COUNT = 199;

const inviteeSchema = v.object({
  id: v.string(),
  displayName: v.string(),
  country: v.nullable(v.picklist(COUNTRIES)),
  photoKey: v.nullable(v.string()),
});

const scheduleSchema = v.pipe(
  v.object({
    date: v.string(),
    startTime: v.string(),
    endTime: v.string(),
    endsNextDay: v.boolean(),
    timeZone: v.string(),
  }),
  v.check(
    (schedule) => {
      const { startsAt, endsAt } = convertScheduleToPeriod(schedule);
      return endsAt > startsAt;
    },
    () => i18next.t("hunts.errors.invalid_time_order"),
  ),
);

export const huntDayFormSchema = v.object({
  title: createTextSchema({ minLength: 1, maxLength: MAX_HUNT_TITLE_LENGTH }),
  schedule: scheduleSchema,
  territoryId: v.nullable(v.string()),
  groupId: v.nullable(v.string()),
  isCommunityEvent: v.boolean(),
  notes: createTextSchema({ maxLength: MAX_HUNT_NOTES_LENGTH }),
  invitees: v.array(inviteeSchema),
});

export type HuntDayFormValues = v.InferOutput<typeof huntDayFormSchema>;

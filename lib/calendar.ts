/** Calendar dates are "YYYY-MM-DD" and months "YYYY-MM". Neither has a time zone, and both sort as text. */

import { type Instant, moment } from "./time";

export const DATE_FORMAT = "YYYY-MM-DD";
export const TIME_FORMAT = "HH:mm";
export const DAYS_PER_WEEK = 7;
const MONTH_FORMAT = "YYYY-MM";

/** Returns the date of `instant` in `timeZone`, or in the device's zone. */
export function getLocalDate(instant: Instant, timeZone?: string): string {
  return (timeZone ? moment(instant).tz(timeZone) : moment(instant)).format(
    DATE_FORMAT,
  );
}

export function getMonth(date: string): string {
  return date.slice(0, MONTH_FORMAT.length);
}

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, "days").format(DATE_FORMAT);
}

export function addMonths(month: string, monthCount: number): string {
  return moment.utc(month).add(monthCount, "months").format(MONTH_FORMAT);
}

/** Returns the weeks of `month` from Monday to Sunday, with the neighbouring months' dates that complete them. */
export function getMonthWeeks(month: string): string[][] {
  const weeks: string[][] = [];
  let monday = moment.utc(month).startOf("isoWeek").format(DATE_FORMAT);
  while (getMonth(monday) <= month) {
    weeks.push(
      Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
        addDays(monday, dayIndex),
      ),
    );
    monday = addDays(monday, DAYS_PER_WEEK);
  }
  return weeks;
}

/** Returns the start and end timestamps of an interval that covers `month` in every time zone. */
export function getMonthInterval(month: string): [string, string] {
  return [
    moment.utc(month).subtract(1, "day").toISOString(),
    moment.utc(month).add(1, "month").add(1, "day").toISOString(),
  ];
}

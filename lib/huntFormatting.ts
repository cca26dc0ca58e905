import { i18next } from "@/locales";

import { addDays, getLocalDate } from "./calendar";
import { formatDay, formatTime, joinDetails } from "./formatting";
import { convertPeriodToSchedule, type HuntPeriod } from "./huntSchedule";
import { createMoment, type Instant, type Locale } from "./time";

/** "Heure de Paris". */
export function formatTimeZone(timeZone: string): string {
  const city = timeZone
    .slice(timeZone.lastIndexOf("/") + 1)
    .replaceAll("_", " ");
  // Zone names are English; `context` selects the translation of a city that has one.
  return i18next.t("hunts.form.timeZoneName", { city, context: city });
}

/** "Samedi 9 janvier", with the year if it is not that of `timeMs`. */
export function formatDayWithYear(
  instant: Instant,
  timeMs: number,
  locale: Locale,
  timeZone?: string,
): string {
  const day = formatDay(instant, locale, timeZone);
  const year = createMoment(instant, locale, timeZone).year();
  return year === createMoment(timeMs, locale, timeZone).year()
    ? day
    : `${day} ${year}`;
}

/** "Samedi 9 janvier, 8 h 30 – 16 h", with the time zone if the device's clock differs from it. */
export function formatHuntPeriod(
  period: HuntPeriod,
  timeMs: number,
  locale: Locale,
): string {
  const { startsAt, endsAt, timeZone } = period;
  const { endsNextDay } = convertPeriodToSchedule(period);
  const hasOtherOffset =
    createMoment(startsAt, locale, timeZone).utcOffset() !==
    createMoment(startsAt, locale).utcOffset();
  return joinDetails(
    i18next.t(
      endsNextDay ? "hunts.detail.overnightPeriod" : "hunts.detail.period",
      {
        day: formatDayWithYear(startsAt, timeMs, locale, timeZone),
        start: formatTime(startsAt, locale, timeZone),
        end: formatTime(endsAt, locale, timeZone),
      },
    ),
    hasOtherOffset && formatTimeZone(timeZone),
  );
}

/** "Demain à 8 h 30" or "Samedi 16 janvier à 9 h". */
export function formatRelativeDayAndTime(
  instant: Instant,
  timeMs: number,
  locale: Locale,
  timeZone: string,
): string {
  const today = getLocalDate(timeMs, timeZone);
  const dayNames = new Map([
    [today, i18next.t("hunts.card.today")],
    [addDays(today, 1), i18next.t("hunts.card.tomorrow")],
  ]);
  return i18next.t("hunts.card.dayAndTime", {
    day:
      dayNames.get(getLocalDate(instant, timeZone)) ??
      formatDay(instant, locale, timeZone),
    time: formatTime(instant, locale, timeZone),
  });
}

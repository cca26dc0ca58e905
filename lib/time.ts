// The full time zone data would add 0.7 MB to the bundle. This build covers five years on each side of its release.
import moment from "moment-timezone/builds/moment-timezone-with-data-10-year-range";
import "moment/locale/en-gb";
import "moment/locale/fr";

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export type Locale = "fr" | "en";
/** An ISO 8601 timestamp, or milliseconds since the epoch. */
export type Instant = string | number;

// Both locales start the week on Monday.
const MOMENT_LOCALES: Record<Locale, string> = { fr: "fr", en: "en-gb" };

/** Returns `instant` in `timeZone`, or in the device's zone. */
export function createMoment(
  instant: Instant,
  locale: Locale,
  timeZone?: string,
): moment.Moment {
  const localMoment = moment(instant).locale(MOMENT_LOCALES[locale]);
  return timeZone ? localMoment.tz(timeZone) : localMoment;
}

export { moment };

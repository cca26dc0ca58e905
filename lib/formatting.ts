import type { Coordinate } from "./geometry/types";
import { createMoment, type Instant, type Locale } from "./time";

const NO_BREAK_SPACE = "\u00a0";
const BYTES_PER_MEGABYTE = 1_000_000;

export function formatNumber(
  value: number,
  locale: Locale,
  fractionDigitCount = 0,
): string {
  return (
    value
      .toLocaleString(locale, {
        minimumFractionDigits: fractionDigitCount,
        maximumFractionDigits: fractionDigitCount,
      })
      // The bundled fonts have no glyph for the narrow no-break space that groups French digits.
      .replaceAll("\u202f", NO_BREAK_SPACE)
  );
}

function formatQuantity(
  value: number,
  unit: string,
  locale: Locale,
  fractionDigitCount = 0,
): string {
  return `${formatNumber(value, locale, fractionDigitCount)}${NO_BREAK_SPACE}${unit}`;
}

export function formatHectares(
  areaHectares: number,
  locale: Locale,
  fractionDigitCount = 1,
): string {
  return formatQuantity(areaHectares, "ha", locale, fractionDigitCount);
}

export function formatDistance(
  distanceM: number,
  locale: Locale,
  kilometreFractionDigitCount = 1,
): string {
  return Math.round(distanceM) < 1000
    ? formatQuantity(distanceM, "m", locale)
    : formatQuantity(
        distanceM / 1000,
        "km",
        locale,
        kilometreFractionDigitCount,
      );
}

/** "42,5 kg" and "60 kg". */
export function formatKilograms(weightKg: number, locale: Locale): string {
  return `${weightKg.toLocaleString(locale)}${NO_BREAK_SPACE}kg`;
}

/** "46.71190, 5.67020", which a map or a GPS accepts in any language. */
export function formatCoordinate({ lat, lon }: Coordinate): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

export function formatMegabytes(byteCount: number, locale: Locale): string {
  const megabytes = byteCount / BYTES_PER_MEGABYTE;
  return formatQuantity(
    megabytes,
    locale === "fr" ? "Mo" : "MB",
    locale,
    byteCount > 0 && megabytes < 10 ? 1 : 0,
  );
}

/** "8 h 30" and "16 h" in French; "8:30" and "16:00" in English. */
export function formatTime(
  instant: Instant,
  locale: Locale,
  timeZone?: string,
): string {
  const time = createMoment(instant, locale, timeZone);
  if (locale === "en") {
    return time.format("H:mm");
  }
  return time
    .format(time.minutes() === 0 ? "H [h]" : "H [h] mm")
    .replaceAll(" ", NO_BREAK_SPACE);
}

/** "Samedi 9 janvier". */
export function formatDay(
  instant: Instant,
  locale: Locale,
  timeZone?: string,
): string {
  return capitalizeText(
    createMoment(instant, locale, timeZone).format(
      locale === "fr" ? "dddd Do MMMM" : "dddd D MMMM",
    ),
  );
}

/** "9 janvier 2027". */
export function formatDate(
  instant: Instant,
  locale: Locale,
  timeZone?: string,
): string {
  return createMoment(instant, locale, timeZone).format(
    locale === "fr" ? "Do MMMM YYYY" : "D MMMM YYYY",
  );
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(" · ");
}

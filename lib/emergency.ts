import { i18next } from "@/locales";

import { formatDate, formatNumber, formatTime } from "./formatting";
import type { Coordinate } from "./geometry/types";
import { isFixReliable, isPositionStale } from "./livePositions";
import { createMoment, type Locale, MINUTE_MS } from "./time";

export const EMERGENCY_NUMBER = "112";

// About 1 m.
const COORDINATE_DIGIT_COUNT = 5;
// After this delay, the sender may have left the scene.
const MAX_POSITION_UPDATE_DELAY_MS = 15 * MINUTE_MS;

export interface AlertFix extends Coordinate {
  accuracyM: number;
  recordedAt: string;
}

interface NationalNumbers {
  country: "FR" | "CH";
  numbers: {
    service: "medical" | "fire" | "police" | "airRescue" | "textMessage";
    phoneNumber: string;
  }[];
}

/** A hunt day stores no country, so its time zone stands for it. Elsewhere only EMERGENCY_NUMBER is offered. */
export const NATIONAL_NUMBERS_BY_TIME_ZONE: Partial<
  Record<string, NationalNumbers>
> = {
  "Europe/Paris": {
    country: "FR",
    numbers: [
      { service: "medical", phoneNumber: "15" },
      { service: "fire", phoneNumber: "18" },
      { service: "police", phoneNumber: "17" },
      { service: "textMessage", phoneNumber: "114" },
    ],
  },
  "Europe/Zurich": {
    country: "CH",
    numbers: [
      { service: "medical", phoneNumber: "144" },
      { service: "airRescue", phoneNumber: "1414" },
      { service: "fire", phoneNumber: "118" },
      { service: "police", phoneNumber: "117" },
    ],
  },
};

function formatDegrees(
  degrees: number,
  hemisphere: "north" | "south" | "east" | "west",
  locale: Locale,
): string {
  const magnitude = formatNumber(
    Math.abs(degrees),
    locale,
    COORDINATE_DIGIT_COUNT,
  );
  return `${magnitude}°\u00a0${i18next.t(`alerts.hemispheres.${hemisphere}`)}`;
}

/** ["46,71204° N", "5,64871° E"]. */
export function formatCoordinates(
  { lat, lon }: Coordinate,
  locale: Locale,
): [string, string] {
  return [
    formatDegrees(lat, lat < 0 ? "south" : "north", locale),
    formatDegrees(lon, lon < 0 ? "west" : "east", locale),
  ];
}

/** "9 h 41", followed by the date unless it is that of `currentTimeMs`. */
export function formatAlertTime(
  timestamp: string,
  currentTimeMs: number,
  locale: Locale,
): string {
  const time = formatTime(timestamp, locale);
  return createMoment(timestamp, locale).isSame(currentTimeMs, "day")
    ? time
    : `${time} (${formatDate(timestamp, locale)})`;
}

/** Whether `fix` should replace the missing or unreliable position of a recent `alert`. */
export function shouldUpdateAlertPosition(
  alert: { position: AlertFix | null; createdAt: string },
  fix: AlertFix,
  currentTimeMs: number,
): boolean {
  const createdAtMs = Date.parse(alert.createdAt);
  if (currentTimeMs - createdAtMs > MAX_POSITION_UPDATE_DELAY_MS) {
    return false;
  }
  return alert.position === null
    ? !isPositionStale(fix, currentTimeMs)
    : !isFixReliable(alert.position, createdAtMs) &&
        isFixReliable(fix, currentTimeMs);
}

import { i18next } from "@/locales";

import { formatDistance } from "./formatting";
import { getCompassDirection, getDistanceM } from "./geometry/direction";
import type { Coordinate } from "./geometry/types";
import { MAX_RELIABLE_ACCURACY_M } from "./livePositions";
import { HOUR_MS, type Locale, MINUTE_MS, SECOND_MS } from "./time";

// Two receivers' errors add up to about this, so a direction at a shorter distance would be a guess.
const MIN_DIRECTION_DISTANCE_M = 20;
const DISTANCE_STEP_M = 10;

/** "12 s", "7 min", "2 h". */
export function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) {
    return i18next.t("live.age.seconds", {
      count: Math.floor(ageMs / SECOND_MS),
    });
  }
  return ageMs < HOUR_MS
    ? i18next.t("live.age.minutes", { count: Math.floor(ageMs / MINUTE_MS) })
    : i18next.t("live.age.hours", { count: Math.floor(ageMs / HOUR_MS) });
}

/** "12 s – 7 min", or one age if the extremes of `agesMs` read the same. */
export function formatAgeRange(agesMs: number[]): string {
  const minAge = formatAge(Math.min(...agesMs));
  const maxAge = formatAge(Math.max(...agesMs));
  return minAge === maxAge ? minAge : `${minAge} – ${maxAge}`;
}

/** "240 m au sud". */
export function formatRelativePosition(
  origin: Coordinate,
  target: Coordinate,
  locale: Locale,
): string {
  const distanceM = getDistanceM(origin, target);
  if (distanceM < MIN_DIRECTION_DISTANCE_M) {
    return i18next.t("live.directions.nearby");
  }
  return i18next.t(`live.directions.${getCompassDirection(origin, target)}`, {
    distance: formatDistance(
      Math.round(distanceM / DISTANCE_STEP_M) * DISTANCE_STEP_M,
      locale,
    ),
  });
}

/** "±2,0 km", or null for a precise fix. */
export function formatPoorAccuracy(
  { accuracyM }: { accuracyM: number },
  locale: Locale,
): string | null {
  return accuracyM > MAX_RELIABLE_ACCURACY_M
    ? `±${formatDistance(accuracyM, locale)}`
    : null;
}

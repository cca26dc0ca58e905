import { getTimes } from "suncalc";

import type { Coordinate } from "./geometry/types";
import { type Instant, moment } from "./time";

export interface SunTimes {
  sunriseMs: number;
  sunsetMs: number;
}

/** Returns the times for the date of `instant` in `timeZone`, or null during a polar day or night. */
export function getSunTimes(
  instant: Instant,
  timeZone: string,
  { lat, lon }: Coordinate,
): SunTimes | null {
  const localNoon = moment(instant).tz(timeZone).hour(12).toDate();
  const { sunrise, sunset } = getTimes(localNoon, lat, lon);
  return (
    sunrise &&
    sunset && { sunriseMs: sunrise.getTime(), sunsetMs: sunset.getTime() }
  );
}

import { getDistanceM } from "./geometry/direction";
import type { Coordinate } from "./geometry/types";
import { MINUTE_MS, SECOND_MS } from "./time";

export const MOVING_FIX_INTERVAL_MS = 15 * SECOND_MS;
export const MAX_RELIABLE_ACCURACY_M = 100;

const STATIONARY_FIX_INTERVAL_MS = MINUTE_MS;
// Android's periodic fix can come slightly early, and skipping it would double the interval.
const INTERVAL_TOLERANCE_MS = 500;
// Less than a slow walk covers in 15 s, and more than a stationary receiver usually drifts.
const MIN_MOVEMENT_M = 8;
const MAX_RELIABLE_AGE_MS = 2 * MINUTE_MS;
const STALE_AGE_MS = 5 * MINUTE_MS;

interface TimedPosition extends Coordinate {
  recordedAt: string;
}

export function isFixDue(lastFix: TimedPosition, fix: TimedPosition): boolean {
  const elapsedMs = Date.parse(fix.recordedAt) - Date.parse(lastFix.recordedAt);
  const isMoving = getDistanceM(lastFix, fix) >= MIN_MOVEMENT_M;
  const intervalMs = isMoving
    ? MOVING_FIX_INTERVAL_MS
    : STATIONARY_FIX_INTERVAL_MS;
  return elapsedMs >= intervalMs - INTERVAL_TOLERANCE_MS;
}

export function getPositionAgeMs(
  position: TimedPosition,
  currentTimeMs: number,
): number {
  return Math.max(0, currentTimeMs - Date.parse(position.recordedAt));
}

export function isPositionStale(
  position: TimedPosition,
  currentTimeMs: number,
): boolean {
  return getPositionAgeMs(position, currentTimeMs) >= STALE_AGE_MS;
}

/** Whether `fix` can stand for the user's current position, in a report or as the origin of a distance. */
export function isFixReliable(
  fix: TimedPosition & { accuracyM: number },
  currentTimeMs: number,
): boolean {
  return (
    fix.accuracyM <= MAX_RELIABLE_ACCURACY_M &&
    getPositionAgeMs(fix, currentTimeMs) <= MAX_RELIABLE_AGE_MS
  );
}

import { isFixDue } from "@/lib/livePositions";
import type { ApiSchemas } from "@/services/api/types";
import type { LiveHunt } from "@/services/database/queries/liveHunts";
import {
  findPosition,
  storeOwnFix,
} from "@/services/database/queries/positions";
import type { DevicePosition } from "@/services/device/interfaces/positionProvider";
import type { Session } from "@/services/session";
import type { Clock } from "@/services/sync/clock";

// About 0.1 m. A receiver reports 15 digits, which would only enlarge each upload.
const COORDINATE_DIGIT_COUNT = 6;

/** Returns null for an invalid position. */
export function convertToFix(
  clock: Clock,
  position: DevicePosition,
): ApiSchemas["PositionFix"] | null {
  // iOS marks an invalid coordinate with a negative accuracy, for which the server would refuse the whole request.
  if (position.accuracyM < 0) {
    return null;
  }
  const recordedAtMs = Math.min(
    clock.convertDeviceTimeMs(position.timestampMs),
    clock.getTimeMs(),
  );
  return {
    lat: Number(position.lat.toFixed(COORDINATE_DIGIT_COUNT)),
    lon: Number(position.lon.toFixed(COORDINATE_DIGIT_COUNT)),
    accuracyM: Math.round(position.accuracyM),
    recordedAt: new Date(recordedAtMs).toISOString(),
  };
}

/** Buffers `deviceFix` if a fix is due. Returns whether it did. */
export function recordFix(
  { database, clock, userId }: Session,
  hunt: LiveHunt,
  deviceFix: ApiSchemas["PositionFix"],
): boolean {
  const fix = { ...deviceFix, huntDayId: hunt.id, userId };
  const lastFix = findPosition(database, hunt.id, userId);
  if (lastFix && !isFixDue(lastFix, fix)) {
    const startedAt = hunt.liveStartedAt ?? "";
    // The server ignores the fixes dated before the start.
    const isFirstSinceStart =
      lastFix.recordedAt < startedAt && startedAt <= fix.recordedAt;
    const hasClockMovedBack = lastFix.recordedAt > clock.getTimestamp();
    if (!isFirstSinceStart && !hasClockMovedBack) {
      return false;
    }
  }
  storeOwnFix(database, fix);
  return true;
}

import { useMemo } from "react";

import { useOwnPosition } from "@/hooks/map/useOwnPosition";
import { useCurrentTimeMs } from "@/hooks/useCurrentTimeMs";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useSession } from "@/hooks/useSession";
import type { AlertFix } from "@/lib/emergency";
import { isFixReliable } from "@/lib/livePositions";
import { SECOND_MS } from "@/lib/time";
import type { Database } from "@/services/database/database";
import { findPosition } from "@/services/database/queries/positions";
import { convertToFix } from "@/services/live/recordFix";

const AGE_CHECK_INTERVAL_MS = 5 * SECOND_MS;

export interface EmergencyFix {
  fix: AlertFix | null;
  isReliable: boolean;
}

function findSharedFix(
  database: Database,
  huntDayId: string,
  userId: string,
): AlertFix | null {
  const position = findPosition(database, huntDayId, userId);
  if (!position) {
    return null;
  }
  const { lat, lon, accuracyM, recordedAt } = position;
  return { lat, lon, accuracyM, recordedAt };
}

/** The user's newest reliable position, or else their newest one. It needs neither sharing nor a live hunt. */
export function useEmergencyFix(huntDayId: string): EmergencyFix {
  const { clock, userId } = useSession();
  const { position } = useOwnPosition();
  const deviceFix = useMemo(
    () => position && convertToFix(clock, position),
    [clock, position],
  );
  const sharedFix = useDatabaseQuery(findSharedFix, huntDayId, userId);
  const timeMs = useCurrentTimeMs(AGE_CHECK_INTERVAL_MS);

  const fixes = [deviceFix, sharedFix]
    .filter((fix) => fix !== null)
    .sort(
      (first, second) =>
        Date.parse(second.recordedAt) - Date.parse(first.recordedAt),
    );
  const reliableFix = fixes.find((fix) => isFixReliable(fix, timeMs));
  return {
    fix: reliableFix ?? fixes.at(0) ?? null,
    isReliable: reliableFix !== undefined,
  };
}

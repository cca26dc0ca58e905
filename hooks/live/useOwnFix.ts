import { useEffect, useState } from "react";

import { useSession } from "@/hooks/useSession";
import { isFixReliable } from "@/lib/livePositions";
import { SECOND_MS } from "@/lib/time";
import { findPosition } from "@/services/database/queries/positions";
import type { ParticipantPosition } from "@/services/database/schema/live";
import type { Session } from "@/services/session";

const POLL_INTERVAL_MS = 5 * SECOND_MS;

export function findReliableOwnFix(
  { database, userId, clock }: Session,
  huntDayId: string,
): ParticipantPosition | null {
  const fix = findPosition(database, huntDayId, userId);
  return fix && isFixReliable(fix, clock.getTimeMs()) ? fix : null;
}

/** The origin of distances and directions. It is polled, so that other participants' positions cause no render. */
export function useOwnFix(huntDayId: string): ParticipantPosition | null {
  const session = useSession();
  const [ownFix, setOwnFix] = useState(() =>
    findReliableOwnFix(session, huntDayId),
  );

  useEffect(() => {
    const timer = setInterval(() => {
      const fix = findReliableOwnFix(session, huntDayId);
      setOwnFix((previousFix) =>
        previousFix?.recordedAt === fix?.recordedAt ? previousFix : fix,
      );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [session, huntDayId]);

  return ownFix;
}

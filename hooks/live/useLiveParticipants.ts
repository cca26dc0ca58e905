import { useCurrentTimeMs } from "@/hooks/useCurrentTimeMs";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { getPositionAgeMs, isPositionStale } from "@/lib/livePositions";
import { SECOND_MS } from "@/lib/time";
import { getPositionsByUserId } from "@/services/database/queries/positions";
import {
  getRoster,
  type RosterPerson,
} from "@/services/database/queries/rosters";
import { getCheckIns } from "@/services/database/queries/standPlans";
import type { ParticipantPosition } from "@/services/database/schema/live";

const AGE_INTERVAL_MS = 2 * SECOND_MS;

export interface AgedPosition extends ParticipantPosition {
  ageMs: number;
  isStale: boolean;
}

export interface LiveParticipant {
  /** May be a guest, who never has a position. */
  user: RosterPerson;
  position: AgedPosition | undefined;
  /** False only for someone marked absent who has neither a position nor a check-in. */
  isCounted: boolean;
}

export function isLocated({ position }: LiveParticipant): boolean {
  return position !== undefined && !position.isStale;
}

/** Renders its caller on each position, so only small components should call it. */
export function useLiveParticipants(huntDayId: string): LiveParticipant[] {
  const users = useDatabaseQuery(getRoster, huntDayId);
  const checkedInIds = new Set(
    useDatabaseQuery(getCheckIns, huntDayId)
      .filter(({ standId }) => standId !== null)
      .map(({ personId }) => personId),
  );
  const positions = useDatabaseQuery(getPositionsByUserId, huntDayId);
  const timeMs = useCurrentTimeMs(AGE_INTERVAL_MS);

  return users.map((user) => {
    const position = positions.get(user.id);
    return {
      user,
      isCounted:
        user.attendance !== "absent" ||
        position !== undefined ||
        checkedInIds.has(user.id),
      position: position && {
        ...position,
        ageMs: getPositionAgeMs(position, timeMs),
        isStale: isPositionStale(position, timeMs),
      },
    };
  });
}

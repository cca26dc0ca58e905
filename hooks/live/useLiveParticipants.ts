import { useCurrentTimeMs } from "@/hooks/useCurrentTimeMs";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { getPositionAgeMs, isPositionStale } from "@/lib/livePositions";
import { SECOND_MS } from "@/lib/time";
import { getParticipants } from "@/services/database/queries/huntDays";
import { getPositionsByUserId } from "@/services/database/queries/positions";
import type { User } from "@/services/database/schema/accounts";
import type { ParticipantPosition } from "@/services/database/schema/live";

const AGE_INTERVAL_MS = 2 * SECOND_MS;

export interface AgedPosition extends ParticipantPosition {
  ageMs: number;
  isStale: boolean;
}

export interface LiveParticipant {
  user: User;
  position: AgedPosition | undefined;
}

export function isLocated({ position }: LiveParticipant): boolean {
  return position !== undefined && !position.isStale;
}

/** Renders its caller on each position, so only small components should call it. */
export function useLiveParticipants(huntDayId: string): LiveParticipant[] {
  const users = useDatabaseQuery(getParticipants, huntDayId);
  const positions = useDatabaseQuery(getPositionsByUserId, huntDayId);
  const timeMs = useCurrentTimeMs(AGE_INTERVAL_MS);

  return users.map((user) => {
    const position = positions.get(user.id);
    return {
      user,
      position: position && {
        ...position,
        ageMs: getPositionAgeMs(position, timeMs),
        isStale: isPositionStale(position, timeMs),
      },
    };
  });
}

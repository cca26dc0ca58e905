import { getHuntPhase, isOpenPhase, isParticipant } from "@/lib/huntTiming";
import { MINUTE_MS } from "@/lib/time";
import { getOwnHuntDays } from "@/services/database/queries/huntDays";
import {
  getLiveHunts,
  isLiveModeActive,
} from "@/services/database/queries/liveHunts";
import {
  deleteTerritoryRows,
  getTerritories,
} from "@/services/database/queries/territories";
import type { Territory } from "@/services/database/schema/territories";
import type { Session } from "@/services/session";

const CHECK_INTERVAL_MS = MINUTE_MS;

export function isUsedByLiveMode(
  { database, clock }: Session,
  territoryId: string,
): boolean {
  return getLiveHunts(database).some(
    (hunt) =>
      hunt.territoryId === territoryId &&
      isLiveModeActive(hunt, clock.getTimeMs()),
  );
}

/** The stored hunt days decide, since they include unsent answers. Until they are pulled, the server's deadline does. */
function hasGuestAccess(
  { database, clock }: Session,
  { id, guestAccessEndsAt }: Territory,
): boolean {
  const huntDays = getOwnHuntDays(database).filter(
    ({ territoryId }) => territoryId === id,
  );
  if (huntDays.length === 0) {
    return (
      guestAccessEndsAt !== null && guestAccessEndsAt > clock.getTimestamp()
    );
  }
  return huntDays.some(
    (huntDay) =>
      isParticipant(huntDay) &&
      isOpenPhase(getHuntPhase(huntDay, clock.getTimeMs())),
  );
}

function deleteExpiredGuestTerritories(session: Session): void {
  for (const territory of getTerritories(session.database)) {
    if (
      territory.role === "guest" &&
      !hasGuestAccess(session, territory) &&
      !isUsedByLiveMode(session, territory.id)
    ) {
      deleteTerritoryRows(session.database, territory.id);
    }
  }
}

/** Deletes a guest's copy when their access ends, with or without a network. Returns the function that stops it. */
export function watchGuestAccess(session: Session): () => void {
  deleteExpiredGuestTerritories(session);
  const timer = setInterval(
    () => deleteExpiredGuestTerritories(session),
    CHECK_INTERVAL_MS,
  );
  return () => clearInterval(timer);
}

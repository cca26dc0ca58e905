import { getHuntPhase, isOpenPhase, isParticipant } from "@/lib/huntTiming";
import { MINUTE_MS } from "@/lib/time";
import type { Database } from "@/services/database/database";
import {
  getOwnHuntDays,
  type HuntDayView,
} from "@/services/database/queries/huntDays";
import {
  deleteTerritoryRows,
  getTerritories,
} from "@/services/database/queries/territories";
import type { Territory } from "@/services/database/schema/territories";
import type { Session } from "@/services/session";

const CHECK_INTERVAL_MS = MINUTE_MS;

function getTerritoryHuntDays(
  database: Database,
  territoryId: string,
): HuntDayView[] {
  return getOwnHuntDays(database).filter(
    (huntDay) => huntDay.territoryId === territoryId,
  );
}

export function isUsedByLiveMode(
  { database, clock }: Session,
  territoryId: string,
): boolean {
  return getTerritoryHuntDays(database, territoryId).some(
    (huntDay) =>
      isParticipant(huntDay) &&
      getHuntPhase(huntDay, clock.getTimeMs()) === "live",
  );
}

/** The stored hunt days decide, since they include unsent answers. Until they are pulled, the server's deadline does. */
function hasGuestAccess(
  { database, clock }: Session,
  { id, guestAccessEndsAt }: Territory,
): boolean {
  const huntDays = getTerritoryHuntDays(database, id);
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

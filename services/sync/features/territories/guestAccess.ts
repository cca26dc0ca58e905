import { MINUTE_MS } from "@/lib/time";
import type { Database } from "@/services/database/database";
import {
  deleteTerritoryRows,
  getTerritories,
} from "@/services/database/queries/territories";
import type { Session } from "@/services/session";

const CHECK_INTERVAL_MS = MINUTE_MS;

export function isUsedByLiveMode(
  _database: Database,
  _territoryId: string,
): boolean {
  return false;
}

function deleteExpiredGuestTerritories({ database, clock }: Session): void {
  for (const { id, role, guestAccessEndsAt } of getTerritories(database)) {
    const hasExpired =
      role === "guest" &&
      guestAccessEndsAt !== null &&
      guestAccessEndsAt <= clock.getTimestamp();
    if (hasExpired && !isUsedByLiveMode(database, id)) {
      deleteTerritoryRows(database, id);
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

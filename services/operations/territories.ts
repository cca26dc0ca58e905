import { MAX_OWNED_TERRITORY_COUNT } from "@/lib/territories";
import { CodedError } from "@/services/api/errors";
import {
  deleteTerritoryRows,
  getTerritories,
  storeTerritory,
  updateTerritory,
} from "@/services/database/queries/territories";
import type { Territory } from "@/services/database/schema/territories";
import type { Session } from "@/services/session";
import { getTerritoryKey } from "@/services/sync/features/territories/keys";
import {
  createTerritoryHandler,
  deleteTerritoryHandler,
  leaveTerritoryHandler,
  renameTerritoryHandler,
} from "@/services/sync/features/territories/territoryHandlers";
import { enqueueWrite } from "@/services/sync/outbox";

/** Returns the new territory's id. */
export function createTerritory(session: Session, name: string): string {
  const { database, adapters, clock, userId } = session;
  const ownedCount = getTerritories(database).filter(
    ({ role }) => role === "owner",
  ).length;
  if (ownedCount >= MAX_OWNED_TERRITORY_COUNT) {
    throw new CodedError(
      "too_many_territories",
      `A user owns at most ${MAX_OWNED_TERRITORY_COUNT} territories`,
    );
  }
  const id = adapters.idGenerator.createId();
  const createdAt = clock.getTimestamp();

  database.runTransaction(() => {
    storeTerritory(database, {
      id,
      ownerId: userId,
      name,
      role: "owner",
      createdAt,
      updatedAt: createdAt,
    });
    enqueueWrite(session, createTerritoryHandler, {
      entityKey: getTerritoryKey(id),
      isCreation: true,
      payload: { id, name, createdAt },
      summary: name,
    });
  });
  return id;
}

export function renameTerritory(
  session: Session,
  territoryId: string,
  name: string,
): void {
  const { database, clock } = session;
  database.runTransaction(() => {
    updateTerritory(database, territoryId, {
      name,
      updatedAt: clock.getTimestamp(),
    });
    enqueueWrite(session, renameTerritoryHandler, {
      entityKey: getTerritoryKey(territoryId),
      payload: { territoryId, name },
      summary: name,
    });
  });
}

/** Deletes `territory` for everyone if the user owns it. Otherwise deletes the user's share of it. */
export function removeTerritory(session: Session, territory: Territory): void {
  const handler =
    territory.role === "owner" ? deleteTerritoryHandler : leaveTerritoryHandler;
  session.database.runTransaction(() => {
    deleteTerritoryRows(session.database, territory.id);
    enqueueWrite(session, handler, {
      entityKey: getTerritoryKey(territory.id),
      payload: { territoryId: territory.id },
      summary: territory.name,
    });
  });
}

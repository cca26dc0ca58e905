import { and, eq, gt, isNull, ne, or, sql } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Database } from "@/services/database/database";
import { huntDays, invitations } from "@/services/database/schema/hunts";
import { openedHunts } from "@/services/database/schema/live";
import {
  briefingAcknowledgements,
  briefings,
  driveSessions,
  rosterEntries,
  rosterRevisions,
  standCheckIns,
  standPlans,
} from "@/services/database/schema/rosters";
import { upsertRows } from "@/services/database/upsertRows";

/** How operations, pulls and discards write one of a roster's tables. */
export interface RosterTable<Row, Key = NoInfer<Row>> {
  getEntityKey(row: Key): string;
  getRows(database: Database, huntDayId: string): Row[];
  storeRows(database: Database, rows: Row[]): void;
  deleteRow(database: Database, row: Row): void;
}

/** `keyNames` are the columns of the primary key. */
function createRosterTable<
  KeyName extends string,
  Row extends Record<KeyName, string>,
>(
  entityName: string,
  table: SQLiteTable & { $inferSelect: Row } & Record<
      NoInfer<KeyName> | "huntDayId",
      SQLiteColumn
    >,
  keyNames: KeyName[],
): RosterTable<Row, Record<KeyName, string>> {
  return {
    getEntityKey: (row) =>
      [entityName, ...keyNames.map((name) => row[name])].join(":"),
    getRows: (database, huntDayId) =>
      database
        .select()
        .from<SQLiteTable>(table)
        .where(eq(table.huntDayId, huntDayId))
        .all() as Row[],
    storeRows: (database, rows) =>
      upsertRows<SQLiteTable>(
        database,
        table,
        keyNames.map((name) => table[name]),
        rows,
      ),
    deleteRow(database, row) {
      const conditions = keyNames.map((name) =>
        eq<SQLiteColumn>(table[name], row[name]),
      );
      database
        .delete<SQLiteTable>(table)
        .where(and(...conditions))
        .run();
    },
  };
}

export const rosterTables = {
  entries: createRosterTable("rosterEntry", rosterEntries, [
    "huntDayId",
    "personId",
  ]),
  briefings: createRosterTable("briefing", briefings, ["huntDayId"]),
  acknowledgements: createRosterTable(
    "briefingAcknowledgement",
    briefingAcknowledgements,
    ["huntDayId", "userId"],
  ),
  standPlans: createRosterTable("standPlan", standPlans, [
    "huntDayId",
    "driveId",
  ]),
  checkIns: createRosterTable("standCheckIn", standCheckIns, [
    "huntDayId",
    "driveId",
    "personId",
  ]),
  driveSessions: createRosterTable("driveSession", driveSessions, [
    "huntDayId",
    "id",
  ]),
};

export function deleteRoster(database: Database, huntDayId: string): void {
  for (const table of [
    rosterEntries,
    briefings,
    briefingAcknowledgements,
    standPlans,
    standCheckIns,
    driveSessions,
    rosterRevisions,
  ]) {
    database.delete(table).where(eq(table.huntDayId, huntDayId)).run();
  }
}

export function storeRosterRevision(
  database: Database,
  huntDayId: string,
  revision: number,
): void {
  upsertRows(
    database,
    rosterRevisions,
    [rosterRevisions.huntDayId],
    [{ huntDayId, revision }],
  );
}

/** Returns `userId`'s hunt days whose revision exceeds their stored roster's. Live mode pulls for the hunts that it has opened. */
export function getOutdatedRosters(
  database: Database,
  userId: string,
  endsAfter: string,
): { huntDayId: string; revision: number }[] {
  return database
    .select({ huntDayId: huntDays.id, revision: huntDays.revision })
    .from(huntDays)
    .leftJoin(
      invitations,
      and(
        eq(invitations.huntDayId, huntDays.id),
        eq(invitations.userId, userId),
      ),
    )
    .leftJoin(rosterRevisions, eq(rosterRevisions.huntDayId, huntDays.id))
    .leftJoin(openedHunts, eq(openedHunts.huntDayId, huntDays.id))
    .where(
      and(
        or(
          eq(huntDays.organiserId, userId),
          eq(invitations.status, "accepted"),
        ),
        ne(huntDays.state, "cancelled"),
        gt(huntDays.endsAt, endsAfter),
        gt(huntDays.revision, sql`coalesce(${rosterRevisions.revision}, 0)`),
        isNull(openedHunts.huntDayId),
      ),
    )
    .all();
}

import { getHuntDayKey } from "@/services/database/queries/huntDays";
import type { RosterTable } from "@/services/database/queries/rosterTables";
import type { Session } from "@/services/session";
import type { RosterHandler } from "@/services/sync/features/rosters/handlers";
import { enqueueWrite, type OutboxWrite } from "@/services/sync/outbox";

interface WriteOptions extends Pick<
  OutboxWrite<unknown>,
  "parentKeys" | "isCreation" | "summary"
> {
  isDeletion?: boolean;
}

function findStoredRow<Row extends { huntDayId: string }>(
  { database }: Session,
  table: RosterTable<Row>,
  row: Row,
): Row | null {
  const entityKey = table.getEntityKey(row);
  return (
    table
      .getRows(database, row.huntDayId)
      .find((storedRow) => table.getEntityKey(storedRow) === entityKey) ?? null
  );
}

/** Stores or deletes `row` in `handler`'s table, and queues it. */
export function writeRosterRow<Row extends { huntDayId: string }>(
  session: Session,
  handler: RosterHandler<Row>,
  row: NoInfer<Row>,
  { parentKeys = [], isDeletion = false, ...options }: WriteOptions,
): void {
  const { database } = session;
  const { table } = handler;
  const previousRow = findStoredRow(session, table, row);

  database.runTransaction(() => {
    if (isDeletion) {
      table.deleteRow(database, row);
    } else {
      table.storeRows(database, [row]);
    }
    enqueueWrite(session, handler, {
      ...options,
      entityKey: table.getEntityKey(row),
      parentKeys: [getHuntDayKey(row.huntDayId), ...parentKeys],
      payload: { row, previousRow },
    });
  });
}

/** The server keeps the later of two versions, so an edit must be stamped after the version that it replaces. */
export function getEditTimestamp(
  { clock }: Session,
  previousTimestamp: string | undefined,
): string {
  return previousTimestamp
    ? clock.getTimestampAfter(previousTimestamp)
    : clock.getTimestamp();
}

import type { Database } from "@/services/database/database";
import { sequenceNumbers } from "@/services/database/schema/sync";
import { upsertRows } from "@/services/database/upsertRows";

const ROW_ID = 1;

/** Returns a number greater than every one that it has returned before. */
export function allocateSequenceNumber(database: Database): number {
  const lastValue = database.select().from(sequenceNumbers).get()?.value ?? 0;
  // The clock covers a database restored from a backup; lastValue covers a clock that is set back.
  const value = Math.max(lastValue + 1, Date.now());
  upsertRows(
    database,
    sequenceNumbers,
    [sequenceNumbers.id],
    [{ id: ROW_ID, value }],
  );
  return value;
}

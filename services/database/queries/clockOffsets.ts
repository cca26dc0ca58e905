import type { Database } from "@/services/database/database";
import { clockOffsets } from "@/services/database/schema/sync";
import { upsertRows } from "@/services/database/upsertRows";

const ROW_ID = 1;

export function getClockOffsetMs(database: Database): number {
  return database.select().from(clockOffsets).get()?.offsetMs ?? 0;
}

export function storeClockOffset(database: Database, offsetMs: number): void {
  upsertRows(
    database,
    clockOffsets,
    [clockOffsets.id],
    [{ id: ROW_ID, offsetMs }],
  );
}

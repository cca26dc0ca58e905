import { eq } from "drizzle-orm";

import type { Database } from "@/services/database/database";
import {
  type HistoryCursor,
  historyCursors,
} from "@/services/database/schema/live";
import { upsertRows } from "@/services/database/upsertRows";

export function getHistoryCursor(
  database: Database,
  huntDayId: string,
): HistoryCursor {
  const cursor = database
    .select()
    .from(historyCursors)
    .where(eq(historyCursors.huntDayId, huntDayId))
    .get();
  return cursor ?? { huntDayId, storedRevision: 0, readRevision: 0 };
}

/** Sets `field` to `revision` unless it is already greater. */
export function advanceHistoryCursor(
  database: Database,
  huntDayId: string,
  field: "storedRevision" | "readRevision",
  revision: number,
): void {
  if (revision > getHistoryCursor(database, huntDayId)[field]) {
    upsertRows(
      database,
      historyCursors,
      [historyCursors.huntDayId],
      [{ huntDayId, [field]: revision }],
    );
  }
}

/** Makes the next pull fetch the whole history of `huntDayId` again. */
export function resetStoredRevision(
  database: Database,
  huntDayId: string,
): void {
  database
    .update(historyCursors)
    .set({ storedRevision: 0 })
    .where(eq(historyCursors.huntDayId, huntDayId))
    .run();
}

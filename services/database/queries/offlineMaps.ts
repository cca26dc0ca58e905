import { and, eq, max, min, ne, sql } from "drizzle-orm";

import type { Bounds } from "@/lib/geometry/types";
import type { Database } from "@/services/database/database";
import { type OfflineMap, offlineMaps } from "@/services/database/schema/maps";
import { features, territories } from "@/services/database/schema/territories";

/** Oldest first, discarded maps included. */
export function getOfflineMapRows(database: Database): OfflineMap[] {
  return database
    .select()
    .from(offlineMaps)
    .orderBy(sql`rowid`)
    .all();
}

/** Oldest first. */
export function getOfflineMaps(database: Database): OfflineMap[] {
  return getOfflineMapRows(database).filter(
    ({ status }) => status !== "discarded",
  );
}

export function getOfflineMapByteCount(database: Database): number {
  return getOfflineMaps(database).reduce(
    (sum, { byteCount }) => sum + byteCount,
    0,
  );
}

export function getOfflineMapJobs(database: Database): {
  queuedMaps: OfflineMap[];
  obsoleteMaps: OfflineMap[];
} {
  const rows = getOfflineMapRows(database);
  const territoryIds = new Set(
    database
      .select({ id: territories.id })
      .from(territories)
      .all()
      .map(({ id }) => id),
  );
  const isObsolete = ({ status, territoryId }: OfflineMap): boolean =>
    status === "discarded" || !territoryIds.has(territoryId);
  return {
    queuedMaps: rows.filter(
      (row) => row.status === "queued" && !isObsolete(row),
    ),
    obsoleteMaps: rows.filter(isObsolete),
  };
}

/** Returns null if the territory has no feature. It parses no geometry. */
export function findTerritoryBounds(
  database: Database,
  territoryId: string,
): Bounds | null {
  const [{ west, south, east, north }] = database
    .select({
      west: min(features.west),
      south: min(features.south),
      east: max(features.east),
      north: max(features.north),
    })
    .from(features)
    .where(
      and(eq(features.territoryId, territoryId), eq(features.deleted, false)),
    )
    .all();
  return west === null || south === null || east === null || north === null
    ? null
    : { west, south, east, north };
}

export function insertOfflineMap(
  database: Database,
  offlineMap: typeof offlineMaps.$inferInsert,
): void {
  database.insert(offlineMaps).values(offlineMap).run();
}

export function updateOfflineMap(
  database: Database,
  offlineMapId: string,
  changes: Partial<OfflineMap>,
): void {
  database
    .update(offlineMaps)
    .set(changes)
    .where(eq(offlineMaps.id, offlineMapId))
    .run();
}

/** Also discards the earlier maps of the same territory and layer, which stayed in use until now. */
export function completeOfflineMap(
  database: Database,
  { id, territoryId, layer }: OfflineMap,
  byteCount: number,
): void {
  database.runTransaction(() => {
    updateOfflineMap(database, id, {
      status: "complete",
      completedFraction: 1,
      byteCount,
    });
    database
      .update(offlineMaps)
      .set({ status: "discarded" })
      .where(
        and(
          eq(offlineMaps.territoryId, territoryId),
          eq(offlineMaps.layer, layer),
          ne(offlineMaps.id, id),
        ),
      )
      .run();
  });
}

export function deleteOfflineMapRow(
  database: Database,
  offlineMapId: string,
): void {
  database.delete(offlineMaps).where(eq(offlineMaps.id, offlineMapId)).run();
}

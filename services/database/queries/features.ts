import { and, eq } from "drizzle-orm";

import type { Database } from "@/services/database/database";
import { type Feature, features } from "@/services/database/schema/territories";

/** Excludes tombstones. */
export function getFeatures(
  database: Database,
  territoryId: string,
): Feature[] {
  return database
    .select()
    .from(features)
    .where(
      and(eq(features.territoryId, territoryId), eq(features.deleted, false)),
    )
    .orderBy(features.id)
    .all();
}

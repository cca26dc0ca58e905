import { eq } from "drizzle-orm";

import type { Database } from "@/services/database/database";
import {
  type TerritoryLink,
  territoryLinks,
} from "@/services/database/schema/territories";
import { upsertRows } from "@/services/database/upsertRows";

export function findLink(
  database: Database,
  territoryId: string,
): TerritoryLink | undefined {
  return database
    .select()
    .from(territoryLinks)
    .where(eq(territoryLinks.territoryId, territoryId))
    .get();
}

/** Replaces the one link of `territoryId`, or deletes it if `link` is null. */
export function storeLink(
  database: Database,
  territoryId: string,
  link: TerritoryLink | null,
): void {
  if (link) {
    upsertRows(database, territoryLinks, [territoryLinks.territoryId], [link]);
  } else {
    database
      .delete(territoryLinks)
      .where(eq(territoryLinks.territoryId, territoryId))
      .run();
  }
}

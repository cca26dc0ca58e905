import { eq } from "drizzle-orm";

import type { Database } from "@/services/database/database";
import {
  territories,
  type Territory,
} from "@/services/database/schema/territories";

/** An owner or editor may change the features and attach the territory to a hunt. */
export function canEditTerritory({ role }: Pick<Territory, "role">): boolean {
  return role === "owner" || role === "editor";
}

/** Sorted by name. */
export function getTerritories(database: Database): Territory[] {
  return database
    .select()
    .from(territories)
    .all()
    .sort((first, second) => first.name.localeCompare(second.name));
}

export function findTerritory(
  database: Database,
  territoryId: string,
): Territory | undefined {
  return database
    .select()
    .from(territories)
    .where(eq(territories.id, territoryId))
    .get();
}

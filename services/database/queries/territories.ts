import { desc, eq } from "drizzle-orm";

import type { Database } from "@/services/database/database";
import {
  features,
  territories,
  type Territory,
  territoryLinks,
  territoryShares,
} from "@/services/database/schema/territories";
import { upsertRows } from "@/services/database/upsertRows";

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

/** Falls back to the oldest owned territory, then to the oldest. */
export function findSelectedTerritory(
  database: Database,
): Territory | undefined {
  return database
    .select()
    .from(territories)
    .orderBy(
      desc(territories.isSelected),
      desc(eq(territories.role, "owner")),
      territories.createdAt,
    )
    .limit(1)
    .get();
}

export function setSelectedTerritory(
  database: Database,
  territoryId: string,
): void {
  database
    .update(territories)
    .set({ isSelected: eq(territories.id, territoryId) })
    .run();
}

export function storeTerritory(
  database: Database,
  territory: typeof territories.$inferInsert,
): void {
  upsertRows(database, territories, [territories.id], [territory]);
}

export function updateTerritory(
  database: Database,
  territoryId: string,
  changes: Partial<Territory>,
): void {
  database
    .update(territories)
    .set(changes)
    .where(eq(territories.id, territoryId))
    .run();
}

/** Deletes the territory with its features, shares and link. */
export function deleteTerritoryRows(
  database: Database,
  territoryId: string,
): void {
  database.runTransaction(() => {
    for (const table of [features, territoryShares, territoryLinks]) {
      database.delete(table).where(eq(table.territoryId, territoryId)).run();
    }
    database.delete(territories).where(eq(territories.id, territoryId)).run();
  });
}

import { and, eq, getTableColumns } from "drizzle-orm";

import type { Database } from "@/services/database/database";
import { type User, users } from "@/services/database/schema/accounts";
import {
  type TerritoryShare,
  territoryShares,
} from "@/services/database/schema/territories";
import { upsertRows } from "@/services/database/upsertRows";

export type ShareWithUser = TerritoryShare & { user: User | null };

export function getRecipientName({ groupName, user }: ShareWithUser): string {
  return groupName ?? user?.displayName ?? "";
}

/** Groups first, then users, each by name. */
export function getShares(
  database: Database,
  territoryId: string,
): ShareWithUser[] {
  return database
    .select({ ...getTableColumns(territoryShares), user: users })
    .from(territoryShares)
    .leftJoin(users, eq(users.id, territoryShares.recipientId))
    .where(eq(territoryShares.territoryId, territoryId))
    .orderBy(users.displayName, territoryShares.groupName)
    .all();
}

export function storeShares(
  database: Database,
  shares: TerritoryShare[],
): void {
  upsertRows(
    database,
    territoryShares,
    [territoryShares.territoryId, territoryShares.recipientId],
    shares,
  );
}

export function deleteShareRow(
  database: Database,
  {
    territoryId,
    recipientId,
  }: Pick<TerritoryShare, "territoryId" | "recipientId">,
): void {
  database
    .delete(territoryShares)
    .where(
      and(
        eq(territoryShares.territoryId, territoryId),
        eq(territoryShares.recipientId, recipientId),
      ),
    )
    .run();
}

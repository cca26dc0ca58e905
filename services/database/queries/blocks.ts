import { eq, getTableColumns } from "drizzle-orm";

import { sortByDisplayName } from "@/lib/sorting";
import type { Database } from "@/services/database/database";
import { type User, users } from "@/services/database/schema/accounts";
import { blocks } from "@/services/database/schema/friends";

export function getBlockKey(userId: string): string {
  return `block:${userId}`;
}

export function getBlockedUsers(database: Database): User[] {
  return sortByDisplayName(
    database
      .select(getTableColumns(users))
      .from(blocks)
      .innerJoin(users, eq(users.id, blocks.userId))
      .all(),
  );
}

export function isUserBlocked(database: Database, userId: string): boolean {
  return (
    database.select().from(blocks).where(eq(blocks.userId, userId)).get() !==
    undefined
  );
}

export function storeBlock(database: Database, userId: string): void {
  database.insert(blocks).values({ userId }).onConflictDoNothing().run();
}

export function deleteBlockRow(database: Database, userId: string): void {
  database.delete(blocks).where(eq(blocks.userId, userId)).run();
}

import { count, eq, getTableColumns } from "drizzle-orm";

import { sortByDisplayName } from "@/lib/sorting";
import type { Database } from "@/services/database/database";
import { type User, users } from "@/services/database/schema/accounts";
import {
  type Friendship,
  friendships,
  type FriendshipState,
} from "@/services/database/schema/friends";
import { upsertRows } from "@/services/database/upsertRows";

export function getFriendshipKey(userId: string): string {
  return `friendship:${userId}`;
}

/** Returns the friends ("accepted"), or the other side of the pending requests, by name. */
export function getFriendshipUsers(
  database: Database,
  state: FriendshipState,
): User[] {
  return sortByDisplayName(
    database
      .select(getTableColumns(users))
      .from(friendships)
      .innerJoin(users, eq(users.id, friendships.userId))
      .where(eq(friendships.state, state))
      .all(),
  );
}

export function countFriendships(
  database: Database,
  state: FriendshipState,
): number {
  return (
    database
      .select({ friendshipCount: count() })
      .from(friendships)
      .where(eq(friendships.state, state))
      .get()?.friendshipCount ?? 0
  );
}

export function getFriendships(database: Database): Friendship[] {
  return database.select().from(friendships).all();
}

export function findFriendshipState(
  database: Database,
  userId: string,
): FriendshipState | undefined {
  return database
    .select()
    .from(friendships)
    .where(eq(friendships.userId, userId))
    .get()?.state;
}

export function storeFriendships(database: Database, rows: Friendship[]): void {
  upsertRows(database, friendships, [friendships.userId], rows);
}

export function deleteFriendshipRow(database: Database, userId: string): void {
  database.delete(friendships).where(eq(friendships.userId, userId)).run();
}

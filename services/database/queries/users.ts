import { eq, getTableColumns, notInArray } from "drizzle-orm";

import { sortByDisplayName } from "@/lib/sorting";
import type { Database } from "@/services/database/database";
import { prepareQuery } from "@/services/database/prepareQuery";
import {
  accounts,
  type Profile,
  type User,
  users,
} from "@/services/database/schema/accounts";
import { blocks } from "@/services/database/schema/friends";
import { upsertRows } from "@/services/database/upsertRows";

const getProfileQuery = prepareQuery((database) =>
  database
    .select({ ...getTableColumns(accounts), ...getTableColumns(users) })
    .from(accounts)
    .innerJoin(users, eq(users.id, accounts.id)),
);

export function findProfile(database: Database): Profile | undefined {
  return getProfileQuery(database).get();
}

export function getProfile(database: Database): Profile {
  const profile = findProfile(database);
  if (!profile) {
    throw new Error("The accounts table has no row");
  }
  return profile;
}

export function storeProfile(database: Database, profile: Profile): void {
  upsertRows(database, users, [users.id], [profile]);
  upsertRows(database, accounts, [accounts.id], [profile]);
}

export function findUser(database: Database, userId: string): User | undefined {
  return database.select().from(users).where(eq(users.id, userId)).get();
}

/** Omits the hunters whom the user blocks. */
export function getOtherUsers(database: Database): User[] {
  const ownId = getProfile(database).id;
  const unblockedUsers = database
    .select()
    .from(users)
    .where(notInArray(users.id, database.select().from(blocks)))
    .all();
  return sortByDisplayName(unblockedUsers.filter((user) => user.id !== ownId));
}

/** Stores the users embedded in a response. Skips the signed-in user, whose row may have an unsent edit. */
export function storeUsers(database: Database, receivedUsers: User[]): void {
  const usersById = new Map(receivedUsers.map((user) => [user.id, user]));
  usersById.delete(getProfile(database).id);
  upsertRows(database, users, [users.id], [...usersById.values()]);
}

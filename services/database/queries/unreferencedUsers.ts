import { and, isNotNull, notInArray } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { Database } from "@/services/database/database";
import { accounts, users } from "@/services/database/schema/accounts";
import { blocks, friendships } from "@/services/database/schema/friends";
import { groupMembers } from "@/services/database/schema/groups";
import { huntDays, invitations } from "@/services/database/schema/hunts";
import { animalReports, liveMessages } from "@/services/database/schema/live";
import { notifications } from "@/services/database/schema/notifications";
import { comments, posts } from "@/services/database/schema/posts";
import { rosterEntries } from "@/services/database/schema/rosters";
import {
  territories,
  territoryShares,
} from "@/services/database/schema/territories";

/** The columns by which a query reads the users table. */
export const USER_ID_COLUMNS: SQLiteColumn[] = [
  accounts.id,
  animalReports.hunterId,
  animalReports.userId,
  blocks.userId,
  comments.authorId,
  friendships.userId,
  groupMembers.userId,
  huntDays.organiserId,
  invitations.userId,
  liveMessages.authorId,
  notifications.actorId,
  posts.authorId,
  rosterEntries.personId,
  territories.ownerId,
  territoryShares.recipientId,
];

/** Deletes the users who are in none of USER_ID_COLUMNS. The pickers would otherwise keep suggesting a deleted account. */
export function pruneUnreferencedUsers(database: Database): void {
  const conditions = USER_ID_COLUMNS.map((column) =>
    notInArray(
      users.id,
      database
        .select({ id: column })
        .from(column.table)
        .where(isNotNull(column)),
    ),
  );
  database
    .delete(users)
    .where(and(...conditions))
    .run();
}

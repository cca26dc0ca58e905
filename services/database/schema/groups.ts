import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";

/** The user's groups, and the others whose page they have opened. Their own row of groupMembers tells which. */
export const groups = sqliteTable("groups", {
  id: text().primaryKey(),
  name: text().notNull(),
  description: text(),
  requiresApproval: integer({ mode: "boolean" }).notNull(),
  /** The number of active members, which groupMembers may not hold in full. */
  memberCount: integer().notNull(),
  territoryShareCount: integer().notNull().default(0),
  /** The server's memberRevision that groupMembers matches, or null if it matches none. */
  storedMemberRevision: integer(),
});

export const groupMembers = sqliteTable(
  "group_members",
  {
    groupId: text().notNull(),
    userId: text().notNull(),
    role: text({ enum: ["admin", "member"] }).notNull(),
    status: text({ enum: ["requested", "active"] }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId] }),
    index("group_members_user_index").on(table.userId),
  ],
);

export type Group = typeof groups.$inferSelect;
export type NewGroup = typeof groups.$inferInsert;
export type GroupMember = typeof groupMembers.$inferSelect;
export type GroupRole = GroupMember["role"];
export type MembershipStatus = GroupMember["status"];

import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";

/** The user's hunt days, and the group and community ones that they have listed. Their own invitation tells which. */
export const huntDays = sqliteTable(
  "hunt_days",
  {
    id: text().primaryKey(),
    organiserId: text().notNull(),
    territoryId: text(),
    /** An invitee knows the name before they have access to the territory. */
    territoryName: text(),
    groupId: text(),
    groupName: text(),
    title: text().notNull(),
    notes: text(),
    startsAt: text().notNull(),
    endsAt: text().notNull(),
    timeZone: text().notNull(),
    isCommunityEvent: integer({ mode: "boolean" }).notNull(),
    state: text({
      enum: ["scheduled", "live", "ended", "cancelled"],
    }).notNull(),
    liveStartedAt: text(),
    liveEndedAt: text(),
    /** The server's revision when this row was read. */
    revision: integer().notNull().default(0),
    /** The revision that the stored invitations match, or null if they match none. */
    invitationsRevision: integer(),
  },
  (table) => [
    index("hunt_days_start_index").on(table.startsAt),
    index("hunt_days_group_index").on(table.groupId),
  ],
);

export const invitations = sqliteTable(
  "invitations",
  {
    huntDayId: text().notNull(),
    userId: text().notNull(),
    /** "requested": the user has asked to take part, and is not an invitee until the organiser agrees. */
    status: text({
      enum: ["invited", "accepted", "declined", "requested"],
    }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.huntDayId, table.userId] }),
    index("invitations_user_index").on(table.userId),
  ],
);

export type HuntDay = typeof huntDays.$inferSelect;
export type NewHuntDay = typeof huntDays.$inferInsert;
export type Invitation = typeof invitations.$inferSelect;
export type InvitationStatus = Invitation["status"];

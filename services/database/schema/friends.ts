import { sqliteTable, text } from "drizzle-orm/sqlite-core";

/** One row per other hunter. A request is "incoming" or "outgoing" from the signed-in user's side. */
export const friendships = sqliteTable("friendships", {
  userId: text().primaryKey(),
  state: text({ enum: ["incoming", "outgoing", "accepted"] }).notNull(),
});

/** The hunters whom the signed-in user blocks. */
export const blocks = sqliteTable("blocks", {
  userId: text().primaryKey(),
});

export type Friendship = typeof friendships.$inferSelect;
export type FriendshipState = Friendship["state"];

import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";

import type { ApiSchemas } from "@/services/api/types";

export type Audience = ApiSchemas["Post"]["audience"];

export const posts = sqliteTable(
  "posts",
  {
    id: text().primaryKey(),
    authorId: text().notNull(),
    text: text().notNull(),
    audience: text().$type<Audience>().notNull(),
    groupId: text(),
    groupName: text(),
    mediaKeys: text({ mode: "json" }).$type<string[]>().notNull(),
    /** Also "deleted" when the server no longer shows the post to this user. */
    state: text().$type<ApiSchemas["Post"]["state"]>().notNull(),
    createdAt: text().notNull(),
    /** Null until the server confirms the post. */
    receivedAt: text(),
    editedAt: text(),
    likeCount: integer().notNull().default(0),
    isLiked: integer({ mode: "boolean" }).notNull().default(false),
    commentCount: integer().notNull().default(0),
  },
  (table) => [
    index("posts_feed_order_index").on(table.receivedAt, table.createdAt),
  ],
);

export const comments = sqliteTable(
  "comments",
  {
    id: text().primaryKey(),
    postId: text().notNull(),
    authorId: text().notNull(),
    text: text().notNull(),
    isDeleted: integer({ mode: "boolean" }).notNull().default(false),
    createdAt: text().notNull(),
  },
  (table) => [index("comments_post_index").on(table.postId, table.createdAt)],
);

export const feeds = sqliteTable("feeds", {
  key: text().primaryKey(),
  /** Continues after the oldest entry. Null when the feed is stored to its end. */
  nextCursor: text(),
  /** When the user last loaded a further page, on the uncorrected device clock. */
  extendedAtMs: integer().notNull().default(0),
});

/** A feed's newest posts, with no gap between them. */
export const feedEntries = sqliteTable(
  "feed_entries",
  { feedKey: text().notNull(), postId: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.feedKey, table.postId] }),
    index("feed_entries_post_index").on(table.postId),
  ],
);

export type Post = typeof posts.$inferSelect;
export type NewPost = typeof posts.$inferInsert;
export type Comment = typeof comments.$inferSelect;
export type NewComment = typeof comments.$inferInsert;
export type Feed = typeof feeds.$inferSelect;
export type NewFeed = typeof feeds.$inferInsert;

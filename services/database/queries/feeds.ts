import {
  and,
  desc,
  eq,
  exists,
  inArray,
  isNotNull,
  isNull,
  type SQL,
  sql,
} from "drizzle-orm";

import type { Database } from "@/services/database/database";
import { users } from "@/services/database/schema/accounts";
import {
  type Feed,
  feedEntries,
  feeds,
  type NewFeed,
  type Post,
  posts,
} from "@/services/database/schema/posts";
import { upsertRows } from "@/services/database/upsertRows";

import {
  isOwnOrFriendPost,
  isPostVisible,
  POST_WITH_AUTHOR_COLUMNS,
  type PostWithAuthor,
} from "./posts";

export const FEED_FILTERS = ["all", "friends", "groups"] as const;

export type FeedFilter = (typeof FEED_FILTERS)[number];
export type FeedScope =
  { filter: FeedFilter } | { groupId: string } | { authorId: string };

export function getFeedKey(scope: FeedScope): string {
  return ["feed", ...Object.entries(scope).flat()].join(":");
}

export function findFeed(
  database: Database,
  feedKey: string,
): Feed | undefined {
  return database.select().from(feeds).where(eq(feeds.key, feedKey)).get();
}

export function storeFeed(database: Database, feed: NewFeed): void {
  upsertRows(database, feeds, [feeds.key], [feed]);
}

/** Returns the unsent posts, then the others in the server's order. */
function getNewestPosts(
  database: Database,
  condition: SQL | undefined,
  limit: number,
): PostWithAuthor[] {
  return database
    .select(POST_WITH_AUTHOR_COLUMNS)
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .where(and(condition, isPostVisible(database)))
    .orderBy(sql`${desc(posts.receivedAt)} nulls first`, desc(posts.createdAt))
    .limit(limit)
    .all();
}

export function getFeedPosts(
  database: Database,
  feedKey: string,
  limit: number,
): PostWithAuthor[] {
  const feedEntry = database
    .select({ postId: feedEntries.postId })
    .from(feedEntries)
    .where(
      and(eq(feedEntries.feedKey, feedKey), eq(feedEntries.postId, posts.id)),
    );
  // Reads posts_feed_order_index up to `limit`. A join from feedEntries would sort the whole feed.
  return getNewestPosts(database, exists(feedEntry), limit);
}

function matchScope(database: Database, scope: FeedScope): SQL | undefined {
  if ("groupId" in scope) {
    return eq(posts.groupId, scope.groupId);
  }
  if ("authorId" in scope) {
    return eq(posts.authorId, scope.authorId);
  }
  switch (scope.filter) {
    case "all":
      return undefined;
    case "friends":
      return and(isNull(posts.groupId), isOwnOrFriendPost(database));
    case "groups":
      return isNotNull(posts.groupId);
  }
}

/** Returns the posts that match `scope`, whichever feed stored them. Unlike a feed, the result may have gaps. */
export function getStoredPosts(
  database: Database,
  scope: FeedScope,
  limit: number,
): PostWithAuthor[] {
  return getNewestPosts(database, matchScope(database, scope), limit);
}

/** Unlike getFeedPosts, includes the hidden posts. */
export function getFeedEntries(
  database: Database,
  feedKey: string,
): Pick<Post, "id" | "receivedAt">[] {
  return database
    .select({ id: posts.id, receivedAt: posts.receivedAt })
    .from(feedEntries)
    .innerJoin(posts, eq(posts.id, feedEntries.postId))
    .where(eq(feedEntries.feedKey, feedKey))
    .all();
}

export function addFeedEntries(
  database: Database,
  feedKey: string,
  postIds: string[],
): void {
  upsertRows(
    database,
    feedEntries,
    [feedEntries.feedKey, feedEntries.postId],
    postIds.map((postId) => ({ feedKey, postId })),
  );
}

export function deleteFeedEntries(
  database: Database,
  feedKey: string,
  postIds: string[],
): void {
  database
    .delete(feedEntries)
    .where(
      and(
        eq(feedEntries.feedKey, feedKey),
        inArray(feedEntries.postId, postIds),
      ),
    )
    .run();
}

/** Lists a post of the user in the feeds in which the server will list it, and in no other. */
export function setOwnPostFeeds(
  database: Database,
  { id, authorId, groupId }: Pick<Post, "id" | "authorId" | "groupId">,
): void {
  const audienceScopes: FeedScope[] = groupId
    ? [{ filter: "groups" }, { groupId }]
    : [{ filter: "friends" }];
  const scopes: FeedScope[] = [
    { filter: "all" },
    { authorId },
    ...audienceScopes,
  ];

  database.delete(feedEntries).where(eq(feedEntries.postId, id)).run();
  scopes.forEach((scope) => addFeedEntries(database, getFeedKey(scope), [id]));
}

import {
  and,
  count,
  eq,
  getTableColumns,
  inArray,
  isNull,
  ne,
  notInArray,
  or,
  type SQL,
} from "drizzle-orm";

import type { Database } from "@/services/database/database";
import {
  accounts,
  type User,
  users,
} from "@/services/database/schema/accounts";
import { blocks, friendships } from "@/services/database/schema/friends";
import { groupMembers } from "@/services/database/schema/groups";
import {
  comments,
  feedEntries,
  type NewPost,
  type Post,
  posts,
} from "@/services/database/schema/posts";
import { upsertRows } from "@/services/database/upsertRows";

export interface PostWithAuthor extends Post {
  author: User;
}

export const POST_WITH_AUTHOR_COLUMNS = {
  ...getTableColumns(posts),
  author: users,
};

export function getPostKey(postId: string): string {
  return `post:${postId}`;
}

export function getLikeKey(postId: string): string {
  return `like:${postId}`;
}

export function isOwnOrFriendPost(database: Database): SQL | undefined {
  const ownId = database.select({ id: accounts.id }).from(accounts);
  const friendIds = database
    .select({ id: friendships.userId })
    .from(friendships)
    .where(eq(friendships.state, "accepted"));
  return or(inArray(posts.authorId, ownId), inArray(posts.authorId, friendIds));
}

/** Hides a stored post as soon as this phone knows of a block or of a lost friendship or membership, offline too. */
export function isPostVisible(database: Database): SQL | undefined {
  const ownId = database.select({ id: accounts.id }).from(accounts);
  const blockedIds = database.select({ id: blocks.userId }).from(blocks);
  const groupIds = database
    .select({ id: groupMembers.groupId })
    .from(groupMembers)
    .where(
      and(
        inArray(groupMembers.userId, ownId),
        eq(groupMembers.status, "active"),
      ),
    );

  return and(
    ne(posts.state, "deleted"),
    notInArray(posts.authorId, blockedIds),
    or(
      isNull(posts.receivedAt),
      eq(posts.audience, "public"),
      and(eq(posts.audience, "friends"), isOwnOrFriendPost(database)),
      inArray(posts.groupId, groupIds),
    ),
  );
}

export function findVisiblePost(
  database: Database,
  postId: string,
): PostWithAuthor | undefined {
  return database
    .select(POST_WITH_AUTHOR_COLUMNS)
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .where(and(eq(posts.id, postId), isPostVisible(database)))
    .get();
}

export function countVisiblePosts(
  database: Database,
  postIds: string[],
): number {
  return (
    database
      .select({ postCount: count() })
      .from(posts)
      .where(and(inArray(posts.id, postIds), isPostVisible(database)))
      .get()?.postCount ?? 0
  );
}

export function storePosts(database: Database, rows: NewPost[]): void {
  upsertRows(database, posts, [posts.id], rows);
}

export function updatePostRow(
  database: Database,
  postId: string,
  changes: Partial<Post>,
): void {
  database.update(posts).set(changes).where(eq(posts.id, postId)).run();
}

/** Returns the ids of the posts that are deleted or in no feed. */
export function getUnlistedPostIds(database: Database): string[] {
  const listedIds = database
    .select({ id: feedEntries.postId })
    .from(feedEntries);
  return database
    .select({ id: posts.id })
    .from(posts)
    .where(or(eq(posts.state, "deleted"), notInArray(posts.id, listedIds)))
    .all()
    .map((post) => post.id);
}

/** Deletes a post with its comments and feed entries. */
export function deletePostRows(database: Database, postId: string): void {
  database.delete(feedEntries).where(eq(feedEntries.postId, postId)).run();
  database.delete(comments).where(eq(comments.postId, postId)).run();
  database.delete(posts).where(eq(posts.id, postId)).run();
}

import {
  and,
  count,
  eq,
  getTableColumns,
  notBetween,
  notInArray,
  type SQL,
  sql,
} from "drizzle-orm";

import type { Database } from "@/services/database/database";
import { type User, users } from "@/services/database/schema/accounts";
import { blocks } from "@/services/database/schema/friends";
import {
  type Comment,
  comments,
  feedEntries,
  type NewComment,
  posts,
} from "@/services/database/schema/posts";
import { upsertRows } from "@/services/database/upsertRows";

export interface CommentWithAuthor extends Comment {
  author: User;
}

export type CommentReference = Pick<Comment, "id" | "postId">;

export function getCommentKey(commentId: string): string {
  return `comment:${commentId}`;
}

function isCommentVisible(database: Database): SQL | undefined {
  const blockedIds = database.select({ id: blocks.userId }).from(blocks);
  return and(
    eq(comments.isDeleted, false),
    notInArray(comments.authorId, blockedIds),
  );
}

/** Oldest first. */
export function getVisibleComments(
  database: Database,
  postId: string,
): CommentWithAuthor[] {
  return database
    .select({ ...getTableColumns(comments), author: users })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.authorId))
    .where(and(eq(comments.postId, postId), isCommentVisible(database)))
    .orderBy(comments.createdAt, comments.id)
    .all();
}

/** Returns the posts of `feedKey` that lack one of their first `maxCount` comments, or hold a deleted one. */
export function getPostIdsWithOutdatedComments(
  database: Database,
  feedKey: string,
  maxCount: number,
): string[] {
  const storedCount = count(comments.id);
  return database
    .select({ id: posts.id })
    .from(feedEntries)
    .innerJoin(posts, eq(posts.id, feedEntries.postId))
    .leftJoin(
      comments,
      and(eq(comments.postId, posts.id), isCommentVisible(database)),
    )
    .where(eq(feedEntries.feedKey, feedKey))
    .groupBy(feedEntries.postId)
    .having(
      notBetween(
        storedCount,
        sql`min(${posts.commentCount}, ${maxCount})`,
        posts.commentCount,
      ),
    )
    .all()
    .map(({ id }) => id);
}

export function storeComments(database: Database, rows: NewComment[]): void {
  upsertRows(database, comments, [comments.id], rows);
}

export function deleteCommentRow(database: Database, commentId: string): void {
  database.delete(comments).where(eq(comments.id, commentId)).run();
}

export function addToCommentCount(
  database: Database,
  postId: string,
  difference: number,
): void {
  database
    .update(posts)
    .set({ commentCount: sql`max(0, ${posts.commentCount} + ${difference})` })
    .where(eq(posts.id, postId))
    .run();
}

/** Hides or restores a comment, and adjusts its post's commentCount. */
export function setCommentDeleted(
  database: Database,
  { id, postId }: CommentReference,
  isDeleted: boolean,
): void {
  const { changes } = database
    .update(comments)
    .set({ isDeleted })
    .where(and(eq(comments.id, id), eq(comments.isDeleted, !isDeleted)))
    .run();
  addToCommentCount(database, postId, isDeleted ? -changes : changes);
}

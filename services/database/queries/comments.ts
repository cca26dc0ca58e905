import { and, eq, getTableColumns, notInArray, sql } from "drizzle-orm";

import type { Database } from "@/services/database/database";
import { type User, users } from "@/services/database/schema/accounts";
import { blocks } from "@/services/database/schema/friends";
import {
  type Comment,
  comments,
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

/** Oldest first. */
export function getVisibleComments(
  database: Database,
  postId: string,
): CommentWithAuthor[] {
  const blockedIds = database.select({ id: blocks.userId }).from(blocks);
  return database
    .select({ ...getTableColumns(comments), author: users })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.authorId))
    .where(
      and(
        eq(comments.postId, postId),
        eq(comments.isDeleted, false),
        notInArray(comments.authorId, blockedIds),
      ),
    )
    .orderBy(comments.createdAt, comments.id)
    .all();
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

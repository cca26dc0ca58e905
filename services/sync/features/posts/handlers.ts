import { HttpStatusCode } from "axios";

import { classifyFailure } from "@/services/api/errors";
import { postFlag } from "@/services/api/moderation";
import {
  deleteComment,
  deletePost,
  patchPost,
  postComment,
  postPost,
  putLike,
} from "@/services/api/posts";
import type { ApiSchemas } from "@/services/api/types";
import {
  type CommentReference,
  setCommentDeleted,
} from "@/services/database/queries/comments";
import {
  deletePostRows,
  updatePostRow,
} from "@/services/database/queries/posts";
import type { Session } from "@/services/session";
import type { OutboxHandler } from "@/services/sync/types";

type PostHandler = OutboxHandler<
  ApiSchemas["PostCreation"],
  ApiSchemas["Post"]
>;

/** Leaves the counters, which may include an unsent like or comment. */
function storeServerFields(
  { database }: Session,
  { id, state, receivedAt, editedAt }: ApiSchemas["Post"],
): void {
  updatePostRow(database, id, { state, receivedAt, editedAt });
}

/** A like or a flag whose subject is gone leaves the user nothing to correct, so it does not fail. */
function ignoreNotFound(error: unknown): void {
  if (classifyFailure(error).status !== HttpStatusCode.NotFound) {
    throw error;
  }
}

export const createPostHandler: PostHandler = {
  kind: "createPost",
  queue: "default",
  labelKey: "posts.outbox.createPost",
  sendPayload: ({ api }, post) => postPost(api, post),
  storeResult: storeServerFields,
  revertWrite: ({ database }, { id }) => deletePostRows(database, id),
};

export const updatePostHandler: PostHandler = {
  kind: "updatePost",
  queue: "default",
  labelKey: "posts.outbox.updatePost",
  sendPayload: ({ api }, { id, createdAt, ...content }) =>
    patchPost(api, id, content),
  storeResult: storeServerFields,
};

export const deletePostHandler: OutboxHandler<{ postId: string }> = {
  kind: "deletePost",
  queue: "default",
  labelKey: "posts.outbox.deletePost",
  sendPayload: ({ api }, { postId }) => deletePost(api, postId),
  revertWrite: ({ database }, { postId }) =>
    updatePostRow(database, postId, { state: "published" }),
};

export const setLikeHandler: OutboxHandler<{
  postId: string;
  isLiked: boolean;
}> = {
  kind: "setLike",
  queue: "default",
  labelKey: "posts.outbox.setLike",
  sendPayload: ({ api }, { postId, isLiked }) =>
    putLike(api, postId, { isLiked }).catch(ignoreNotFound),
};

export const createCommentHandler: OutboxHandler<
  ApiSchemas["CommentCreation"]
> = {
  kind: "createComment",
  queue: "default",
  labelKey: "posts.outbox.createComment",
  sendPayload: ({ api }, comment) => postComment(api, comment),
  revertWrite: ({ database }, comment) =>
    setCommentDeleted(database, comment, true),
};

export const deleteCommentHandler: OutboxHandler<CommentReference> = {
  kind: "deleteComment",
  queue: "default",
  labelKey: "posts.outbox.deleteComment",
  sendPayload: ({ api }, { id }) => deleteComment(api, id),
  revertWrite: ({ database }, comment) =>
    setCommentDeleted(database, comment, false),
};

export const createFlagHandler: OutboxHandler<ApiSchemas["FlagCreation"]> = {
  kind: "createFlag",
  queue: "default",
  labelKey: "moderation.outbox.createFlag",
  sendPayload: ({ api }, flag) => postFlag(api, flag).catch(ignoreNotFound),
};

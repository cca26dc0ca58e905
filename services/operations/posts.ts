import { MAX_COMMENT_COUNT, type PostFormValues } from "@/lib/validation/posts";
import { CodedError } from "@/services/api/errors";
import type { ApiSchemas } from "@/services/api/types";
import type { Database } from "@/services/database/database";
import {
  addToCommentCount,
  getCommentKey,
  setCommentDeleted,
  storeComments,
} from "@/services/database/queries/comments";
import { setOwnPostFeeds } from "@/services/database/queries/feeds";
import { findGroup, getGroupKey } from "@/services/database/queries/groups";
import {
  deleteOutboxItem,
  getEntityItems,
  INITIAL_DELIVERY_STATE,
  updateOutboxItem,
} from "@/services/database/queries/outboxItems";
import {
  findVisiblePost,
  getLikeKey,
  getPostKey,
  storePosts,
  updatePostRow,
} from "@/services/database/queries/posts";
import type { Comment, Post } from "@/services/database/schema/posts";
import { releasePhotos } from "@/services/photos/photoFiles";
import type { Session } from "@/services/session";
import { discardOutboxItem } from "@/services/sync/discardOutboxItem";
import {
  createCommentHandler,
  createPostHandler,
  deleteCommentHandler,
  deletePostHandler,
  setLikeHandler,
  updatePostHandler,
} from "@/services/sync/features/posts/handlers";
import { enqueueWrite, type OutboxWrite } from "@/services/sync/outbox";

function getVisiblePost(database: Database, postId: string): Post {
  const post = findVisiblePost(database, postId);
  if (!post) {
    throw new CodedError("post_not_found", `No visible postId=${postId}`);
  }
  return post;
}

/** Throws unless the user is an active member of `groupId`. */
function getOwnGroupName(database: Database, groupId: string): string {
  const group = findGroup(database, groupId);
  if (group?.status !== "active") {
    throw new CodedError(
      "not_group_member",
      `The user is not active in groupId=${groupId}`,
    );
  }
  return group.name;
}

function buildPostWrite(
  payload: PostFormValues & Pick<Post, "id" | "createdAt">,
): OutboxWrite<ApiSchemas["PostCreation"]> {
  return {
    entityKey: getPostKey(payload.id),
    parentKeys: payload.groupId ? [getGroupKey(payload.groupId)] : [],
    payload,
    mediaKeys: payload.mediaKeys,
    summary: payload.text,
  };
}

/** Keeps deleted content from being published first. The deletion is still sent: a response may have been lost. */
function discardEntityItems(session: Session, entityKey: string): void {
  getEntityItems(session.database, entityKey).forEach((item) =>
    discardOutboxItem(session, item.id),
  );
}

/** Returns the post's id. */
export function createPost(session: Session, values: PostFormValues): string {
  const { adapters, clock, database, userId } = session;
  const groupName = values.groupId && getOwnGroupName(database, values.groupId);
  const payload = {
    ...values,
    id: adapters.idGenerator.createId(),
    createdAt: clock.getTimestamp(),
  };
  const post = { ...payload, authorId: userId, groupName };

  database.runTransaction(() => {
    storePosts(database, [{ ...post, state: "published" }]);
    setOwnPostFeeds(database, post);
    enqueueWrite(session, createPostHandler, {
      ...buildPostWrite(payload),
      isCreation: true,
    });
  });
  return post.id;
}

export function updatePost(
  session: Session,
  postId: string,
  values: PostFormValues,
): void {
  const { database } = session;
  const post = getVisiblePost(database, postId);
  const groupName = values.groupId && getOwnGroupName(database, values.groupId);
  const write = buildPostWrite({
    ...values,
    id: postId,
    createdAt: post.createdAt,
  });

  database.runTransaction(() => {
    updatePostRow(database, postId, { ...values, groupName });
    if (values.groupId !== post.groupId) {
      setOwnPostFeeds(database, { ...post, ...values });
    }
    // An unsent creation takes the new values, so that a withdrawn photo or audience is never published.
    // The update still follows it, because the server may have the first version after a lost response.
    for (const item of getEntityItems(database, write.entityKey)) {
      if (item.isCreation) {
        updateOutboxItem(database, item.id, {
          ...write,
          ...INITIAL_DELIVERY_STATE,
        });
      } else {
        deleteOutboxItem(database, item.id);
      }
    }
    enqueueWrite(session, updatePostHandler, write);
  });
  releasePhotos(session, post.mediaKeys);
}

export function deletePost(
  session: Session,
  post: Pick<Post, "id" | "text">,
): void {
  const entityKey = getPostKey(post.id);
  session.database.runTransaction(() => {
    discardEntityItems(session, entityKey);
    updatePostRow(session.database, post.id, { state: "deleted" });
    enqueueWrite(session, deletePostHandler, {
      entityKey,
      payload: { postId: post.id },
      summary: post.text,
    });
  });
}

export function toggleLike(session: Session, postId: string): void {
  const { database } = session;
  const post = getVisiblePost(database, postId);
  const isLiked = !post.isLiked;

  database.runTransaction(() => {
    updatePostRow(database, postId, {
      isLiked,
      likeCount: post.likeCount + (isLiked ? 1 : -1),
    });
    enqueueWrite(session, setLikeHandler, {
      entityKey: getLikeKey(postId),
      parentKeys: [getPostKey(postId)],
      payload: { postId, isLiked },
      summary: post.text,
    });
  });
}

export function createComment(
  session: Session,
  postId: string,
  text: string,
): void {
  const { adapters, clock, database, userId } = session;
  if (getVisiblePost(database, postId).commentCount >= MAX_COMMENT_COUNT) {
    throw new CodedError(
      "too_many_comments",
      `postId=${postId} already has ${MAX_COMMENT_COUNT} comments`,
    );
  }
  const comment = {
    id: adapters.idGenerator.createId(),
    postId,
    text,
    createdAt: clock.getTimestamp(),
  };

  database.runTransaction(() => {
    storeComments(database, [{ ...comment, authorId: userId }]);
    addToCommentCount(database, postId, 1);
    enqueueWrite(session, createCommentHandler, {
      entityKey: getCommentKey(comment.id),
      parentKeys: [getPostKey(postId)],
      isCreation: true,
      payload: comment,
      summary: text,
    });
  });
}

export function deleteComment(
  session: Session,
  { id, postId, text }: Comment,
): void {
  const entityKey = getCommentKey(id);
  session.database.runTransaction(() => {
    discardEntityItems(session, entityKey);
    setCommentDeleted(session.database, { id, postId }, true);
    enqueueWrite(session, deleteCommentHandler, {
      entityKey,
      parentKeys: [getPostKey(postId)],
      payload: { id, postId },
      summary: text,
    });
  });
}

import {
  getCommentKey,
  getVisibleComments,
} from "@/services/database/queries/comments";
import {
  getObservationKey,
  getObservations,
} from "@/services/database/queries/observations";
import { getLikeKey, getPostKey } from "@/services/database/queries/posts";
import * as observations from "@/services/operations/observations";
import * as posts from "@/services/operations/posts";
import { importPhoto } from "@/services/photos/photoFiles";
import type { Session } from "@/services/session";
import { PICKED_PHOTO } from "@/test/fakeAdapters/photoPicker";
import { getLikeFact } from "@/test/services/simulation/facts";
import { getWallPosts } from "@/test/services/simulation/views";

import {
  type Action,
  createRowAction,
  describeDeletion,
  describeWrite,
} from "./action";

const AUDIENCE = { audience: "public", groupId: null } as const;

function getPosts({ database }: Session) {
  return getWallPosts(database);
}

function getOwnPosts({ database, userId }: Session) {
  return getWallPosts(database).filter((post) => post.authorId === userId);
}

function getOwnComments({ database, userId }: Session) {
  return getWallPosts(database)
    .flatMap((post) => getVisibleComments(database, post.id))
    .filter((comment) => comment.authorId === userId);
}

export const createPost: Action = async ({ session, createFact }) => {
  const text = createFact("post");
  const mediaKeys = [await importPhoto(session, PICKED_PHOTO)];
  const postId = posts.createPost(session, { ...AUDIENCE, text, mediaKeys });
  return describeWrite(getPostKey(postId), text);
};

export const updatePost = createRowAction(
  getOwnPosts,
  ({ id, text: previousText, mediaKeys }, { session, changeFact }) => {
    const text = changeFact(previousText);
    posts.updatePost(session, id, { ...AUDIENCE, text, mediaKeys });
    return describeWrite(getPostKey(id), text);
  },
);

export const deletePost = createRowAction(getOwnPosts, (post, { session }) => {
  posts.deletePost(session, post);
  return describeDeletion(getPostKey(post.id), post.text);
});

export const toggleLike = createRowAction(getPosts, (post, { session }) => {
  posts.toggleLike(session, post.id);
  const fact = getLikeFact(post.id, session.userId, !post.isLiked);
  return describeWrite(getLikeKey(post.id), fact, post.text);
});

export const createComment = createRowAction(
  getPosts,
  (post, { session, createFact }) => {
    const text = createFact("comment");
    posts.createComment(session, post.id, text);
    const { id } = getOwnComments(session).find((row) => row.text === text);
    return describeWrite(getCommentKey(id), text, post.text);
  },
);

export const deleteComment = createRowAction(
  getOwnComments,
  (comment, { session }) => {
    posts.deleteComment(session, comment);
    return describeDeletion(getCommentKey(comment.id), comment.text);
  },
);

export const createObservation: Action = async ({ session, createFact }) => {
  const description = createFact("observation");
  observations.createObservation(session, {
    category: "incident",
    lat: 46,
    lon: 5,
    accuracyM: 8,
    description,
    mediaKey: await importPhoto(session, PICKED_PHOTO),
  });
  const { id } = getObservations(session.database).find(
    (row) => row.description === description,
  );
  return describeWrite(getObservationKey(id), description);
};

import { MINUTE_MS } from "@/lib/time";
import type { PostFormValues } from "@/lib/validation/posts";
import { getVisibleComments } from "@/services/database/queries/comments";
import { getFeedKey, getFeedPosts } from "@/services/database/queries/feeds";
import { getUnsentItems } from "@/services/database/queries/outboxItems";
import {
  findVisiblePost,
  updatePostRow,
} from "@/services/database/queries/posts";
import {
  createComment,
  createPost,
  deleteComment,
  deletePost,
  toggleLike,
  updatePost,
} from "@/services/operations/posts";
import { importPhoto } from "@/services/photos/photoFiles";
import { createFeedPull } from "@/services/sync/features/posts/feedPulls";
import { createPostPull } from "@/services/sync/features/posts/postPull";
import { PICKED_PHOTO } from "@/test/fakeAdapters/photoPicker";
import { createErrorResponse } from "@/test/fakeServer/fakeServer";
import { dropWrites } from "@/test/support/interceptors";
import { discardFirstItem } from "@/test/support/outbox";
import {
  advanceTime,
  createSignedInPhone,
  type Phone,
} from "@/test/support/phone";

const VALUES: PostFormValues = {
  text: "Miradors vérifiés",
  audience: "public",
  groupId: null,
  mediaKeys: [],
};

function getServerRows(phone: Phone, tableName: string) {
  return [...phone.server.getTable(tableName).values()];
}

function dropPostResponses({ path }, forwardRequest) {
  const response = forwardRequest();
  return path === "/posts" ? null : response;
}

async function restoreNetwork(phone: Phone) {
  phone.transport.interceptor = null;
  await advanceTime(MINUTE_MS);
}

/** Makes the post's first attempt through `interceptor`. */
async function createPhoneWithPost(interceptor = null) {
  const phone = await createSignedInPhone();
  phone.transport.interceptor = interceptor;
  const postId = createPost(phone.session, VALUES);
  await advanceTime();
  return {
    phone,
    postId,
    session: phone.session,
    database: phone.session.database,
  };
}

test("a post whose response is lost is stored once, with one photo, and synced", async () => {
  const phone = await createSignedInPhone();
  phone.transport.interceptor = dropPostResponses;
  createPost(phone.session, {
    ...VALUES,
    mediaKeys: [await importPhoto(phone.session, PICKED_PHOTO)],
  });
  await advanceTime();

  await restoreNetwork(phone);

  expect(getServerRows(phone, "posts")).toHaveLength(1);
  expect(phone.getRequests("POST", "/media")).toHaveLength(1);
  expect(getUnsentItems(phone.session.database)).toEqual([]);
});

test("a refresh keeps a pending post in the feed", async () => {
  const { session, database, postId } = await createPhoneWithPost(dropWrites);

  await session.pulls.runPull(createFeedPull({ filter: "friends" }));

  expect(
    getFeedPosts(database, getFeedKey({ filter: "friends" }), 20),
  ).toMatchObject([{ id: postId }]);
});

test("a pending post is not reported as unavailable", async () => {
  const { session, postId } = await createPhoneWithPost(dropWrites);

  expect(await session.pulls.runPull(createPostPull(postId))).toBe("complete");
});

test("a comment on a pending post is sent after the post", async () => {
  const { phone, session, postId } = await createPhoneWithPost(dropWrites);

  createComment(session, postId, "Et les layons aussi");
  await restoreNetwork(phone);

  expect(getServerRows(phone, "comments")).toMatchObject([{ postId }]);
});

test("editing a refused post sends it with its waiting comment", async () => {
  const { phone, session, database, postId } = await createPhoneWithPost(() =>
    createErrorResponse(403, "not_group_member"),
  );
  createComment(session, postId, "Et les layons aussi");
  await restoreNetwork(phone);

  updatePost(session, postId, { ...VALUES, audience: "friends" });
  await advanceTime();

  expect(getServerRows(phone, "comments")).toMatchObject([{ postId }]);
  expect(getUnsentItems(database)).toEqual([]);
});

test("a pending post is never published with its withdrawn audience", async () => {
  const { phone, session, postId } = await createPhoneWithPost(dropWrites);

  updatePost(session, postId, { ...VALUES, audience: "friends" });
  await restoreNetwork(phone);

  expect(phone.getRequests("POST", "/posts").at(-1).body.audience).toBe(
    "friends",
  );
});

test("an edit after a lost creation response reaches the server", async () => {
  const { phone, session, postId } =
    await createPhoneWithPost(dropPostResponses);

  updatePost(session, postId, { ...VALUES, text: "Corrigé" });
  await restoreNetwork(phone);

  expect(getServerRows(phone, "posts")).toMatchObject([{ text: "Corrigé" }]);
});

test("a deletion after a lost creation response reaches the server", async () => {
  const { phone, session, database, postId } =
    await createPhoneWithPost(dropPostResponses);

  deletePost(session, findVisiblePost(database, postId));
  await restoreNetwork(phone);

  expect(getServerRows(phone, "posts")).toEqual([]);
});

test("a post deleted offline is never published", async () => {
  const phone = await createSignedInPhone();
  await phone.setConnected(false);

  deletePost(phone.session, {
    ...VALUES,
    id: createPost(phone.session, VALUES),
  });
  await phone.setConnected(true);

  expect(phone.getRequests("POST", "/posts")).toEqual([]);
});

test("a refresh does not restore a post whose deletion is pending", async () => {
  const { phone, session, database, postId } = await createPhoneWithPost();
  phone.transport.interceptor = dropWrites;

  deletePost(session, findVisiblePost(database, postId));
  await session.pulls.runPull(createFeedPull({ filter: "all" }));

  expect(findVisiblePost(database, postId)).toBeUndefined();
});

test("discarding a deletion restores the post offline", async () => {
  const { phone, session, database, postId } = await createPhoneWithPost();
  await phone.setConnected(false);
  deletePost(session, findVisiblePost(database, postId));

  discardFirstItem(session);

  expect(findVisiblePost(database, postId)).toMatchObject(VALUES);
});

test("a pull keeps a pending like and comment in the counters", async () => {
  const { phone, session, database, postId } = await createPhoneWithPost();
  phone.transport.interceptor = dropWrites;
  toggleLike(session, postId);
  createComment(session, postId, "Bravo");

  await session.pulls.runPull(createPostPull(postId));

  expect(findVisiblePost(database, postId)).toMatchObject({
    isLiked: true,
    likeCount: 1,
    commentCount: 1,
  });
});

test("a like on a post deleted meanwhile does not fail", async () => {
  const { phone, session, database, postId } = await createPhoneWithPost();
  await phone.user.api.delete(`/posts/${postId}`);

  toggleLike(session, postId);
  await advanceTime();

  expect(getUnsentItems(database)).toEqual([]);
});

test("a comment on a post deleted meanwhile fails and keeps its text", async () => {
  const { phone, session, database, postId } = await createPhoneWithPost();
  await phone.user.api.delete(`/posts/${postId}`);

  createComment(session, postId, "Bravo");
  await advanceTime();

  expect(getUnsentItems(database)).toMatchObject([
    { summary: "Bravo", errorCode: "post_not_found" },
  ]);
});

test("deleting a pending comment lowers commentCount by one", async () => {
  const { session, database, postId } = await createPhoneWithPost(dropWrites);
  createComment(session, postId, "Bravo");
  createComment(session, postId, "Merci");

  deleteComment(session, getVisibleComments(database, postId)[0]);

  expect(findVisiblePost(database, postId).commentCount).toBe(1);
});

test("the 501st comment is refused before it is queued", async () => {
  const { session, database, postId } = await createPhoneWithPost();
  updatePostRow(database, postId, { commentCount: 500 });

  expect(() => createComment(session, postId, "Bravo")).toThrow(
    "already has 500 comments",
  );
});

import { getVisibleComments } from "@/services/database/queries/comments";
import { createComment as saveComment } from "@/services/operations/posts";
import { createFeedPull } from "@/services/sync/features/posts/feedPulls";
import { createPostPull } from "@/services/sync/features/posts/postPull";
import { createComment, createPost } from "@/test/support/api/posts";
import { advanceTime, createSignedInPhone } from "@/test/support/phone";

/** Returns a phone that has pulled a feed whose one post has `commentCount` comments. */
async function createPhoneWithFeed(commentCount: number) {
  const phone = await createSignedInPhone();
  const { id: postId } = await createPost(phone.user);
  for (let index = 0; index < commentCount; index += 1) {
    await createComment(phone.user, postId);
  }
  async function pullFeed() {
    await phone.session.pulls.runPull(createFeedPull({ filter: "all" }));
    await advanceTime();
  }
  await pullFeed();
  const getComments = () => getVisibleComments(phone.session.database, postId);
  return { phone, postId, pullFeed, getComments };
}

test.each([
  { commentCount: 2, expectedCount: 2 },
  { commentCount: 21, expectedCount: 20 },
])(
  "a feed stores $expectedCount of a post's $commentCount comments",
  async ({ commentCount, expectedCount }) => {
    const { getComments } = await createPhoneWithFeed(commentCount);

    expect(getComments()).toHaveLength(expectedCount);
  },
);

test.each([2, 21])(
  "a refresh does not fetch %i unchanged comments again",
  async (commentCount) => {
    const { phone, pullFeed } = await createPhoneWithFeed(commentCount);

    await pullFeed();

    expect(phone.getRequests("GET", "/comments")).toHaveLength(1);
  },
);

test("a refresh removes a deleted comment", async () => {
  const { phone, pullFeed, getComments } = await createPhoneWithFeed(1);
  await phone.user.api.delete(`/comments/${getComments()[0].id}`);

  await pullFeed();

  expect(getComments()).toEqual([]);
});

test("a refresh keeps every comment of a post that was opened", async () => {
  const { phone, postId, pullFeed, getComments } =
    await createPhoneWithFeed(21);
  await phone.session.pulls.runPull(createPostPull(postId));
  await createComment(phone.user, postId);

  await pullFeed();

  expect(getComments()).toHaveLength(21);
});

test("a comment saved during the request is kept", async () => {
  const { phone, postId, pullFeed, getComments } = await createPhoneWithFeed(0);
  await createComment(phone.user, postId);
  phone.transport.interceptor = ({ method, path }, forwardRequest) => {
    const response = forwardRequest();
    if (method === "GET" && path === "/comments") {
      saveComment(phone.session, postId, "J’y serai");
    }
    return response;
  };

  await pullFeed();

  expect(getComments()).toHaveLength(2);
});

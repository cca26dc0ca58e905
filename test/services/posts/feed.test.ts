import { HOUR_MS } from "@/lib/time";
import { storeBlock } from "@/services/database/queries/blocks";
import {
  type FeedScope,
  findFeed,
  getFeedKey,
  getFeedPosts,
  getStoredPosts,
} from "@/services/database/queries/feeds";
import { getUnlistedPostIds } from "@/services/database/queries/posts";
import {
  createFeedPull,
  createNextPagePull,
} from "@/services/sync/features/posts/feedPulls";
import { createFriendship } from "@/test/support/api/friends";
import { addGroupMember, createGroup } from "@/test/support/api/groups";
import { createPost } from "@/test/support/api/posts";
import {
  advanceTime,
  createServerUser,
  createSignedInPhone,
} from "@/test/support/phone";

const ALL: FeedScope = { filter: "all" };

/** Returns a phone that has loaded the first page of `postCount` posts, whose texts count from "1". */
async function createFeedReader(postCount: number) {
  const phone = await createSignedInPhone();
  const author = await createServerUser(phone.server);
  const postIds: string[] = [];
  const reader = {
    phone,
    author,
    postIds,
    async publishPosts(count: number, values = {}) {
      for (let index = 0; index < count; index += 1) {
        await advanceTime(1);
        postIds.push(
          (
            await createPost(author, {
              text: `${postIds.length + 1}`,
              ...values,
            })
          ).id,
        );
      }
    },
    async refreshFeed(scope = ALL) {
      await phone.session.pulls.runPull(createFeedPull(scope));
      await advanceTime();
    },
    getCursor: () =>
      findFeed(phone.session.database, getFeedKey(ALL)).nextCursor,
    loadNextPage: (cursor?: string) =>
      phone.session.pulls.runPull(
        createNextPagePull(ALL, cursor ?? reader.getCursor()),
      ),
    getNumbers: (scope = ALL) =>
      getFeedPosts(phone.session.database, getFeedKey(scope), 1000).map(
        (post) => Number(post.text),
      ),
  };
  await reader.publishPosts(postCount);
  await reader.refreshFeed();
  return reader;
}

function createDescendingRange(first: number, last: number) {
  return Array.from({ length: first - last + 1 }, (_, index) => first - index);
}

test("the feed loads 20 posts at a time, newest first", async () => {
  const reader = await createFeedReader(50);

  await reader.loadNextPage();

  expect(reader.getNumbers()).toEqual(createDescendingRange(50, 11));
});

test("a refresh after more than a page of new posts leaves no gap", async () => {
  const reader = await createFeedReader(20);
  await reader.publishPosts(25);

  await reader.refreshFeed();

  expect(reader.getNumbers()).toEqual(createDescendingRange(45, 26));
});

test("a page requested before a refresh moved the feed's end is dropped", async () => {
  const reader = await createFeedReader(40);
  const outdatedCursor = reader.getCursor();
  await reader.publishPosts(5);
  await reader.refreshFeed();

  await reader.loadNextPage(outdatedCursor);

  expect(reader.getNumbers()).toEqual(createDescendingRange(45, 26));
});

test("a refresh drops a deleted post from the second page", async () => {
  const reader = await createFeedReader(30);
  await reader.loadNextPage();
  await reader.author.api.delete(`/posts/${reader.postIds[0]}`);

  await reader.refreshFeed();

  expect(reader.getNumbers()).toEqual(createDescendingRange(30, 2));
});

test("a refresh drops a deleted post from the other stored feeds", async () => {
  const reader = await createFeedReader(2);
  const authorScope = { authorId: reader.author.id };
  await reader.refreshFeed(authorScope);
  await reader.author.api.delete(`/posts/${reader.postIds[0]}`);

  await reader.refreshFeed();

  expect(reader.getNumbers(authorScope)).toEqual([2]);
});

test.each([
  { idleMs: 0, expectedCount: 120 },
  { idleMs: HOUR_MS, expectedCount: 100 },
])(
  "a refresh $idleMs ms after scrolling through 120 posts keeps $expectedCount",
  async ({ idleMs, expectedCount }) => {
    const reader = await createFeedReader(120);
    while (reader.getCursor()) {
      await reader.loadNextPage();
    }
    await advanceTime(idleMs);

    await reader.refreshFeed();

    expect(reader.getNumbers()).toHaveLength(expectedCount);
  },
);

test("loaded pages stay readable after an offline restart", async () => {
  const reader = await createFeedReader(30);
  await reader.loadNextPage();

  await reader.phone.setConnected(false);
  await reader.phone.restartApp();

  expect(reader.getNumbers()).toHaveLength(30);
});

test("a restart deletes the posts that have left every feed", async () => {
  const reader = await createFeedReader(20);
  await reader.publishPosts(5);
  await reader.refreshFeed();

  await reader.phone.restartApp();

  expect(getUnlistedPostIds(reader.phone.session.database)).toEqual([]);
});

test("a refresh shows the post of a friend added on another device", async () => {
  const reader = await createFeedReader(0);
  await createFriendship(reader.author, reader.phone.user);
  await reader.publishPosts(1, { audience: "friends" });

  await reader.refreshFeed();

  expect(reader.getNumbers()).toEqual([1]);
});

test.each([
  { scopeName: "friends", expectedTexts: ["2"] },
  { scopeName: "groups", expectedTexts: ["3"] },
  { scopeName: "group", expectedTexts: ["3"] },
  { scopeName: "author", expectedTexts: ["3", "2"] },
])(
  "getStoredPosts selects the $scopeName scope among the posts of the All feed",
  async ({ scopeName, expectedTexts }) => {
    const { author, phone, ...reader } = await createFeedReader(0);
    const group = await createGroup(author);
    await addGroupMember(author, group.id, phone.user);
    await createFriendship(author, phone.user);
    await createPost(await createServerUser(phone.server), { text: "1" });
    await createPost(author, { text: "2", audience: "friends" });
    await reader.publishPosts(1, {
      text: "3",
      audience: "group",
      groupId: group.id,
    });
    const scopes: Record<string, FeedScope> = {
      friends: { filter: "friends" },
      groups: { filter: "groups" },
      group: { groupId: group.id },
      author: { authorId: author.id },
    };
    await reader.refreshFeed();

    const posts = getStoredPosts(phone.session.database, scopes[scopeName], 20);

    expect(posts.map((post) => post.text)).toEqual(expectedTexts);
  },
);

describe("without a refresh of the feed", () => {
  test("a block hides the author's posts", async () => {
    const reader = await createFeedReader(1);

    storeBlock(reader.phone.session.database, reader.author.id);

    expect(reader.getNumbers()).toEqual([]);
  });

  test("the end of a friendship hides the posts for friends only", async () => {
    const { author, phone, ...reader } = await createFeedReader(1);
    await createFriendship(author, phone.user);
    await reader.publishPosts(1, { audience: "friends" });
    await reader.refreshFeed();

    await author.api.delete(`/users/${phone.user.id}/friendship`);
    await phone.session.pulls.runWatchedPulls();

    expect(reader.getNumbers()).toEqual([1]);
  });

  test("removal from a group hides its posts", async () => {
    const { author, phone, ...reader } = await createFeedReader(1);
    const group = await createGroup(author);
    await addGroupMember(author, group.id, phone.user);
    await reader.publishPosts(1, { audience: "group", groupId: group.id });
    await reader.refreshFeed();

    await author.api.delete(`/groups/${group.id}/members/${phone.user.id}`);
    await phone.session.pulls.runWatchedPulls();

    expect(reader.getNumbers()).toEqual([1]);
  });
});

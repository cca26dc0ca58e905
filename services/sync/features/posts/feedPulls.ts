import { HOUR_MS } from "@/lib/time";
import { fetchFeedPage } from "@/services/api/posts";
import type { ApiSchemas } from "@/services/api/types";
import type { Database } from "@/services/database/database";
import {
  addFeedEntries,
  deleteFeedEntries,
  type FeedScope,
  findFeed,
  getFeedEntries,
  getFeedKey,
  storeFeed,
} from "@/services/database/queries/feeds";
import {
  countVisiblePosts,
  getPostKey,
} from "@/services/database/queries/posts";
import type { Session } from "@/services/session";
import { blocksPull, friendshipsPull } from "@/services/sync/features/friends";
import { groupsPull } from "@/services/sync/features/groups";
import type { PullGuard } from "@/services/sync/pullGuard";
import type { Pull } from "@/services/sync/types";

import { createFeedCommentsPull } from "./commentsPull";
import { hideUnavailablePost, storePulledPosts } from "./postPull";

type FeedPage = ApiSchemas["FeedPage"];

export const FEED_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;
const SCROLL_DEPTH_RETENTION_MS = HOUR_MS;

/** How many posts a refresh fetches: all the stored ones, but one request's worth unless the user is reading further. */
function getRefreshCount(database: Database, feedKey: string): number {
  const storedCount = Math.max(
    getFeedEntries(database, feedKey).length,
    FEED_PAGE_SIZE,
  );
  const extendedAtMs = findFeed(database, feedKey)?.extendedAtMs ?? 0;
  return Date.now() - extendedAtMs < SCROLL_DEPTH_RETENTION_MS
    ? storedCount
    : Math.min(storedCount, MAX_PAGE_SIZE);
}

async function fetchNewestPosts(
  { api, database }: Session,
  scope: FeedScope,
): Promise<FeedPage> {
  const posts: FeedPage["posts"] = [];
  let nextCursor: string | null = null;
  // Read after each response, since a further page may have been stored meanwhile.
  const getMissingCount = (): number =>
    getRefreshCount(database, getFeedKey(scope)) - posts.length;
  do {
    const page: FeedPage = await fetchFeedPage(api, {
      ...scope,
      cursor: nextCursor ?? undefined,
      limit: Math.min(getMissingCount(), MAX_PAGE_SIZE),
    });
    posts.push(...page.posts);
    nextCursor = page.nextCursor;
  } while (nextCursor !== null && getMissingCount() > 0);
  return { posts, nextCursor };
}

/** Deletes the entries that `page` lacks. A post that it lacks within its time range is no longer available. */
function deleteMissingEntries(
  database: Database,
  feedKey: string,
  page: FeedPage,
  guard: PullGuard,
): void {
  const receivedIds = new Set(page.posts.map((post) => post.id));
  const rangeStart =
    page.nextCursor === null
      ? ""
      : page.posts[page.posts.length - 1].receivedAt;
  const missingPosts = getFeedEntries(database, feedKey).filter(
    ({ id }) => !receivedIds.has(id) && guard.canOverwrite(getPostKey(id)),
  );

  deleteFeedEntries(
    database,
    feedKey,
    missingPosts.map((post) => post.id),
  );
  missingPosts
    .filter(({ receivedAt }) => receivedAt !== null && receivedAt > rangeStart)
    .forEach((post) => hideUnavailablePost(database, post.id));
}

function storePage(
  { database, pulls }: Session,
  feedKey: string,
  { posts, nextCursor }: FeedPage,
  guard: PullGuard,
): void {
  const postIds = posts.map((post) => post.id);
  storePulledPosts(database, posts, guard);
  addFeedEntries(database, feedKey, postIds);
  storeFeed(database, { key: feedKey, nextCursor });
  void pulls.runPull(createFeedCommentsPull(feedKey));
  // A listed post that this phone hides reveals an access that was gained on another device.
  if (countVisiblePosts(database, postIds) < postIds.length) {
    [friendshipsPull, blocksPull, groupsPull].forEach(pulls.runPull);
  }
}

/** Replaces a feed's stored posts with as many of the newest, which leaves no gap and no outdated post. */
export function createFeedPull(scope: FeedScope): Pull<FeedPage> {
  const feedKey = getFeedKey(scope);
  return {
    key: feedKey,
    topic: "posts",
    fetchData: (session) => fetchNewestPosts(session, scope),
    storeData(session, page, guard) {
      deleteMissingEntries(session.database, feedKey, page, guard);
      storePage(session, feedKey, page, guard);
    },
  };
}

/** Appends the page that follows `cursor`, the end of the feed's stored posts. */
export function createNextPagePull(
  scope: FeedScope,
  cursor: string,
): Pull<FeedPage> {
  const feedKey = getFeedKey(scope);
  return {
    key: `${feedKey}:nextPage`,
    fetchData: ({ api }) => fetchFeedPage(api, { ...scope, cursor }),
    storeData(session, page, guard) {
      // If a refresh has moved the end of the feed during the request, this page would follow a gap.
      if (findFeed(session.database, feedKey)?.nextCursor === cursor) {
        storePage(session, feedKey, page, guard);
        storeFeed(session.database, { key: feedKey, extendedAtMs: Date.now() });
      }
    },
  };
}

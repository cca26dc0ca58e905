import { useState } from "react";

import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useIsOffline } from "@/hooks/useIsOffline";
import { type LoadState, usePull } from "@/hooks/usePull";
import { useSession } from "@/hooks/useSession";
import type { Database } from "@/services/database/database";
import {
  type FeedScope,
  findFeed,
  getFeedKey,
  getFeedPosts,
  getStoredPosts,
} from "@/services/database/queries/feeds";
import type { PostWithAuthor } from "@/services/database/queries/posts";
import {
  createFeedPull,
  createNextPagePull,
  FEED_PAGE_SIZE,
} from "@/services/sync/features/posts/feedPulls";

import { usePhotoPrefetch } from "./usePhotoPrefetch";

export type NextPageStatus =
  "none" | "available" | "loading" | "offline" | "error";

interface PostFeedState {
  posts: PostWithAuthor[];
  loadState: LoadState;
  nextPageStatus: NextPageStatus;
  /** Shows 20 more posts: stored ones, or else the server's next page. */
  loadNextPage: () => void;
}

/** A feed that is not loaded, or cannot be refreshed, also shows the matching posts of the other feeds. */
function getDisplayedPosts(
  database: Database,
  scope: FeedScope,
  limit: number,
  isFeedCurrent: boolean,
): PostWithAuthor[] {
  return isFeedCurrent
    ? getFeedPosts(database, getFeedKey(scope), limit)
    : getStoredPosts(database, scope, limit);
}

export function usePostFeed(scope: FeedScope): PostFeedState {
  const { pulls } = useSession();
  const isOffline = useIsOffline();
  // One more than a page, so that a full result means that the database has a further page.
  const [limit, setLimit] = useState(FEED_PAGE_SIZE + 1);
  const [requestStatus, setRequestStatus] =
    useState<NextPageStatus>("available");
  const loadState = usePull(createFeedPull(scope));
  const isFeedCurrent = loadState.status === "loaded" && !isOffline;
  const posts = useDatabaseQuery(
    getDisplayedPosts,
    scope,
    limit,
    isFeedCurrent,
  );
  const nextCursor = useDatabaseQuery(findFeed, getFeedKey(scope))?.nextCursor;
  const hasStoredPage = posts.length === limit;
  usePhotoPrefetch(posts.flatMap((post) => post.mediaKeys));

  async function pullNextPage(cursor: string): Promise<void> {
    setRequestStatus("loading");
    const outcome = await pulls.runPull(createNextPagePull(scope, cursor));
    setRequestStatus(
      outcome === "offline" || outcome === "error" ? outcome : "available",
    );
  }

  function loadNextPage(): void {
    setLimit(posts.length + FEED_PAGE_SIZE + 1);
    if (!hasStoredPage && nextCursor && requestStatus !== "loading") {
      void pullNextPage(nextCursor);
    }
  }

  return {
    posts,
    loadState,
    nextPageStatus: hasStoredPage || nextCursor ? requestStatus : "none",
    loadNextPage,
  };
}

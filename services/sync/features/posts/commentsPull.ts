import { FIRST_COMMENT_COUNT, fetchFirstComments } from "@/services/api/posts";
import type { ApiSchemas } from "@/services/api/types";
import { getPostIdsWithOutdatedComments } from "@/services/database/queries/comments";
import type { Pull } from "@/services/sync/types";

import { storePulledComments } from "./postPull";

interface FeedComments {
  postIds: string[];
  comments: ApiSchemas["Comment"][];
}

/** Stores the first comments of a feed's posts, so that they are readable offline. An unchanged feed costs no request. */
export function createFeedCommentsPull(feedKey: string): Pull<FeedComments> {
  return {
    key: `${feedKey}:comments`,
    async fetchData({ api, database }) {
      const postIds = getPostIdsWithOutdatedComments(
        database,
        feedKey,
        FIRST_COMMENT_COUNT,
      );
      return { postIds, comments: await fetchFirstComments(api, postIds) };
    },
    storeData({ database }, { postIds, comments }, guard) {
      for (const postId of postIds) {
        const postComments = comments.filter(
          (comment) => comment.postId === postId,
        );
        storePulledComments(database, postId, postComments, guard);
      }
    },
  };
}

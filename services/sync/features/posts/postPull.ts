import { fetchComments, fetchPost } from "@/services/api/posts";
import type { ApiSchemas } from "@/services/api/types";
import type { Database } from "@/services/database/database";
import {
  deleteCommentRow,
  getCommentKey,
  getVisibleComments,
  storeComments,
} from "@/services/database/queries/comments";
import { getEntityItems } from "@/services/database/queries/outboxItems";
import {
  getPostKey,
  storePosts,
  updatePostRow,
} from "@/services/database/queries/posts";
import { storeUsers } from "@/services/database/queries/users";
import type { PullGuard } from "@/services/sync/pullGuard";
import type { Pull } from "@/services/sync/types";

type PostWithComments = [ApiSchemas["Post"], ApiSchemas["Comment"][]];

export function storePulledPosts(
  database: Database,
  posts: ApiSchemas["Post"][],
  guard: PullGuard,
): void {
  const writablePosts = posts.filter((post) =>
    guard.canOverwrite(getPostKey(post.id)),
  );
  const hasUnsentReaction = (post: ApiSchemas["Post"]): boolean =>
    !guard.canDelete(getPostKey(post.id));

  storeUsers(
    database,
    posts.map((post) => post.author),
  );
  storePosts(
    database,
    writablePosts.filter((post) => !hasUnsentReaction(post)),
  );
  // The stored counters include the unsent like or comment; the server's do not.
  storePosts(
    database,
    writablePosts
      .filter(hasUnsentReaction)
      .map(({ likeCount, isLiked, commentCount, ...content }) => content),
  );
}

/** Hides the post on every screen. Its row stays until the next start, for the outbox items that refer to it. */
export function hideUnavailablePost(database: Database, postId: string): void {
  updatePostRow(database, postId, { state: "deleted" });
}

export function storePulledComments(
  database: Database,
  postId: string,
  comments: ApiSchemas["Comment"][],
  guard: PullGuard,
): void {
  const canChange = ({ id }: { id: string }): boolean =>
    guard.canOverwrite(getCommentKey(id));
  const receivedIds = new Set(comments.map((comment) => comment.id));

  storeUsers(
    database,
    comments.map((comment) => comment.author),
  );
  storeComments(database, comments.filter(canChange));
  getVisibleComments(database, postId)
    .filter((comment) => !receivedIds.has(comment.id) && canChange(comment))
    .forEach((comment) => deleteCommentRow(database, comment.id));
}

/** Pulls a post and its comments. The data is null while the post's creation is unsent. */
export function createPostPull(postId: string): Pull<PostWithComments | null> {
  const postKey = getPostKey(postId);
  return {
    key: postKey,
    topic: "posts",
    async fetchData({ api, database }) {
      const isUnsent = getEntityItems(database, postKey).some(
        (item) => item.isCreation,
      );
      return isUnsent
        ? null
        : Promise.all([fetchPost(api, postId), fetchComments(api, postId)]);
    },
    storeData({ database }, data, guard) {
      if (data) {
        const [post, comments] = data;
        storePulledPosts(database, [post], guard);
        storePulledComments(database, postId, comments, guard);
      }
    },
    deleteUnavailableData({ database }, guard) {
      if (guard.canOverwrite(postKey)) {
        hideUnavailablePost(database, postId);
      }
    },
  };
}

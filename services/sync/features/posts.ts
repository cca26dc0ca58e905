import { getOutboxKeys } from "@/services/database/queries/outboxItems";
import {
  deletePostRows,
  getPostKey,
  getUnlistedPostIds,
} from "@/services/database/queries/posts";
import type { Database } from "@/services/database/database";
import { createPullGuard } from "@/services/sync/pullGuard";
import type { FeatureSync } from "@/services/sync/types";

import * as handlers from "./posts/handlers";

function pruneUnlistedPosts(database: Database): void {
  const guard = createPullGuard(getOutboxKeys(database));
  database.runTransaction(() =>
    getUnlistedPostIds(database)
      .filter((postId) => guard.canDelete(getPostKey(postId)))
      .forEach((postId) => deletePostRows(database, postId)),
  );
}

export const postsSync: FeatureSync = {
  handlers: Object.values(handlers),
  // A feed is pulled only while its screen has the focus, so it uses no data during a hunt.
  pulls: [],
  startService({ database }) {
    pruneUnlistedPosts(database);
    return () => undefined;
  },
};

import {
  getEntityItems,
  getUnsentItems,
} from "@/services/database/queries/outboxItems";
import type { Session } from "@/services/session";
import { discardOutboxItem } from "@/services/sync/discardOutboxItem";
import { createHistoryPull } from "@/services/sync/features/live/historyPull";
import { createFeedPull } from "@/services/sync/features/posts/feedPulls";
import { createPostPull } from "@/services/sync/features/posts/postPull";
import { createRosterPull } from "@/services/sync/features/rosters/rosterPull";
import { retryOutboxItem } from "@/services/sync/outbox";
import {
  getJoinedHunts,
  getWallPosts,
  WALL,
} from "@/test/services/simulation/views";

import { createRowAction } from "./action";

export function getFailedItems({ database }: Session) {
  return getUnsentItems(database).filter(({ status }) => status === "failed");
}

/** Runs the pulls of the wall, and of each post, chat and roster. */
export async function runScreenPulls(session: Session) {
  const { database, pulls } = session;
  await pulls.runPull(createFeedPull(WALL));
  await Promise.all([
    ...getWallPosts(database).map(({ id }) =>
      pulls.runPull(createPostPull(id)),
    ),
    ...getJoinedHunts(session).flatMap(({ id }) =>
      [createHistoryPull(id), createRosterPull(id)].map(pulls.runPull),
    ),
  ]);
}

export const SYNC_ACTIONS = {
  openScreens: ({ session }) => void runScreenPulls(session),

  retryFailedItem: createRowAction(getFailedItems, (item, { session }) =>
    retryOutboxItem(session, item.id),
  ),

  discardFailedItem: createRowAction(
    getFailedItems,
    (item, { session, phone }) => {
      const writes = [...phone.writes.values()];
      const countItems = ({ entityKey }) =>
        getEntityItems(session.database, entityKey).length;
      const previousCounts = writes.map(countItems);
      discardOutboxItem(session, item.id);
      return writes
        .filter((write, index) => countItems(write) < previousCounts[index])
        .map((write) => ({ ...write, isDiscarded: true }));
    },
  ),
};

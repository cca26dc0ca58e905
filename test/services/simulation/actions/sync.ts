import { isParticipant } from "@/lib/huntTiming";
import { getOwnHuntDays } from "@/services/database/queries/huntDays";
import {
  getEntityItems,
  getUnsentItems,
} from "@/services/database/queries/outboxItems";
import type { Session } from "@/services/session";
import { discardOutboxItem } from "@/services/sync/discardOutboxItem";
import { createHistoryPull } from "@/services/sync/features/live/historyPull";
import { createFeedPull } from "@/services/sync/features/posts/feedPulls";
import { createPostPull } from "@/services/sync/features/posts/postPull";
import { retryOutboxItem } from "@/services/sync/outbox";
import { getWallPosts, WALL } from "@/test/services/simulation/facts";

import { createRowAction } from "./action";

export function getFailedItems({ database }: Session) {
  return getUnsentItems(database).filter(({ status }) => status === "failed");
}

/** Runs the pulls of the wall, of each post and of each chat. */
export async function runScreenPulls({ database, pulls }: Session) {
  await pulls.runPull(createFeedPull(WALL));
  await Promise.all([
    ...getWallPosts(database).map(({ id }) =>
      pulls.runPull(createPostPull(id)),
    ),
    ...getOwnHuntDays(database)
      .filter(isParticipant)
      .map(({ id }) => pulls.runPull(createHistoryPull(id))),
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

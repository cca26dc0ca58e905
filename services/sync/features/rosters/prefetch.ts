import { HOUR_MS } from "@/lib/time";
import { createLiveQuery } from "@/services/database/liveQuery";
import { getOutdatedRosters } from "@/services/database/queries/rosterTables";
import type { Session } from "@/services/session";

import { createRosterPull } from "./rosterPull";

// The organiser's queued writes can arrive well after the hunt.
const PREFETCH_DURATION_AFTER_END_MS = 48 * HOUR_MS;

/** Pulls the roster of each coming hunt day whose revision has changed, so that it is readable offline. */
export function startRosterPrefetch({
  database,
  pulls,
  live,
  clock,
  userId,
}: Session): () => void {
  const unwatchFunctionsByVersion = new Map<string, () => void>();
  const outdatedRosters = createLiveQuery(database, () => {
    const endsAfter = new Date(
      clock.getTimeMs() - PREFETCH_DURATION_AFTER_END_MS,
    ).toISOString();
    return new Map(
      getOutdatedRosters(database, userId, endsAfter).map(
        ({ huntDayId, revision }) => [`${huntDayId}:${revision}`, huntDayId],
      ),
    );
  });

  function updateWatchedPulls(huntDayIdsByVersion: Map<string, string>): void {
    for (const [version, unwatchPull] of unwatchFunctionsByVersion) {
      if (!huntDayIdsByVersion.has(version)) {
        unwatchPull();
        unwatchFunctionsByVersion.delete(version);
      }
    }
    for (const [version, huntDayId] of huntDayIdsByVersion) {
      if (!unwatchFunctionsByVersion.has(version)) {
        const pull = createRosterPull(huntDayId);
        unwatchFunctionsByVersion.set(version, pulls.watchPull(pull));
        if (!live.isCoveredByRoom(pull)) {
          void pulls.runPull(pull);
        }
      }
    }
  }

  updateWatchedPulls(outdatedRosters.getSnapshot());
  const unsubscribe = outdatedRosters.subscribe(() =>
    updateWatchedPulls(outdatedRosters.getSnapshot()),
  );
  return () => {
    unsubscribe();
    updateWatchedPulls(new Map());
  };
}

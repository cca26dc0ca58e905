import type { ApiSchemas } from "@/services/api/types";
import { createLiveQuery } from "@/services/database/liveQuery";
import { getOutdatedOutings } from "@/services/database/queries/logbook";
import { watchLiveQuery } from "@/services/database/watchLiveQuery";
import type { Session } from "@/services/session";
import { createHistoryPull } from "@/services/sync/features/live/historyPull";
import { createRosterPull } from "@/services/sync/features/rosters/rosterPull";
import type { Pull } from "@/services/sync/types";

// A lost connection costs at most one batch.
const BATCH_OUTING_COUNT = 10;

interface PulledOuting {
  id: string;
  history: ApiSchemas["HuntHistory"][];
  roster: ApiSchemas["Roster"];
}

/** Fetches the history and roster of one batch of outdated outings. watchOutdatedOutings starts the next batch. */
export const logbookPull: Pull<PulledOuting[]> = {
  key: "logbook",
  async fetchData(session) {
    const outings = getOutdatedOutings(
      session.database,
      session.clock.getTimeMs(),
    );
    const pulledOutings: PulledOuting[] = [];
    for (const { id } of outings.slice(0, BATCH_OUTING_COUNT)) {
      const [history, roster] = await Promise.all([
        createHistoryPull(id).fetchData(session),
        createRosterPull(id).fetchData(session),
      ]);
      pulledOutings.push({ id, history, roster });
    }
    return pulledOutings;
  },
  storeData(session, pulledOutings, guard) {
    for (const { id, history, roster } of pulledOutings) {
      createHistoryPull(id).storeData(
        session,
        history,
        guard.createChildGuard(),
      );
      createRosterPull(id).storeData(session, roster, guard.createChildGuard());
    }
  },
};

/** Runs logbookPull each time the outdated outings change. Returns the function that stops it. */
export function watchOutdatedOutings({
  database,
  clock,
  pulls,
}: Session): () => void {
  // As JSON, the results compare by value.
  const query = createLiveQuery(database, () =>
    JSON.stringify(getOutdatedOutings(database, clock.getTimeMs())),
  );
  return watchLiveQuery(query, () => pulls.runPull(logbookPull));
}

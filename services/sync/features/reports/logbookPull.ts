import type { ApiSchemas } from "@/services/api/types";
import { createLiveQuery } from "@/services/database/liveQuery";
import { getOutdatedOutings } from "@/services/database/queries/logbook";
import { watchLiveQuery } from "@/services/database/watchLiveQuery";
import type { Session } from "@/services/session";
import { createHistoryPull } from "@/services/sync/features/live/historyPull";
import type { Pull } from "@/services/sync/types";

// A lost connection costs at most one batch.
const BATCH_OUTING_COUNT = 10;

type HistoriesByHuntDayId = Map<string, ApiSchemas["HuntHistory"][]>;

/** Fetches the history of one batch of outdated outings. watchOutdatedOutings starts the next batch. */
export const logbookPull: Pull<HistoriesByHuntDayId> = {
  key: "logbook",
  async fetchData(session) {
    const outings = getOutdatedOutings(
      session.database,
      session.clock.getTimeMs(),
    );
    const histories: HistoriesByHuntDayId = new Map();
    for (const { id } of outings.slice(0, BATCH_OUTING_COUNT)) {
      histories.set(id, await createHistoryPull(id).fetchData(session));
    }
    return histories;
  },
  storeData(session, histories, guard) {
    for (const [huntDayId, pages] of histories) {
      createHistoryPull(huntDayId).storeData(session, pages, guard);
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

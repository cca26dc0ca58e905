import { fetchHuntHistory } from "@/services/api/live";
import type { ApiSchemas } from "@/services/api/types";
import {
  getReportKey,
  storeReports,
} from "@/services/database/queries/animalReports";
import {
  countMessages,
  deleteUnlistedMessages,
  getMessageKey,
  storeMessages,
} from "@/services/database/queries/chatEntries";
import {
  advanceHistoryCursor,
  getHistoryCursor,
} from "@/services/database/queries/historyCursors";
import { storeReceivedPositions } from "@/services/database/queries/positions";
import type { Pull } from "@/services/sync/types";

type HistoryPage = ApiSchemas["HuntHistory"];

/** Fetches the messages and reports that this phone lacks, and each participant's last position. */
export function createHistoryPull(huntDayId: string): Pull<HistoryPage[]> {
  return {
    key: `huntHistory:${huntDayId}`,
    topic: "hunts",
    async fetchData({ api, database }) {
      const { storedRevision } = getHistoryCursor(database, huntDayId);
      let page = await fetchHuntHistory(api, huntDayId, storedRevision);
      // An account's deletion leaves no tombstone for its messages: only their count shows it.
      if (
        page.earlierMessageCount <
        countMessages(database, huntDayId, storedRevision)
      ) {
        page = await fetchHuntHistory(api, huntDayId, 0);
      }
      const pages = [page];
      while (page.hasMore) {
        page = await fetchHuntHistory(api, huntDayId, page.revision);
        pages.push(page);
      }
      return pages;
    },
    storeData({ database }, pages, guard) {
      const hasEveryMessage = pages[0].earlierMessageCount === 0;
      if (hasEveryMessage) {
        const listedIds = pages.flatMap(({ messages }) =>
          messages.map(({ id }) => id),
        );
        deleteUnlistedMessages(
          database,
          huntDayId,
          pages[pages.length - 1].revision,
          listedIds,
        );
      }
      for (const { messages, reports, positions, revision } of pages) {
        storeMessages(
          database,
          messages.filter(({ id }) => guard.canOverwrite(getMessageKey(id))),
        );
        storeReports(
          database,
          reports.filter(({ id }) => guard.canOverwrite(getReportKey(id))),
        );
        storeReceivedPositions(database, huntDayId, positions);
        if (!guard.hasSkippedRows()) {
          advanceHistoryCursor(database, huntDayId, "storedRevision", revision);
        }
      }
    },
  };
}

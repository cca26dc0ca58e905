import { fetchHuntHistory } from "@/services/api/live";
import type { ApiSchemas } from "@/services/api/types";
import {
  getReportKey,
  storeReports,
} from "@/services/database/queries/animalReports";
import {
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
      const pages = [page];
      while (page.hasMore) {
        page = await fetchHuntHistory(api, huntDayId, page.revision);
        pages.push(page);
      }
      return pages;
    },
    storeData({ database }, pages, guard) {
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

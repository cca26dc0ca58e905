import { fetchRoster } from "@/services/api/rosters";
import type { ApiSchemas } from "@/services/api/types";
import { getHuntDayKey } from "@/services/database/queries/huntDays";
import {
  deleteRoster,
  type RosterTable,
  rosterTables,
  storeRosterRevision,
} from "@/services/database/queries/rosterTables";
import { storeUsers } from "@/services/database/queries/users";
import type { Pull } from "@/services/sync/types";

/** Fetches a hunt day's roster, briefing, stand plans and drive log. */
export function createRosterPull(
  huntDayId: string,
): Pull<ApiSchemas["Roster"]> {
  function addHuntDayId<Row>(rows: Row[]): (Row & { huntDayId: string })[] {
    return rows.map((row) => ({ ...row, huntDayId }));
  }

  return {
    key: `roster:${huntDayId}`,
    topic: "hunts",
    fetchData: ({ api }) => fetchRoster(api, huntDayId),
    storeData({ database }, roster, guard) {
      function replaceRows<Row>(
        table: RosterTable<Row>,
        rows: NoInfer<Row>[],
      ): void {
        const receivedKeys = new Set(rows.map(table.getEntityKey));
        for (const storedRow of table.getRows(database, huntDayId)) {
          const key = table.getEntityKey(storedRow);
          if (!receivedKeys.has(key) && guard.canDelete(key)) {
            table.deleteRow(database, storedRow);
          }
        }
        table.storeRows(
          database,
          rows.filter((row) => guard.canOverwrite(table.getEntityKey(row))),
        );
      }

      storeUsers(database, roster.users);
      replaceRows(rosterTables.entries, addHuntDayId(roster.entries));
      replaceRows(
        rosterTables.briefings,
        addHuntDayId(roster.briefing ? [roster.briefing] : []),
      );
      replaceRows(
        rosterTables.acknowledgements,
        addHuntDayId(roster.acknowledgements),
      );
      replaceRows(rosterTables.standPlans, addHuntDayId(roster.standPlans));
      replaceRows(rosterTables.checkIns, addHuntDayId(roster.checkIns));
      replaceRows(
        rosterTables.driveSessions,
        addHuntDayId(roster.driveSessions),
      );
      if (!guard.hasSkippedRows()) {
        storeRosterRevision(database, huntDayId, roster.revision);
      }
    },
    deleteUnavailableData({ database }, guard) {
      if (guard.canDelete(getHuntDayKey(huntDayId))) {
        deleteRoster(database, huntDayId);
      }
    },
  };
}

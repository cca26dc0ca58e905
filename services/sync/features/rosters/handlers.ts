import type { rosters } from "@/locales/fr/rosters";
import * as rostersApi from "@/services/api/rosters";
import type { ApiClient } from "@/services/api/types";
import {
  type RosterTable,
  rosterTables,
  storeRosterRevision,
} from "@/services/database/queries/rosterTables";
import type { OutboxHandler } from "@/services/sync/types";

export interface RosterHandler<Row> extends OutboxHandler<{
  row: Row;
  previousRow: Row | null;
}> {
  table: RosterTable<Row>;
}

function createHandler<Row extends { huntDayId: string }>(
  kind: keyof typeof rosters.outbox,
  table: RosterTable<Row>,
  sendRow: (api: ApiClient, row: NoInfer<Row>) => Promise<void>,
): RosterHandler<Row> {
  return {
    kind,
    table,
    queue: "live",
    labelKey: `rosters.outbox.${kind}`,
    sendPayload: ({ api }, { row }) => sendRow(api, row),
    revertWrite({ database }, { row, previousRow }) {
      if (previousRow) {
        table.storeRows(database, [previousRow]);
      } else {
        table.deleteRow(database, row);
      }
      // previousRow may itself have been unsent, so the roster is pulled again.
      storeRosterRevision(database, row.huntDayId, 0);
    },
  };
}

export const saveEntryHandler = createHandler(
  "saveRosterEntry",
  rosterTables.entries,
  rostersApi.putRosterEntry,
);
export const removeGuestHandler = createHandler(
  "removeGuest",
  rosterTables.entries,
  rostersApi.deleteGuest,
);
export const saveBriefingHandler = createHandler(
  "saveBriefing",
  rosterTables.briefings,
  rostersApi.putBriefing,
);
export const acknowledgeBriefingHandler = createHandler(
  "acknowledgeBriefing",
  rosterTables.acknowledgements,
  rostersApi.putBriefingAcknowledgement,
);
export const saveStandPlanHandler = createHandler(
  "saveStandPlan",
  rosterTables.standPlans,
  rostersApi.putStandPlan,
);
export const saveCheckInHandler = createHandler(
  "saveCheckIn",
  rosterTables.checkIns,
  rostersApi.putCheckIn,
);
export const saveDriveSessionHandler = createHandler(
  "saveDriveSession",
  rosterTables.driveSessions,
  rostersApi.putDriveSession,
);
export const deleteDriveSessionHandler = createHandler(
  "deleteDriveSession",
  rosterTables.driveSessions,
  rostersApi.deleteDriveSession,
);

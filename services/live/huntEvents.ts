import type { ApiSchemas } from "@/services/api/types";
import {
  getReportKey,
  storeReports,
} from "@/services/database/queries/animalReports";
import { storeMessages } from "@/services/database/queries/chatEntries";
import {
  advanceHistoryCursor,
  getHistoryCursor,
} from "@/services/database/queries/historyCursors";
import { updateHuntDayRow } from "@/services/database/queries/huntDays";
import { getEntityItems } from "@/services/database/queries/outboxItems";
import { storeReceivedPositions } from "@/services/database/queries/positions";
import { rosterTables } from "@/services/database/queries/rosterTables";
import type { Session } from "@/services/session";

import { endSharing } from "./fixUploader";
import type { HuntConnection } from "./huntConnection";

function decodePositions({
  positions,
}: ApiSchemas["PositionBroadcast"]): ApiSchemas["ParticipantPosition"][] {
  return Object.entries(positions).map(
    ([userId, [lat, lon, accuracyM, recordedAtMs]]) => ({
      userId,
      lat,
      lon,
      accuracyM,
      recordedAt: new Date(recordedAtMs).toISOString(),
    }),
  );
}

/** Writes the events of the joined rooms to the database. */
export function listenToHuntEvents(
  session: Session,
  connection: HuntConnection,
): void {
  const { database, socket } = session;

  function recordStoredEntry({
    huntDayId,
    revision,
  }: ApiSchemas["HuntRevision"]): void {
    if (revision === getHistoryCursor(database, huntDayId).storedRevision + 1) {
      advanceHistoryCursor(database, huntDayId, "storedRevision", revision);
    }
    connection.recordStoredChange({ huntDayId, revision });
  }

  socket.on("position", (broadcast) => {
    storeReceivedPositions(
      database,
      broadcast.huntDayId,
      decodePositions(broadcast),
    );
    connection.pullIfBehind(broadcast);
  });
  socket.on("message", (message) => {
    storeMessages(database, [message]);
    recordStoredEntry(message);
  });
  socket.on("report", (report) => {
    const hasUnsentChange = getEntityItems(
      database,
      getReportKey(report.id),
    ).some((item) => !item.isCreation);
    if (hasUnsentChange) {
      // The pull keeps that change, and runs again when the outbox is idle.
      connection.pullIfBehind(report);
      return;
    }
    storeReports(database, [report]);
    recordStoredEntry(report);
  });
  socket.on("check-in", (broadcast) => {
    const checkIn = { ...broadcast.checkIn, huntDayId: broadcast.huntDayId };
    const entityKey = rosterTables.checkIns.getEntityKey(checkIn);
    if (getEntityItems(database, entityKey).length > 0) {
      connection.pullIfBehind(broadcast);
      return;
    }
    rosterTables.checkIns.storeRows(database, [checkIn]);
    // A running roster pull may predate this row, and would delete it.
    session.pulls.protectFromRunningPulls({ entityKey, parentKeys: [] });
    recordStoredEntry(broadcast);
  });
  socket.on("hunt:changed", connection.pullIfBehind);
  socket.on("hunt:ended", ({ huntDayId, revision }) => {
    connection.pullIfBehind({ huntDayId, revision });
    updateHuntDayRow(database, huntDayId, { state: "ended", revision });
  });
  socket.on("hunt:evicted", ({ huntDayId }) => {
    connection.handleEviction(huntDayId);
    endSharing(session, huntDayId);
  });
}

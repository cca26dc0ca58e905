import type { ApiSchemas } from "@/services/api/types";
import {
  storeMessages,
  storeReports,
} from "@/services/database/queries/chatEntries";
import {
  advanceHistoryCursor,
  getHistoryCursor,
} from "@/services/database/queries/historyCursors";
import { updateHuntDayRow } from "@/services/database/queries/huntDays";
import { storeReceivedPositions } from "@/services/database/queries/positions";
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
    storeReports(database, [report]);
    recordStoredEntry(report);
  });
  socket.on("hunt:changed", connection.pullIfBehind);
  socket.on("hunt:ended", ({ huntDayId, revision }) => {
    connection.pullIfBehind({ huntDayId, revision });
    updateHuntDayRow(database, huntDayId, { state: "ended", revision });
  });
  socket.on("hunt:evicted", ({ huntDayId }) => endSharing(session, huntDayId));
}

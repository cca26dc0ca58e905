import {
  createErrorResponse,
  type FakeResponse,
  type FakeServer,
} from "@/test/fakeServer/fakeServer";

import { getUserSummary } from "./accounts";
import { getUnacknowledgedAlerts } from "./alerts";
import { isHuntParticipant } from "./hunts";

type HuntOperation = (userId: string, huntDay, payload) => FakeResponse;

export function registerLiveRoutes(server: FakeServer) {
  const fixes = server.getTable("positionFixes");
  const messages = server.getTable("messages");
  const reports = server.getTable("reports");

  function runAsParticipant(operation: HuntOperation, userId: string, payload) {
    return isHuntParticipant(server, payload.huntDayId, userId)
      ? operation(
          userId,
          server.getTable("huntDays").get(payload.huntDayId),
          payload,
        )
      : createErrorResponse(404, "hunt_day_not_found");
  }

  function addRouteAndEvent(
    path: string,
    eventName: string,
    operation: HuntOperation,
  ) {
    server.addRoute("POST", path, ({ userId, params, body }) =>
      runAsParticipant(operation, userId, { ...params, ...body }),
    );
    server.eventHandlers.set(
      eventName,
      (socket, payload) =>
        runAsParticipant(operation, socket.userId, payload).data,
    );
  }

  function storeEntry(table, eventName: string, huntDay, fields) {
    if (table.has(fields.id)) {
      return { status: 200, data: table.get(fields.id) };
    }
    huntDay.revision += 1;
    const entry = {
      createdAt: server.getTimestamp(),
      ...fields,
      revision: huntDay.revision,
    };
    table.set(entry.id, entry);
    server.emitToRoom(`hunt:${huntDay.id}`, eventName, entry);
    return { status: 201, data: entry };
  }

  function buildReportDetails(authorId: string, body) {
    const hunterId = body.guestName ? null : (body.hunterId ?? authorId);
    return {
      speciesName: null,
      note: null,
      guestName: null,
      sex: null,
      weightKg: null,
      tagNumber: null,
      ...body,
      hunterId,
      hunter: hunterId && getUserSummary(server, hunterId),
    };
  }

  function addReportChangeRoute(method, path: string, getChanges) {
    server.addRoute(method, path, ({ userId, params, body }) => {
      const changeReport: HuntOperation = (_userId, huntDay, report) => {
        huntDay.revision += 1;
        const changedReport = {
          ...report,
          ...getChanges(body, report),
          revision: huntDay.revision,
        };
        delete changedReport.writeId;
        reports.set(report.id, changedReport);
        server.emitToRoom(`hunt:${huntDay.id}`, "report", changedReport);
        return { status: 200, data: changedReport };
      };
      return runAsParticipant(
        changeReport,
        userId,
        reports.get(params.reportId),
      );
    });
  }

  const getLastPositions = (huntDayId: string) =>
    server.getTable(`lastPositions:${huntDayId}`);

  const recordPositions: HuntOperation = (
    userId,
    { id: huntDayId, state, revision, liveStartedAt },
    payload,
  ) => {
    if (state !== "live") {
      return createErrorResponse(
        409,
        state === "scheduled" ? "hunt_not_started" : "position_sharing_ended",
      );
    }
    const acceptedFixes = payload.fixes
      .filter((fix) => fix.recordedAt >= liveStartedAt)
      .sort(
        (first, second) =>
          Date.parse(second.recordedAt) - Date.parse(first.recordedAt),
      );
    for (const fix of acceptedFixes) {
      fixes.set(`${huntDayId}:${userId}:${fix.recordedAt}`, { ...fix, userId });
      if (
        fix.recordedAt >
        (getLastPositions(huntDayId).get(userId)?.recordedAt ?? "")
      ) {
        getLastPositions(huntDayId).set(userId, { ...fix, userId });
        const positions = {
          [userId]: [
            fix.lat,
            fix.lon,
            fix.accuracyM,
            Date.parse(fix.recordedAt),
          ],
        };
        server.emitToRoom(`hunt:${huntDayId}`, "position", {
          huntDayId,
          revision,
          positions,
        });
      }
    }
    const alerts = getUnacknowledgedAlerts(server, huntDayId, userId);
    return { status: 200, data: { revision, alerts } };
  };

  const getHistory: HuntOperation = (
    _userId,
    huntDay,
    { afterRevision = 0 },
  ) => {
    const isNewEntry = (entry) =>
      entry.huntDayId === huntDay.id && entry.revision > Number(afterRevision);
    return {
      status: 200,
      data: {
        revision: huntDay.revision,
        hasMore: false,
        earlierMessageCount: [...messages.values()].filter(
          (message) => message.huntDayId === huntDay.id && !isNewEntry(message),
        ).length,
        messages: [...messages.values()].filter(isNewEntry),
        reports: [...reports.values()].filter(isNewEntry),
        positions:
          huntDay.state === "live"
            ? [...getLastPositions(huntDay.id).values()]
            : [],
      },
    };
  };

  addRouteAndEvent(
    "/hunt-days/:huntDayId/positions",
    "position",
    recordPositions,
  );
  addRouteAndEvent("/messages", "message", (authorId, huntDay, payload) =>
    storeEntry(messages, "message", huntDay, {
      ...payload,
      authorId,
      author: getUserSummary(server, authorId),
    }),
  );
  addRouteAndEvent("/reports", "report", (userId, huntDay, payload) =>
    storeEntry(reports, "report", huntDay, {
      ...buildReportDetails(userId, payload),
      userId,
      user: getUserSummary(server, userId),
      searchOutcome: null,
      isDeleted: false,
      creationRevision: huntDay.revision + 1,
    }),
  );
  addReportChangeRoute("PUT", "/reports/:reportId", (body, report) =>
    buildReportDetails(report.userId, body),
  );
  addReportChangeRoute(
    "PUT",
    "/reports/:reportId/search-outcome",
    (body) => body,
  );
  addReportChangeRoute("DELETE", "/reports/:reportId", () => ({
    isDeleted: true,
  }));
  server.addRoute(
    "GET",
    "/hunt-days/:huntDayId/history",
    ({ userId, params, query }) =>
      runAsParticipant(getHistory, userId, { ...params, ...query }),
  );
  server.eventHandlers.set("hunt:join", (socket, payload) => {
    const joinRoom: HuntOperation = (_userId, { id, revision }) => {
      socket.rooms.add(`hunt:${id}`);
      return { status: 200, data: { huntDayId: id, revision } };
    };
    return runAsParticipant(joinRoom, socket.userId, payload).data;
  });
  server.eventHandlers.set(
    "hunt:leave",
    (socket, { huntDayId }) => void socket.rooms.delete(`hunt:${huntDayId}`),
  );
}

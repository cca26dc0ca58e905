import {
  createErrorResponse,
  type FakeServer,
} from "@/test/fakeServer/fakeServer";

import { getUserSummary } from "./accounts";
import { isHuntParticipant, isOwnHuntDay } from "./hunts";

export function getUnacknowledgedAlerts(
  server: FakeServer,
  huntDayId: string,
  userId: string,
) {
  return [...server.getTable("alerts").values()].filter(
    (alert) =>
      alert.huntDayId === huntDayId &&
      alert.resolvedAt === null &&
      ![alert.sender.id, ...alert.acknowledgedUserIds].includes(userId),
  );
}

export function registerAlertsRoutes(server: FakeServer) {
  const alerts = server.getTable("alerts");

  function saveAlert(fields) {
    const huntDay = server.getTable("huntDays").get(fields.huntDayId);
    huntDay.revision += 1;
    const alert = { ...fields, revision: huntDay.revision };
    alerts.set(alert.id, alert);
    server.emitToRoom(`hunt:${huntDay.id}`, "alert", alert);
    return alert;
  }

  function canViewAlert({ huntDayId, sender }, userId: string) {
    return sender.id === userId
      ? isOwnHuntDay(server, huntDayId, userId)
      : isHuntParticipant(server, huntDayId, userId);
  }

  function addChangeRoute(resourceName: string, getChanges) {
    server.addRoute("PUT", `/alerts/:alertId/${resourceName}`, (request) => {
      const alert = alerts.get(request.params.alertId);
      if (!alert || !canViewAlert(alert, request.userId)) {
        return createErrorResponse(404, "alert_not_found");
      }
      return {
        status: 200,
        data: saveAlert({ ...alert, ...getChanges(request, alert) }),
      };
    });
  }

  server.addRoute("GET", "/alerts", ({ userId }) => ({
    status: 200,
    data: [...alerts.values()].filter((alert) => canViewAlert(alert, userId)),
  }));
  server.addRoute("POST", "/alerts", ({ userId, body }) => {
    if (!isOwnHuntDay(server, body.huntDayId, userId)) {
      return createErrorResponse(404, "hunt_day_not_found");
    }
    if (alerts.has(body.id)) {
      return { status: 200, data: alerts.get(body.id) };
    }
    const alert = saveAlert({
      position: null,
      createdAt: server.getTimestamp(),
      resolvedAt: null,
      ...body,
      sender: getUserSummary(server, userId),
      acknowledgedUserIds: [],
    });
    return { status: 201, data: alert };
  });
  addChangeRoute("position", ({ body }) => ({ position: body }));
  addChangeRoute("acknowledgement", ({ userId }, alert) => ({
    acknowledgedUserIds: [...new Set([...alert.acknowledgedUserIds, userId])],
  }));
  addChangeRoute("resolution", ({ body }, alert) => ({
    resolvedAt: alert.resolvedAt ?? body.resolvedAt ?? server.getTimestamp(),
  }));
}

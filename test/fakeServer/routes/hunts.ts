import {
  createErrorResponse,
  type FakeServer,
} from "@/test/fakeServer/fakeServer";

import { getUserSummary } from "./accounts";

const NOT_FOUND = createErrorResponse(404, "hunt_day_not_found");
const HUNT_DAY_DEFAULTS = {
  territoryId: null,
  groupId: null,
  notes: null,
  timeZone: "Europe/Paris",
  isCommunityEvent: false,
  state: "scheduled",
  liveStartedAt: null,
  liveEndedAt: null,
  revision: 0,
};

/** Returns a Map of invitation statuses by user id. */
function getStatuses(server: FakeServer, huntDayId: string) {
  return server.getTable(`invitations:${huntDayId}`);
}

export function isHuntParticipant(
  server: FakeServer,
  huntDayId: string,
  userId: string,
) {
  return (
    server.getTable("huntDays").get(huntDayId)?.organiserId === userId ||
    getStatuses(server, huntDayId).get(userId) === "accepted"
  );
}

/** Whether `userId` is the organiser or has an invitation, whatever its status. */
export function isOwnHuntDay(
  server: FakeServer,
  huntDayId: string,
  userId: string,
) {
  return (
    isHuntParticipant(server, huntDayId, userId) ||
    getStatuses(server, huntDayId).has(userId)
  );
}

/** Increments and returns the revision of `huntDay`, and notifies its room. */
export function recordHuntChange(server: FakeServer, huntDay) {
  huntDay.revision += 1;
  server.emitToRoom(
    `hunt:${huntDay.id}`,
    huntDay.state === "ended" ? "hunt:ended" : "hunt:changed",
    {
      huntDayId: huntDay.id,
      revision: huntDay.revision,
    },
  );
  return huntDay.revision;
}

export function registerHuntsRoutes(server: FakeServer) {
  const huntDays = server.getTable("huntDays");

  function findVisibleHuntDay(huntDayId: string, userId: string) {
    const huntDay = huntDays.get(huntDayId);
    return huntDay && isOwnHuntDay(server, huntDayId, userId)
      ? huntDay
      : undefined;
  }

  function serializeHuntDay(huntDay) {
    return {
      ...huntDay,
      organiser: getUserSummary(server, huntDay.organiserId),
      territoryName:
        server.getTable("territories").get(huntDay.territoryId)?.name ?? null,
      groupName: server.getTable("groups").get(huntDay.groupId)?.name ?? null,
    };
  }

  function listInvitations(huntDayIds: string[]) {
    const invitations = huntDayIds.flatMap((huntDayId) =>
      [...getStatuses(server, huntDayId)].map(([userId, status]) => ({
        huntDayId,
        userId,
        status,
      })),
    );
    const userIds = new Set(invitations.map(({ userId }) => userId));
    return {
      invitations,
      users: [...userIds].map((userId) => getUserSummary(server, userId)),
    };
  }

  function createDetailResponse(huntDay, status = 200) {
    return {
      status,
      data: { ...serializeHuntDay(huntDay), ...listInvitations([huntDay.id]) },
    };
  }

  function pushToHunters(huntDay) {
    for (const userId of [
      huntDay.organiserId,
      ...getStatuses(server, huntDay.id).keys(),
    ]) {
      server.emitToRoom(`user:${userId}`, "push", {
        kind: null,
        subjectId: null,
      });
    }
  }

  /** `getChanges` returns the fields to assign, or the code of a conflict. */
  function addOrganiserRoute(
    method: string,
    path: string,
    getChanges: (huntDay, body) => object | string,
  ) {
    server.addRoute(method, path, ({ userId, params, body }) => {
      const huntDay = findVisibleHuntDay(params.id, userId);
      if (!huntDay) {
        return NOT_FOUND;
      }
      if (huntDay.organiserId !== userId) {
        return createErrorResponse(403, "not_hunt_organiser");
      }
      const changes = getChanges(huntDay, body ?? {});
      if (typeof changes === "string") {
        return createErrorResponse(409, changes);
      }
      recordHuntChange(server, Object.assign(huntDay, changes));
      pushToHunters(huntDay);
      return createDetailResponse(huntDay);
    });
  }

  server.addRoute("GET", "/hunt-days", ({ userId, query }) => ({
    status: 200,
    data: [...huntDays.values()]
      .filter((huntDay) =>
        query?.groupId
          ? huntDay.groupId === query.groupId
          : isOwnHuntDay(server, huntDay.id, userId),
      )
      .map(serializeHuntDay),
  }));
  server.addRoute(
    "GET",
    "/community-events",
    ({ query: { startsFrom, startsBefore, afterId = "", limit = 1000 } }) => {
      const getCursor = ({ startsAt, id }) => `${startsAt}_${id}`;
      return {
        status: 200,
        data: [...huntDays.values()]
          .filter(
            (huntDay) =>
              huntDay.isCommunityEvent && huntDay.startsAt < startsBefore,
          )
          .filter(
            (huntDay) =>
              getCursor(huntDay) >
              getCursor({ startsAt: startsFrom, id: afterId }),
          )
          .sort((first, second) =>
            getCursor(first) < getCursor(second) ? -1 : 1,
          )
          .slice(0, Number(limit))
          .map(serializeHuntDay),
      };
    },
  );
  server.addRoute("GET", "/hunt-days/:id", ({ userId, params }) => {
    const huntDay = findVisibleHuntDay(params.id, userId);
    return huntDay ? createDetailResponse(huntDay) : NOT_FOUND;
  });
  server.addRoute(
    "POST",
    "/hunt-days",
    ({ userId, body: { inviteeIds = [], ...fields } }) => {
      if (huntDays.has(fields.id)) {
        return createDetailResponse(huntDays.get(fields.id));
      }
      if (fields.endsAt <= fields.startsAt) {
        return createErrorResponse(422, "invalid_time_order");
      }
      const huntDay = { ...HUNT_DAY_DEFAULTS, ...fields, organiserId: userId };
      huntDays.set(huntDay.id, huntDay);
      inviteeIds.forEach((inviteeId) =>
        getStatuses(server, huntDay.id).set(inviteeId, "invited"),
      );
      pushToHunters(huntDay);
      return createDetailResponse(huntDay, 201);
    },
  );
  addOrganiserRoute("PATCH", "/hunt-days/:id", (_huntDay, body) => body);
  addOrganiserRoute(
    "POST",
    "/hunt-days/:id/start",
    ({ state }, { startedAt = server.getTimestamp() }) => {
      if (state === "cancelled") {
        return "hunt_not_scheduled";
      }
      return state === "scheduled"
        ? { state: "live", liveStartedAt: startedAt }
        : {};
    },
  );
  addOrganiserRoute(
    "POST",
    "/hunt-days/:id/end",
    ({ liveStartedAt, liveEndedAt }, { endedAt = server.getTimestamp() }) =>
      liveStartedAt
        ? { state: "ended", liveEndedAt: liveEndedAt ?? endedAt }
        : "hunt_never_started",
  );
  addOrganiserRoute("POST", "/hunt-days/:id/cancel", ({ liveStartedAt }) =>
    liveStartedAt ? "hunt_not_scheduled" : { state: "cancelled" },
  );

  server.addRoute("GET", "/invitations", ({ query }) => ({
    status: 200,
    data: listInvitations(query.huntDayIds.split(",")),
  }));
  server.addRoute("POST", "/invitations", ({ userId: authorId, body }) => {
    const { id, huntDayId, userId, status = "invited" } = body;
    const huntDay = findVisibleHuntDay(huntDayId, authorId);
    if (!huntDay) {
      return NOT_FOUND;
    }
    const statuses = getStatuses(server, huntDayId);
    const isCreated = !statuses.has(userId);
    if ((isCreated || status !== "invited") && server.recordWrite(id)) {
      statuses.set(userId, status);
      recordHuntChange(server, huntDay);
      pushToHunters(huntDay);
    }
    return {
      status: isCreated ? 201 : 200,
      data: { huntDayId, userId, status: statuses.get(userId) },
    };
  });
  server.addRoute(
    "DELETE",
    "/hunt-days/:id/invitations/:userId",
    ({ params }) => {
      getStatuses(server, params.id).delete(params.userId);
      recordHuntChange(server, huntDays.get(params.id));
      server.emitToRoom(`user:${params.userId}`, "push", {
        kind: "hunt_invitation_removed",
        subjectId: params.id,
      });
      return { status: 204 };
    },
  );
}

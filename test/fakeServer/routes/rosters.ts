import {
  createErrorResponse,
  type FakeServer,
} from "@/test/fakeServer/fakeServer";

import { isHuntParticipant } from "./hunts";

const ORGANISER_WRITE_PATHS = {
  entries: "roster/:personId",
  briefings: "briefing",
  standPlans: "stand-plans/:driveId",
  driveSessions: "drive-sessions/:id",
};
const PARTICIPANT_WRITE_PATHS = {
  acknowledgements: "briefing/acknowledgement",
  checkIns: "stand-plans/:driveId/check-ins/:personId",
};

export function registerRostersRoutes(server: FakeServer) {
  const huntDays = server.getTable("huntDays");
  const getRosterTable = (name: string, huntDayId: string) =>
    server.getTable(`${name}:${huntDayId}`);

  for (const [name, path] of Object.entries({
    ...ORGANISER_WRITE_PATHS,
    ...PARTICIPANT_WRITE_PATHS,
  })) {
    server.addRoute(
      "PUT",
      `/hunt-days/:huntDayId/${path}`,
      ({ userId, params: { huntDayId, ...rowIds }, body }) => {
        const huntDay = huntDays.get(huntDayId);
        if (!isHuntParticipant(server, huntDayId, userId)) {
          return createErrorResponse(404, "hunt_day_not_found");
        }
        if (name in ORGANISER_WRITE_PATHS && huntDay.organiserId !== userId) {
          return createErrorResponse(403, "not_hunt_organiser");
        }
        const key = name === "acknowledgements" ? { userId } : rowIds;
        const rows = getRosterTable(name, huntDayId);
        const row = { ...key, ...body };
        if (name === "checkIns") {
          if (rows.get(JSON.stringify(key))?.recordedAt >= row.recordedAt) {
            return { status: 204 };
          }
          [row.recordedAt] = [row.recordedAt, server.getTimestamp()].sort();
        }
        rows.set(JSON.stringify(key), row);
        huntDay.revision += 1;
        const room = `hunt:${huntDayId}`;
        const change = { huntDayId, revision: huntDay.revision };
        if (name === "checkIns") {
          server.emitToRoom(room, "check-in", {
            ...change,
            checkIn: row,
          });
        } else {
          server.emitToRoom(room, "hunt:changed", change);
        }
        return { status: 204 };
      },
    );
  }

  server.addRoute(
    "GET",
    "/hunt-days/:huntDayId/roster",
    ({ userId, params: { huntDayId } }) => {
      if (!isHuntParticipant(server, huntDayId, userId)) {
        return createErrorResponse(404, "hunt_day_not_found");
      }
      const getRows = (name: string) => [
        ...getRosterTable(name, huntDayId).values(),
      ];
      return {
        status: 200,
        data: {
          revision: huntDays.get(huntDayId).revision,
          entries: getRows("entries"),
          users: [],
          briefing: getRows("briefings")[0],
          acknowledgements: getRows("acknowledgements"),
          standPlans: getRows("standPlans"),
          checkIns: getRows("checkIns"),
          driveSessions: getRows("driveSessions"),
        },
      };
    },
  );
}

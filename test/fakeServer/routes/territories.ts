import { DAY_MS, HOUR_MS } from "@/lib/time";
import {
  createErrorResponse,
  type FakeServer,
} from "@/test/fakeServer/fakeServer";

import { getUserSummary } from "./accounts";
import { isHuntParticipant } from "./hunts";

const FEATURE_DEFAULTS = {
  category: null,
  standNumber: null,
  notes: null,
  deleted: false,
};
const PAGE_FEATURE_COUNT = 1000;

export function registerTerritoriesRoutes(server: FakeServer) {
  const territories = server.getTable("territories");
  const features = server.getTable("features");
  const shares = server.getTable("territoryShares");
  const links = server.getTable("territoryLinks");

  function findGuestHuntDay(territoryId: string, userId: string) {
    return [...server.getTable("huntDays").values()].find(
      (huntDay) =>
        huntDay.territoryId === territoryId &&
        (huntDay.state === "live" ||
          (huntDay.state === "scheduled" &&
            huntDay.endsAt > server.getTimestamp())) &&
        isHuntParticipant(server, huntDay.id, userId),
    );
  }

  function getAccessEnd({ liveStartedAt, endsAt }) {
    return liveStartedAt
      ? new Date(Date.parse(liveStartedAt) + 12 * HOUR_MS).toISOString()
      : endsAt;
  }

  function findRole(territoryId: string, userId: string) {
    if (!territories.has(territoryId)) {
      return undefined;
    }
    if (territories.get(territoryId).ownerId === userId) {
      return "owner";
    }
    return (
      shares.get(`${territoryId}:${userId}`)?.role ??
      (findGuestHuntDay(territoryId, userId) && "guest")
    );
  }

  function getListing(territory, userId: string) {
    const role = findRole(territory.id, userId);
    const huntDay = findGuestHuntDay(territory.id, userId);
    return {
      territory,
      role,
      owner: getUserSummary(server, territory.ownerId),
      guestHuntStartsAt: huntDay?.startsAt ?? null,
      guestAccessEndsAt: huntDay ? getAccessEnd(huntDay) : null,
      shares: [...shares.values()].filter(
        (share) =>
          share.territoryId === territory.id &&
          (role === "owner" || share.recipientId === userId),
      ),
      link: (role === "owner" && links.get(territory.id)) || null,
    };
  }

  function findWriteError(territoryId: string, userId: string) {
    const role = findRole(territoryId, userId);
    if (!role) {
      return createErrorResponse(404, "territory_not_found");
    }
    return role === "viewer" || role === "guest"
      ? createErrorResponse(403, "territory_read_only")
      : null;
  }

  /** Has no tie-break by content. */
  function saveFeature(version) {
    const storedFeature = features.get(version.id);
    const isWinner =
      !storedFeature ||
      version.updatedAt > storedFeature.updatedAt ||
      (version.updatedAt === storedFeature.updatedAt && version.deleted);
    if (isWinner) {
      const [updatedAt] = [version.updatedAt, server.getTimestamp()].sort();
      const revision = ++territories.get(version.territoryId).revision;
      features.set(version.id, {
        ...FEATURE_DEFAULTS,
        ...version,
        updatedAt,
        revision,
      });
    }
    const { revision, ...feature } = features.get(version.id);
    return { status: storedFeature ? 200 : 201, data: feature };
  }

  function saveFeatureBatch({ territoryId, features: versions }) {
    versions.forEach((version) => saveFeature({ ...version, territoryId }));
    return { status: 204 };
  }

  function saveShare(territoryId: string, recipientId: string, role: string) {
    const key = `${territoryId}:${recipientId}`;
    const status = shares.has(key) ? 200 : 201;
    shares.set(key, {
      territoryId,
      recipientId,
      role,
      user: getUserSummary(server, recipientId),
      group: null,
    });
    return { status, data: shares.get(key) };
  }

  server.addRoute("GET", "/territories", ({ userId }) => ({
    status: 200,
    data: [...territories.values()]
      .map((territory) => getListing(territory, userId))
      .filter(({ role }) => role),
  }));
  server.addRoute("POST", "/territories", ({ userId, body }) => {
    const { id, name, createdAt = server.getTimestamp() } = body;
    if (territories.has(id)) {
      return { status: 200, data: territories.get(id) };
    }
    territories.set(id, {
      id,
      name,
      ownerId: userId,
      revision: 0,
      createdAt,
      updatedAt: createdAt,
    });
    return { status: 201, data: territories.get(id) };
  });
  server.addRoute("PATCH", "/territories/:id", ({ params, body }) => ({
    status: 200,
    data: Object.assign(territories.get(params.id), body),
  }));
  server.addRoute("DELETE", "/territories/:id", ({ params }) => {
    territories.delete(params.id);
    return { status: 204 };
  });
  server.addRoute("POST", "/territories/:id/shares", ({ params, body }) =>
    saveShare(params.id, body.userId, body.role),
  );
  server.addRoute(
    "DELETE",
    "/territories/:id/shares/:recipientId",
    ({ params }) => {
      shares.delete(`${params.id}:${params.recipientId}`);
      return { status: 204 };
    },
  );
  server.addRoute("POST", "/territories/:id/link", ({ params, body }) => {
    const expiresAt = new Date(
      Date.parse(server.getTimestamp()) + 7 * DAY_MS,
    ).toISOString();
    links.set(params.id, { id: body.id, territoryId: params.id, expiresAt });
    return { status: 201, data: links.get(params.id) };
  });
  server.addRoute("POST", "/territory-links/redeem", ({ userId, body }) => {
    const link = [...links.values()].find(({ id }) => id === body.id);
    if (!link) {
      return createErrorResponse(404, "link_not_found");
    }
    saveShare(link.territoryId, userId, "viewer");
    return { status: 200, data: territories.get(link.territoryId) };
  });
  server.addRoute(
    "GET",
    "/territories/:id/features",
    ({ userId, params, query }) => {
      if (!findRole(params.id, userId)) {
        return createErrorResponse(404, "territory_not_found");
      }
      const changedFeatures = [...features.values()]
        .filter(
          ({ territoryId, revision }) =>
            territoryId === params.id && revision > query.afterRevision,
        )
        .sort((first, second) => first.revision - second.revision);
      const page = changedFeatures.slice(0, PAGE_FEATURE_COUNT);
      return {
        status: 200,
        data: {
          features: page.map(({ revision, ...feature }) => feature),
          revision: (page.at(-1) ?? territories.get(params.id)).revision,
          hasMore: changedFeatures.length > page.length,
        },
      };
    },
  );
  server.addRoute(
    "POST",
    "/features",
    ({ userId, body }) =>
      findWriteError(body.territoryId, userId) ?? saveFeature(body),
  );
  server.addRoute(
    "POST",
    "/features/batch",
    ({ userId, body }) =>
      findWriteError(body.territoryId, userId) ?? saveFeatureBatch(body),
  );
}

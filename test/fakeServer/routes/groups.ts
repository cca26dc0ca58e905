import { matchesSearch } from "@/lib/text";
import { MAX_GROUP_SEARCH_COUNT } from "@/services/api/groups";
import {
  createErrorResponse,
  type FakeServer,
} from "@/test/fakeServer/fakeServer";

import { getUserSummary } from "./accounts";

const GROUP_NOT_FOUND = createErrorResponse(404, "group_not_found");

/** Checks no role: pytest covers those rules. */
export function registerGroupsRoutes(server: FakeServer) {
  const groups = server.getTable("groups");

  function serializeGroup({ members, ...group }, userId: string) {
    const { role = null, status = null } = members.get(userId) ?? {};
    return {
      ...group,
      name: group.name,
      ownerId: status === "active" ? group.ownerId : null,
      memberCount: [...members.values()].filter(
        (member) => member.status === "active",
      ).length,
      territoryShareCount: 0,
      role,
      status,
    };
  }

  function serializeGroups(userId: string) {
    return [...groups.values()].map((group) => serializeGroup(group, userId));
  }

  function serializeMembers(group, userId: string) {
    const viewer = group.members.get(userId);
    return [...group.members.values()]
      .filter(
        (member) =>
          member === viewer ||
          viewer?.role === "admin" ||
          (viewer?.status === "active" && member.status === "active"),
      )
      .map((member) => ({
        ...member,
        groupId: group.id,
        user: getUserSummary(server, member.userId),
      }));
  }

  function addGroupRoute(method: string, subpath: string, handler) {
    server.addRoute(method, `/groups/:groupId${subpath}`, (request) => {
      const group = groups.get(request.params.groupId);
      return group ? handler(group, request) : GROUP_NOT_FOUND;
    });
  }

  function addMemberRoute(method: string, subpath: string, getChanges) {
    addGroupRoute(
      method,
      `/members/:memberId${subpath}`,
      (group, { params, body }) => {
        const member = group.members.get(params.memberId);
        if (!member) {
          return createErrorResponse(404, "group_member_not_found");
        }
        Object.assign(member, getChanges(body));
        group.memberRevision += 1;
        return { status: 204 };
      },
    );
  }

  server.addRoute("GET", "/me/groups", ({ userId }) => ({
    status: 200,
    data: serializeGroups(userId).filter((group) => group.status),
  }));
  server.addRoute("GET", "/groups", ({ userId, query }) => ({
    status: 200,
    data: serializeGroups(userId)
      .filter(
        (group) => !group.status && matchesSearch(group.name, query.query),
      )
      .slice(0, MAX_GROUP_SEARCH_COUNT),
  }));
  server.addRoute("POST", "/groups", ({ userId, body }) => {
    if (!server.recordWrite(body.id)) {
      return groups.has(body.id)
        ? { status: 200, data: serializeGroup(groups.get(body.id), userId) }
        : GROUP_NOT_FOUND;
    }
    const group = {
      description: null,
      requiresApproval: true,
      ...body,
      ownerId: userId,
      createdAt: server.getTimestamp(),
      memberRevision: 0,
      members: new Map([[userId, { userId, role: "admin", status: "active" }]]),
    };
    groups.set(group.id, group);
    return { status: 201, data: serializeGroup(group, userId) };
  });
  addGroupRoute("GET", "", (group, { userId }) => ({
    status: 200,
    data: {
      ...serializeGroup(group, userId),
      members: serializeMembers(group, userId),
    },
  }));
  addGroupRoute("PATCH", "", (group, { userId, body }) => ({
    status: 200,
    data: serializeGroup(Object.assign(group, body), userId),
  }));
  server.addRoute("DELETE", "/groups/:groupId", ({ params }) => {
    groups.delete(params.groupId);
    return { status: 204 };
  });
  addGroupRoute("POST", "/join", (group, { userId, body }) => {
    if (!server.recordWrite(body.id) || group.members.has(userId)) {
      return { status: 200, data: serializeGroup(group, userId) };
    }
    group.members.set(userId, {
      userId,
      role: "member",
      status: group.requiresApproval ? "requested" : "active",
    });
    group.memberRevision += 1;
    return { status: 201, data: serializeGroup(group, userId) };
  });
  addMemberRoute("POST", "/approve", () => ({ status: "active" }));
  addMemberRoute("PATCH", "", (body) => body);
  server.addRoute(
    "DELETE",
    "/groups/:groupId/members/:memberId",
    ({ params }) => {
      const group = groups.get(params.groupId);
      if (group?.members.delete(params.memberId)) {
        group.memberRevision += 1;
      }
      return { status: 204 };
    },
  );
}

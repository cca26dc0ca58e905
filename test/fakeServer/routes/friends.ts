import {
  createErrorResponse,
  type FakeServer,
} from "@/test/fakeServer/fakeServer";

import { getUserSummary } from "./accounts";

function getPairKey(...userIds: string[]) {
  return userIds.sort().join();
}

export function registerFriendsRoutes(server: FakeServer) {
  const friendships = server.getTable("friendships");
  const blocks = server.getTable("blocks");

  function canViewUser(userId: string, otherUserId: string) {
    return (
      server.getTable("users").has(otherUserId) &&
      !blocks.has(`${userId}:${otherUserId}`) &&
      !blocks.has(`${otherUserId}:${userId}`)
    );
  }

  function serializeFriendship(friendship) {
    return {
      ...friendship,
      requester: getUserSummary(server, friendship.requesterId),
      addressee: getUserSummary(server, friendship.addresseeId),
    };
  }

  function acceptIfIncoming(userId: string, friendship) {
    if (friendship.addresseeId === userId) {
      friendship.status = "accepted";
    }
    return { status: 200, data: serializeFriendship(friendship) };
  }

  server.addRoute("GET", "/users/:id", ({ userId, params }) =>
    canViewUser(userId, params.id)
      ? { status: 200, data: getUserSummary(server, params.id) }
      : createErrorResponse(404, "user_not_found"),
  );
  server.addRoute("GET", "/friendships", ({ userId }) => ({
    status: 200,
    data: [...friendships.values()]
      .filter(({ requesterId, addresseeId }) =>
        [requesterId, addresseeId].includes(userId),
      )
      .map(serializeFriendship),
  }));
  server.addRoute("POST", "/friendships", ({ userId, body }) => {
    const pairKey = getPairKey(userId, body.addresseeId);
    const friendship = friendships.get(pairKey);
    if (!canViewUser(userId, body.addresseeId)) {
      return createErrorResponse(404, "user_not_found");
    }
    if (!server.recordWrite(body.id)) {
      return friendship
        ? { status: 200, data: serializeFriendship(friendship) }
        : { status: 204 };
    }
    if (friendship) {
      return acceptIfIncoming(userId, friendship);
    }
    friendships.set(pairKey, {
      ...body,
      requesterId: userId,
      status: "pending",
      createdAt: server.getTimestamp(),
    });
    return { status: 201, data: serializeFriendship(friendships.get(pairKey)) };
  });
  server.addRoute(
    "POST",
    "/users/:id/friendship/accept",
    ({ userId, params }) => {
      const friendship = friendships.get(getPairKey(userId, params.id));
      return friendship?.addresseeId === userId ||
        friendship?.status === "accepted"
        ? acceptIfIncoming(userId, friendship)
        : createErrorResponse(404, "friend_request_not_found");
    },
  );
  server.addRoute("DELETE", "/users/:id/friendship", ({ userId, params }) => {
    friendships.delete(getPairKey(userId, params.id));
    return { status: 204 };
  });
  server.addRoute("GET", "/blocks", ({ userId }) => ({
    status: 200,
    data: [...blocks.values()]
      .filter((block) => block.blockerId === userId)
      .map((block) => getUserSummary(server, block.blockedId)),
  }));
  server.addRoute("PUT", "/blocks/:id", ({ userId, params }) => {
    blocks.set(`${userId}:${params.id}`, {
      blockerId: userId,
      blockedId: params.id,
    });
    friendships.delete(getPairKey(userId, params.id));
    return { status: 204 };
  });
  server.addRoute("DELETE", "/blocks/:id", ({ userId, params }) => {
    blocks.delete(`${userId}:${params.id}`);
    return { status: 204 };
  });
}

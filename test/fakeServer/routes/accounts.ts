import { randomUUID } from "node:crypto";

import { matchesSearch } from "@/lib/text";
import { MAX_USER_SEARCH_COUNT } from "@/services/api/users";
import {
  createErrorResponse,
  type FakeServer,
} from "@/test/fakeServer/fakeServer";

const ANONYMOUS = { isAnonymous: true };

export function getUserSummary(server: FakeServer, userId: string) {
  const { id, displayName, country, photoKey } = server
    .getTable("users")
    .get(userId);
  return { id, displayName, country, photoKey };
}

function issueToken(
  tokens: Map<string, string>,
  userId: string,
  signInId: string,
) {
  const token = `${signInId}.${randomUUID()}`;
  tokens.set(token, userId);
  return token;
}

export function registerAccountsRoutes(server: FakeServer) {
  const users = server.getTable("users");

  function getOrCreateUser({ email, name }) {
    const user = [...users.values()].find(
      (candidate) => candidate.email === email,
    ) ?? {
      id: randomUUID(),
      displayName: name,
      email,
      country: null,
      photoKey: null,
      photoUrl: null,
      locale: "fr",
      role: "member",
      isMailEnabled: true,
      createdAt: server.getTimestamp(),
    };
    users.set(user.id, user);
    return user;
  }

  function signInWithGoogle({ body = null }) {
    const user = getOrCreateUser(JSON.parse(body.idToken));
    const signInId = randomUUID();
    return {
      status: 200,
      data: {
        user,
        accessToken: issueToken(server.accessTokens, user.id, signInId),
        refreshToken: issueToken(server.refreshTokens, user.id, signInId),
      },
    };
  }

  function refreshAccessToken({ token = "" }) {
    const userId = server.refreshTokens.get(token);
    const [signInId] = token.split(".");
    return userId
      ? {
          status: 200,
          data: {
            accessToken: issueToken(server.accessTokens, userId, signInId),
          },
        }
      : createErrorResponse(401, "invalid_token");
  }

  function revokeRefreshToken({ token = "" }) {
    server.refreshTokens.delete(token);
    return { status: 204 };
  }

  server.addRoute(
    "POST",
    "/dev/id-token",
    ({ body }) => ({ status: 200, data: { idToken: JSON.stringify(body) } }),
    ANONYMOUS,
  );
  server.addRoute("POST", "/auth/google", signInWithGoogle, ANONYMOUS);
  server.addRoute("POST", "/auth/refresh", refreshAccessToken, ANONYMOUS);
  server.addRoute("POST", "/auth/sign-out", revokeRefreshToken, ANONYMOUS);
  server.addRoute("GET", "/me", ({ userId }) => ({
    status: 200,
    data: users.get(userId),
  }));
  server.addRoute("PATCH", "/me", ({ userId, body }) => {
    if (
      body.photoKey &&
      server.getTable("media").get(body.photoKey)?.ownerId !== userId
    ) {
      return createErrorResponse(422, "media_not_found");
    }
    return { status: 200, data: Object.assign(users.get(userId), body) };
  });
  server.addRoute("GET", "/users", ({ userId, query }) => ({
    status: 200,
    data: [...users.values()]
      .filter(
        (user) =>
          user.id !== userId &&
          matchesSearch(user.displayName, query.query ?? ""),
      )
      .slice(0, MAX_USER_SEARCH_COUNT)
      .map((user) => getUserSummary(server, user.id)),
  }));
}

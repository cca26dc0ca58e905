import type { FakeServer } from "@/test/fakeServer/fakeServer";

export function registerPersonalDataRoutes(server: FakeServer) {
  server.addRoute("DELETE", "/me", ({ userId }) => {
    server.getTable("users").delete(userId);
    for (const tokens of [server.accessTokens, server.refreshTokens]) {
      [...tokens.keys()]
        .filter((token) => tokens.get(token) === userId)
        .forEach((token) => tokens.delete(token));
    }
    return { status: 204 };
  });
}

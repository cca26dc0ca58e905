import type { FakeServer } from "@/test/fakeServer/fakeServer";

import { recordHuntChange } from "./hunts";

export function registerPersonalDataRoutes(server: FakeServer) {
  server.addRoute("DELETE", "/me", ({ userId }) => {
    server.getTable("users").delete(userId);
    const messages = server.getTable("messages");
    for (const { id, authorId, huntDayId } of messages.values()) {
      if (authorId === userId) {
        messages.delete(id);
        server.getTable(`invitations:${huntDayId}`).delete(userId);
        recordHuntChange(server, server.getTable("huntDays").get(huntDayId));
      }
    }
    for (const tokens of [server.accessTokens, server.refreshTokens]) {
      [...tokens.keys()]
        .filter((token) => tokens.get(token) === userId)
        .forEach((token) => tokens.delete(token));
    }
    return { status: 204 };
  });
}

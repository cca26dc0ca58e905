import { randomUUID } from "node:crypto";

import type { FakeServer } from "@/test/fakeServer/fakeServer";

/** Adds an entry to `userId`'s inbox. The fake server's other routes create none. */
export function addNotification(
  server: FakeServer,
  userId: string,
  values = {},
) {
  const inboxes = server.getTable("inboxes");
  const notification = {
    id: randomUUID(),
    kind: "hunt_invitation",
    actor: {
      id: randomUUID(),
      displayName: "Claire Martin",
      country: "FR",
      photoKey: null,
    },
    subjectId: randomUUID(),
    subjectName: "Battue du Val",
    isRead: false,
    createdAt: server.getTimestamp(),
    ...values,
  };
  inboxes.set(userId, [notification, ...(inboxes.get(userId) ?? [])]);
  return notification;
}

export function registerNotificationsRoutes(server: FakeServer) {
  const getInbox = (userId: string) =>
    server.getTable("inboxes").get(userId) ?? [];

  server.addRoute("GET", "/notifications", ({ userId }) => ({
    status: 200,
    data: getInbox(userId),
  }));
  server.addRoute("POST", "/notifications/read", ({ userId, body }) => {
    for (const notification of getInbox(userId)) {
      notification.isRead ||= body.notificationIds.includes(notification.id);
    }
    return { status: 204 };
  });
}

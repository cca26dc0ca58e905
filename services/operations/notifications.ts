import {
  getReadNotificationIds,
  setNotificationsRead,
} from "@/services/database/queries/notifications";
import type { Session } from "@/services/session";
import {
  INBOX_ENTITY_KEY,
  markNotificationsReadHandler,
} from "@/services/sync/features/notifications";
import { enqueueWrite } from "@/services/sync/outbox";

export function markNotificationsRead(
  session: Session,
  notificationIds: string[],
): void {
  const { database } = session;
  database.runTransaction(() => {
    setNotificationsRead(database, notificationIds);
    enqueueWrite(session, markNotificationsReadHandler, {
      entityKey: INBOX_ENTITY_KEY,
      payload: { notificationIds: getReadNotificationIds(database) },
    });
  });
}

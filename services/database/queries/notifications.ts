import { count, desc, eq, getTableColumns, inArray } from "drizzle-orm";

import type { ApiSchemas } from "@/services/api/types";
import type { Database } from "@/services/database/database";
import { users } from "@/services/database/schema/accounts";
import { notifications } from "@/services/database/schema/notifications";
import { upsertRows } from "@/services/database/upsertRows";

import { storeUsers } from "./users";

/** Newest first. */
export function getNotifications(
  database: Database,
): ApiSchemas["Notification"][] {
  return database
    .select({ ...getTableColumns(notifications), actor: users })
    .from(notifications)
    .leftJoin(users, eq(users.id, notifications.actorId))
    .orderBy(desc(notifications.createdAt), notifications.id)
    .all();
}

export function countUnreadNotifications(database: Database): number {
  return (
    database
      .select({ rowCount: count() })
      .from(notifications)
      .where(eq(notifications.isRead, false))
      .get()?.rowCount ?? 0
  );
}

export function getReadNotificationIds(database: Database): string[] {
  return database
    .select({ id: notifications.id })
    .from(notifications)
    .where(eq(notifications.isRead, true))
    .all()
    .map(({ id }) => id);
}

export function replaceNotifications(
  database: Database,
  entries: ApiSchemas["Notification"][],
): void {
  storeUsers(
    database,
    entries.flatMap(({ actor }) => actor ?? []),
  );
  database.delete(notifications).run();
  upsertRows(
    database,
    notifications,
    [notifications.id],
    entries.map((entry) => ({ ...entry, actorId: entry.actor?.id ?? null })),
  );
}

export function setNotificationsRead(
  database: Database,
  notificationIds: string[],
): void {
  database
    .update(notifications)
    .set({ isRead: true })
    .where(inArray(notifications.id, notificationIds))
    .run();
}

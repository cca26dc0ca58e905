import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { ApiSchemas } from "@/services/api/types";

export type NotificationKind = ApiSchemas["Notification"]["kind"];

/** The inbox: at most the 100 entries that the server lists. */
export const notifications = sqliteTable("notifications", {
  id: text().primaryKey(),
  kind: text().$type<NotificationKind>().notNull(),
  actorId: text(),
  subjectId: text().notNull(),
  subjectName: text().notNull(),
  isRead: integer({ mode: "boolean" }).notNull(),
  createdAt: text().notNull(),
});

import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { ApiSchemas } from "@/services/api/types";

/** The open and recently resolved alerts of the user's hunts. */
export const emergencyAlerts = sqliteTable("emergency_alerts", {
  id: text().primaryKey(),
  huntDayId: text().notNull(),
  senderId: text().notNull(),
  /** Copied, so that an alert's display depends on no other row. */
  senderName: text().notNull(),
  position: text({ mode: "json" }).$type<ApiSchemas["PositionFix"]>(),
  acknowledgementCount: integer().notNull(),
  /** Whether the signed-in user has sent or acknowledged the alert. */
  isAcknowledged: integer({ mode: "boolean" }).notNull(),
  /** Null until the server confirms the row. */
  revision: integer(),
  createdAt: text().notNull(),
  resolvedAt: text(),
});

export type EmergencyAlert = typeof emergencyAlerts.$inferSelect;

import { real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { ApiSchemas } from "@/services/api/types";

export const observations = sqliteTable("observations", {
  id: text().primaryKey(),
  userId: text().notNull(),
  category: text().$type<ApiSchemas["Observation"]["category"]>().notNull(),
  lat: real().notNull(),
  lon: real().notNull(),
  /** Null for a manually placed pin. */
  accuracyM: real(),
  description: text().notNull(),
  mediaKey: text(),
  status: text().$type<ApiSchemas["Observation"]["status"]>().notNull(),
  createdAt: text().notNull(),
});

export type Observation = typeof observations.$inferSelect;

import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { ApiSchemas } from "@/services/api/types";

export type Country = NonNullable<ApiSchemas["UserSummary"]["country"]>;

/** Every hunter whom a stored row refers to, the signed-in user included. */
export const users = sqliteTable("users", {
  id: text().primaryKey(),
  displayName: text().notNull(),
  country: text().$type<Country>(),
  photoKey: text(),
});

/** One row: the signed-in user's private fields. */
export const accounts = sqliteTable("accounts", {
  id: text().primaryKey(),
  email: text().notNull(),
  locale: text().$type<ApiSchemas["Profile"]["locale"]>().notNull(),
  role: text().$type<ApiSchemas["Profile"]["role"]>().notNull(),
  isMailEnabled: integer({ mode: "boolean" }).notNull(),
  createdAt: text().notNull(),
});

export type User = typeof users.$inferSelect;
export type Profile = User & typeof accounts.$inferSelect;

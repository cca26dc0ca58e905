import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** The photos whose file is on this device. */
export const photos = sqliteTable("photos", {
  mediaKey: text().primaryKey(),
  byteCount: integer().notNull(),
  isUploaded: integer({ mode: "boolean" }).notNull(),
  storedAtMs: integer().notNull(),
});

export type StoredPhoto = typeof photos.$inferSelect;

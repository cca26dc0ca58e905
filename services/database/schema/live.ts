import {
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";

import type { ApiSchemas } from "@/services/api/types";

type ReceivedReport = ApiSchemas["AnimalReport"];

const fixColumns = {
  huntDayId: text().notNull(),
  lat: real().notNull(),
  lon: real().notNull(),
  accuracyM: real().notNull(),
  recordedAt: text().notNull(),
};

/** The hunts whose live mode this phone has opened, until they end. */
export const openedHunts = sqliteTable("opened_hunts", {
  huntDayId: text().primaryKey(),
  openedAt: text().notNull(),
  /** The user's choice. At most one row is "on". */
  sharing: text({ enum: ["unanswered", "on", "off"] }).notNull(),
});

/** This phone's fixes that the server has not acknowledged. */
export const bufferedFixes = sqliteTable("buffered_fixes", {
  id: integer().primaryKey({ autoIncrement: true }),
  ...fixColumns,
});

/** Each participant's newest fix, the signed-in user's included. */
export const participantPositions = sqliteTable(
  "participant_positions",
  { userId: text().notNull(), ...fixColumns },
  (table) => [primaryKey({ columns: [table.huntDayId, table.userId] })],
);

export const liveMessages = sqliteTable(
  "live_messages",
  {
    id: text().primaryKey(),
    huntDayId: text().notNull(),
    authorId: text().notNull(),
    text: text().notNull(),
    /** Null until the server confirms the row. */
    revision: integer(),
    createdAt: text().notNull(),
  },
  (table) => [
    index("live_messages_hunt_index").on(table.huntDayId, table.revision),
  ],
);

export const animalReports = sqliteTable(
  "animal_reports",
  {
    id: text().primaryKey(),
    huntDayId: text().notNull(),
    userId: text().notNull(),
    /** Who saw or shot the animal: an account or a guest's name. `userId` is who wrote the report. */
    hunterId: text(),
    guestName: text(),
    kind: text().$type<ReceivedReport["kind"]>().notNull(),
    species: text().$type<ReceivedReport["species"]>().notNull(),
    speciesName: text(),
    count: integer().notNull(),
    lat: real().notNull(),
    lon: real().notNull(),
    note: text(),
    sex: text({ enum: ["male", "female"] }),
    weightKg: real(),
    tagNumber: text(),
    searchOutcome: text({ enum: ["found", "not_found"] }),
    isDeleted: integer({ mode: "boolean" }).notNull().default(false),
    /** Both revisions are null until the server confirms the row. */
    creationRevision: integer(),
    revision: integer(),
    createdAt: text().notNull(),
  },
  (table) => [
    index("animal_reports_hunt_index").on(table.huntDayId, table.revision),
  ],
);

export const historyCursors = sqliteTable("history_cursors", {
  huntDayId: text().primaryKey(),
  /** Every message and report up to this revision is stored. */
  storedRevision: integer().notNull().default(0),
  /** The chat has been displayed up to this revision. */
  readRevision: integer().notNull().default(0),
});

export type OpenedHunt = typeof openedHunts.$inferSelect;
export type BufferedFix = typeof bufferedFixes.$inferSelect;
export type ParticipantPosition = typeof participantPositions.$inferSelect;
export type LiveMessage = typeof liveMessages.$inferSelect;
export type AnimalReport = typeof animalReports.$inferSelect;
export type NewAnimalReport = typeof animalReports.$inferInsert;
export type HistoryCursor = typeof historyCursors.$inferSelect;

import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** In order of priority. */
export const OUTBOX_QUEUES = ["emergency", "live", "default"] as const;

export const outboxItems = sqliteTable(
  "outbox_items",
  {
    id: integer().primaryKey({ autoIncrement: true }),
    queue: text({ enum: OUTBOX_QUEUES }).notNull(),
    kind: text().notNull(),
    entityKey: text().notNull(),
    parentKeys: text({ mode: "json" }).$type<string[]>().notNull(),
    isCreation: integer({ mode: "boolean" }).notNull(),
    payload: text({ mode: "json" }).notNull(),
    mediaKeys: text({ mode: "json" }).$type<string[]>().notNull(),
    summary: text().notNull(),
    status: text({ enum: ["pending", "failed"] })
      .notNull()
      .default("pending"),
    attemptCount: integer().notNull().default(0),
    /** Like nextAttemptAtMs, on the uncorrected device clock. */
    lastFailureAtMs: integer().notNull().default(0),
    nextAttemptAtMs: integer().notNull().default(0),
    hasReceivedResponse: integer({ mode: "boolean" }).notNull().default(false),
    errorCode: text(),
    createdAt: text().notNull(),
  },
  (table) => [
    index("outbox_items_queue_index").on(table.status, table.queue, table.id),
    index("outbox_items_entity_index").on(table.entityKey, table.id),
  ],
);

/** The keys of the pulls that have succeeded at least once, which tells "empty" from "not loaded". */
export const completedPulls = sqliteTable("completed_pulls", {
  key: text().primaryKey(),
});

export const clockOffsets = sqliteTable("clock_offsets", {
  id: integer().primaryKey(),
  offsetMs: integer().notNull(),
});

/** The number of the outbox's last attempt. */
export const sequenceNumbers = sqliteTable("sequence_numbers", {
  id: integer().primaryKey(),
  value: integer().notNull(),
});

export type OutboxQueue = (typeof OUTBOX_QUEUES)[number];
export type OutboxItem = typeof outboxItems.$inferSelect;
export type NewOutboxItem = typeof outboxItems.$inferInsert;

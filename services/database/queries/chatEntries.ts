import { and, eq, isNull, notInArray } from "drizzle-orm";

import type { ApiSchemas } from "@/services/api/types";
import type { Database } from "@/services/database/database";
import { type User, users } from "@/services/database/schema/accounts";
import { huntDays } from "@/services/database/schema/hunts";
import {
  type AnimalReport,
  animalReports,
  historyCursors,
  type LiveMessage,
  liveMessages,
} from "@/services/database/schema/live";
import { upsertRows } from "@/services/database/upsertRows";

import { storeUsers } from "./users";

export type MessageEntry = LiveMessage & { type: "message"; author: User };
export type ReportEntry = AnimalReport & { type: "report"; author: User };
export type ChatEntry = MessageEntry | ReportEntry;

const HISTORY_TABLES = [liveMessages, animalReports, historyCursors];

export function getMessageKey(messageId: string): string {
  return `message:${messageId}`;
}

export function getReportKey(reportId: string): string {
  return `report:${reportId}`;
}

export function getChatEntryKey({ type, id }: ChatEntry): string {
  return type === "message" ? getMessageKey(id) : getReportKey(id);
}

function getMessages(database: Database, huntDayId: string): MessageEntry[] {
  return database
    .select({ message: liveMessages, author: users })
    .from(liveMessages)
    .innerJoin(users, eq(users.id, liveMessages.authorId))
    .where(eq(liveMessages.huntDayId, huntDayId))
    .all()
    .map(({ message, author }) => ({ ...message, type: "message", author }));
}

export function getReports(
  database: Database,
  huntDayId: string,
): ReportEntry[] {
  return database
    .select({ report: animalReports, author: users })
    .from(animalReports)
    .innerJoin(users, eq(users.id, animalReports.userId))
    .where(eq(animalReports.huntDayId, huntDayId))
    .orderBy(animalReports.createdAt)
    .all()
    .map(({ report, author }) => ({ ...report, type: "report", author }));
}

/** In the order that the server received them, so that an entry delayed by a coverage gap is not missed. Unsent ones are last. */
export function getChatEntries(
  database: Database,
  huntDayId: string,
): ChatEntry[] {
  const getSortRevision = (entry: ChatEntry): number =>
    entry.revision ?? Number.MAX_SAFE_INTEGER;
  return [
    ...getMessages(database, huntDayId),
    ...getReports(database, huntDayId),
  ].sort(
    (first, second) =>
      getSortRevision(first) - getSortRevision(second) ||
      Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
}

export function insertMessage(database: Database, message: LiveMessage): void {
  database.insert(liveMessages).values(message).run();
}

export function insertReport(database: Database, report: AnimalReport): void {
  database.insert(animalReports).values(report).run();
}

export function storeMessages(
  database: Database,
  messages: ApiSchemas["LiveMessage"][],
): void {
  storeUsers(
    database,
    messages.map((message) => message.author),
  );
  upsertRows(database, liveMessages, [liveMessages.id], messages);
}

export function storeReports(
  database: Database,
  reports: ApiSchemas["AnimalReport"][],
): void {
  storeUsers(
    database,
    reports.map((report) => report.user),
  );
  upsertRows(database, animalReports, [animalReports.id], reports);
}

/** Keeps a row that has a revision: the server stored it, although its response was lost. */
export function deleteUnconfirmedEntry(
  database: Database,
  entryId: string,
): void {
  for (const table of [liveMessages, animalReports]) {
    database
      .delete(table)
      .where(and(eq(table.id, entryId), isNull(table.revision)))
      .run();
  }
}

export function deleteOrphanedHistory(database: Database): void {
  const huntDayIds = database.select({ id: huntDays.id }).from(huntDays);
  for (const table of HISTORY_TABLES) {
    database.delete(table).where(notInArray(table.huntDayId, huntDayIds)).run();
  }
}

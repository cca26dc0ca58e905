import {
  and,
  count,
  eq,
  inArray,
  isNull,
  lte,
  notInArray,
  type SQL,
} from "drizzle-orm";

import type { ApiSchemas } from "@/services/api/types";
import { aggregateColumn } from "@/services/database/aggregateColumn";
import type { Database } from "@/services/database/database";
import { type User, users } from "@/services/database/schema/accounts";
import { huntDays } from "@/services/database/schema/hunts";
import {
  animalReports,
  historyCursors,
  type LiveMessage,
  liveMessages,
} from "@/services/database/schema/live";
import { upsertRows } from "@/services/database/upsertRows";

import { getReportKey, getReports, type ReportView } from "./animalReports";
import { storeUsers } from "./users";

export type MessageEntry = LiveMessage & { type: "message"; author: User };
export type ReportEntry = ReportView & { type: "report" };
export type ChatEntry = MessageEntry | ReportEntry;

const HISTORY_TABLES = [liveMessages, animalReports, historyCursors];
const MESSAGE_COLUMNS = {
  ids: aggregateColumn(liveMessages.id),
  authorIds: aggregateColumn(liveMessages.authorId),
  texts: aggregateColumn(liveMessages.text),
  revisions: aggregateColumn(liveMessages.revision),
  creationTimes: aggregateColumn(liveMessages.createdAt),
};

export function getMessageKey(messageId: string): string {
  return `message:${messageId}`;
}

export function getChatEntryKey({ type, id }: ChatEntry): string {
  return type === "message" ? getMessageKey(id) : getReportKey(id);
}

function getMessages(database: Database, huntDayId: string): MessageEntry[] {
  const isInHunt = eq(liveMessages.huntDayId, huntDayId);
  const authorIds = database
    .select({ id: liveMessages.authorId })
    .from(liveMessages)
    .where(isInHunt);
  // A join would decode the same few authors once per message.
  const authors = database
    .select()
    .from(users)
    .where(inArray(users.id, authorIds))
    .all();
  const authorsById = new Map(authors.map((author) => [author.id, author]));
  const [columns] = database
    .select(MESSAGE_COLUMNS)
    .from(liveMessages)
    .where(isInHunt)
    .all();
  return columns.authorIds.flatMap((authorId, index) => {
    const author = authorsById.get(authorId);
    return author
      ? {
          type: "message" as const,
          id: columns.ids[index],
          huntDayId,
          authorId,
          author,
          text: columns.texts[index],
          revision: columns.revisions[index],
          createdAt: columns.creationTimes[index],
        }
      : [];
  });
}

/** An entry has the revision of its creation, so that a correction neither moves it nor makes it unread. */
function getReportEntries(
  database: Database,
  huntDayId: string,
): ReportEntry[] {
  return getReports(database, huntDayId).map((report) => ({
    ...report,
    type: "report",
    revision: report.creationRevision,
  }));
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
    ...getReportEntries(database, huntDayId),
  ].sort(
    (first, second) =>
      getSortRevision(first) - getSortRevision(second) ||
      Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
}

export function insertMessage(database: Database, message: LiveMessage): void {
  database.insert(liveMessages).values(message).run();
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

function isMessageUpTo(huntDayId: string, revision: number): SQL | undefined {
  return and(
    eq(liveMessages.huntDayId, huntDayId),
    lte(liveMessages.revision, revision),
  );
}

export function countMessages(
  database: Database,
  huntDayId: string,
  lastRevision: number,
): number {
  return (
    database
      .select({ messageCount: count() })
      .from(liveMessages)
      .where(isMessageUpTo(huntDayId, lastRevision))
      .get()?.messageCount ?? 0
  );
}

/** Deletes the confirmed messages up to `lastRevision` that `listedIds` lacks. */
export function deleteUnlistedMessages(
  database: Database,
  huntDayId: string,
  lastRevision: number,
  listedIds: string[],
): void {
  database
    .delete(liveMessages)
    .where(
      and(
        isMessageUpTo(huntDayId, lastRevision),
        notInArray(liveMessages.id, listedIds),
      ),
    )
    .run();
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

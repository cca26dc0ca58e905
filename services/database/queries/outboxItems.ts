import {
  and,
  count,
  eq,
  gt,
  inArray,
  isNull,
  lt,
  ne,
  notExists,
  or,
  type SQL,
  sql,
} from "drizzle-orm";
import { alias, type SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { Database } from "@/services/database/database";
import { prepareQuery } from "@/services/database/prepareQuery";
import {
  type NewOutboxItem,
  type OutboxItem,
  outboxItems,
  type OutboxQueue,
} from "@/services/database/schema/sync";

export type UnsentItem = Pick<
  OutboxItem,
  | "id"
  | "kind"
  | "summary"
  | "status"
  | "errorCode"
  | "isCreation"
  | "createdAt"
>;
export type SyncStatus =
  { state: "synced" | "pending" } | { state: "failed"; failedItem: UnsentItem };

const UNSENT_ITEM_COLUMNS = {
  id: outboxItems.id,
  kind: outboxItems.kind,
  summary: outboxItems.summary,
  status: outboxItems.status,
  errorCode: outboxItems.errorCode,
  isCreation: outboxItems.isCreation,
  createdAt: outboxItems.createdAt,
};
export const INITIAL_DELIVERY_STATE = {
  status: "pending",
  attemptCount: 0,
  nextAttemptAtMs: 0,
  hasReceivedResponse: false,
  errorCode: null,
} as const;

const earlierItems = alias(outboxItems, "earlier_items");

function selectJsonValues(jsonArray: SQLiteColumn): SQL {
  return sql`(select value from json_each(${jsonArray}))`;
}

/** An item waits for the earlier items of its entity, and for the creation of each of its parents. */
const IS_PREREQUISITE = and(
  lt(earlierItems.id, outboxItems.id),
  inArray(
    earlierItems.entityKey,
    sql`(select ${outboxItems.entityKey} union all select value from json_each(${outboxItems.parentKeys}))`,
  ),
  or(
    eq(earlierItems.entityKey, outboxItems.entityKey),
    eq(earlierItems.isCreation, true),
  ),
);

const getNextItemQuery = prepareQuery((database) =>
  database
    .select()
    .from(outboxItems)
    .where(
      and(
        eq(outboxItems.status, "pending"),
        eq(outboxItems.queue, sql.placeholder("queue")),
        notExists(
          database
            .select({ id: earlierItems.id })
            .from(earlierItems)
            .where(IS_PREREQUISITE),
        ),
      ),
    )
    .orderBy(outboxItems.id)
    .limit(1),
);

/** Returns the oldest pending item of `queue` that has no unsent prerequisite. */
export function findNextOutboxItem(
  database: Database,
  queue: OutboxQueue,
): OutboxItem | undefined {
  return getNextItemQuery(database).get({ queue });
}

export function getPrerequisiteItems(
  database: Database,
  itemId: number,
): Pick<OutboxItem, "id" | "queue">[] {
  return database
    .select({ id: earlierItems.id, queue: earlierItems.queue })
    .from(outboxItems)
    .innerJoin(earlierItems, IS_PREREQUISITE)
    .where(eq(outboxItems.id, itemId))
    .all();
}

/** Returns the later items of the entity that `creation` creates, and the items of its children. */
export function getDependentItems(
  database: Database,
  creation: OutboxItem,
): OutboxItem[] {
  const isChild = sql`${creation.entityKey} in ${selectJsonValues(outboxItems.parentKeys)}`;
  return database
    .select()
    .from(outboxItems)
    .where(
      and(
        gt(outboxItems.id, creation.id),
        or(eq(outboxItems.entityKey, creation.entityKey), isChild),
      ),
    )
    .orderBy(outboxItems.id)
    .all();
}

export function findOutboxItem(
  database: Database,
  itemId: number,
): OutboxItem | undefined {
  return database
    .select()
    .from(outboxItems)
    .where(eq(outboxItems.id, itemId))
    .get();
}

export function getUnsentItems(database: Database): UnsentItem[] {
  return database
    .select(UNSENT_ITEM_COLUMNS)
    .from(outboxItems)
    .orderBy(outboxItems.id)
    .all();
}

const getEntityItemsQuery = prepareQuery((database) =>
  database
    .select(UNSENT_ITEM_COLUMNS)
    .from(outboxItems)
    .where(eq(outboxItems.entityKey, sql.placeholder("entityKey")))
    .orderBy(outboxItems.id),
);

export function getEntityItems(
  database: Database,
  entityKey: string,
): UnsentItem[] {
  return getEntityItemsQuery(database).all({ entityKey });
}

export function getSyncStatus(
  database: Database,
  entityKey: string,
): SyncStatus {
  const items = getEntityItems(database, entityKey);
  const failedItem = items.find((item) => item.status === "failed");
  if (failedItem) {
    return { state: "failed", failedItem };
  }
  return { state: items.length > 0 ? "pending" : "synced" };
}

const getOutboxKeysQuery = prepareQuery((database) =>
  database
    .select({
      entityKey: outboxItems.entityKey,
      parentKeys: outboxItems.parentKeys,
      mediaKeys: outboxItems.mediaKeys,
    })
    .from(outboxItems),
);

export function getOutboxKeys(
  database: Database,
): Pick<OutboxItem, "entityKey" | "parentKeys" | "mediaKeys">[] {
  return getOutboxKeysQuery(database).all();
}

export function countOutboxItems(
  database: Database,
  status: OutboxItem["status"],
): number {
  return (
    database
      .select({ itemCount: count() })
      .from(outboxItems)
      .where(eq(outboxItems.status, status))
      .get()?.itemCount ?? 0
  );
}

export function insertOutboxItem(
  database: Database,
  item: NewOutboxItem,
): number {
  return database
    .insert(outboxItems)
    .values(item)
    .returning({ id: outboxItems.id })
    .get().id;
}

export function updateOutboxItem(
  database: Database,
  itemId: number,
  changes: Partial<OutboxItem>,
): void {
  database
    .update(outboxItems)
    .set(changes)
    .where(eq(outboxItems.id, itemId))
    .run();
}

export function deleteOutboxItem(database: Database, itemId: number): void {
  database.delete(outboxItems).where(eq(outboxItems.id, itemId)).run();
}

/** Ends every backoff except those that the server requested. */
export function clearBackoffs(database: Database): void {
  const isNotRateLimited = or(
    isNull(outboxItems.errorCode),
    ne(outboxItems.errorCode, "rate_limited"),
  );
  database
    .update(outboxItems)
    .set({ nextAttemptAtMs: 0 })
    .where(and(gt(outboxItems.nextAttemptAtMs, 0), isNotRateLimited))
    .run();
}

const getRequeueQuery = prepareQuery((database) =>
  database
    .update(outboxItems)
    .set(INITIAL_DELIVERY_STATE)
    .where(
      and(
        eq(outboxItems.status, "failed"),
        eq(outboxItems.hasReceivedResponse, false),
        eq(outboxItems.errorCode, "network_error"),
      ),
    ),
);

/** Queues again the items that failed without any response. Returns their count. */
export function requeueUnansweredItems(database: Database): number {
  return getRequeueQuery(database).run().changes;
}

import {
  deleteOutboxItem,
  getEntityItems,
  getPrerequisiteItems,
  INITIAL_DELIVERY_STATE,
  insertOutboxItem,
  updateOutboxItem,
} from "@/services/database/queries/outboxItems";
import type { Database } from "@/services/database/database";
import {
  type NewOutboxItem,
  OUTBOX_QUEUES,
  type OutboxQueue,
} from "@/services/database/schema/sync";
import type { Session } from "@/services/session";

import type { OutboxHandler } from "./types";

export interface OutboxWrite<Payload> {
  /** Identifies the written row, as "<entity>:<id>". Items with the same key are sent in order. */
  entityKey: string;
  /** The entities that the row refers to. The item waits for their creation, and pulls keep their rows. */
  parentKeys?: string[];
  isCreation?: boolean;
  /** The whole target state, never a toggle or a difference: it replaces a failed item of the same kind and entity. */
  payload: Payload;
  /** Makes that replacement precede the entity's later items, as a creation's does. For when they need it and cannot undo it. */
  shouldKeepOrder?: boolean;
  /** The photos to upload before the payload. */
  mediaKeys?: string[];
  /** The user's own words (a title, a message) that identify the item in the list of unsent items. */
  summary?: string;
}

/** Moves the prerequisites of `itemId` up to `queue`, so that it never waits behind a slower queue. */
function promotePrerequisites(
  database: Database,
  itemId: number,
  queue: OutboxQueue,
): void {
  for (const prerequisite of getPrerequisiteItems(database, itemId)) {
    if (
      OUTBOX_QUEUES.indexOf(prerequisite.queue) > OUTBOX_QUEUES.indexOf(queue)
    ) {
      updateOutboxItem(database, prerequisite.id, {
        queue,
        nextAttemptAtMs: 0,
      });
      promotePrerequisites(database, prerequisite.id, queue);
    }
  }
}

/** Inserts `item`, or replaces the failed item of the same kind and entity. Returns the id of its row. */
function storeOutboxItem(
  database: Database,
  item: NewOutboxItem,
  shouldKeepOrder: boolean,
): number {
  const entityItems = getEntityItems(database, item.entityKey);
  const previousItem = entityItems.findLast(({ kind }) => kind === item.kind);
  if (previousItem?.status !== "failed") {
    return insertOutboxItem(database, item);
  }

  const { id, isCreation } = previousItem;
  if (isCreation || shouldKeepOrder || previousItem === entityItems.at(-1)) {
    // The row keeps its queue, to which a dependant may have promoted it.
    const { queue, createdAt, ...changes } = item;
    updateOutboxItem(database, id, {
      ...changes,
      ...INITIAL_DELIVERY_STATE,
      isCreation,
    });
    return id;
  }
  // A later item may undo the failed one: "invite, remove, invite" must not end with the removal.
  deleteOutboxItem(database, id);
  return insertOutboxItem(database, item);
}

/** Queues `write`. Call it in the transaction that stores the row. */
export function enqueueWrite<Payload>(
  { database, clock, sender }: Session,
  { kind, queue }: OutboxHandler<Payload>,
  { shouldKeepOrder = false, ...write }: OutboxWrite<NoInfer<Payload>>,
): void {
  const item = {
    kind,
    queue,
    parentKeys: [],
    mediaKeys: [],
    summary: "",
    isCreation: false,
    createdAt: clock.getTimestamp(),
    ...write,
  };
  const itemId = storeOutboxItem(database, item, shouldKeepOrder);
  promotePrerequisites(database, itemId, queue);
  sender.scheduleSend();
}

export function retryOutboxItem(
  { database, sender }: Session,
  itemId: number,
): void {
  updateOutboxItem(database, itemId, INITIAL_DELIVERY_STATE);
  sender.scheduleSend();
}

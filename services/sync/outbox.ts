import {
  getEntityItems,
  getPrerequisiteItems,
  INITIAL_DELIVERY_STATE,
  insertOutboxItem,
  updateOutboxItem,
} from "@/services/database/queries/outboxItems";
import type { Database } from "@/services/database/database";
import {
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

/** Queues `write`. Call it in the transaction that stores the row. */
export function enqueueWrite<Payload>(
  { database, clock, sender }: Session,
  handler: OutboxHandler<Payload>,
  write: OutboxWrite<NoInfer<Payload>>,
): void {
  const { kind, queue } = handler;
  const item = {
    kind,
    queue,
    parentKeys: [],
    mediaKeys: [],
    summary: "",
    ...write,
  };
  const entityItems = getEntityItems(database, write.entityKey);
  const lastItemOfKind = entityItems.findLast(
    (entityItem) => entityItem.kind === kind,
  );

  if (lastItemOfKind?.status === "failed") {
    updateOutboxItem(database, lastItemOfKind.id, {
      ...item,
      ...INITIAL_DELIVERY_STATE,
      isCreation: lastItemOfKind.isCreation,
    });
  } else {
    const itemId = insertOutboxItem(database, {
      isCreation: false,
      ...item,
      createdAt: clock.getTimestamp(),
    });
    promotePrerequisites(database, itemId, queue);
  }
  sender.scheduleSend();
}

export function retryOutboxItem(
  { database, sender }: Session,
  itemId: number,
): void {
  updateOutboxItem(database, itemId, INITIAL_DELIVERY_STATE);
  sender.scheduleSend();
}

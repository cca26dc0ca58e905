import {
  clearBackoffs,
  findNextOutboxItem,
  requeueUnansweredItems,
} from "@/services/database/queries/outboxItems";
import {
  OUTBOX_QUEUES,
  type OutboxItem,
  type OutboxQueue,
} from "@/services/database/schema/sync";
import type { Session } from "@/services/session";

import { attemptOutboxItem } from "./attemptOutboxItem";
import { getRemainingBackoffMs } from "./retryPolicy";
import type { OutboxHandler } from "./types";

/** Sends each queue in order, one item at a time. The queues run side by side, except that an emergency goes alone. */
export interface OutboxSender {
  startSending(handlers: OutboxHandler[]): void;
  stopSending(): void;
  isSending(): boolean;
  getHandler(kind: string): OutboxHandler;
  /** Sends the due items once the current transaction has committed. */
  scheduleSend(): void;
  sendWithoutBackoff(): void;
  /** Sends again the items that used all their attempts without any response. */
  sendUnansweredItems(): void;
  /** Resolves when `queues` have nothing left that can be sent now. */
  flushQueues(queues: readonly OutboxQueue[]): Promise<void>;
}

interface Attempt {
  itemId: number;
  completion: Promise<void>;
}

export function createOutboxSender(getSession: () => Session): OutboxSender {
  const handlersByKind = new Map<string, OutboxHandler>();
  const attempts = new Map<OutboxQueue, Attempt>();
  let backoffTimers: ReturnType<typeof setTimeout>[] = [];
  let isStarted = false;
  let isSendScheduled = false;

  function clearBackoffTimers(): void {
    backoffTimers.forEach(clearTimeout);
    backoffTimers = [];
  }

  async function sendItem(item: OutboxItem): Promise<void> {
    try {
      await attemptOutboxItem(getSession(), item);
    } finally {
      attempts.delete(item.queue);
    }
    sendDueItems();
    if (attempts.size === 0) {
      getSession().pulls.runIncompletePulls();
    }
  }

  function sendItemWhenDue(item: OutboxItem): void {
    // A promoted item may still be in flight for its former queue.
    const isInFlight = [...attempts.values()].some(
      (attempt) => attempt.itemId === item.id,
    );
    if (isInFlight || attempts.has(item.queue)) {
      return;
    }
    const delayMs = getRemainingBackoffMs(item, Date.now());
    if (delayMs > 0) {
      backoffTimers.push(setTimeout(sendDueItems, delayMs));
    } else {
      const completion = sendItem(item).catch(
        getSession().adapters.crashReporter.reportError,
      );
      attempts.set(item.queue, { itemId: item.id, completion });
    }
  }

  function sendDueItems(): void {
    const { database, connectivity } = getSession();
    isSendScheduled = false;
    clearBackoffTimers();
    if (!isStarted || !connectivity.getState().isConnected) {
      return;
    }
    for (const queue of OUTBOX_QUEUES) {
      const item = findNextOutboxItem(database, queue);
      if (item) {
        sendItemWhenDue(item);
        if (queue === "emergency") {
          return;
        }
      }
    }
  }

  return {
    startSending(handlers) {
      handlers.forEach((handler) => handlersByKind.set(handler.kind, handler));
      isStarted = true;
    },
    stopSending() {
      isStarted = false;
      clearBackoffTimers();
    },
    isSending: () => attempts.size > 0,
    getHandler(kind) {
      const handler = handlersByKind.get(kind);
      if (!handler) {
        throw new Error(`No outbox handler for kind=${kind}`);
      }
      return handler;
    },
    scheduleSend() {
      if (!isSendScheduled) {
        isSendScheduled = true;
        void Promise.resolve().then(sendDueItems);
      }
    },
    sendWithoutBackoff() {
      clearBackoffs(getSession().database);
      sendDueItems();
    },
    sendUnansweredItems() {
      if (isStarted && requeueUnansweredItems(getSession().database) > 0) {
        sendDueItems();
      }
    },
    async flushQueues(queues) {
      sendDueItems();
      while (queues.some((queue) => attempts.has(queue))) {
        await Promise.all(
          queues.map((queue) => attempts.get(queue)?.completion),
        );
      }
    },
  };
}

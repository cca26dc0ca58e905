import type { TranslationKey } from "@/locales";
import type { ApiSchemas } from "@/services/api/types";
import type { OutboxQueue } from "@/services/database/schema/sync";
import type { Session } from "@/services/session";

import type { PullGuard } from "./pullGuard";

/** How one kind of write reaches the server. `kind` and `Payload` are a stored format. */
export interface OutboxHandler<Payload = unknown, Result = unknown> {
  kind: string;
  queue: OutboxQueue;
  /** Names the item in the list of unsent items. */
  labelKey: TranslationKey;
  sendPayload(session: Session, payload: Payload): Promise<Result>;
  /** Stores the server's version in the transaction that removes the item. Skipped if the entity has a later item. */
  storeResult?(session: Session, result: Result, payload: Payload): void;
  /** Runs after that transaction, for example to start a pull. */
  onConfirmed?(session: Session, payload: Payload): void;
  /** Reverts the local write of a discarded item, where the pulls that follow a discard would not. */
  revertWrite?(session: Session, payload: Payload): void;
}

export type PushTopic = ApiSchemas["PushPayload"]["topics"][number];

/** How server data reaches the local database. */
export interface Pull<Data = unknown> {
  /** Pulls with the same key never overlap. */
  key: string;
  /** A push that lists topics runs the pull only if this is one of them. */
  topic?: PushTopic;
  fetchData(session: Session): Promise<Data>;
  /** Runs in a transaction. Must ask `guard` before it overwrites or deletes a row that the user can write. */
  storeData(session: Session, data: Data, guard: PullGuard): void;
  /** Runs in a transaction when the server answers 403 or 404. */
  deleteUnavailableData?(session: Session, guard: PullGuard): void;
}

export interface FeatureSync {
  handlers: OutboxHandler[];
  /** Run at start, on reconnection, on return to the foreground and on a push. */
  pulls: Pull[];
  /** Starts the feature's work that outlives its screens. Returns the function that stops it at sign-out. */
  startService?(session: Session): () => void;
}

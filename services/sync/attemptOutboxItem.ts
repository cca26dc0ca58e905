import { HttpStatusCode } from "axios";

import { classifyFailure, reportFailure } from "@/services/api/errors";
import {
  deleteOutboxItem,
  findOutboxItem,
  getEntityItems,
  updateOutboxItem,
} from "@/services/database/queries/outboxItems";
import { setPhotosUploaded } from "@/services/database/queries/photos";
import { allocateSequenceNumber } from "@/services/database/queries/sequenceNumbers";
import type { OutboxItem } from "@/services/database/schema/sync";
import { uploadPhotos } from "@/services/photos/photoTransfers";
import type { Session } from "@/services/session";

import { getStateAfterFailure } from "./retryPolicy";
import type { OutboxHandler } from "./types";

/** A request that timed out may still reach the server, which refuses it once the entity has a greater number. */
function sendNumberedRequest(
  session: Session,
  handler: OutboxHandler,
  { entityKey, payload }: OutboxItem,
): Promise<unknown> {
  const api = session.createApiClient({
    "X-Write-Sequence": `${entityKey}=${allocateSequenceNumber(session.database)}`,
  });
  return handler.sendPayload({ ...session, api }, payload);
}

async function sendItemPayload(
  session: Session,
  handler: OutboxHandler,
  item: OutboxItem,
): Promise<unknown> {
  try {
    return await sendNumberedRequest(session, handler, item);
  } catch (error) {
    if (classifyFailure(error).code !== "media_not_found") {
      throw error;
    }
    // The server deletes an upload that stays unattached for 30 days.
    setPhotosUploaded(session.database, item.mediaKeys, false);
    await uploadPhotos(session, item.mediaKeys);
    return sendNumberedRequest(session, handler, item);
  }
}

function recordConfirmation(
  session: Session,
  handler: OutboxHandler,
  item: OutboxItem,
  result: unknown,
): void {
  const { database } = session;
  database.runTransaction(() => {
    deleteOutboxItem(database, item.id);
    if (getEntityItems(database, item.entityKey).length === 0) {
      handler.storeResult?.(session, result, item.payload);
    }
  });
  session.pulls.protectFromRunningPulls(item);
  handler.onConfirmed?.(session, item.payload);
}

function recordFailure(
  { database, adapters }: Session,
  itemId: number,
  error: unknown,
): void {
  const failure = reportFailure(adapters.crashReporter, error);
  // Read again: the item may have been discarded or promoted during the request.
  const item = findOutboxItem(database, itemId);
  // A 401 that survived the token refresh has closed the session. The item waits for the next sign-in.
  if (item && failure.status !== HttpStatusCode.Unauthorized) {
    updateOutboxItem(
      database,
      item.id,
      getStateAfterFailure(item, failure, Date.now()),
    );
  }
}

/** Sends `item` once and records the outcome. */
export async function attemptOutboxItem(
  session: Session,
  item: OutboxItem,
): Promise<void> {
  try {
    const handler = session.sender.getHandler(item.kind);
    await uploadPhotos(session, item.mediaKeys);
    // The item may have been discarded during the upload, as when its post is deleted.
    if (findOutboxItem(session.database, item.id)) {
      const result = await sendItemPayload(session, handler, item);
      recordConfirmation(session, handler, item, result);
    }
  } catch (error) {
    recordFailure(session, item.id, error);
  }
}

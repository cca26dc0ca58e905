import { messageFormSchema } from "@/lib/validation/live";
import {
  getMessageKey,
  insertMessage,
} from "@/services/database/queries/chatEntries";
import { advanceHistoryCursor } from "@/services/database/queries/historyCursors";
import { getHuntDayKey } from "@/services/database/queries/huntDays";
import {
  insertOpenedHunt,
  updateSharing,
} from "@/services/database/queries/liveHunts";
import type { Session } from "@/services/session";
import { sendMessageHandler } from "@/services/sync/features/live/handlers";
import { enqueueWrite } from "@/services/sync/outbox";

import { parseInput } from "./parseInput";

/** Does nothing if `huntDayId` is already open. No position is recorded before startSharing. */
export function openLiveMode(
  { database, clock }: Session,
  huntDayId: string,
): void {
  insertOpenedHunt(database, huntDayId, clock.getTimestamp());
}

export function startSharing(session: Session, huntDayId: string): void {
  openLiveMode(session, huntDayId);
  updateSharing(session.database, huntDayId, "on");
}

export function pauseSharing({ database }: Session, huntDayId: string): void {
  updateSharing(database, huntDayId, "off");
}

export function markChatRead(
  { database }: Session,
  huntDayId: string,
  revision: number,
): void {
  advanceHistoryCursor(database, huntDayId, "readRevision", revision);
}

export function sendMessage(
  session: Session,
  huntDayId: string,
  text: string,
): void {
  const { database, adapters, clock, userId } = session;
  const message = {
    ...parseInput(messageFormSchema, { text }),
    id: adapters.idGenerator.createId(),
    huntDayId,
    createdAt: clock.getTimestamp(),
  };

  database.runTransaction(() => {
    insertMessage(database, { ...message, authorId: userId, revision: null });
    enqueueWrite(session, sendMessageHandler, {
      entityKey: getMessageKey(message.id),
      parentKeys: [getHuntDayKey(huntDayId)],
      isCreation: true,
      payload: message,
      summary: message.text,
    });
  });
}

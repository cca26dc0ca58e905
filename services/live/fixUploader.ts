import { SECOND_MS } from "@/lib/time";
import { reportFailure } from "@/services/api/errors";
import { postPositions } from "@/services/api/live";
import type { ApiSchemas } from "@/services/api/types";
import { getHuntDayKey } from "@/services/database/queries/huntDays";
import { getInvitationKey } from "@/services/database/queries/invitations";
import { updateSharing } from "@/services/database/queries/liveHunts";
import { getEntityItems } from "@/services/database/queries/outboxItems";
import {
  clearFixBuffer,
  deleteBufferedFixes,
  getNewestBufferedFixes,
} from "@/services/database/queries/positions";
import type { Session } from "@/services/session";
import { alertsPull } from "@/services/sync/features/alerts";
import { huntDaysPull } from "@/services/sync/features/hunts/pulls";

import { ACKNOWLEDGEMENT_TIMEOUT_MS } from "./huntConnection";

const MAX_BATCH_FIX_COUNT = 500;
// A stationary phone uploads every 60 to 75 s.
const MAX_UPLOAD_INTERVAL_MS = 80 * SECOND_MS;

type Receipt = ApiSchemas["PositionReceipt"];

export interface FixUploader {
  /** Sends the buffered fixes of `huntDayId`, newest first. Never rejects: a failure keeps them for the next call. */
  uploadFixes(huntDayId: string): Promise<void>;
  /** Like uploadFixes, but sends an empty batch if no fix is buffered. */
  requestReceipt(huntDayId: string): Promise<void>;
}

/** Stops recording and drops the buffer, because the server accepts no more positions for `huntDayId`. */
export function endSharing(
  { database, pulls }: Session,
  huntDayId: string,
): void {
  updateSharing(database, huntDayId, "off");
  clearFixBuffer(database, huntDayId);
  void pulls.runPull(huntDaysPull);
}

async function sendBatch(
  { socket, api }: Session,
  batch: ApiSchemas["PositionEvent"],
  canUseSocket: boolean,
): Promise<Receipt> {
  // The socket is connected in the foreground only.
  if (canUseSocket && socket.connected) {
    const response = await socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck("position", batch)
      .catch(() => null);
    if (response !== null && !("code" in response)) {
      return response;
    }
  }
  // The HTTP client also refreshes an expired token and detects an unreachable server.
  return postPositions(api, batch);
}

/** The server answers 404 until it has received the hunt's creation and the user's acceptance. */
function hasUnsentParticipation(
  { database, userId }: Session,
  huntDayId: string,
): boolean {
  return [
    getHuntDayKey(huntDayId),
    getInvitationKey({ huntDayId, userId }),
  ].some((entityKey) => getEntityItems(database, entityKey).length > 0);
}

export function createFixUploader(
  getSession: () => Session,
  onReceipt: (huntDayId: string, receipt: Receipt) => void,
): FixUploader {
  const runningUploads = new Map<string, Promise<void>>();
  let lastUploadAtMs: number | undefined;

  async function sendBuffer(
    session: Session,
    huntDayId: string,
  ): Promise<void> {
    const { database, sender } = session;
    const elapsedMs = Date.now() - (lastUploadAtMs ?? Date.now());
    lastUploadAtMs = Date.now();
    // Otherwise the device clock may have jumped. The server ignores its fixes until an HTTP response corrects it.
    const canUseSocket = elapsedMs >= 0 && elapsedMs <= MAX_UPLOAD_INTERVAL_MS;
    // The newest fix goes alone, since a weak signal may not carry a whole batch.
    let rows = getNewestBufferedFixes(database, huntDayId, 1);
    do {
      await sender.flushQueues(["emergency"]);
      const fixes = rows.map(({ lat, lon, accuracyM, recordedAt }) => ({
        lat,
        lon,
        accuracyM,
        recordedAt,
      }));
      const receipt = await sendBatch(
        session,
        { huntDayId, fixes },
        canUseSocket,
      );
      deleteBufferedFixes(database, rows);
      onReceipt(huntDayId, receipt);
      rows = getNewestBufferedFixes(database, huntDayId, MAX_BATCH_FIX_COUNT);
    } while (rows.length > 0);
  }

  async function attemptUpload(
    session: Session,
    huntDayId: string,
  ): Promise<void> {
    const isParticipationKnown = !hasUnsentParticipation(session, huntDayId);
    try {
      await sendBuffer(session, huntDayId);
    } catch (error) {
      const { code } = reportFailure(session.adapters.crashReporter, error);
      // A refusal has no receipt, yet an alert may be open before the start and after the end.
      if (code === "hunt_not_started" || code === "position_sharing_ended") {
        await session.pulls.runPull(alertsPull);
      }
      const isRemoved = code === "hunt_day_not_found" && isParticipationKnown;
      if (code === "position_sharing_ended" || isRemoved) {
        endSharing(session, huntDayId);
      }
    }
  }

  async function requestReceipt(huntDayId: string): Promise<void> {
    const session = getSession();
    if (
      session.connectivity.getState().isConnected !== false &&
      !runningUploads.has(huntDayId)
    ) {
      runningUploads.set(
        huntDayId,
        attemptUpload(session, huntDayId).finally(() =>
          runningUploads.delete(huntDayId),
        ),
      );
    }
    await runningUploads.get(huntDayId);
  }

  return {
    requestReceipt,
    async uploadFixes(huntDayId) {
      const { database } = getSession();
      if (getNewestBufferedFixes(database, huntDayId, 1).length > 0) {
        await requestReceipt(huntDayId);
      }
    },
  };
}

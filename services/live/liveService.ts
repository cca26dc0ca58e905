import { SECOND_MS } from "@/lib/time";
import type { ApiSchemas } from "@/services/api/types";
import type { Database } from "@/services/database/database";
import { createLiveQuery } from "@/services/database/liveQuery";
import { deleteOrphanedHistory } from "@/services/database/queries/chatEntries";
import {
  deleteOpenedHuntsExcept,
  getLiveHunts,
  isLiveModeActive,
  type LiveHunt,
} from "@/services/database/queries/liveHunts";
import { deletePositionsExcept } from "@/services/database/queries/positions";
import type { DevicePosition } from "@/services/device/interfaces/positionProvider";
import type { Session } from "@/services/session";

import { createFixUploader } from "./fixUploader";
import { createHuntConnection } from "./huntConnection";
import { listenToHuntEvents } from "./huntEvents";
import { createLocationTracker } from "./locationTracker";
import { recordFix } from "./recordFix";

const RETRY_INTERVAL_MS = 15 * SECOND_MS;

/** Makes the location task, the rooms and the uploads follow the hunts in the database, with or without a screen. */
export interface LiveService {
  /** Returns the function that stops it. */
  startService(): () => void;
  /** Runs by itself on each change, except that of the location permission. */
  applyActiveHunts(): void;
  /** The body of the location task. */
  handlePositions(positions: DevicePosition[]): Promise<void>;
}

export function createLiveService(
  database: Database,
  getSession: () => Session,
): LiveService {
  const liveHunts = createLiveQuery(database, () => getLiveHunts(database));
  const connection = createHuntConnection(getSession);
  const tracker = createLocationTracker(getSession);
  const uploader = createFixUploader(getSession, handleReceipt);
  let isStarted = false;

  function handleReceipt(
    huntDayId: string,
    { revision }: ApiSchemas["PositionReceipt"],
  ): void {
    connection.pullIfBehind({ huntDayId, revision });
  }

  function getActiveHunts(): LiveHunt[] {
    const timeMs = getSession().clock.getTimeMs();
    return isStarted
      ? liveHunts.getSnapshot().filter((hunt) => isLiveModeActive(hunt, timeMs))
      : [];
  }

  function findSharedHunt(): LiveHunt | undefined {
    return getActiveHunts().find((hunt) => hunt.sharing === "on");
  }

  function applyActiveHunts(): void {
    const huntDayIds = getActiveHunts().map((hunt) => hunt.id);
    void tracker.setTracking(findSharedHunt() !== undefined);
    connection.updateRooms(huntDayIds);
    // After a sign-out, the buffer waits for the next sign-in.
    if (isStarted) {
      deleteOpenedHuntsExcept(database, huntDayIds);
      deletePositionsExcept(database, huntDayIds);
      huntDayIds.forEach((huntDayId) => void uploader.uploadFixes(huntDayId));
    }
  }

  function watchLiveHunts(): () => void {
    let appliedHunts = liveHunts.getSnapshot();
    return liveHunts.subscribe(() => {
      if (liveHunts.getSnapshot() !== appliedHunts) {
        appliedHunts = liveHunts.getSnapshot();
        // Deferred, because it writes to the database that is notifying.
        void Promise.resolve().then(applyActiveHunts);
      }
    });
  }

  /** Applies a deadline that has passed, and repeats a start, join or upload that has failed. */
  function retryActiveHunts(): void {
    if (liveHunts.getSnapshot().length > 0) {
      applyActiveHunts();
      connection.pullUnjoinedHunts();
    }
  }

  function startService(): () => void {
    const session = getSession();
    isStarted = true;
    deleteOrphanedHistory(database);
    listenToHuntEvents(session, connection);
    session.socket.on("connect", applyActiveHunts);
    session.socket.on("disconnect", connection.handleDisconnect);
    const retryTimer = setInterval(retryActiveHunts, RETRY_INTERVAL_MS);
    const unwatchLiveHunts = watchLiveHunts();
    const unwatchForeground = session.connectivity.subscribe(
      (state, previousState) => {
        if (state.isForeground && !previousState.isForeground) {
          applyActiveHunts();
        }
      },
    );
    // Deferred until the session has started its other services.
    void Promise.resolve().then(applyActiveHunts);

    return () => {
      isStarted = false;
      clearInterval(retryTimer);
      unwatchLiveHunts();
      unwatchForeground();
      applyActiveHunts();
    };
  }

  async function handlePositions(positions: DevicePosition[]): Promise<void> {
    const session = getSession();
    const { connectivity, sender } = session;
    // Checked on each fix, since no timer fires in the background on Android.
    const hunt = findSharedHunt();
    if (!hunt) {
      await tracker.setTracking(false);
      return;
    }

    const wasServerReachable = connectivity.getState().isServerReachable;
    const recordedPositions = positions.filter((position) =>
      recordFix(session, hunt, position),
    );
    if (recordedPositions.length > 0) {
      await uploader.uploadFixes(hunt.id);
    }
    const { isForeground, isServerReachable } = connectivity.getState();
    if (isServerReachable && !wasServerReachable) {
      sender.sendWithoutBackoff();
    }
    if (!isForeground) {
      await sender.flushQueues(["emergency", "live"]);
    }
  }

  return { startService, applyActiveHunts, handlePositions };
}

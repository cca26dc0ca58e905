import { SECOND_MS } from "@/lib/time";
import type { ApiSchemas } from "@/services/api/types";
import type { Database } from "@/services/database/database";
import { createLiveQuery } from "@/services/database/liveQuery";
import { deleteOrphanedHistory } from "@/services/database/queries/chatEntries";
import {
  getUnacknowledgedAlerts,
  hasPendingAlert,
  storeAlert,
} from "@/services/database/queries/emergencyAlerts";
import {
  deleteOpenedHuntsExcept,
  getLiveHunts,
  isLiveModeActive,
  type LiveHunt,
} from "@/services/database/queries/liveHunts";
import { deletePositionsExcept } from "@/services/database/queries/positions";
import { watchLiveQuery } from "@/services/database/watchLiveQuery";
import type { DevicePosition } from "@/services/device/interfaces/positionProvider";
import { updateOwnAlertPositions } from "@/services/operations/alerts";
import type { Session } from "@/services/session";
import { alertsPull } from "@/services/sync/features/alerts";

import { createAlarm } from "./alarm";
import { createFixUploader } from "./fixUploader";
import { createHuntConnection, type HuntConnection } from "./huntConnection";
import { listenToHuntEvents } from "./huntEvents";
import { createLocationTracker, type TrackingPurpose } from "./locationTracker";
import { convertToFix, recordFix } from "./recordFix";

const RETRY_INTERVAL_MS = 15 * SECOND_MS;
// Shorter than the location task's 15 s, so that an early call is not skipped.
const MIN_RECEIPT_INTERVAL_MS = 12 * SECOND_MS;

/** Makes the location task, the rooms, the uploads and the alarm follow the database, with or without a screen. */
export interface LiveService extends Pick<HuntConnection, "isCoveredByRoom"> {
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
  const isAlertPending = createLiveQuery(database, () =>
    hasPendingAlert(database),
  );
  const alarm = createAlarm(database, getSession);
  const connection = createHuntConnection(getSession);
  const tracker = createLocationTracker(getSession);
  const uploader = createFixUploader(getSession, handleReceipt);
  let isStarted = false;
  let receiptRequestedAtMs = 0;

  function handleReceipt(
    huntDayId: string,
    { revision, alerts }: ApiSchemas["PositionReceipt"],
  ): void {
    alerts.forEach((alert) => storeAlert(database, alert));
    const storedAlerts = getUnacknowledgedAlerts(database).filter(
      (alert) => alert.huntDayId === huntDayId,
    );
    // The receipt omits a resolved alert, whose notification must stop.
    if (storedAlerts.length > alerts.length) {
      void getSession().pulls.runPull(alertsPull);
    }
    connection.pullIfBehind({ huntDayId, revision });
  }

  function handleAlertEvent(alert: ApiSchemas["EmergencyAlert"]): void {
    storeAlert(database, alert);
    connection.recordStoredChange(alert);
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

  function getTrackingPurpose(): TrackingPurpose | null {
    if (findSharedHunt()) {
      return "sharing";
    }
    // Only the location task runs the app once the sender has switched to a call.
    return isStarted && isAlertPending.getSnapshot() ? "sendingAlert" : null;
  }

  function applyActiveHunts(): void {
    const huntDayIds = getActiveHunts().map((hunt) => hunt.id);
    void tracker.setTracking(getTrackingPurpose());
    connection.updateRooms(huntDayIds);
    // After a sign-out, the buffer waits for the next sign-in.
    if (isStarted) {
      deleteOpenedHuntsExcept(database, huntDayIds);
      deletePositionsExcept(database, huntDayIds);
      huntDayIds.forEach((huntDayId) => void uploader.uploadFixes(huntDayId));
    }
  }

  /** Applies a deadline that has passed, and repeats a start, join or upload that has failed. */
  function retryActiveHunts(): void {
    if (liveHunts.getSnapshot().length > 0) {
      // First, because a room counts as joined from the moment that its join is sent.
      connection.pullUnjoinedHunts();
      applyActiveHunts();
    }
  }

  function startService(): () => void {
    const session = getSession();
    isStarted = true;
    deleteOrphanedHistory(database);
    listenToHuntEvents(session, connection);
    session.socket.on("alert", handleAlertEvent);
    session.socket.on("connect", applyActiveHunts);
    session.socket.on("disconnect", connection.handleDisconnect);
    const retryTimer = setInterval(retryActiveHunts, RETRY_INTERVAL_MS);
    const unwatchLiveHunts = watchLiveQuery(liveHunts, applyActiveHunts);
    const unwatchPendingAlert = watchLiveQuery(
      isAlertPending,
      applyActiveHunts,
    );
    const unwatchAlerts = alarm.watchAlerts();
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
      unwatchPendingAlert();
      unwatchAlerts();
      unwatchForeground();
      applyActiveHunts();
    };
  }

  /** In the background only a receipt delivers an alert, so a stationary phone does not wait 60 s for its next fix. */
  function isReceiptDue(): boolean {
    return (
      !getSession().connectivity.getState().isForeground &&
      Math.abs(Date.now() - receiptRequestedAtMs) >= MIN_RECEIPT_INTERVAL_MS
    );
  }

  async function handlePositions(positions: DevicePosition[]): Promise<void> {
    const session = getSession();
    const { connectivity, sender } = session;
    const fixes = positions.flatMap(
      (position) => convertToFix(session.clock, position) ?? [],
    );
    fixes.forEach((fix) => updateOwnAlertPositions(session, fix));

    // Checked on each fix, since no timer fires in the background on Android.
    const hunt = findSharedHunt();
    if (!hunt) {
      await sender.flushQueues(["emergency"]);
      await tracker.setTracking(getTrackingPurpose());
      return;
    }

    const wasServerReachable = connectivity.getState().isServerReachable;
    const recordedFixes = fixes.filter((fix) => recordFix(session, hunt, fix));
    if (recordedFixes.length > 0 || isReceiptDue()) {
      receiptRequestedAtMs = Date.now();
      await uploader.requestReceipt(hunt.id);
    }
    await alarm.updateSignals();
    const { isForeground, isServerReachable } = connectivity.getState();
    if (isServerReachable && !wasServerReachable) {
      sender.sendWithoutBackoff();
    }
    if (!isForeground) {
      await sender.flushQueues(["emergency", "live"]);
    }
  }

  return {
    startService,
    applyActiveHunts,
    handlePositions,
    isCoveredByRoom: connection.isCoveredByRoom,
  };
}

import { type AlertFix, shouldUpdateAlertPosition } from "@/lib/emergency";
import {
  findAlert,
  findOwnOpenAlert,
  getAlertChangeKey,
  getAlertKey,
  getOpenAlerts,
  updateAlert,
  upsertAlert,
} from "@/services/database/queries/emergencyAlerts";
import { getHuntDayKey } from "@/services/database/queries/huntDays";
import { getProfile } from "@/services/database/queries/users";
import type { Session } from "@/services/session";
import {
  acknowledgeAlertHandler,
  raiseAlertHandler,
  resolveAlertHandler,
  updateAlertPositionHandler,
} from "@/services/sync/features/alerts";
import { enqueueWrite } from "@/services/sync/outbox";

/** Does nothing if the user already has an open alert in `huntDayId`. */
export function raiseAlert(
  session: Session,
  huntDayId: string,
  position: AlertFix | null,
): void {
  const { database, adapters, clock, userId } = session;
  if (findOwnOpenAlert(database, huntDayId)) {
    return;
  }
  const alert = {
    id: adapters.idGenerator.createId(),
    huntDayId,
    position,
    createdAt: clock.getTimestamp(),
  };

  database.runTransaction(() => {
    upsertAlert(database, {
      ...alert,
      senderId: userId,
      senderName: getProfile(database).displayName,
      acknowledgementCount: 0,
      isAcknowledged: true,
      revision: null,
      resolvedAt: null,
    });
    enqueueWrite(session, raiseAlertHandler, {
      entityKey: getAlertKey(alert.id),
      parentKeys: [getHuntDayKey(huntDayId)],
      isCreation: true,
      payload: alert,
    });
  });
}

/** Gives `position` to the user's alerts that were raised before the phone had a reliable one. */
export function updateOwnAlertPositions(
  session: Session,
  position: AlertFix,
): void {
  const { database, clock, userId } = session;
  const alerts = getOpenAlerts(database).filter(
    (alert) =>
      alert.senderId === userId &&
      shouldUpdateAlertPosition(alert, position, clock.getTimeMs()),
  );
  for (const { id: alertId } of alerts) {
    database.runTransaction(() => {
      updateAlert(database, alertId, { position });
      enqueueWrite(session, updateAlertPositionHandler, {
        entityKey: getAlertChangeKey(alertId, "position"),
        parentKeys: [getAlertKey(alertId)],
        payload: { alertId, position },
      });
    });
  }
}

/** Does nothing if `alertId` is already acknowledged. */
export function acknowledgeAlert(session: Session, alertId: string): void {
  const { database } = session;
  if (findAlert(database, alertId)?.isAcknowledged) {
    return;
  }
  database.runTransaction(() => {
    updateAlert(database, alertId, { isAcknowledged: true });
    enqueueWrite(session, acknowledgeAlertHandler, {
      entityKey: getAlertChangeKey(alertId, "acknowledgement"),
      parentKeys: [getAlertKey(alertId)],
      payload: { alertId },
    });
  });
}

export function resolveAlert(session: Session, alertId: string): void {
  const { database, clock } = session;
  const resolvedAt = clock.getTimestamp();
  database.runTransaction(() => {
    updateAlert(database, alertId, { resolvedAt });
    enqueueWrite(session, resolveAlertHandler, {
      entityKey: getAlertChangeKey(alertId, "resolution"),
      parentKeys: [getAlertKey(alertId)],
      payload: { alertId, resolvedAt },
    });
  });
}

import { desc, eq } from "drizzle-orm";

import type { ApiSchemas } from "@/services/api/types";
import type { Database } from "@/services/database/database";
import { prepareQuery } from "@/services/database/prepareQuery";
import {
  type EmergencyAlert,
  emergencyAlerts,
} from "@/services/database/schema/alerts";
import { upsertRows } from "@/services/database/upsertRows";

import { getSyncStatus } from "./outboxItems";
import { getProfile } from "./users";

export function getAlertKey(alertId: string): string {
  return `alert:${alertId}`;
}

/** Each change has its own key, so that a refused one blocks no other. */
export function getAlertChangeKey(
  alertId: string,
  change: "position" | "acknowledgement" | "resolution",
): string {
  return `${getAlertKey(alertId)}:${change}`;
}

const getAlertsQuery = prepareQuery((database) =>
  database.select().from(emergencyAlerts).orderBy(emergencyAlerts.createdAt),
);

/** Oldest first. */
export function getAlerts(database: Database): EmergencyAlert[] {
  return getAlertsQuery(database).all();
}

export function getOpenAlerts(database: Database): EmergencyAlert[] {
  return getAlerts(database).filter((alert) => alert.resolvedAt === null);
}

export function getUnacknowledgedAlerts(database: Database): EmergencyAlert[] {
  return getOpenAlerts(database).filter((alert) => !alert.isAcknowledged);
}

export function findAlert(
  database: Database,
  alertId: string,
): EmergencyAlert | undefined {
  return database
    .select()
    .from(emergencyAlerts)
    .where(eq(emergencyAlerts.id, alertId))
    .get();
}

export function findOwnOpenAlert(
  database: Database,
  huntDayId: string,
): EmergencyAlert | undefined {
  const ownId = getProfile(database).id;
  return getOpenAlerts(database).findLast(
    (alert) => alert.huntDayId === huntDayId && alert.senderId === ownId,
  );
}

export function findLastResolution(
  database: Database,
): { senderName: string; resolvedAt: string; isSent: boolean } | null {
  const alert = database
    .select()
    .from(emergencyAlerts)
    .orderBy(desc(emergencyAlerts.resolvedAt))
    .get();
  if (!alert?.resolvedAt) {
    return null;
  }
  const { state } = getSyncStatus(
    database,
    getAlertChangeKey(alert.id, "resolution"),
  );
  return {
    senderName: alert.senderName,
    resolvedAt: alert.resolvedAt,
    isSent: state === "synced",
  };
}

export function hasPendingAlert(database: Database): boolean {
  return getOpenAlerts(database).some(
    ({ id }) => getSyncStatus(database, getAlertKey(id)).state === "pending",
  );
}

export function upsertAlert(database: Database, alert: EmergencyAlert): void {
  upsertRows(database, emergencyAlerts, [emergencyAlerts.id], [alert]);
}

export function updateAlert(
  database: Database,
  alertId: string,
  changes: Partial<EmergencyAlert>,
): void {
  database
    .update(emergencyAlerts)
    .set(changes)
    .where(eq(emergencyAlerts.id, alertId))
    .run();
}

export function deleteAlert(database: Database, alertId: string): void {
  database.delete(emergencyAlerts).where(eq(emergencyAlerts.id, alertId)).run();
}

/** Stores the server's version unless it is outdated. Keeps an unsent position, acknowledgement or resolution. */
export function storeAlert(
  database: Database,
  { sender, acknowledgedUserIds, ...alert }: ApiSchemas["EmergencyAlert"],
): void {
  const storedAlert = findAlert(database, alert.id);
  if (alert.revision <= (storedAlert?.revision ?? 0)) {
    return;
  }
  const ownId = getProfile(database).id;
  upsertAlert(database, {
    ...alert,
    senderId: sender.id,
    senderName: sender.displayName,
    position: alert.position ?? storedAlert?.position ?? null,
    acknowledgementCount: acknowledgedUserIds.length,
    isAcknowledged:
      storedAlert?.isAcknowledged ||
      [sender.id, ...acknowledgedUserIds].includes(ownId),
    resolvedAt: alert.resolvedAt ?? storedAlert?.resolvedAt ?? null,
  });
}

import {
  fetchAlerts,
  postAlert,
  putAlertAcknowledgement,
  putAlertPosition,
  putAlertResolution,
} from "@/services/api/alerts";
import type { ApiSchemas } from "@/services/api/types";
import {
  deleteAlert,
  findAlert,
  getAlertKey,
  getAlerts,
  storeAlert,
  updateAlert,
} from "@/services/database/queries/emergencyAlerts";
import type { Session } from "@/services/session";
import type { FeatureSync, OutboxHandler, Pull } from "@/services/sync/types";

type Alert = ApiSchemas["EmergencyAlert"];

function storeResult({ database }: Session, alert: Alert): void {
  storeAlert(database, alert);
}

export const raiseAlertHandler: OutboxHandler<
  ApiSchemas["EmergencyAlertCreation"],
  Alert
> = {
  kind: "raiseAlert",
  queue: "emergency",
  labelKey: "alerts.title",
  sendPayload({ api, database }, alert) {
    // The current values: a brief signal may carry one request only, and a withdrawn alert must alarm nobody.
    const { position, resolvedAt } = findAlert(database, alert.id) ?? alert;
    return postAlert(api, { ...alert, position, resolvedAt });
  },
  storeResult,
  revertWrite: ({ database }, { id }) => deleteAlert(database, id),
};

export const updateAlertPositionHandler: OutboxHandler<
  { alertId: string; position: ApiSchemas["PositionFix"] },
  Alert
> = {
  kind: "updateAlertPosition",
  queue: "emergency",
  labelKey: "alerts.outbox.updateAlertPosition",
  sendPayload: ({ api }, { alertId, position }) =>
    putAlertPosition(api, alertId, position),
  storeResult,
};

export const acknowledgeAlertHandler: OutboxHandler<
  { alertId: string },
  Alert
> = {
  kind: "acknowledgeAlert",
  queue: "emergency",
  labelKey: "alerts.outbox.acknowledgeAlert",
  sendPayload: ({ api }, { alertId }) => putAlertAcknowledgement(api, alertId),
  storeResult,
};

export const resolveAlertHandler: OutboxHandler<
  { alertId: string; resolvedAt: string },
  Alert
> = {
  kind: "resolveAlert",
  queue: "emergency",
  labelKey: "alerts.outbox.resolveAlert",
  sendPayload: ({ api }, { alertId, resolvedAt }) =>
    putAlertResolution(api, alertId, resolvedAt),
  storeResult,
  revertWrite: ({ database }, { alertId }) =>
    updateAlert(database, alertId, { resolvedAt: null }),
};

export const alertsPull: Pull<{ alerts: Alert[]; unlistedIds: string[] }> = {
  key: "alerts",
  topic: "alerts",
  async fetchData({ api, database }) {
    // Read first, since the response may predate an alert that the socket delivers during the request.
    const storedIds = getAlerts(database).map(({ id }) => id);
    const alerts = await fetchAlerts(api);
    const listedIds = new Set(alerts.map(({ id }) => id));
    return {
      alerts,
      unlistedIds: storedIds.filter((id) => !listedIds.has(id)),
    };
  },
  storeData({ database }, { alerts, unlistedIds }, guard) {
    alerts.forEach((alert) => storeAlert(database, alert));
    unlistedIds
      .filter((id) => guard.canDelete(getAlertKey(id)))
      .forEach((id) => deleteAlert(database, id));
  },
};

export const alertsSync: FeatureSync = {
  handlers: [
    raiseAlertHandler,
    updateAlertPositionHandler,
    acknowledgeAlertHandler,
    resolveAlertHandler,
  ],
  pulls: [alertsPull],
};

import type { ApiClient, ApiSchemas } from "./types";

type Alert = ApiSchemas["EmergencyAlert"];

export async function fetchAlerts(api: ApiClient): Promise<Alert[]> {
  return (await api.get("/alerts")).data;
}

export async function postAlert(
  api: ApiClient,
  alert: ApiSchemas["EmergencyAlertCreation"],
): Promise<Alert> {
  return (await api.post("/alerts", alert)).data;
}

export async function putAlertPosition(
  api: ApiClient,
  alertId: string,
  position: ApiSchemas["PositionFix"],
): Promise<Alert> {
  return (await api.put(`/alerts/${alertId}/position`, position)).data;
}

export async function putAlertAcknowledgement(
  api: ApiClient,
  alertId: string,
): Promise<Alert> {
  return (await api.put(`/alerts/${alertId}/acknowledgement`)).data;
}

export async function putAlertResolution(
  api: ApiClient,
  alertId: string,
  resolvedAt: string,
): Promise<Alert> {
  return (await api.put(`/alerts/${alertId}/resolution`, { resolvedAt })).data;
}

import type { ApiClient, ApiSchemas } from "./types";

type Report = ApiSchemas["AnimalReport"];

export async function postReport(
  api: ApiClient,
  report: ApiSchemas["AnimalReportCreation"],
): Promise<Report> {
  return (await api.post("/reports", report)).data;
}

export async function putReport(
  api: ApiClient,
  reportId: string,
  correction: ApiSchemas["AnimalReportCorrection"],
): Promise<Report> {
  return (await api.put(`/reports/${reportId}`, correction)).data;
}

export async function putSearchOutcome(
  api: ApiClient,
  reportId: string,
  update: ApiSchemas["SearchOutcomeUpdate"],
): Promise<Report> {
  return (await api.put(`/reports/${reportId}/search-outcome`, update)).data;
}

/** Returns the report's tombstone. */
export async function requestReportDeletion(
  api: ApiClient,
  reportId: string,
): Promise<Report> {
  return (await api.delete(`/reports/${reportId}`)).data;
}

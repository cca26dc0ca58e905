import type { ApiClient, ApiSchemas } from "./types";

type HuntRow<Name extends keyof ApiSchemas> = ApiSchemas[Name] & {
  huntDayId: string;
};

export async function fetchRoster(
  api: ApiClient,
  huntDayId: string,
): Promise<ApiSchemas["Roster"]> {
  return (await api.get(`/hunt-days/${huntDayId}/roster`)).data;
}

export async function putRosterEntry(
  api: ApiClient,
  { huntDayId, personId, ...entry }: HuntRow<"RosterEntry">,
): Promise<void> {
  await api.put(`/hunt-days/${huntDayId}/roster/${personId}`, entry);
}

export async function deleteGuest(
  api: ApiClient,
  { huntDayId, personId }: HuntRow<"RosterEntry">,
): Promise<void> {
  await api.delete(`/hunt-days/${huntDayId}/guests/${personId}`);
}

export async function putBriefing(
  api: ApiClient,
  { huntDayId, ...briefing }: HuntRow<"Briefing">,
): Promise<void> {
  await api.put(`/hunt-days/${huntDayId}/briefing`, briefing);
}

export async function putBriefingAcknowledgement(
  api: ApiClient,
  { huntDayId, briefingUpdatedAt }: HuntRow<"BriefingAcknowledgement">,
): Promise<void> {
  await api.put(`/hunt-days/${huntDayId}/briefing/acknowledgement`, {
    briefingUpdatedAt,
  });
}

export async function putStandPlan(
  api: ApiClient,
  { huntDayId, driveId, ...plan }: HuntRow<"StandPlan">,
): Promise<void> {
  await api.put(`/hunt-days/${huntDayId}/stand-plans/${driveId}`, plan);
}

export async function putCheckIn(
  api: ApiClient,
  { huntDayId, driveId, personId, ...checkIn }: HuntRow<"StandCheckIn">,
): Promise<void> {
  await api.put(
    `/hunt-days/${huntDayId}/stand-plans/${driveId}/check-ins/${personId}`,
    checkIn,
  );
}

export async function putDriveSession(
  api: ApiClient,
  { huntDayId, id, ...driveSession }: HuntRow<"DriveSession">,
): Promise<void> {
  await api.put(`/hunt-days/${huntDayId}/drive-sessions/${id}`, driveSession);
}

export async function deleteDriveSession(
  api: ApiClient,
  { huntDayId, id }: HuntRow<"DriveSession">,
): Promise<void> {
  await api.delete(`/hunt-days/${huntDayId}/drive-sessions/${id}`);
}

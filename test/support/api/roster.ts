import { randomUUID } from "node:crypto";

import type { ApiSchemas } from "@/services/api/types";
import type { ApiUser } from "@/test/support/apiUsers";

/** A drive feature, or the hunt day's id and any name for a territory without drives. */
interface Drive {
  id: string;
  name: string;
}

interface Stand {
  id: string;
  name: string;
  standNumber?: number | null;
}

export async function fetchRoster(
  user: ApiUser,
  huntDayId: string,
): Promise<ApiSchemas["Roster"]> {
  return (await user.api.get(`/hunt-days/${huntDayId}/roster`)).data;
}

export function saveRosterEntry(
  organiser: ApiUser,
  huntDayId: string,
  personId: string,
  overrides: Partial<ApiSchemas["RosterEntryUpdate"]> = {},
) {
  return organiser.api.put(`/hunt-days/${huntDayId}/roster/${personId}`, {
    guestName: null,
    role: "shooter",
    attendance: "unknown",
    isLicenceChecked: false,
    ...overrides,
  });
}

/** Returns the guest's person id. */
export async function addGuest(
  organiser: ApiUser,
  huntDayId: string,
  guestName: string,
  overrides: Partial<ApiSchemas["RosterEntryUpdate"]> = {},
): Promise<string> {
  const guestId = randomUUID();
  await saveRosterEntry(organiser, huntDayId, guestId, {
    guestName,
    ...overrides,
  });
  return guestId;
}

export function saveBriefing(
  organiser: ApiUser,
  huntDayId: string,
  overrides: Partial<ApiSchemas["Briefing"]> = {},
) {
  return organiser.api.put(`/hunt-days/${huntDayId}/briefing`, {
    meetingPoint: "Cabane du Grand Bois",
    instructions:
      "Gilet fluo obligatoire. Tir fichant, après identification.\nSanglier et chevreuil. Laies suitées épargnées.",
    hornCode: "Début de traque : 1 coup long\nFin de traque : 3 coups longs",
    updatedAt: new Date().toISOString(),
    ...overrides,
  });
}

export async function acknowledgeBriefing(user: ApiUser, huntDayId: string) {
  const { briefing } = await fetchRoster(user, huntDayId);
  return user.api.put(`/hunt-days/${huntDayId}/briefing/acknowledgement`, {
    briefingUpdatedAt: briefing?.updatedAt,
  });
}

export function saveStandPlan(
  organiser: ApiUser,
  huntDayId: string,
  drive: Drive,
  assignments: { personId: string; stand: Stand }[],
) {
  return organiser.api.put(`/hunt-days/${huntDayId}/stand-plans/${drive.id}`, {
    driveName: drive.name,
    assignments: assignments.map(({ personId, stand }) => ({
      personId,
      standId: stand.id,
      standNumber: stand.standNumber,
      standName: stand.name,
      isManual: false,
    })),
    updatedAt: new Date().toISOString(),
  });
}

export function saveCheckIn(
  user: ApiUser,
  huntDayId: string,
  {
    driveId,
    personId,
    standId,
  }: Omit<ApiSchemas["StandCheckIn"], "recordedAt">,
  recordedAt = new Date().toISOString(),
) {
  return user.api.put(
    `/hunt-days/${huntDayId}/stand-plans/${driveId}/check-ins/${personId}`,
    { standId, recordedAt },
  );
}

export function logDrive(
  organiser: ApiUser,
  huntDayId: string,
  drive: Drive,
  overrides: Partial<ApiSchemas["DriveSessionUpdate"]> = {},
) {
  return organiser.api.put(
    `/hunt-days/${huntDayId}/drive-sessions/${randomUUID()}`,
    {
      driveId: drive.id,
      driveName: drive.name,
      startedAt: new Date().toISOString(),
      endedAt: null,
      ...overrides,
    },
  );
}

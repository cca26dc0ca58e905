import { randomUUID } from "node:crypto";

import type { ApiUser } from "@/test/support/apiUsers";

const HOUR_MS = 3_600_000;

/** By default the hunt starts in one hour, so its start window is open, and lasts eight. */
export async function createHuntDay(
  organiser: ApiUser,
  overrides: Record<string, unknown> & { startsAt?: string } = {},
) {
  const startsAt =
    overrides.startsAt ?? new Date(Date.now() + HOUR_MS).toISOString();
  const response = await organiser.api.post("/hunt-days", {
    id: randomUUID(),
    title: "Battue du Grand Bois",
    startsAt,
    endsAt: new Date(Date.parse(startsAt) + 8 * HOUR_MS).toISOString(),
    ...overrides,
  });
  return response.data;
}

export function inviteHunter(
  organiser: ApiUser,
  huntDayId: string,
  invitee: ApiUser,
) {
  return organiser.api.post("/invitations", {
    id: randomUUID(),
    huntDayId,
    userId: invitee.id,
  });
}

export function removeInvitee(
  organiser: ApiUser,
  huntDayId: string,
  invitee: ApiUser,
) {
  return organiser.api.delete(
    `/hunt-days/${huntDayId}/invitations/${invitee.id}`,
  );
}

/** The status "requested" asks to take part. */
export function answerInvitation(
  invitee: ApiUser,
  huntDayId: string,
  status: "accepted" | "declined" | "requested" = "accepted",
) {
  return invitee.api.post("/invitations", {
    id: randomUUID(),
    huntDayId,
    userId: invitee.id,
    status,
  });
}

/** Creates a hunt day whose `invitees` have all accepted. */
export async function createAcceptedHuntDay(
  organiser: ApiUser,
  invitees: ApiUser[],
  overrides = {},
) {
  const huntDay = await createHuntDay(organiser, {
    inviteeIds: invitees.map(({ id }) => id),
    ...overrides,
  });
  for (const invitee of invitees) {
    await answerInvitation(invitee, huntDay.id);
  }
  return huntDay;
}

export async function startLiveHunt(
  organiser: ApiUser,
  huntDayId: string,
  startedAt?: string,
) {
  return (
    await organiser.api.post(`/hunt-days/${huntDayId}/start`, { startedAt })
  ).data;
}

export async function endHunt(
  organiser: ApiUser,
  huntDayId: string,
  endedAt?: string,
) {
  return (await organiser.api.post(`/hunt-days/${huntDayId}/end`, { endedAt }))
    .data;
}

export async function createLiveHunt(
  organiser: ApiUser,
  invitees: ApiUser[] = [],
  overrides = {},
) {
  const huntDay = await createAcceptedHuntDay(organiser, invitees, overrides);
  return startLiveHunt(organiser, huntDay.id);
}

import { splitIntoChunks } from "@/lib/arrays";

import type { ApiClient, ApiSchemas } from "./types";

const HUNT_DAYS_PER_REQUEST = 50;

export async function fetchInvitations(
  api: ApiClient,
  huntDayIds: string[],
): Promise<ApiSchemas["InvitationList"]> {
  const lists: ApiSchemas["InvitationList"][] = [];
  for (const batchIds of splitIntoChunks(huntDayIds, HUNT_DAYS_PER_REQUEST)) {
    const params = { huntDayIds: batchIds.join(",") };
    lists.push((await api.get("/invitations", { params })).data);
  }
  return {
    invitations: lists.flatMap((list) => list.invitations),
    users: lists.flatMap((list) => list.users),
  };
}

/** Returns null for a replay whose invitation has since been removed. */
export async function postInvitation(
  api: ApiClient,
  write: ApiSchemas["InvitationWrite"],
): Promise<ApiSchemas["Invitation"] | null> {
  return (await api.post("/invitations", write)).data || null;
}

export async function deleteInvitation(
  api: ApiClient,
  huntDayId: string,
  userId: string,
): Promise<void> {
  await api.delete(`/hunt-days/${huntDayId}/invitations/${userId}`);
}

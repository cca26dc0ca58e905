import { randomUUID } from "node:crypto";

import type { ApiSchemas } from "@/services/api/types";
import type { ApiUser } from "@/test/support/apiUsers";

export async function createGroup(
  admin: ApiUser,
  fields: Partial<ApiSchemas["GroupCreation"]> = {},
): Promise<ApiSchemas["Group"]> {
  return (
    await admin.api.post("/groups", {
      id: randomUUID(),
      name: "ACCA du Val",
      ...fields,
    })
  ).data;
}

/** Joins an open group, or asks to join an approval group. */
export function requestMembership(user: ApiUser, groupId: string) {
  return user.api.post(`/groups/${groupId}/join`, { id: randomUUID() });
}

export async function addGroupMember(
  admin: ApiUser,
  groupId: string,
  user: ApiUser,
) {
  await requestMembership(user, groupId);
  await admin.api.post(`/groups/${groupId}/members/${user.id}/approve`);
}

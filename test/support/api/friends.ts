import { randomUUID } from "node:crypto";

import type { ApiUser } from "@/test/support/apiUsers";

export function requestFriendship(requester: ApiUser, addressee: ApiUser) {
  return requester.api.post("/friendships", {
    id: randomUUID(),
    addresseeId: addressee.id,
  });
}

export async function createFriendship(requester: ApiUser, addressee: ApiUser) {
  await requestFriendship(requester, addressee);
  await addressee.api.post(`/users/${requester.id}/friendship/accept`);
}

export function blockUser(blocker: ApiUser, blocked: ApiUser) {
  return blocker.api.put(`/blocks/${blocked.id}`);
}

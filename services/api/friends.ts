import type { ApiClient, ApiSchemas } from "./types";

export async function fetchHunter(
  api: ApiClient,
  userId: string,
): Promise<ApiSchemas["UserSummary"]> {
  return (await api.get(`/users/${userId}`)).data;
}

export async function fetchFriendships(
  api: ApiClient,
): Promise<ApiSchemas["Friendship"][]> {
  return (await api.get("/friendships")).data;
}

export async function postFriendRequest(
  api: ApiClient,
  request: ApiSchemas["FriendRequest"],
): Promise<void> {
  await api.post("/friendships", request);
}

export async function postFriendAcceptance(
  api: ApiClient,
  userId: string,
): Promise<void> {
  await api.post(`/users/${userId}/friendship/accept`);
}

export async function deleteFriendship(
  api: ApiClient,
  userId: string,
): Promise<void> {
  await api.delete(`/users/${userId}/friendship`);
}

export async function fetchBlockedUsers(
  api: ApiClient,
): Promise<ApiSchemas["UserSummary"][]> {
  return (await api.get("/blocks")).data;
}

export async function putBlock(api: ApiClient, userId: string): Promise<void> {
  await api.put(`/blocks/${userId}`);
}

export async function deleteBlock(
  api: ApiClient,
  userId: string,
): Promise<void> {
  await api.delete(`/blocks/${userId}`);
}

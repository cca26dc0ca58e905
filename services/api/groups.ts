import type { ApiClient, ApiSchemas } from "./types";

export interface MemberReference {
  groupId: string;
  userId: string;
}

function getMemberPath({ groupId, userId }: MemberReference): string {
  return `/groups/${groupId}/members/${userId}`;
}

export async function fetchOwnGroups(
  api: ApiClient,
): Promise<ApiSchemas["Group"][]> {
  return (await api.get("/me/groups")).data;
}

/** The server returns no more matches than this. */
export const MAX_GROUP_SEARCH_COUNT = 30;

export async function fetchJoinableGroups(
  api: ApiClient,
  query: string,
): Promise<ApiSchemas["Group"][]> {
  return (await api.get("/groups", { params: { query } })).data;
}

export async function fetchGroup(
  api: ApiClient,
  groupId: string,
  knownRevision: number | null = null,
): Promise<ApiSchemas["GroupDetail"]> {
  return (await api.get(`/groups/${groupId}`, { params: { knownRevision } }))
    .data;
}

export async function postGroup(
  api: ApiClient,
  group: ApiSchemas["GroupCreation"],
): Promise<void> {
  await api.post("/groups", group);
}

export async function patchGroup(
  api: ApiClient,
  groupId: string,
  changes: ApiSchemas["GroupUpdate"],
): Promise<void> {
  await api.patch(`/groups/${groupId}`, changes);
}

export async function sendGroupDeletion(
  api: ApiClient,
  groupId: string,
): Promise<void> {
  await api.delete(`/groups/${groupId}`);
}

export async function postGroupJoin(
  api: ApiClient,
  groupId: string,
  requestId: string,
): Promise<void> {
  await api.post(`/groups/${groupId}/join`, { id: requestId });
}

export async function postMemberApproval(
  api: ApiClient,
  member: MemberReference,
): Promise<void> {
  await api.post(`${getMemberPath(member)}/approve`);
}

export async function patchMember(
  api: ApiClient,
  member: MemberReference,
  changes: ApiSchemas["GroupMemberUpdate"],
): Promise<void> {
  await api.patch(getMemberPath(member), changes);
}

export async function deleteMember(
  api: ApiClient,
  member: MemberReference,
): Promise<void> {
  await api.delete(getMemberPath(member));
}

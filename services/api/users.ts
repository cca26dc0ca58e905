import type { paths } from "./schema";
import type { ApiClient, ApiSchemas } from "./types";

type UserSearch = paths["/users"]["get"]["parameters"]["query"];

/** The server returns no more matches than this. */
export const MAX_USER_SEARCH_COUNT = 50;

export async function fetchProfile(
  api: ApiClient,
): Promise<ApiSchemas["Profile"]> {
  return (await api.get("/me")).data;
}

export async function patchProfile(
  api: ApiClient,
  changes: ApiSchemas["ProfileUpdate"],
): Promise<ApiSchemas["Profile"]> {
  return (await api.patch("/me", changes)).data;
}

export async function fetchUsers(
  api: ApiClient,
  search: UserSearch,
): Promise<ApiSchemas["UserSummary"][]> {
  return (await api.get("/users", { params: search })).data;
}

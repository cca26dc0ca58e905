import type { ApiClient, ApiSchemas } from "./types";

export async function fetchNotifications(
  api: ApiClient,
): Promise<ApiSchemas["Notification"][]> {
  return (await api.get("/notifications")).data;
}

export async function postReadNotifications(
  api: ApiClient,
  body: ApiSchemas["ReadNotifications"],
): Promise<void> {
  await api.post("/notifications/read", body);
}

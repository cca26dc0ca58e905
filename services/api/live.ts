import { SECOND_MS } from "@/lib/time";

import type { ApiClient, ApiSchemas } from "./types";

// Android ends the location task's job after 15 s.
const POSITION_TIMEOUT_MS = 10 * SECOND_MS;

export async function postPositions(
  api: ApiClient,
  { huntDayId, fixes }: ApiSchemas["PositionEvent"],
): Promise<ApiSchemas["PositionReceipt"]> {
  return (
    await api.post(
      `/hunt-days/${huntDayId}/positions`,
      { fixes },
      { timeout: POSITION_TIMEOUT_MS },
    )
  ).data;
}

export async function postMessage(
  api: ApiClient,
  message: ApiSchemas["LiveMessageCreation"],
): Promise<ApiSchemas["LiveMessage"]> {
  return (await api.post("/messages", message)).data;
}

export async function fetchHuntHistory(
  api: ApiClient,
  huntDayId: string,
  afterRevision: number,
): Promise<ApiSchemas["HuntHistory"]> {
  return (
    await api.get(`/hunt-days/${huntDayId}/history`, {
      params: { afterRevision },
    })
  ).data;
}

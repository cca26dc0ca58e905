import { MINUTE_MS } from "@/lib/time";

import type { ApiClient } from "./types";

// The archive holds every photo of the user.
const EXPORT_TIMEOUT_MS = 10 * MINUTE_MS;

export async function fetchDataExport(api: ApiClient): Promise<Uint8Array> {
  const response = await api.get<ArrayBuffer>("/me/export", {
    responseType: "arraybuffer",
    timeout: EXPORT_TIMEOUT_MS,
  });
  return new Uint8Array(response.data);
}

export async function deleteProfile(api: ApiClient): Promise<void> {
  await api.delete("/me");
}

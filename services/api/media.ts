import { LARGE_TRANSFER_TIMEOUT_MS } from "./anonymousClient";
import type { ApiClient, ApiSchemas } from "./types";

export async function postMedia(
  api: ApiClient,
  mediaKey: string,
  file: Blob,
): Promise<ApiSchemas["Media"]> {
  const form = new FormData();
  form.append("id", mediaKey);
  form.append("file", file);
  return (
    await api.postForm("/media", form, { timeout: LARGE_TRANSFER_TIMEOUT_MS })
  ).data;
}

export async function fetchMedia(
  api: ApiClient,
  mediaKey: string,
): Promise<Uint8Array> {
  const response = await api.get<ArrayBuffer>(`/media/${mediaKey}`, {
    responseType: "arraybuffer",
    timeout: LARGE_TRANSFER_TIMEOUT_MS,
  });
  return new Uint8Array(response.data);
}

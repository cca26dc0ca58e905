import axios, { AxiosError } from "axios";

/** A PNG of one pixel. */
export const FAKE_TILE = Uint8Array.from(
  Buffer.from(
    "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==",
    "base64",
  ),
);

interface TileResponse {
  status: number;
  bytes?: Uint8Array;
  headers?: Record<string, string>;
}

export function createFakeTileClient() {
  const client = axios.create({
    async adapter(config) {
      tileClient.requestedUrls.push(config.url);
      if (tileClient.latencyMs > 0) {
        await new Promise((resolve) =>
          setTimeout(resolve, tileClient.latencyMs),
        );
      }
      const {
        status,
        bytes = FAKE_TILE,
        headers = {},
      } = tileClient.getResponse(config.url);
      const response = {
        status,
        statusText: "",
        data: bytes.buffer,
        headers,
        config,
      };
      if (!config.validateStatus(status)) {
        throw new AxiosError(
          `status=${status}`,
          undefined,
          config,
          null,
          response,
        );
      }
      return response;
    },
  });
  const tileClient = {
    get: client.get,
    requestedUrls: [] as string[],
    latencyMs: 0,
    getResponse: (_url: string): TileResponse => ({ status: 200 }),
  };
  return tileClient;
}

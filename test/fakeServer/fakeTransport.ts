import { AxiosError, type InternalAxiosRequestConfig } from "axios";

import type { FakeRequest, FakeResponse, FakeServer } from "./fakeServer";
import { copyAsJson, FakeSocket } from "./fakeSocket";

/** Returns the response to deliver, or null to lose it. `forwardRequest` passes the request to the server. */
export type Interceptor = (
  request: FakeRequest,
  forwardRequest: () => FakeResponse,
) => FakeResponse | null | Promise<FakeResponse | null>;

function convertRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const url = new URL(config.url, "http://fake.invalid");
  return {
    method: config.method.toUpperCase(),
    path: url.pathname,
    query: { ...Object.fromEntries(url.searchParams), ...config.params },
    token: config.headers.Authorization?.toString().replace("Bearer ", ""),
    writeSequence: config.headers["X-Write-Sequence"],
    body:
      typeof config.data === "string" ? JSON.parse(config.data) : config.data,
  };
}

/** One phone's link to `server`. Set `interceptor` or `isSocketReachable` to inject faults. */
export function createFakeTransport(server: FakeServer) {
  const transport = {
    requests: [] as (FakeRequest & { sentAtMs: number })[],
    interceptor: null as Interceptor | null,
    isSocketReachable: true,

    createSocket: (getAccessToken: () => string) =>
      new FakeSocket(server, getAccessToken, () => transport.isSocketReachable),

    async httpAdapter(config: InternalAxiosRequestConfig) {
      const request = convertRequest(config);
      transport.requests.push({ ...request, sentAtMs: Date.now() });
      const forwardRequest = () => {
        const { data, ...rest } = server.handleRequest(request);
        return {
          ...rest,
          data: config.responseType === "arraybuffer" ? data : copyAsJson(data),
        };
      };
      const result = await (transport.interceptor
        ? transport.interceptor(request, forwardRequest)
        : forwardRequest());
      if (!result) {
        throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
      }

      const headers = {
        "x-server-time": server.getTimestamp(),
        ...result.headers,
      };
      const response = {
        status: result.status,
        statusText: "",
        data: result.data,
        headers,
        config,
      };
      if (config.validateStatus && !config.validateStatus(result.status)) {
        throw new AxiosError(
          `${request.method} ${request.path} returned ${result.status}`,
          AxiosError.ERR_BAD_RESPONSE,
          config,
          null,
          response,
        );
      }
      return response;
    },
  };
  return transport;
}

import { SECOND_MS } from "@/lib/time";
import {
  createErrorResponse,
  type FakeServer,
} from "@/test/fakeServer/fakeServer";
import { createFakeTransport } from "@/test/fakeServer/fakeTransport";

import { type AppProcess, runIfAlive } from "./appProcess";

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export interface Exchange {
  outcome: "delivered" | "requestLost" | "responseLost" | "serverError";
  requestDelayMs: number;
  responseDelayMs: number;
}

export const RELIABLE_EXCHANGE: Exchange = {
  outcome: "delivered",
  requestDelayMs: 1,
  responseDelayMs: 1,
};

/** Never resolves if the calling process is killed first. */
function waitForDelay(delayMs: number) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** The network of `appProcess`. `getNextExchange` decides what happens to each request. */
export function createFaultyTransport(
  server: FakeServer,
  appProcess: AppProcess,
  getNextExchange: () => Exchange,
) {
  const transport = createFakeTransport(server);

  transport.interceptor = async (_request, forwardRequest) => {
    const { outcome, requestDelayMs, responseDelayMs } = getNextExchange();
    if (outcome === "requestLost") {
      await waitForDelay(REQUEST_TIMEOUT_MS);
      return null;
    }
    await waitForDelay(requestDelayMs);
    const response =
      outcome === "serverError"
        ? createErrorResponse(503, "server_error")
        : forwardRequest();
    const headers = { "x-server-time": server.getTimestamp() };
    await waitForDelay(responseDelayMs);
    return outcome === "responseLost" ? null : { ...response, headers };
  };

  return {
    httpAdapter: transport.httpAdapter,
    createSocket(getAccessToken: () => string) {
      const socket = transport.createSocket(getAccessToken);
      const receiveEvent = socket.receiveEvent.bind(socket);
      // The server emits in the async context of the phone whose request it handles.
      socket.receiveEvent = (eventName, payload) =>
        runIfAlive(appProcess, () => receiveEvent(eventName, payload));
      return socket;
    },
  };
}

import { SECOND_MS } from "@/lib/time";
import {
  createErrorResponse,
  type FakeRequest,
  type FakeServer,
} from "@/test/fakeServer/fakeServer";
import { createFakeTransport } from "@/test/fakeServer/fakeTransport";

import { type AppProcess, runIfAlive } from "./appProcess";

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export interface Exchange {
  outcome:
    | "delivered"
    | "requestLost"
    | "requestLate"
    | "responseLost"
    | "serverError"
    | "writeRefused";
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

function getInjectedError(
  outcome: Exchange["outcome"],
  { writeSequence, path }: FakeRequest,
) {
  if (outcome === "serverError") {
    return createErrorResponse(503, "server_error");
  }
  // The server refuses an alert's writes only to a user who cannot see it.
  const isRefusable = writeSequence && !path.startsWith("/alerts");
  return outcome === "writeRefused" && isRefusable
    ? createErrorResponse(422, "invalid_input")
    : null;
}

/** The network of `appProcess`. `getNextExchange` decides what happens to each request. A late one is added to `lateRequests`. */
export function createFaultyTransport(
  server: FakeServer,
  appProcess: AppProcess,
  getNextExchange: () => Exchange,
  lateRequests: FakeRequest[],
) {
  const transport = createFakeTransport(server);

  transport.interceptor = async (request, forwardRequest) => {
    const { outcome, requestDelayMs, responseDelayMs } = getNextExchange();
    if (outcome === "requestLate") {
      lateRequests.push(request);
    }
    if (outcome === "requestLost" || outcome === "requestLate") {
      await waitForDelay(REQUEST_TIMEOUT_MS);
      return null;
    }
    await waitForDelay(requestDelayMs);
    const response = getInjectedError(outcome, request) ?? forwardRequest();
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

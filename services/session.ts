import {
  createAuthenticatedClient,
  type ResponseObserver,
} from "./api/authenticatedClient";
import type { ApiClient } from "./api/types";
import type { TokenManager } from "./authentication/tokenManager";
import type { Database } from "./database/database";
import type { Adapters } from "./device/interfaces";
import type { AppSocket } from "./device/interfaces/transport";
import { createLiveService, type LiveService } from "./live/liveService";
import { type Clock, createClock } from "./sync/clock";
import {
  type ConnectivityStore,
  updateConnectivity,
} from "./sync/connectivity";
import { createOutboxSender, type OutboxSender } from "./sync/outboxSender";
import { createPullRunner, type PullRunner } from "./sync/pullRunner";

interface SessionResources {
  userId: string;
  adapters: Adapters;
  connectivity: ConnectivityStore;
  database: Database;
  tokens: TokenManager;
}

/** Everything that belongs to one signed-in user. Operations take it as their first argument. */
export interface Session extends SessionResources {
  api: ApiClient;
  /** Returns a client like `api` that adds `headers` to each request. */
  createApiClient(headers: Record<string, string>): ApiClient;
  socket: AppSocket;
  clock: Clock;
  sender: OutboxSender;
  pulls: PullRunner;
  live: LiveService;
}

export function createSession(resources: SessionResources): Session {
  const { adapters, connectivity, database, tokens } = resources;
  const observer: ResponseObserver = {
    onServerResponse(timing) {
      session.clock.correctOffset(timing);
      updateConnectivity(connectivity, { isServerReachable: true });
      session.sender.sendUnansweredItems();
    },
    onServerUnreachable: () =>
      updateConnectivity(connectivity, { isServerReachable: false }),
  };
  const session: Session = {
    ...resources,
    api: createAuthenticatedClient(adapters, tokens, observer),
    createApiClient: (headers) =>
      createAuthenticatedClient(adapters, tokens, observer, headers),
    socket: adapters.transport.createSocket(tokens.getAccessToken),
    clock: createClock(database),
    sender: createOutboxSender(() => session),
    pulls: createPullRunner(() => session),
    live: createLiveService(database, () => session),
  };
  return session;
}

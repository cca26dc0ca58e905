import { createAuthenticatedClient } from "./api/authenticatedClient";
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
  socket: AppSocket;
  clock: Clock;
  sender: OutboxSender;
  pulls: PullRunner;
  live: LiveService;
}

export function createSession(resources: SessionResources): Session {
  const { adapters, connectivity, database, tokens } = resources;
  const session: Session = {
    ...resources,
    api: createAuthenticatedClient(adapters, tokens, {
      onServerResponse(timing) {
        session.clock.correctOffset(timing);
        updateConnectivity(connectivity, { isServerReachable: true });
        session.sender.sendUnansweredItems();
      },
      onServerUnreachable: () =>
        updateConnectivity(connectivity, { isServerReachable: false }),
    }),
    socket: adapters.transport.createSocket(tokens.getAccessToken),
    clock: createClock(database),
    sender: createOutboxSender(() => session),
    pulls: createPullRunner(() => session),
    live: createLiveService(database, () => session),
  };
  return session;
}

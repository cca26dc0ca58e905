import type { CreateAxiosDefaults } from "axios";
import type { Socket } from "socket.io-client";

import type { ClientEvents, ServerEvents } from "@/services/api/socketEvents";

export type AppSocket = Socket<ServerEvents, ClientEvents>;

export interface Transport {
  httpAdapter: CreateAxiosDefaults["adapter"];
  /** Returns a disconnected socket that calls `getAccessToken` for each handshake. */
  createSocket(getAccessToken: () => string): AppSocket;
}

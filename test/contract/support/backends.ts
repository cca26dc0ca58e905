import { io } from "socket.io-client";

import { createFakeServer } from "@/test/fakeServer/createFakeServer";
import { createFakeTransport } from "@/test/fakeServer/fakeTransport";
import { createApiUser } from "@/test/support/apiUsers";

function createBackend(name: string, clientOptions, createSocket) {
  return {
    name,
    /** The user's `api` resolves for every status. */
    createUser: (displayName?: string) =>
      createApiUser({ ...clientOptions, validateStatus: null }, displayName),
    /** Returns a disconnected socket. */
    createSocket,
  };
}

const apiUrl = process.env.CONTRACT_API_URL;
const fakeTransport = createFakeTransport(createFakeServer());

export const BACKENDS = [
  createBackend(
    "fake server",
    { adapter: fakeTransport.httpAdapter },
    (token: string) => fakeTransport.createSocket(() => token),
  ),
  createBackend("Flask", { baseURL: apiUrl }, (token: string) =>
    io(apiUrl, {
      transports: ["websocket"],
      auth: { token },
      autoConnect: false,
      forceNew: true,
    }),
  ),
];

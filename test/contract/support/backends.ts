import { Agent } from "node:http";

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
// The global agent's connections outlive a test file, and each file's axios adds its listeners to them.
const httpAgent = new Agent({ keepAlive: true });
const fakeTransport = createFakeTransport(createFakeServer());
const socketClosures: Promise<unknown>[] = [];

function createFlaskSocket(token: string) {
  const socket = io(apiUrl, {
    transports: ["websocket"],
    auth: { token },
    autoConnect: false,
    forceNew: true,
  });
  socket.io.on("open", () => {
    const webSocket = socket.io.engine.transport.ws;
    socketClosures.push(
      new Promise((resolve) => webSocket.on("close", resolve)),
    );
  });
  return socket;
}

// disconnect() returns before the closing handshake, whose connection and timer keep a Jest worker from exiting.
afterAll(() => Promise.all(socketClosures));

export const FLASK_BACKEND = createBackend(
  "Flask",
  { baseURL: apiUrl, httpAgent },
  createFlaskSocket,
);
export const BACKENDS = [
  createBackend(
    "fake server",
    { adapter: fakeTransport.httpAdapter },
    (token: string) => fakeTransport.createSocket(() => token),
  ),
  FLASK_BACKEND,
];

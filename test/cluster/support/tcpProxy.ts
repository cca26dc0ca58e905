import { once } from "node:events";
import {
  type AddressInfo,
  connect,
  createServer,
  type NetConnectOpts,
  type Socket,
} from "node:net";
import { pipeline } from "node:stream";

import { LOOPBACK_HOST } from "@/benchmarks/support/processes";

/** "closing" simulates a stopped service, and "unresponsive" a frozen one or a network that drops packets. */
type ProxyMode = "forwarding" | "closing" | "unresponsive";

/** Listens on a free loopback port, so that a test can cut `target` off without stopping it. */
export async function startTcpProxy(target: NetConnectOpts) {
  const clientSockets = new Set<Socket>();
  let mode: ProxyMode = "forwarding";

  function handleConnection(socket: Socket) {
    clientSockets.add(socket);
    socket.on("close", () => clientSockets.delete(socket));
    socket.on("error", () => socket.destroy());
    if (mode === "forwarding") {
      const targetSocket = connect({ ...target, noDelay: true });
      pipeline(socket, targetSocket, socket, () => targetSocket.destroy());
    } else if (mode === "closing") {
      socket.destroy();
    }
  }

  function closeConnections() {
    clientSockets.forEach((socket) => socket.destroy());
  }

  const server = createServer({ noDelay: true }, handleConnection);
  await once(server.listen(0, LOOPBACK_HOST), "listening");

  return {
    port: (server.address() as AddressInfo).port,
    /** A change of mode closes the open connections. */
    setMode(newMode: ProxyMode) {
      if (newMode !== mode) {
        mode = newMode;
        closeConnections();
      }
    },
    stopProxy() {
      server.close();
      closeConnections();
    },
  };
}

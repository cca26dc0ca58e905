import { io } from "socket.io-client";

import type { AppConfiguration } from "@/services/device/configuration";
import type { Transport } from "@/services/device/interfaces/transport";

export function createTransport({ apiUrl }: AppConfiguration): Transport {
  return {
    httpAdapter: "xhr",
    createSocket: (getAccessToken) =>
      io(apiUrl, {
        transports: ["websocket"],
        autoConnect: false,
        forceNew: true,
        auth: (sendCredentials) => sendCredentials({ token: getAccessToken() }),
      }),
  };
}

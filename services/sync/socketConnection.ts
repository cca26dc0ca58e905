import { SECOND_MS } from "@/lib/time";
import type { Session } from "@/services/session";

import { updateConnectivity } from "./connectivity";

const REFUSED_HANDSHAKE_DELAY_MS = 5 * SECOND_MS;
// The server asks many phones at once, every 10 s. A random delay spreads their requests.
const MAX_RENEWAL_DELAY_MS = 9 * SECOND_MS;

/** Keeps the socket connected while the app is in the foreground with a network. Returns the inverse function. */
export function maintainSocketConnection({
  socket,
  connectivity,
  tokens,
}: Session): () => void {
  let isEnabled = false;
  let reconnectDelayMs = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let renewalTimer: ReturnType<typeof setTimeout> | undefined;

  function setEnabled(shouldConnect: boolean): void {
    if (shouldConnect === isEnabled) {
      return;
    }
    isEnabled = shouldConnect;
    clearTimeout(reconnectTimer);
    clearTimeout(renewalTimer);
    if (shouldConnect) {
      socket.connect();
    } else {
      socket.disconnect();
    }
  }

  async function reconnectWithNewToken(): Promise<void> {
    // If the refresh fails, the server refuses the next handshake, which schedules another attempt.
    await tokens.refreshAccessToken().catch(() => undefined);
    if (isEnabled) {
      socket.connect();
    }
  }

  // socket.io reconnects by itself, except after a refused handshake or a disconnection by the server.
  function scheduleReconnectIfRefused(): void {
    if (isEnabled && !socket.active) {
      clearTimeout(reconnectTimer);
      reconnectTimer = setTimeout(reconnectWithNewToken, reconnectDelayMs);
      reconnectDelayMs = REFUSED_HANDSHAKE_DELAY_MS;
    }
  }

  function renewSocketToken(): void {
    tokens.refreshAccessToken().then(
      () => socket.emit("token:renew", { token: tokens.getAccessToken() }),
      // The server repeats token:expiring until the token expires.
      () => undefined,
    );
  }

  function scheduleTokenRenewal(): void {
    clearTimeout(renewalTimer);
    renewalTimer = setTimeout(
      renewSocketToken,
      Math.random() * MAX_RENEWAL_DELAY_MS,
    );
  }

  function applyConnectivity(): void {
    const { isConnected, isForeground } = connectivity.getState();
    setEnabled(isConnected === true && isForeground);
  }

  socket.on("connect", () => {
    reconnectDelayMs = 0;
    updateConnectivity(connectivity, { isServerReachable: true });
  });
  socket.on("connect_error", scheduleReconnectIfRefused);
  socket.on("disconnect", scheduleReconnectIfRefused);
  socket.on("token:expiring", scheduleTokenRenewal);
  const unsubscribe = connectivity.subscribe(applyConnectivity);
  applyConnectivity();

  return () => {
    unsubscribe();
    setEnabled(false);
  };
}

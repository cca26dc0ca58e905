import { prunePhotoCache } from "@/services/photos/photoFiles";
import type { Session } from "@/services/session";

import type { Connectivity } from "./connectivity";
import * as featureSyncs from "./features";
import { profilePull } from "./features/accounts";
import { maintainSocketConnection } from "./socketConnection";

/** Starts the outbox, the pulls, the socket and the features' services. Returns the function that stops them. */
export function startSync(session: Session): () => void {
  const { connectivity, pulls, sender, socket } = session;
  const features = Object.values(featureSyncs);

  async function sendAndPull(): Promise<void> {
    sender.sendWithoutBackoff();
    await sender.flushQueues(["emergency"]);
    // In the background, only the location task uses the network.
    if (connectivity.getState().isForeground) {
      await pulls.runWatchedPulls();
    }
  }

  function handleConnectivityChange(
    state: Connectivity,
    previousState: Connectivity,
  ): void {
    const hasReconnected = state.isConnected && !previousState.isConnected;
    const hasResumed = state.isForeground && !previousState.isForeground;
    if (hasReconnected || hasResumed) {
      void sendAndPull();
    } else if (
      state.isForeground &&
      !state.isServerReachable &&
      previousState.isServerReachable
    ) {
      // A failed watched pull is retried, so this small one detects when the server is reachable again.
      void pulls.runPull(profilePull);
    }
  }

  sender.startSending(features.flatMap((feature) => feature.handlers));
  features.flatMap((feature) => feature.pulls).forEach(pulls.watchPull);
  socket.on("connect", sendAndPull);
  socket.on("push", pulls.runWatchedPulls);
  const stopFunctions = [
    sender.stopSending,
    pulls.stopPulls,
    connectivity.subscribe(handleConnectivityChange),
    ...features.flatMap((feature) => feature.startService?.(session) ?? []),
    maintainSocketConnection(session),
  ];
  if (connectivity.getState().isConnected) {
    void sendAndPull();
  }
  prunePhotoCache(session).catch(session.adapters.crashReporter.reportError);

  return () => stopFunctions.forEach((stopFunction) => stopFunction());
}

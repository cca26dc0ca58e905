import { SECOND_MS } from "@/lib/time";
import { pruneUnreferencedUsers } from "@/services/database/queries/unreferencedUsers";
import { prunePhotoCache } from "@/services/photos/photoFiles";
import type { Session } from "@/services/session";

import type { Connectivity } from "./connectivity";
import * as featureSyncs from "./features";
import { profilePull } from "./features/accounts";
import { maintainSocketConnection } from "./socketConnection";
import type { Pull, PushTopic } from "./types";

const SOCKET_CONNECTION_TIMEOUT_MS = 3 * SECOND_MS;

/** An empty `topics` matches every pull. */
function matchesTopics(pull: Pull, topics: PushTopic[]): boolean {
  return topics.length === 0 || topics.some((topic) => topic === pull.topic);
}

/** Starts the outbox, the pulls, the socket and the features' services. Returns the function that stops them. */
export function startSync(session: Session): () => void {
  const { connectivity, live, pulls, sender, socket } = session;
  const features = Object.values(featureSyncs);
  let fallbackPullTimer: ReturnType<typeof setTimeout> | undefined;

  function pullTopics(topics: PushTopic[] = []): void {
    void pulls.runWatchedPulls(
      (pull) => matchesTopics(pull, topics) && !live.isCoveredByRoom(pull),
    );
  }

  async function pullMissedChanges(): Promise<void> {
    await sender.flushQueues(["emergency"]);
    // In the background, only the location task uses the network.
    if (connectivity.getState().isForeground) {
      pullTopics();
    }
  }

  function handleSocketConnection(): void {
    clearTimeout(fallbackPullTimer);
    sender.sendWithoutBackoff();
    void pullMissedChanges();
  }

  /** The pulls wait for the socket: no push announces a change made before it connects, so they would run twice. */
  function resumeSync(): void {
    sender.sendWithoutBackoff();
    clearTimeout(fallbackPullTimer);
    fallbackPullTimer = setTimeout(
      pullMissedChanges,
      SOCKET_CONNECTION_TIMEOUT_MS,
    );
  }

  function handleConnectivityChange(
    state: Connectivity,
    previousState: Connectivity,
  ): void {
    const hasReconnected = state.isConnected && !previousState.isConnected;
    const hasResumed = state.isForeground && !previousState.isForeground;
    if (hasReconnected || hasResumed) {
      resumeSync();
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
  socket.on("connect", handleSocketConnection);
  socket.on("push", ({ topics }) => pullTopics(topics));
  const stopFunctions = [
    sender.stopSending,
    pulls.stopPulls,
    () => clearTimeout(fallbackPullTimer),
    connectivity.subscribe(handleConnectivityChange),
    ...features.flatMap((feature) => feature.startService?.(session) ?? []),
    maintainSocketConnection(session),
  ];
  if (connectivity.getState().isConnected) {
    resumeSync();
  }
  pruneUnreferencedUsers(session.database);
  prunePhotoCache(session).catch(session.adapters.crashReporter.reportError);

  return () => stopFunctions.forEach((stopFunction) => stopFunction());
}

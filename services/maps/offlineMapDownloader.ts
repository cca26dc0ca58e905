import { MINUTE_MS } from "@/lib/time";
import { reportFailure } from "@/services/api/errors";
import { createLiveQuery } from "@/services/database/liveQuery";
import {
  completeOfflineMap,
  deleteOfflineMapRow,
  getOfflineMapJobs,
  updateOfflineMap,
} from "@/services/database/queries/offlineMaps";
import type { OfflineMap } from "@/services/database/schema/maps";
import type { Session } from "@/services/session";
import { getRetryDelayMs } from "@/services/sync/retryPolicy";

import { deleteRegion, downloadRegion } from "./tileRegions";
import { type DownloadProgress, TileDownloadError } from "./tileSource";

const MAX_ATTEMPT_COUNT = 3;
// A longer Retry-After would block the other queued maps.
const MAX_RETRY_AFTER_MS = 5 * MINUTE_MS;
const PROGRESS_INTERVAL_MS = 250;

/** Resolves after `durationMs`, or as soon as `signal` aborts. */
function waitForDelay(durationMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, durationMs);
    signal.addEventListener("abort", () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Marks `offlineMap` complete or failed, unless `signal` aborts first. */
async function downloadWithRetries(
  session: Session,
  offlineMap: OfflineMap,
  signal: AbortSignal,
): Promise<void> {
  const { database, adapters } = session;
  let { completedFraction } = offlineMap;
  let failedAttemptCount = 0;
  let storedAtMs = 0;

  function storeProgress(progress: DownloadProgress): void {
    // A resumed download first counts the tiles that it already has.
    if (signal.aborted || progress.completedFraction <= completedFraction) {
      return;
    }
    completedFraction = progress.completedFraction;
    failedAttemptCount = 0;
    if (Math.abs(Date.now() - storedAtMs) >= PROGRESS_INTERVAL_MS) {
      storedAtMs = Date.now();
      updateOfflineMap(database, offlineMap.id, progress);
    }
  }

  while (!signal.aborted) {
    try {
      const byteCount = await downloadRegion(session, offlineMap, {
        signal,
        onProgress: storeProgress,
      });
      if (!signal.aborted) {
        completeOfflineMap(database, offlineMap, byteCount);
      }
      return;
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      const { code: errorCode, retryAfterMs = 0 } =
        error instanceof TileDownloadError
          ? error
          : reportFailure(adapters.crashReporter, error);
      failedAttemptCount += 1;
      if (
        errorCode !== "tiles_unreachable" ||
        retryAfterMs > MAX_RETRY_AFTER_MS ||
        failedAttemptCount === MAX_ATTEMPT_COUNT
      ) {
        updateOfflineMap(database, offlineMap.id, {
          status: "failed",
          errorCode,
        });
        return;
      }
      await waitForDelay(
        Math.max(getRetryDelayMs(failedAttemptCount), retryAfterMs),
        signal,
      );
    }
  }
}

/**
 * Makes the stored tiles follow the offline_maps table, one job at a time: it downloads the queued maps, and deletes
 * those that are discarded or whose territory has left the phone. Returns the function that stops it.
 */
export function startOfflineMapDownloader(session: Session): () => void {
  const { database, connectivity, adapters } = session;
  const jobs = createLiveQuery(database, () => getOfflineMapJobs(database));
  let activeDownload: { id: string; controller: AbortController } | null = null;
  let isRunning = false;
  let isStopped = false;

  function getDownloadableMaps(): OfflineMap[] {
    return !isStopped && connectivity.getState().isConnected
      ? jobs.getSnapshot().queuedMaps
      : [];
  }

  async function runJobs(): Promise<void> {
    isRunning = true;
    try {
      while (!isStopped) {
        const [obsoleteMap] = jobs.getSnapshot().obsoleteMaps;
        const [queuedMap] = getDownloadableMaps();
        if (obsoleteMap) {
          await deleteRegion(session, obsoleteMap.id).catch(
            adapters.crashReporter.reportError,
          );
          deleteOfflineMapRow(database, obsoleteMap.id);
        } else if (queuedMap) {
          activeDownload = {
            id: queuedMap.id,
            controller: new AbortController(),
          };
          await downloadWithRetries(
            session,
            queuedMap,
            activeDownload.controller.signal,
          );
          activeDownload = null;
        } else {
          return;
        }
      }
    } finally {
      isRunning = false;
    }
  }

  function handleChange(): void {
    if (!isRunning) {
      runJobs().catch(adapters.crashReporter.reportError);
    } else if (
      !getDownloadableMaps().some(({ id }) => id === activeDownload?.id)
    ) {
      activeDownload?.controller.abort();
    }
  }

  const stopFunctions = [
    jobs.subscribe(handleChange),
    connectivity.subscribe(handleChange),
  ];
  handleChange();
  return () => {
    isStopped = true;
    stopFunctions.forEach((stopFunction) => stopFunction());
    activeDownload?.controller.abort();
  };
}

import { i18next } from "@/locales";
import { isLocationPermitted } from "@/services/device/interfaces/positionProvider";
import type { Session } from "@/services/session";

export interface LocationTracker {
  /** Starts or stops the location task, one call at a time. A start that is not possible yet needs another call. */
  setTracking(shouldTrack: boolean): Promise<void>;
}

export function createLocationTracker(
  getSession: () => Session,
): LocationTracker {
  // Unknown at launch: the registration outlives the process, but Android's foreground service does not.
  let state: "unknown" | "started" | "stopped" = "unknown";
  let lastChange = Promise.resolve();

  async function startTracking(): Promise<void> {
    const { adapters, connectivity } = getSession();
    if (
      state === "started" ||
      !connectivity.getState().isForeground ||
      !isLocationPermitted(await adapters.positionProvider.getPermission())
    ) {
      return;
    }
    try {
      await adapters.locationTask.startUpdates({
        title: i18next.t("live.title"),
        body: i18next.t("live.trackingNotification"),
      });
      state = "started";
    } catch {
      // Location is turned off. The live screen says so, since no fix arrives.
    }
  }

  async function stopTracking(): Promise<void> {
    if (state !== "stopped") {
      await getSession().adapters.locationTask.stopUpdates();
      state = "stopped";
    }
  }

  return {
    setTracking(shouldTrack) {
      lastChange = lastChange
        .then(shouldTrack ? startTracking : stopTracking)
        .catch(getSession().adapters.crashReporter.reportError);
      return lastChange;
    },
  };
}

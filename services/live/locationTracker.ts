import { i18next } from "@/locales";
import { isLocationPermitted } from "@/services/device/interfaces/positionProvider";
import type { Session } from "@/services/session";

const NOTIFICATION_KEYS = {
  sharing: "live.trackingNotification",
  sendingAlert: "alerts.trackingNotification",
} as const;

export type TrackingPurpose = keyof typeof NOTIFICATION_KEYS;

export interface LocationTracker {
  /** Starts the location task, or stops it for null, one call at a time. A start that is not possible yet needs another call. */
  setTracking(purpose: TrackingPurpose | null): Promise<void>;
}

export function createLocationTracker(
  getSession: () => Session,
): LocationTracker {
  // Unknown at launch: the registration outlives the process, but Android's foreground service does not.
  let state: TrackingPurpose | "unknown" | "stopped" = "unknown";
  let lastChange = Promise.resolve();

  async function startTracking(purpose: TrackingPurpose): Promise<void> {
    const { adapters, connectivity } = getSession();
    if (
      state === purpose ||
      !connectivity.getState().isForeground ||
      !isLocationPermitted(await adapters.positionProvider.getPermission())
    ) {
      return;
    }
    try {
      await adapters.locationTask.startUpdates({
        title: i18next.t("live.title"),
        body: i18next.t(NOTIFICATION_KEYS[purpose]),
      });
      state = purpose;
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
    setTracking(purpose) {
      lastChange = lastChange
        .then(() => (purpose ? startTracking(purpose) : stopTracking()))
        .catch(getSession().adapters.crashReporter.reportError);
      return lastChange;
    },
  };
}

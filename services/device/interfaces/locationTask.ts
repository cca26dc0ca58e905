import type { DevicePosition } from "./positionProvider";

export type LocationTaskHandler = (
  positions: DevicePosition[],
) => Promise<void>;

/** Location updates that continue with the screen off, and whose registration survives a restart. */
export interface LocationTask {
  /** Must be called while the entry module loads: the system unregisters a task that it finds undefined. */
  defineTask(handler: LocationTaskHandler): void;
  requestBackgroundPermission(): Promise<void>;
  /** Rejects in the background or while location is turned off. Android shows `notification` until the stop. */
  startUpdates(notification: { title: string; body: string }): Promise<void>;
  /** Does nothing if the updates are stopped. */
  stopUpdates(): Promise<void>;
}

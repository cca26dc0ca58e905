import type { LocationTaskHandler } from "@/services/device/interfaces/locationTask";
import type { DevicePosition } from "@/services/device/interfaces/positionProvider";

export function createFakeLocationTask() {
  let taskHandler: LocationTaskHandler;

  const task = {
    isStarted: false,
    isBackgroundPermissionRequested: false,
    defineTask(handler: LocationTaskHandler) {
      taskHandler = handler;
    },
    async requestBackgroundPermission() {
      task.isBackgroundPermissionRequested = true;
    },
    async startUpdates() {
      task.isStarted = true;
    },
    async stopUpdates() {
      task.isStarted = false;
    },
    /** Runs the task as the system does, if it is started. */
    async deliverPosition(position: Partial<DevicePosition> = {}) {
      if (task.isStarted) {
        await taskHandler([
          {
            lat: 46.7,
            lon: 5.6,
            accuracyM: 8,
            timestampMs: Date.now(),
            ...position,
          },
        ]);
      }
    },
  };
  return task;
}

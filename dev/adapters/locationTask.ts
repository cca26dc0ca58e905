import { watchSimulatedPosition } from "@/dev/simulatedGps";
import type {
  LocationTask,
  LocationTaskHandler,
} from "@/services/device/interfaces/locationTask";

export function createLocationTask(): LocationTask {
  let taskHandler: LocationTaskHandler | null = null;
  let stopWatching: (() => void) | null = null;

  return {
    defineTask(handler) {
      taskHandler = handler;
    },
    requestBackgroundPermission: () => Promise.resolve(),
    async startUpdates() {
      stopWatching ??= watchSimulatedPosition(
        (position) => void taskHandler?.([position]),
      );
    },
    async stopUpdates() {
      stopWatching?.();
      stopWatching = null;
    },
  };
}

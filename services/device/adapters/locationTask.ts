import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";

import { MOVING_FIX_INTERVAL_MS } from "@/lib/livePositions";
import type { LocationTask } from "@/services/device/interfaces/locationTask";
import { colors } from "@/theme";

import { toDevicePosition } from "./positionProvider";

const TASK_NAME = "layon-live-position";
const ANDROID_OPTIONS: Location.LocationTaskOptions = {
  timeInterval: MOVING_FIX_INTERVAL_MS,
  // Android's High preset uses 50 m, which suppresses stationary fixes.
  distanceInterval: 0,
};
const IOS_OPTIONS: Location.LocationTaskOptions = {
  // The native default is true, contrary to the documentation.
  pausesUpdatesAutomatically: false,
  // iOS may suspend an app that tracks without the indicator.
  showsBackgroundLocationIndicator: true,
  deferredUpdatesInterval: MOVING_FIX_INTERVAL_MS,
};

export function createLocationTask(): LocationTask {
  return {
    defineTask(handler) {
      TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
        TASK_NAME,
        ({ data }) =>
          // An event that reports an error has no locations.
          handler((data?.locations ?? []).map(toDevicePosition)),
      );
    },
    async requestBackgroundPermission() {
      // Android's foreground service needs only the foreground permission.
      if (Platform.OS === "ios") {
        await Location.requestBackgroundPermissionsAsync();
      }
    },
    startUpdates: ({ title, body }) =>
      Location.startLocationUpdatesAsync(TASK_NAME, {
        accuracy: Location.Accuracy.High,
        foregroundService: {
          notificationTitle: title,
          notificationBody: body,
          notificationColor: colors.primary,
        },
        ...(Platform.OS === "ios" ? IOS_OPTIONS : ANDROID_OPTIONS),
      }),
    async stopUpdates() {
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    },
  };
}

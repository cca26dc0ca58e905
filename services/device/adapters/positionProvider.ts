import * as Location from "expo-location";

import type {
  DevicePosition,
  LocationPermission,
  PositionProvider,
} from "@/services/device/interfaces/positionProvider";

const UPDATE_INTERVAL_MS = 2000;
const UNKNOWN_ACCURACY_M = 1000;

function toLocationPermission({
  granted,
  status,
  canAskAgain,
  android,
  ios,
}: Location.LocationPermissionResponse): LocationPermission {
  if (granted) {
    return android?.accuracy === "coarse" || ios?.accuracy === "reduced"
      ? "approximate"
      : "granted";
  }
  if (status === Location.PermissionStatus.UNDETERMINED) {
    return "undetermined";
  }
  return canAskAgain ? "denied" : "blocked";
}

export function toDevicePosition({
  coords,
  timestamp,
}: Location.LocationObject): DevicePosition {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy ?? UNKNOWN_ACCURACY_M,
    timestampMs: Math.round(timestamp),
  };
}

export function createPositionProvider(): PositionProvider {
  return {
    getPermission: async () =>
      toLocationPermission(await Location.getForegroundPermissionsAsync()),
    requestPermission: async () =>
      toLocationPermission(await Location.requestForegroundPermissionsAsync()),
    watchPosition(listener) {
      const pendingSubscription = Location.watchPositionAsync(
        {
          accuracy: Location.Accuracy.High,
          timeInterval: UPDATE_INTERVAL_MS,
          // Android's High preset uses 50 m, which suppresses stationary fixes.
          distanceInterval: 0,
          // That Android dialog backgrounds the app, so the watch would restart and show it again.
          mayShowUserSettingsDialog: false,
        },
        (location) => listener(toDevicePosition(location)),
        // It rejects if location is turned off or the permission was revoked.
      ).catch(() => null);
      return () =>
        void pendingSubscription.then((subscription) => subscription?.remove());
    },
  };
}

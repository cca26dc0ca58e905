import type { Coordinate } from "@/lib/geometry/types";

/** approximate: granted without precise location. blocked: denied, and the system will not ask again. */
export type LocationPermission =
  "granted" | "approximate" | "undetermined" | "denied" | "blocked";

export interface DevicePosition extends Coordinate {
  accuracyM: number;
  /** On the device clock. */
  timestampMs: number;
}

/** Location while the app is in the foreground. */
export interface PositionProvider {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system's prompt if it may still be shown. */
  requestPermission(): Promise<LocationPermission>;
  /** Returns the function that stops watching. `listener` is not called while location is turned off. */
  watchPosition(listener: (position: DevicePosition) => void): () => void;
}

export function isLocationPermitted(
  permission: LocationPermission | null,
): boolean {
  return permission === "granted" || permission === "approximate";
}

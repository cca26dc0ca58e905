import type { Coordinate } from "@/lib/geometry/types";
import { MINUTE_MS } from "@/lib/time";
import {
  type DevicePosition,
  isLocationPermitted,
  type LocationPermission,
} from "@/services/device/interfaces/positionProvider";

import { readPreviewSetting } from "./previewSettings";

const TICK_INTERVAL_MS = 2000;
// A loop of about 100 m radius inside server/dev/artwork/demo-territory.geojson, at walking pace.
const WALK_CENTER = { lat: 46.7119, lon: 5.6702 };
const WALK_RADIUS_DEGREES = { lat: 0.0009, lon: 0.0013 };
const LAP_DURATION_MS = 10 * MINUTE_MS;
const PRECISE_ACCURACY_M = 8;
const APPROXIMATE_ACCURACY_M = 2000;

export function readSimulatedPermission(): LocationPermission {
  return (
    readPreviewSetting<LocationPermission>("locationPermission") ?? "granted"
  );
}

function getWalkCoordinate(timestampMs: number): Coordinate {
  const angleRadians = (2 * Math.PI * timestampMs) / LAP_DURATION_MS;
  return {
    lat: WALK_CENTER.lat + WALK_RADIUS_DEGREES.lat * Math.sin(angleRadians),
    lon: WALK_CENTER.lon + WALK_RADIUS_DEGREES.lon * Math.cos(angleRadians),
  };
}

/**
 * Reports a position now and on each tick, while the preview settings `locationPermission` and `hasGpsSignal` allow it.
 * The preview setting `position` ({lat, lon, accuracyM}) overrides the walk. Returns the function that stops it.
 */
export function watchSimulatedPosition(
  listener: (position: DevicePosition) => void,
): () => void {
  function reportPosition(): void {
    const permission = readSimulatedPermission();
    const hasSignal = readPreviewSetting<boolean>("hasGpsSignal") ?? true;
    if (hasSignal && isLocationPermitted(permission)) {
      const timestampMs = Date.now();
      listener({
        ...getWalkCoordinate(timestampMs),
        accuracyM:
          permission === "approximate"
            ? APPROXIMATE_ACCURACY_M
            : PRECISE_ACCURACY_M,
        ...readPreviewSetting<Partial<DevicePosition>>("position"),
        timestampMs,
      });
    }
  }

  reportPosition();
  const timer = setInterval(reportPosition, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

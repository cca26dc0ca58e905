import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { useServices } from "@/hooks/useServices";
import type { DevicePosition } from "@/services/device/interfaces/positionProvider";

import {
  type LocationAccess,
  useLocationPermission,
} from "./useLocationPermission";

export interface OwnPosition extends LocationAccess {
  /** The last fix; `timestampMs` gives its age. Null without permission and until the first fix. */
  position: DevicePosition | null;
}

/** Watches the position while `isEnabled` and the screen is in front. It never asks for the permission by itself. */
export function useOwnPosition(isEnabled = true): OwnPosition {
  const { adapters, connectivity } = useServices();
  const access = useLocationPermission();
  const isFocused = useIsFocused();
  const isForeground = useStore(connectivity, (state) => state.isForeground);
  const [position, setPosition] = useState<DevicePosition | null>(null);
  const isWatching =
    isEnabled && access.isPermitted && isFocused && isForeground;

  useEffect(
    () =>
      isWatching
        ? adapters.positionProvider.watchPosition(setPosition)
        : undefined,
    [adapters, isWatching],
  );

  return { ...access, position: access.isPermitted ? position : null };
}

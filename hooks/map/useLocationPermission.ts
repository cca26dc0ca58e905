import { useEffect } from "react";
import { create, useStore } from "zustand";

import { useServices } from "@/hooks/useServices";
import {
  isLocationPermitted,
  type LocationPermission,
} from "@/services/device/interfaces/positionProvider";

export interface LocationAccess {
  /** Null until the system has answered. */
  permission: LocationPermission | null;
  isPermitted: boolean;
  /** Shows the system's prompt, and updates every user of this hook. */
  requestPermission: () => Promise<LocationPermission>;
}

const usePermissionStore = create<{ permission: LocationPermission | null }>(
  () => ({ permission: null }),
);

/** The foreground location permission. It is read again when the user returns from the system's settings. */
export function useLocationPermission(): LocationAccess {
  const { adapters, connectivity } = useServices();
  const { positionProvider, crashReporter } = adapters;
  const isForeground = useStore(connectivity, (state) => state.isForeground);
  const permission = usePermissionStore((state) => state.permission);

  useEffect(() => {
    if (isForeground) {
      positionProvider
        .getPermission()
        .then(storePermission, crashReporter.reportError);
    }
  }, [positionProvider, crashReporter, isForeground]);

  return {
    permission,
    isPermitted: isLocationPermitted(permission),
    requestPermission: () =>
      positionProvider.requestPermission().then(storePermission),
  };
}

function storePermission(permission: LocationPermission): LocationPermission {
  usePermissionStore.setState({ permission });
  return permission;
}

import { useEffect } from "react";
import { create, useStore } from "zustand";

import { useServices } from "@/hooks/useServices";
import type { NotificationPermission } from "@/services/device/interfaces/alertNotifier";

interface NotificationAccess {
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  /** Never rejects. */
  requestPermission: () => Promise<void>;
}

const usePermissionStore = create<NotificationPermission | null>(() => null);

/** It is read again when the user returns from the system's settings. */
export function useNotificationPermission(): NotificationAccess {
  const { adapters, connectivity } = useServices();
  const { alertNotifier, crashReporter } = adapters;
  const isForeground = useStore(connectivity, (state) => state.isForeground);

  useEffect(() => {
    if (isForeground) {
      alertNotifier
        .getPermission()
        .then(usePermissionStore.setState, crashReporter.reportError);
    }
  }, [alertNotifier, crashReporter, isForeground]);

  return {
    permission: usePermissionStore(),
    requestPermission: () =>
      alertNotifier
        .requestPermission()
        .then(usePermissionStore.setState, crashReporter.reportError),
  };
}

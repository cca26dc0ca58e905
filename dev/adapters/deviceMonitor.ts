import type { DeviceMonitor } from "@/services/device/interfaces/deviceMonitor";

export function createDeviceMonitor(): DeviceMonitor {
  return {
    watchConnection(listener) {
      listener(navigator.onLine);
      window.addEventListener("online", () => listener(true));
      window.addEventListener("offline", () => listener(false));
    },
    watchForeground(listener) {
      listener(!document.hidden);
      document.addEventListener("visibilitychange", () =>
        listener(!document.hidden),
      );
    },
  };
}

import type {
  DevicePosition,
  LocationPermission,
} from "@/services/device/interfaces/positionProvider";

export function createFakePositionProvider() {
  const listeners = new Set<(position: DevicePosition) => void>();
  let lastPosition: DevicePosition | null = null;

  const provider = {
    listeners,
    permission: "granted" as LocationPermission,
    getPermission: async () => provider.permission,
    async requestPermission() {
      if (provider.permission === "undetermined") {
        provider.permission = "granted";
      }
      return provider.permission;
    },
    watchPosition(listener: (position: DevicePosition) => void) {
      listeners.add(listener);
      if (lastPosition) {
        listener(lastPosition);
      }
      return () => void listeners.delete(listener);
    },
    setPosition(
      position: Partial<DevicePosition> & { lat: number; lon: number },
    ) {
      lastPosition = { accuracyM: 8, timestampMs: Date.now(), ...position };
      for (const listener of listeners) {
        listener(lastPosition);
      }
    },
  };
  return provider;
}

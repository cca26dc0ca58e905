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
    /** The user's answer to the prompt. Null grants an undetermined permission and keeps any other. */
    requestResult: null as LocationPermission | null,
    getPermission: async () => provider.permission,
    async requestPermission() {
      const defaultResult =
        provider.permission === "undetermined"
          ? "granted"
          : provider.permission;
      provider.permission = provider.requestResult ?? defaultResult;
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

import { createStore, type StoreApi } from "zustand/vanilla";

import type { DeviceMonitor } from "@/services/device/interfaces/deviceMonitor";

export interface Connectivity {
  /** Whether the system reports a network. Null until its first report. */
  isConnected: boolean | null;
  /** Whether the last request got a response. A weak signal can be connected yet carry no data. */
  isServerReachable: boolean;
  isForeground: boolean;
  /** On the device clock. Null while online. */
  offlineSinceMs: number | null;
}

export type ConnectivityStore = StoreApi<Connectivity>;

export function updateConnectivity(
  store: ConnectivityStore,
  changes: Partial<Connectivity>,
): void {
  const state = { ...store.getState(), ...changes };
  const isOffline = state.isConnected === false || !state.isServerReachable;
  store.setState({
    ...state,
    offlineSinceMs: isOffline ? (state.offlineSinceMs ?? Date.now()) : null,
  });
}

export function createConnectivityStore(
  deviceMonitor: DeviceMonitor,
): ConnectivityStore {
  const store = createStore<Connectivity>(() => ({
    isConnected: null,
    isServerReachable: true,
    isForeground: false,
    offlineSinceMs: null,
  }));
  deviceMonitor.watchConnection((isConnected) =>
    updateConnectivity(store, { isConnected }),
  );
  deviceMonitor.watchForeground((isForeground) =>
    updateConnectivity(store, { isForeground }),
  );
  return store;
}

/** Keeps only the newest listeners, so that the services of a stopped app receive no event. */
export function createFakeDeviceMonitor() {
  const state = { isConnected: true, isForeground: true };
  let connectionListener;
  let foregroundListener;

  return {
    watchConnection(listener) {
      connectionListener = listener;
      listener(state.isConnected);
    },
    watchForeground(listener) {
      foregroundListener = listener;
      listener(state.isForeground);
    },
    setConnected(isConnected: boolean) {
      state.isConnected = isConnected;
      connectionListener?.(isConnected);
    },
    setForeground(isForeground: boolean) {
      state.isForeground = isForeground;
      foregroundListener?.(isForeground);
    },
  };
}

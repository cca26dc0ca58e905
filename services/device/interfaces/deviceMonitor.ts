/** Each method reports the current value, then every change. */
export interface DeviceMonitor {
  watchConnection(listener: (isConnected: boolean) => void): void;
  watchForeground(listener: (isForeground: boolean) => void): void;
}

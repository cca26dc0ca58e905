import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

import type { AppConfiguration } from "@/services/device/configuration";
import type { DeviceMonitor } from "@/services/device/interfaces/deviceMonitor";

export function createDeviceMonitor({
  apiUrl,
}: AppConfiguration): DeviceMonitor {
  // By default NetInfo polls a Google address on iOS. configure removes existing listeners, so it comes first.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/reachability` });

  return {
    watchConnection(listener) {
      NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      );
    },
    watchForeground(listener) {
      // "inactive" covers a system dialog or the app switcher, during which the app keeps running.
      listener(AppState.currentState !== "background");
      AppState.addEventListener("change", (state) =>
        listener(state !== "background"),
      );
    },
  };
}

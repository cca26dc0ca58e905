import NetInfo from "@react-native-community/netinfo";

import { createDeviceMonitor } from "@/services/device/adapters/deviceMonitor";

const CONFIGURATION = { apiUrl: "https://api.example.org" };

test("makes NetInfo probe the Layon API", () => {
  createDeviceMonitor(CONFIGURATION);

  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: "https://api.example.org/reachability",
  });
});

test("treats an unknown connection state as connected", () => {
  const listener = jest.fn();
  createDeviceMonitor(CONFIGURATION).watchConnection(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: null });

  expect(listener).toHaveBeenLastCalledWith(true);
});

import * as ExpoSecureStore from "expo-secure-store";

import { createSecureStore } from "@/services/device/adapters/secureStore";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlock",
  setItemAsync: jest.fn(),
}));

test("stores a value that a locked iPhone can read", async () => {
  await createSecureStore().setItem("key", "value");

  expect(ExpoSecureStore.setItemAsync).toHaveBeenCalledWith("key", "value", {
    keychainAccessible: "afterFirstUnlock",
  });
});

import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";

import type { SecureStore } from "@/services/device/interfaces/secureStore";

// With the default, WHEN_UNLOCKED, the location task could not read the tokens on a locked iPhone.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createSecureStore(): SecureStore {
  return {
    getItem: (key) => getItemAsync(key, OPTIONS),
    setItem: (key, value) => setItemAsync(key, value, OPTIONS),
    deleteItem: (key) => deleteItemAsync(key, OPTIONS),
  };
}

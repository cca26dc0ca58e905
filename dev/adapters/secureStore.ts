import type { SecureStore } from "@/services/device/interfaces/secureStore";

export function createSecureStore(): SecureStore {
  return {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    deleteItem: async (key) => localStorage.removeItem(key),
  };
}

import { useStore } from "zustand";

import { useServices } from "./useServices";

export function useIsOffline(): boolean {
  return useStore(
    useServices().connectivity,
    (state) => state.offlineSinceMs !== null,
  );
}

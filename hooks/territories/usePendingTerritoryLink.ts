import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { useSettingsStore } from "@/stores/settingsStore";
import { hideToast } from "@/stores/toastStore";

/** Opens the link that /territory-link/[linkId] stored, once the caller, which requires sign-in, has the focus. */
export function usePendingTerritoryLink(): void {
  useFocusEffect(
    useCallback(() => {
      const linkId = useSettingsStore.getState().pendingTerritoryLinkId;
      if (linkId) {
        useSettingsStore.setState({ pendingTerritoryLinkId: null });
        // The toast that asked the user to sign in may still be visible.
        hideToast();
        router.push({ pathname: "/territories/join", params: { linkId } });
      }
    }, []),
  );
}

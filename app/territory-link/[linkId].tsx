import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { type ReactNode, useCallback } from "react";
import { useStore } from "zustand";

import { useIsProfileComplete } from "@/hooks/useIsProfileComplete";
import { useServices } from "@/hooks/useServices";
import { i18next } from "@/locales";
import { useSettingsStore } from "@/stores/settingsStore";
import { showToast } from "@/stores/toastStore";

/** A shared link's public route. The router would drop a protected one before sign-in. */
export default function TerritoryLinkScreen(): ReactNode {
  const { linkId } = useLocalSearchParams<{ linkId: string }>();
  const { session } = useStore(useServices().authentication.store);
  const isProfileComplete = useIsProfileComplete(session);

  useFocusEffect(
    useCallback(() => {
      useSettingsStore.setState({ pendingTerritoryLinkId: linkId });
      if (session) {
        router.dismissTo(isProfileComplete ? "/" : "/profile-setup");
      } else {
        showToast(i18next.t("territories.landing.signIn"));
        router.dismissTo("/sign-in");
      }
    }, [linkId, session, isProfileComplete]),
  );
  return null;
}

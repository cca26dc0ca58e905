import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { BaseLayer } from "@/lib/maps/baseLayers";
import type { Locale } from "@/lib/time";
import { i18next } from "@/locales";

interface Settings {
  locale: Locale;
  baseLayer: BaseLayer;
  /** A territory link that waits for sign-in. Stored, because the system may stop the app behind Google's page. */
  pendingTerritoryLinkId: string | null;
}

function getDefaultSettings(): Settings {
  return {
    locale: getLocales()[0].languageCode === "en" ? "en" : "fr",
    baseLayer: "satellite",
    pendingTerritoryLinkId: null,
  };
}

export const useSettingsStore = create<Settings>()(
  persist(getDefaultSettings, {
    name: "layon.settings",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Applies the stored language in a process that the system has started without any screen. */
export async function restoreLanguage(): Promise<void> {
  if (!useSettingsStore.persist.hasHydrated()) {
    await useSettingsStore.persist.rehydrate();
    await i18next.changeLanguage(useSettingsStore.getState().locale);
  }
}

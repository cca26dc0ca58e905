import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { BaseLayer } from "@/lib/maps/baseLayers";
import type { Locale } from "@/lib/time";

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

import { useFonts } from "expo-font";
import { useEffect, useLayoutEffect, useState } from "react";

import { i18next } from "@/locales";
import { useDraftStore } from "@/stores/draftStore";
import { useSettingsStore } from "@/stores/settingsStore";
import { fontAssets } from "@/theme/fontAssets";

import { useLocale } from "./useLocale";
import { useServices } from "./useServices";

/** Loads the fonts, settings, drafts and stored sign-in, all from the device. Returns whether it has finished. */
export function useAppStartup(): boolean {
  const { authentication } = useServices();
  const locale = useLocale();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isStateRestored, setIsStateRestored] = useState(false);

  useEffect(() => {
    void Promise.all([
      useSettingsStore.persist.rehydrate(),
      useDraftStore.persist.rehydrate(),
      authentication.restoreSession(),
    ]).then(() => setIsStateRestored(true));
  }, [authentication]);

  useLayoutEffect(() => {
    void i18next.changeLanguage(locale);
  }, [locale]);

  return isStateRestored && (areFontsLoaded || fontError !== null);
}

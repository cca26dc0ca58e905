import type { Locale } from "@/lib/time";
import { useSettingsStore } from "@/stores/settingsStore";

export function useLocale(): Locale {
  return useSettingsStore((settings) => settings.locale);
}

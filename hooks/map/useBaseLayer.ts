import type { BaseLayer } from "@/lib/maps/baseLayers";
import { useSettingsStore } from "@/stores/settingsStore";
import type { MapTone } from "@/theme/mapColors";

/** The base layer that the user last chose. Every map draws it. */
export function useBaseLayer(): BaseLayer {
  return useSettingsStore((settings) => settings.baseLayer);
}

export function useMapTone(): MapTone {
  return useBaseLayer() === "satellite" ? "dark" : "light";
}

/** For a Screen whose map extends under the status bar. */
export function useMapStatusBarStyle(): "dark" | "light" {
  return useMapTone() === "dark" ? "light" : "dark";
}

import type { BaseLayer } from "@/lib/maps/baseLayers";
import { useFallbackLayerStore } from "@/stores/fallbackLayerStore";
import { useSettingsStore } from "@/stores/settingsStore";
import type { MapTone } from "@/theme/mapColors";

/** The base layer that the user last chose. Every map draws it, unless it needs a fallback offline. */
export function useBaseLayer(): BaseLayer {
  return useSettingsStore((settings) => settings.baseLayer);
}

export function useFallbackLayer(): BaseLayer | null {
  return useFallbackLayerStore((state) => state.fallbackLayer);
}

export function useMapTone(): MapTone {
  const baseLayer = useBaseLayer();
  const drawnLayer = useFallbackLayer() ?? baseLayer;
  return drawnLayer === "satellite" ? "dark" : "light";
}

/** For a Screen whose map extends under the status bar. */
export function useMapStatusBarStyle(): "dark" | "light" {
  return useMapTone() === "dark" ? "light" : "dark";
}

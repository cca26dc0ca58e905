import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";

import { useIsOffline } from "@/hooks/useIsOffline";
import type { MapViewport } from "@/lib/maps/camera";
import { MAPBOX_STYLES } from "@/services/maps/mapboxTileSource";
import { getMapTiles, type MapTiles } from "@/services/maps/mapTiles";
import { useFallbackLayerStore } from "@/stores/fallbackLayerStore";

import { useBaseLayer } from "./useBaseLayer";
import { useSessionQuery } from "./useSessionQuery";

/** What a map that shows `viewport` draws for the current base layer. */
export function useMapTiles(
  viewport: MapViewport,
): MapTiles & { handleStyleLoad(): void } {
  const layer = useBaseLayer();
  const isOffline = useIsOffline();
  const tiles = useSessionQuery(getMapTiles, { layer, viewport, isOffline });
  const { fallbackLayer } = tiles;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) {
      useFallbackLayerStore.setState({ fallbackLayer });
    }
  }, [isFocused, fallbackLayer]);

  // A style that has loaded keeps drawing, with its cached tiles, when the network drops.
  const [loadedStyleUrl, setLoadedStyleUrl] = useState<string>();
  const layerStyle = MAPBOX_STYLES[fallbackLayer ?? layer];
  const mapboxStyle =
    layerStyle.url === loadedStyleUrl ? layerStyle : tiles.mapboxStyle;

  return {
    ...tiles,
    mapboxStyle,
    handleStyleLoad: () => setLoadedStyleUrl(mapboxStyle?.url),
  };
}

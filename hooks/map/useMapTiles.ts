import { useState } from "react";

import { useIsOffline } from "@/hooks/useIsOffline";
import type { MapViewport } from "@/lib/maps/camera";
import { MAPBOX_STYLES } from "@/services/maps/mapboxTileSource";
import { getMapTiles, type MapTiles } from "@/services/maps/mapTiles";

import { useBaseLayer } from "./useBaseLayer";
import { useSessionQuery } from "./useSessionQuery";

/** What a map that shows `viewport` draws for the current base layer. */
export function useMapTiles(
  viewport: MapViewport,
): MapTiles & { handleStyleLoad(): void } {
  const layer = useBaseLayer();
  const isOffline = useIsOffline();
  const tiles = useSessionQuery(getMapTiles, { layer, viewport, isOffline });

  // A style that has loaded keeps drawing, with its cached tiles, when the network drops.
  const [loadedStyleUrl, setLoadedStyleUrl] = useState<string>();
  const mapboxStyle =
    MAPBOX_STYLES[layer].url === loadedStyleUrl
      ? MAPBOX_STYLES[layer]
      : tiles.mapboxStyle;

  return {
    ...tiles,
    mapboxStyle,
    handleStyleLoad: () => setLoadedStyleUrl(mapboxStyle?.url),
  };
}

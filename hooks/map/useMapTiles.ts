import { useState } from "react";

import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useIsOffline } from "@/hooks/useIsOffline";
import type { Bounds } from "@/lib/geometry/types";
import { intersectBounds } from "@/lib/maps/boundsRelations";
import { getMapRasters } from "@/services/database/queries/mapRasters";
import type {
  MapboxStyle,
  RasterSource,
} from "@/services/device/interfaces/mapEngine";
import { MAPBOX_STYLES } from "@/services/maps/mapboxStyles";

import { useBaseLayer } from "./useBaseLayer";

interface MapTiles {
  mapboxStyle: MapboxStyle | null;
  rasters: RasterSource[];
  attributions: string[];
  handleStyleLoad(): void;
}

/** What a map that shows `visibleBounds` draws for the current base layer. */
export function useMapTiles(visibleBounds: Bounds): MapTiles {
  const baseLayer = useBaseLayer();
  const isOffline = useIsOffline();
  const rasters = useDatabaseQuery(getMapRasters, baseLayer);
  const [loadedStyleUrl, setLoadedStyleUrl] = useState<string>();
  const style = MAPBOX_STYLES[baseLayer];
  const mapboxStyle = !isOffline || loadedStyleUrl === style.url ? style : null;
  return {
    mapboxStyle,
    rasters: rasters.map((raster) => ({
      ...raster,
      slot: "middle",
      minTileZoom: raster.minZoom,
      maxTileZoom: raster.maxZoom,
    })),
    attributions: rasters
      .filter((raster) => intersectBounds(raster.bounds, visibleBounds))
      .map((raster) => raster.attribution),
    handleStyleLoad: () => setLoadedStyleUrl(mapboxStyle?.url),
  };
}

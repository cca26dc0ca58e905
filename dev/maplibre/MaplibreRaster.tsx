import { type ReactNode, useEffect, useEffectEvent } from "react";

import { MAX_MAP_ZOOM } from "@/lib/maps/camera";
import type { RasterSource } from "@/services/device/interfaces/mapEngine";

import { useMaplibre } from "./maplibreContext";

export function MaplibreRaster({
  raster,
}: {
  raster: RasterSource;
}): ReactNode {
  const { map } = useMaplibre();
  const { id, bounds } = raster;

  const addRaster = useEffectEvent(() => {
    map.addSource(id, {
      type: "raster",
      tiles: [raster.urlTemplate],
      tileSize: raster.tileSizePx,
      minzoom: raster.minTileZoom,
      maxzoom: raster.maxTileZoom,
      bounds: [bounds.west, bounds.south, bounds.east, bounds.north],
    });
    map.addLayer(
      {
        id,
        type: "raster",
        source: id,
        maxzoom: raster.maxMapZoom ?? MAX_MAP_ZOOM + 1,
        paint: { "raster-fade-duration": 0 },
      },
      raster.slot,
    );
  });

  useEffect(() => {
    addRaster();
    return () => void map.removeLayer(id).removeSource(id);
  }, [map, id]);

  // Mapbox requests its failed tiles again when the network returns; maplibre does not.
  useEffect(() => {
    // map.refreshTiles would draw a failed tile, which has no texture, and throw.
    function reloadRaster(): void {
      map.removeLayer(id).removeSource(id);
      addRaster();
    }
    window.addEventListener("online", reloadRaster);
    return () => window.removeEventListener("online", reloadRaster);
  }, [map, id]);

  return null;
}

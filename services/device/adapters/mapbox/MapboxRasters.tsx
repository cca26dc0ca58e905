import * as Mapbox from "@rnmapbox/maps";
import type { ReactNode } from "react";

import { MAX_MAP_ZOOM } from "@/lib/maps/camera";
import {
  RASTER_SLOTS,
  type RasterSlot,
  type RasterSource,
} from "@/services/device/interfaces/mapEngine";

const DEM_TILE_SIZE_PX = 514;
const DEM_MAX_ZOOM = 14;

interface Props {
  rasters: RasterSource[];
  hillshadeTileset: string | undefined;
}

/** Each slot is an invisible layer, below which its rasters are inserted. */
function getSlotLayerId(slot: RasterSlot): string {
  return `raster-slot-${slot}`;
}

export function MapboxRasters({ rasters, hillshadeTileset }: Props): ReactNode {
  return (
    <>
      {RASTER_SLOTS.map((slot) => (
        <Mapbox.BackgroundLayer
          key={slot}
          id={getSlotLayerId(slot)}
          style={{ backgroundOpacity: 0 }}
        />
      ))}
      {hillshadeTileset && (
        <Mapbox.RasterDemSource
          id="relief-elevation"
          url={hillshadeTileset}
          tileSize={DEM_TILE_SIZE_PX}
          maxZoomLevel={DEM_MAX_ZOOM}
        >
          <Mapbox.HillshadeLayer
            id="relief-hillshade"
            belowLayerID={getSlotLayerId("bottom")}
            style={{ hillshadeExaggeration: 0.7 }}
          />
        </Mapbox.RasterDemSource>
      )}
      {rasters.map(({ id, bounds, ...raster }) => (
        <Mapbox.RasterSource
          key={id}
          id={id}
          tileUrlTemplates={[raster.urlTemplate]}
          tileSize={raster.tileSizePx}
          minZoomLevel={raster.minTileZoom}
          maxZoomLevel={raster.maxTileZoom}
          sourceBounds={[bounds.west, bounds.south, bounds.east, bounds.north]}
        >
          <Mapbox.RasterLayer
            id={id}
            belowLayerID={getSlotLayerId(raster.slot)}
            maxZoomLevel={raster.maxMapZoom ?? MAX_MAP_ZOOM + 1}
            style={{ rasterFadeDuration: 0 }}
          />
        </Mapbox.RasterSource>
      ))}
    </>
  );
}

import type { BaseLayer } from "@/lib/maps/baseLayers";
import { intersectBounds } from "@/lib/maps/boundsRelations";
import { getMapRasters } from "@/services/database/queries/mapRasters";
import { getOfflineMaps } from "@/services/database/queries/offlineMaps";
import type {
  MapboxStyle,
  RasterSource,
} from "@/services/device/interfaces/mapEngine";
import type { Session } from "@/services/session";

import { createMapboxTileSource } from "./mapboxTileSource";
import { createRasterTileSource } from "./rasterTileSource";
import type { DrawingContext } from "./tileSource";

export interface MapTiles {
  mapboxStyle: MapboxStyle | null;
  rasters: RasterSource[];
  /** Of the rasters in view. The engine credits Mapbox itself. */
  attributions: string[];
  /** True for the cadastre layer where no raster provides it. */
  isCadastreMissing: boolean;
  /** While offline, a layer that is downloaded for this view if the current one is not. */
  offlineAlternative: BaseLayer | undefined;
}

function findOfflineAlternative({
  layer,
  viewport,
  storedRegions,
  isOffline,
}: DrawingContext): BaseLayer | undefined {
  const downloadedLayers = storedRegions
    .filter(
      (region) =>
        region.isComplete && intersectBounds(region.bounds, viewport.bounds),
    )
    .map((region) => region.layer);
  return isOffline && !downloadedLayers.includes(layer)
    ? downloadedLayers.at(0)
    : undefined;
}

export function getMapTiles(
  session: Session,
  view: Omit<DrawingContext, "storedRegions">,
): MapTiles {
  const { database, adapters } = session;
  const storedRegions = getOfflineMaps(database).map((offlineMap) => ({
    ...offlineMap,
    isComplete: offlineMap.status === "complete",
  }));
  const context = { ...view, storedRegions };
  const visibleRasters = getMapRasters(database, view.layer).filter((raster) =>
    intersectBounds(raster.bounds, view.viewport.bounds),
  );

  return {
    mapboxStyle: createMapboxTileSource(adapters.mapboxPacks).getDrawing(
      context,
    ),
    rasters: createRasterTileSource(session).getDrawing(context),
    attributions: [
      ...new Set(visibleRasters.map((raster) => raster.attribution)),
    ],
    isCadastreMissing: view.layer === "cadastre" && visibleRasters.length === 0,
    offlineAlternative: findOfflineAlternative(context),
  };
}

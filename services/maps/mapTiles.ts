import type { BaseLayer } from "@/lib/maps/baseLayers";
import { intersectBounds } from "@/lib/maps/boundsRelations";
import { getOfflineZoomRange } from "@/lib/maps/offlineRegions";
import { getMapRasters } from "@/services/database/queries/mapRasters";
import { getOfflineMaps } from "@/services/database/queries/offlineMaps";
import type {
  MapboxStyle,
  RasterSource,
} from "@/services/device/interfaces/mapEngine";
import type { Session } from "@/services/session";

import { createMapboxTileSource } from "./mapboxTileSource";
import { createRasterTileSource } from "./rasterTileSource";
import type { DrawingContext, StoredRegion } from "./tileSource";

export interface MapTiles {
  mapboxStyle: MapboxStyle | null;
  rasters: RasterSource[];
  /** Of the rasters in view. The engine credits Mapbox itself. */
  attributions: string[];
  /** True for the cadastre layer where no raster provides it. */
  isCadastreMissing: boolean;
  /** Drawn while offline, if it is downloaded for this view and the requested layer is not. */
  fallbackLayer: BaseLayer | null;
  /** True while offline and further out than the downloaded tiles. */
  isBelowStoredZoom: boolean;
}

function getVisibleDownloads({
  viewport,
  storedRegions,
}: DrawingContext): StoredRegion[] {
  return storedRegions.filter(
    (region) =>
      region.isComplete && intersectBounds(region.bounds, viewport.bounds),
  );
}

function findFallbackLayer(context: DrawingContext): BaseLayer | null {
  const downloadedLayers = getVisibleDownloads(context).map(
    ({ layer }) => layer,
  );
  return context.isOffline && !downloadedLayers.includes(context.layer)
    ? (downloadedLayers.at(0) ?? null)
    : null;
}

function isBelowStoredZoom(context: DrawingContext): boolean {
  const minZooms = getVisibleDownloads(context)
    .filter(({ layer }) => layer === context.layer)
    .map(({ bounds }) => getOfflineZoomRange(bounds).minZoom);
  return (
    context.isOffline &&
    minZooms.length > 0 &&
    context.viewport.zoom < Math.min(...minZooms)
  );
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
  const fallbackLayer = findFallbackLayer({ ...view, storedRegions });
  const layer = fallbackLayer ?? view.layer;
  const context = { ...view, layer, storedRegions };
  const visibleRasters = getMapRasters(database, layer).filter((raster) =>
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
    isCadastreMissing: layer === "cadastre" && visibleRasters.length === 0,
    fallbackLayer,
    isBelowStoredZoom: isBelowStoredZoom(context),
  };
}

import type { Bounds } from "@/lib/geometry/types";
import type { BaseLayer } from "@/lib/maps/baseLayers";
import { containsBounds, intersectBounds } from "@/lib/maps/boundsRelations";
import { getOfflineZoomRange } from "@/lib/maps/offlineRegions";
import {
  getCoveringTiles,
  getTileUrl,
  type Tile,
  type ZoomRange,
} from "@/lib/maps/tiles";
import { getUserDirectory } from "@/services/authentication/userStorage";
import { getMapRasters } from "@/services/database/queries/mapRasters";
import type { MapRaster } from "@/services/database/schema/maps";
import type { RasterSource } from "@/services/device/interfaces/mapEngine";
import type { Session } from "@/services/session";

import { downloadTileFiles } from "./downloadTileFiles";
import type { DrawingContext, TileSource } from "./tileSource";

// Assumed averages of compressed tiles.
const BYTES_PER_PIXEL = { opaque: 0.2, transparent: 0.1 };
// Beyond this map zoom, the remote tiles are sharper than the stored ones.
const MAX_SHARP_MAP_ZOOM = 15.5;

/** Returns the part of each downloadable raster that a download of `bounds` saves. */
export function clipRasters(rasters: MapRaster[], bounds: Bounds): MapRaster[] {
  const offlineRange = getOfflineZoomRange(bounds);
  return rasters.flatMap((raster) => {
    const clippedBounds = intersectBounds(raster.bounds, bounds);
    return raster.isDownloadable &&
      clippedBounds &&
      raster.minZoom <= offlineRange.maxZoom
      ? {
          ...raster,
          bounds: clippedBounds,
          ...clipZoomRange(raster, offlineRange),
        }
      : [];
  });
}

function clipZoomRange(
  { minZoom, maxZoom }: ZoomRange,
  offlineRange: ZoomRange,
): ZoomRange {
  const clampZoom = (zoom: number): number =>
    Math.max(minZoom, Math.min(zoom, maxZoom));
  return {
    minZoom: clampZoom(offlineRange.minZoom),
    maxZoom: clampZoom(offlineRange.maxZoom),
  };
}

function getRegionDirectory({ userId }: Session, regionId: string): string {
  return `${getUserDirectory(userId)}/tiles/${regionId}`;
}

/** The map engine detects the format from the content, so a JPEG tile has the same extension. */
function getPathTemplate(raster: MapRaster): string {
  return `${raster.id}/{z}/{x}/{y}.png`;
}

function createRasterSource(
  raster: MapRaster,
  urlTemplate: string,
  placement: Pick<RasterSource, "slot" | "maxMapZoom">,
): Omit<RasterSource, "id"> {
  const { tileSizePx, minZoom, maxZoom, bounds } = raster;
  return {
    urlTemplate,
    tileSizePx,
    minTileZoom: minZoom,
    maxTileZoom: maxZoom,
    bounds,
    ...placement,
  };
}

function getStoredSources(
  session: Session,
  raster: MapRaster,
  { storedRegions, isOffline }: DrawingContext,
): RasterSource[] {
  return storedRegions
    .filter(
      (region) =>
        region.layer === raster.layer && (region.isComplete || isOffline),
    )
    .flatMap((region) => {
      const directoryUri = session.adapters.fileStore.getDirectoryUri(
        getRegionDirectory(session, region.id),
      );
      return clipRasters([raster], region.bounds).map((storedRaster) => ({
        id: `${raster.id}-${region.id}`,
        // Joining as a URL would percent-encode the braces.
        ...createRasterSource(
          storedRaster,
          directoryUri + getPathTemplate(raster),
          { slot: "bottom" },
        ),
      }));
    });
}

function getRasterSources(
  session: Session,
  raster: MapRaster,
  context: DrawingContext,
): RasterSource[] {
  const { viewport, isOffline } = context;
  const remoteSource = {
    id: raster.id,
    ...createRasterSource(raster, raster.urlTemplate, { slot: "middle" }),
  };
  const storedSources = getStoredSources(session, raster, context);

  // Two copies of a transparent raster would show through each other.
  if (raster.isTransparent) {
    const isStoredPreferred = storedSources.some(({ bounds }) =>
      isOffline
        ? intersectBounds(bounds, viewport.bounds)
        : viewport.zoom < MAX_SHARP_MAP_ZOOM &&
          containsBounds(bounds, viewport.bounds),
    );
    return isStoredPreferred
      ? storedSources.map((source) => ({ ...source, slot: "overlay" }))
      : [{ ...remoteSource, slot: "overlay" }];
  }

  // The engine replaces a missing remote tile with a blurred parent, so the stored tiles are also drawn above it.
  const topSources = storedSources.map((source): RasterSource =>
    isOffline
      ? { ...source, id: `${source.id}-offline`, slot: "top" }
      : {
          ...source,
          id: `${source.id}-online`,
          slot: "top",
          maxMapZoom: MAX_SHARP_MAP_ZOOM,
        },
  );
  return [...storedSources, remoteSource, ...topSources];
}

/** The operator's rasters, saved as files in the user's directory. */
export function createRasterTileSource(
  session: Session,
): TileSource<RasterSource[]> {
  const { database, adapters } = session;

  function getRasterTiles(
    layer: BaseLayer,
    bounds: Bounds,
  ): { raster: MapRaster; tile: Tile }[] {
    return clipRasters(getMapRasters(database, layer), bounds).flatMap(
      (raster) =>
        getCoveringTiles(raster.bounds, raster).map((tile) => ({
          raster,
          tile,
        })),
    );
  }

  return {
    getDrawing: (context) =>
      getMapRasters(database, context.layer).flatMap((raster) =>
        getRasterSources(session, raster, context),
      ),
    estimateByteCount: (layer, bounds) =>
      getRasterTiles(layer, bounds).reduce(
        (byteCount, { raster }) =>
          byteCount +
          Math.round(
            raster.tileSizePx ** 2 *
              BYTES_PER_PIXEL[raster.isTransparent ? "transparent" : "opaque"],
          ),
        0,
      ),
    downloadRegion({ id, layer, bounds }, options) {
      const tileFiles = getRasterTiles(layer, bounds).map(
        ({ raster, tile }) => ({
          url: getTileUrl(raster.urlTemplate, tile),
          path: getTileUrl(
            `${getRegionDirectory(session, id)}/${getPathTemplate(raster)}`,
            tile,
          ),
        }),
      );
      return downloadTileFiles(adapters, tileFiles, options);
    },
    deleteRegion: (regionId) =>
      adapters.fileStore.deleteDirectory(getRegionDirectory(session, regionId)),
  };
}

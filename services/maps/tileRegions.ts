import type { Bounds } from "@/lib/geometry/types";
import type { BaseLayer } from "@/lib/maps/baseLayers";
import type { Session } from "@/services/session";

import { createMapboxTileSource } from "./mapboxTileSource";
import { createRasterTileSource } from "./rasterTileSource";
import {
  type DownloadOptions,
  TileDownloadError,
  type TileRegion,
  type TileSource,
} from "./tileSource";

function createTileSources(session: Session): TileSource[] {
  return [
    createMapboxTileSource(session.adapters.mapboxPacks),
    createRasterTileSource(session),
  ];
}

/** Returns 0 if `layer` cannot be saved inside `bounds`. */
export function estimateRegionByteCount(
  session: Session,
  layer: BaseLayer,
  bounds: Bounds,
): number {
  const [mapboxByteCount, rasterByteCount] = createTileSources(session).map(
    (source) => source.estimateByteCount(layer, bounds),
  );
  const isCadastreMissing = layer === "cadastre" && rasterByteCount === 0;
  return isCadastreMissing ? 0 : mapboxByteCount + rasterByteCount;
}

/** Downloads `region` from each source that has tiles for it. Resolves to its size in bytes. */
export async function downloadRegion(
  session: Session,
  region: TileRegion,
  { signal, onProgress }: DownloadOptions,
): Promise<number> {
  const sources = createTileSources(session).filter(
    (source) => source.estimateByteCount(region.layer, region.bounds) > 0,
  );
  if (sources.length === 0) {
    throw new TileDownloadError(
      "tiles_refused",
      `No source has tiles for regionId=${region.id}`,
    );
  }

  let byteCount = 0;
  for (const [sourceIndex, source] of sources.entries()) {
    byteCount += await source.downloadRegion(region, {
      signal,
      onProgress: (progress) =>
        onProgress({
          completedFraction:
            (sourceIndex + progress.completedFraction) / sources.length,
          byteCount: byteCount + progress.byteCount,
        }),
    });
  }
  return byteCount;
}

export async function deleteRegion(
  session: Session,
  regionId: string,
): Promise<void> {
  await Promise.all(
    createTileSources(session).map((source) => source.deleteRegion(regionId)),
  );
}

import type { BaseLayer } from "@/lib/maps/baseLayers";
import { getOfflineZoomRange } from "@/lib/maps/offlineRegions";
import { getCoveringTiles } from "@/lib/maps/tiles";
import { MINUTE_MS } from "@/lib/time";
import type {
  MapboxPacks,
  PackProgress,
} from "@/services/device/interfaces/mapboxPacks";
import type { MapboxStyle } from "@/services/device/interfaces/mapEngine";

import {
  type DownloadOptions,
  TileDownloadError,
  type TileRegion,
  type TileSource,
} from "./tileSource";

const OUTDOORS_STYLE_URL = "mapbox://styles/mapbox/outdoors-v12";

export const MAPBOX_STYLES: Record<BaseLayer, MapboxStyle> = {
  satellite: { url: "mapbox://styles/mapbox/satellite-streets-v12" },
  // Mapbox has no cadastre: the operator's rasters draw the parcels over this style.
  cadastre: { url: OUTDOORS_STYLE_URL },
  topographic: { url: OUTDOORS_STYLE_URL },
  relief: {
    url: OUTDOORS_STYLE_URL,
    hillshadeTileset: "mapbox://mapbox.mapbox-terrain-dem-v1",
  },
};

// Assumed averages: the SDK reports a pack's size only while it downloads.
const STYLE_BYTE_COUNT = 2_000_000;
const TILE_BYTE_COUNTS: Record<BaseLayer, number> = {
  satellite: 80_000,
  cadastre: 15_000,
  topographic: 15_000,
  relief: 30_000,
};
// A download can stall with no error event.
const STALL_TIMEOUT_MS = 3 * MINUTE_MS;

/** 0 of 0 resources is a download that has not counted them yet. */
function getCompletedFraction({
  completedResourceCount,
  requiredResourceCount,
}: PackProgress): number {
  return completedResourceCount / Math.max(requiredResourceCount, 1);
}

async function downloadPack(
  packs: MapboxPacks,
  { id, layer, bounds }: TileRegion,
  { signal, onProgress }: DownloadOptions,
): Promise<number> {
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  let pendingStart: Promise<void> | undefined;

  try {
    return await new Promise((resolve, reject) => {
      function failDownload(reason: string): void {
        reject(
          new TileDownloadError(
            "tiles_unreachable",
            `Mapbox pack name=${id} ${reason}`,
          ),
        );
      }
      /** A download whose tiles were all stored already can complete without any event. */
      async function handleStall(): Promise<void> {
        await packs.stopDownload(id);
        const progress = await packs.findProgress(id);
        if (progress && getCompletedFraction(progress) >= 1) {
          resolve(progress.byteCount);
        } else {
          failDownload("stalled");
        }
      }
      function restartStallTimer(): void {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(
          () => handleStall().catch(reject),
          STALL_TIMEOUT_MS,
        );
      }
      function recordProgress(progress: PackProgress): void {
        const completedFraction = getCompletedFraction(progress);
        restartStallTimer();
        onProgress({ completedFraction, byteCount: progress.byteCount });
        if (completedFraction >= 1) {
          resolve(progress.byteCount);
        }
      }

      signal.addEventListener("abort", () => failDownload("was aborted"));
      restartStallTimer();
      pendingStart = packs
        .startDownload(
          {
            name: id,
            style: MAPBOX_STYLES[layer],
            bounds,
            ...getOfflineZoomRange(bounds),
          },
          { onProgress: recordProgress, onError: () => failDownload("failed") },
        )
        .catch(reject);
    });
  } finally {
    // A download that is still starting cannot be stopped.
    await pendingStart;
    await packs.stopDownload(id);
    clearTimeout(stallTimer);
  }
}

/** Mapbox's styles, saved as offline packs. Its drawing is null while the style cannot be loaded. */
export function createMapboxTileSource(
  packs: MapboxPacks,
): TileSource<MapboxStyle | null> {
  return {
    getDrawing({ layer, storedRegions, isOffline }) {
      const style = MAPBOX_STYLES[layer];
      const isStored = storedRegions.some(
        (region) =>
          region.isComplete && MAPBOX_STYLES[region.layer].url === style.url,
      );
      return isOffline && !isStored ? null : style;
    },
    estimateByteCount: (layer, bounds) =>
      packs.isAvailable
        ? STYLE_BYTE_COUNT +
          getCoveringTiles(bounds, getOfflineZoomRange(bounds)).length *
            TILE_BYTE_COUNTS[layer]
        : 0,
    downloadRegion: (region, options) => downloadPack(packs, region, options),
    async deleteRegion(regionId) {
      if (packs.isAvailable) {
        await packs.deletePack(regionId);
      }
    },
  };
}

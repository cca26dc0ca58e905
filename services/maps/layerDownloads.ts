import type { Bounds } from "@/lib/geometry/types";
import { BASE_LAYERS } from "@/lib/maps/baseLayers";
import {
  coversTerritory,
  isWithinOfflineLimit,
} from "@/lib/maps/offlineRegions";
import type { Database } from "@/services/database/database";
import { getMapRasters } from "@/services/database/queries/mapRasters";
import {
  findTerritoryBounds,
  getOfflineMaps,
} from "@/services/database/queries/offlineMaps";
import type { OfflineMap } from "@/services/database/schema/maps";

import { clipRasters } from "./rasterTileSource";

/**
 * A complete map is `outdated` if the territory has grown or the operator has added a raster since,
 * and `partial` if it is one sector of a territory that is too large to download.
 */
export type DownloadState =
  Exclude<OfflineMap["status"], "discarded"> | "outdated" | "partial";

export interface LayerDownload extends OfflineMap {
  state: DownloadState;
}

export function getRasterIds(
  database: Database,
  { layer, bounds }: Pick<OfflineMap, "layer" | "bounds">,
): string[] {
  return clipRasters(getMapRasters(database, layer), bounds).map(
    (raster) => raster.id,
  );
}

function getDownloadState(
  database: Database,
  offlineMap: OfflineMap,
  territoryBounds: Bounds | null,
): DownloadState {
  const { status, bounds, rasterIds } = offlineMap;
  if (status === "queued" || status === "paused" || status === "failed") {
    return status;
  }
  if (territoryBounds && !coversTerritory(bounds, territoryBounds)) {
    return isWithinOfflineLimit(territoryBounds) ? "outdated" : "partial";
  }
  return getRasterIds(database, offlineMap).every((rasterId) =>
    rasterIds.includes(rasterId),
  )
    ? "complete"
    : "outdated";
}

/** Returns the newest offline map of each layer that has one. */
export function getLayerDownloads(
  database: Database,
  territoryId: string,
): LayerDownload[] {
  const newestFirstMaps = getOfflineMaps(database)
    .filter((offlineMap) => offlineMap.territoryId === territoryId)
    .reverse();
  if (newestFirstMaps.length === 0) {
    return [];
  }
  const territoryBounds = findTerritoryBounds(database, territoryId);
  return BASE_LAYERS.flatMap(
    (layer) =>
      newestFirstMaps.find((offlineMap) => offlineMap.layer === layer) ?? [],
  ).map((offlineMap) => ({
    ...offlineMap,
    state: getDownloadState(database, offlineMap, territoryBounds),
  }));
}

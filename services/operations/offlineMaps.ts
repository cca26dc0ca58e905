import type { Bounds } from "@/lib/geometry/types";
import type { BaseLayer } from "@/lib/maps/baseLayers";
import {
  getRegionBounds,
  isWithinOfflineLimit,
  MAX_OFFLINE_AREA_HECTARES,
} from "@/lib/maps/offlineRegions";
import { CodedError } from "@/services/api/errors";
import {
  deleteOfflineMapRow,
  getOfflineMapRows,
  insertOfflineMap,
  updateOfflineMap,
} from "@/services/database/queries/offlineMaps";
import {
  getLayerDownloads,
  getRasterIds,
} from "@/services/maps/layerDownloads";
import {
  deleteRegion,
  estimateRegionByteCount,
} from "@/services/maps/tileRegions";
import type { Session } from "@/services/session";

/** Queues the download of `layer` over `bounds` and their margin. It resumes an unfinished download of that layer instead. */
export function queueOfflineMap(
  session: Session,
  territoryId: string,
  layer: BaseLayer,
  bounds: Bounds,
): void {
  if (!isWithinOfflineLimit(bounds)) {
    throw new CodedError(
      "offline_area_too_large",
      `bounds of territoryId=${territoryId} exceed ${MAX_OFFLINE_AREA_HECTARES} ha`,
    );
  }
  const { database, adapters } = session;
  const unfinishedDownload = getLayerDownloads(database, territoryId).find(
    (download) => download.layer === layer && download.status !== "complete",
  );
  if (unfinishedDownload) {
    resumeOfflineMap(session, unfinishedDownload.id);
    return;
  }

  const region = {
    id: adapters.idGenerator.createId(),
    layer,
    bounds: getRegionBounds(bounds),
  };
  insertOfflineMap(database, {
    ...region,
    territoryId,
    status: "queued",
    rasterIds: getRasterIds(database, region),
    estimatedByteCount: estimateRegionByteCount(session, layer, region.bounds),
  });
}

export function pauseOfflineMap(
  { database }: Session,
  offlineMapId: string,
): void {
  updateOfflineMap(database, offlineMapId, { status: "paused" });
}

export function resumeOfflineMap(
  { database }: Session,
  offlineMapId: string,
): void {
  updateOfflineMap(database, offlineMapId, {
    status: "queued",
    errorCode: null,
  });
}

/** Cancels or deletes the map. The downloader removes its tiles, also after a restart. */
export function discardOfflineMap(
  { database }: Session,
  offlineMapId: string,
): void {
  updateOfflineMap(database, offlineMapId, { status: "discarded" });
}

/** For account deletion, while the database is still open: Mapbox keeps its packs outside the user's directory. */
export async function deleteAllOfflineMaps(session: Session): Promise<void> {
  const { database, adapters } = session;
  const offlineMapIds = getOfflineMapRows(database).map(({ id }) => id);
  // Deleting the rows first stops the download in progress.
  database.runTransaction(() =>
    offlineMapIds.forEach((id) => deleteOfflineMapRow(database, id)),
  );
  for (const id of offlineMapIds) {
    await deleteRegion(session, id).catch(adapters.crashReporter.reportError);
  }
}

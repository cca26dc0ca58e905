import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import {
  getLayerDownloads,
  type LayerDownload,
} from "@/services/maps/layerDownloads";

interface OfflineMapStatus {
  /** Whether a base layer is completely downloaded over the territory's current bounds. */
  isAvailable: boolean;
  downloads: LayerDownload[];
}

export function useOfflineMapStatus(
  territoryId: string | null,
): OfflineMapStatus {
  const downloads = useDatabaseQuery(getLayerDownloads, territoryId ?? "");
  return {
    isAvailable: downloads.some(({ state }) => state === "complete"),
    downloads,
  };
}

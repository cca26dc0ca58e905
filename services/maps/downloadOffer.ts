import type { Bounds } from "@/lib/geometry/types";
import type { BaseLayer } from "@/lib/maps/baseLayers";
import {
  getRegionBounds,
  isWithinOfflineLimit,
} from "@/lib/maps/offlineRegions";
import { findTerritoryBounds } from "@/services/database/queries/offlineMaps";
import type { Session } from "@/services/session";

import { estimateRegionByteCount } from "./tileRegions";

export interface DownloadOffer {
  /** Why the territory's own bounds cannot be downloaded. */
  territoryProblem: "empty" | "tooLarge" | null;
  /** The territory's bounds, or else the visible ones. Null if neither is within the limit. */
  bounds: Bounds | null;
  /** 0 for a layer that cannot be downloaded. */
  estimatedByteCounts: Record<BaseLayer, number>;
}

function getTerritoryProblem(
  territoryBounds: Bounds | null,
): DownloadOffer["territoryProblem"] {
  if (territoryBounds === null) {
    return "empty";
  }
  return isWithinOfflineLimit(territoryBounds) ? null : "tooLarge";
}

export function getDownloadOffer(
  session: Session,
  territoryId: string,
  visibleBounds: Bounds | null,
): DownloadOffer {
  const territoryBounds = findTerritoryBounds(session.database, territoryId);
  const bounds =
    [territoryBounds, visibleBounds].find(
      (candidate) => candidate && isWithinOfflineLimit(candidate),
    ) ?? null;
  const estimateByteCount = (layer: BaseLayer): number =>
    bounds
      ? estimateRegionByteCount(session, layer, getRegionBounds(bounds))
      : 0;

  return {
    territoryProblem: getTerritoryProblem(territoryBounds),
    bounds,
    estimatedByteCounts: {
      satellite: estimateByteCount("satellite"),
      cadastre: estimateByteCount("cadastre"),
      topographic: estimateByteCount("topographic"),
      relief: estimateByteCount("relief"),
    },
  };
}

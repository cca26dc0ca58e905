import { useSession } from "@/hooks/useSession";
import type { Bounds } from "@/lib/geometry/types";
import type { BaseLayer } from "@/lib/maps/baseLayers";
import {
  type DownloadOffer,
  getDownloadOffer,
} from "@/services/maps/downloadOffer";
import { queueOfflineMap } from "@/services/operations/offlineMaps";

import { useSessionQuery } from "./useSessionQuery";

/** What can be downloaded for a territory. `visibleBounds` replaces a territory that is empty or too large. */
export function useDownloadOffer(
  territoryId: string,
  visibleBounds: Bounds | null = null,
): DownloadOffer & { downloadLayer(layer: BaseLayer): void } {
  const session = useSession();
  const offer = useSessionQuery(getDownloadOffer, territoryId, visibleBounds);

  function downloadLayer(layer: BaseLayer): void {
    if (offer.bounds) {
      queueOfflineMap(session, territoryId, layer, offer.bounds);
    }
  }

  return { ...offer, downloadLayer };
}

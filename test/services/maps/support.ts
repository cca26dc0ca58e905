import { getBoundsCenter, getGeometryBounds } from "@/lib/geometry/bounds";
import type { BaseLayer } from "@/lib/maps/baseLayers";
import { findTerritoryBounds } from "@/services/database/queries/offlineMaps";
import { getLayerDownloads } from "@/services/maps/layerDownloads";
import { getMapTiles } from "@/services/maps/mapTiles";
import { createFeature } from "@/services/operations/features";
import { queueOfflineMap } from "@/services/operations/offlineMaps";
import { SQUARE } from "@/test/support/api/territories";
import { addMapRaster } from "@/test/support/mapRasters";
import {
  advanceTime,
  createSignedInPhone,
  type Phone,
} from "@/test/support/phone";
import { createLocalTerritory } from "@/test/support/territories";

export const SQUARE_BOUNDS = getGeometryBounds(SQUARE);
/** The tiles of zoom 12 to 16 that cover SQUARE and 500 m around it. */
export const SQUARE_TILE_COUNT = 56;

/** Returns a phone with SQUARE as a territory, and one raster on the topographic layer. */
export async function createMapPhone(rasterOverrides = {}) {
  const phone = await createSignedInPhone();
  const territoryId = createLocalTerritory(phone.session);
  await addMapRaster(phone, rasterOverrides);

  return Object.assign(phone, {
    territoryId,
    getDownload: () =>
      getLayerDownloads(phone.session.database, territoryId).at(0),
    getTilePaths: () => [...phone.adapters.fileStore.files.keys()],
    async downloadLayer(layer: BaseLayer = "topographic") {
      queueOfflineMap(
        phone.session,
        territoryId,
        layer,
        findTerritoryBounds(phone.session.database, territoryId),
      );
      await advanceTime();
    },
    addPoint: (lon: number, lat: number) =>
      createFeature(phone.session, territoryId, {
        type: "poi",
        category: "other",
        name: "",
        geometry: { type: "Point", coordinates: [lon, lat] },
      }),
  });
}

export function getSquareTiles(
  phone: Phone,
  { layer = "topographic" as BaseLayer, zoom = 15, isOffline = false },
) {
  return getMapTiles(phone.session, {
    layer,
    isOffline,
    viewport: {
      center: getBoundsCenter(SQUARE_BOUNDS),
      zoom,
      bounds: SQUARE_BOUNDS,
    },
  });
}

import { getGeometryBounds } from "@/lib/geometry/bounds";
import type { BaseLayer } from "@/lib/maps/baseLayers";
import { findTerritoryBounds } from "@/services/database/queries/offlineMaps";
import { getLayerDownloads } from "@/services/maps/layerDownloads";
import { createFeature } from "@/services/operations/features";
import { queueOfflineMap } from "@/services/operations/offlineMaps";
import { createTerritory } from "@/services/operations/territories";
import { SQUARE } from "@/test/support/api/territories";
import { addMapRaster } from "@/test/support/mapRasters";
import { advanceTime, createSignedInPhone } from "@/test/support/phone";

export const SQUARE_BOUNDS = getGeometryBounds(SQUARE);
/** The tiles of zoom 12 to 16 that cover SQUARE and 500 m around it. */
export const SQUARE_TILE_COUNT = 56;

/** Returns a phone with SQUARE as a territory, and one raster on the topographic layer. */
export async function createMapPhone(rasterOverrides = {}) {
  const phone = await createSignedInPhone();
  const territoryId = createTerritory(phone.session, "Le Grand Bois");
  createFeature(phone.session, territoryId, {
    type: "boundary",
    name: "",
    geometry: SQUARE,
  });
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

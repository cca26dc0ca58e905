import type { ApiSchemas } from "@/services/api/types";
import { mapRastersPull } from "@/services/sync/features/maps";

import { advanceTime, type Phone } from "./phone";

export const FRANCE_BOUNDS = {
  west: -5.15,
  south: 41.32,
  east: 9.57,
  north: 51.1,
};

/** Adds a raster to the fake server's list, and pulls it. */
export async function addMapRaster(
  phone: Phone,
  overrides: Partial<ApiSchemas["MapRaster"]> = {},
) {
  const raster = {
    id: "national-map",
    layer: "topographic",
    urlTemplate: "https://tiles.invalid/{z}/{x}/{y}",
    bounds: FRANCE_BOUNDS,
    minZoom: 0,
    maxZoom: 19,
    tileSizePx: 256,
    attribution: "© IGN",
    isTransparent: false,
    isDownloadable: true,
    ...overrides,
  };
  phone.server.getTable("mapRasters").set(raster.id, raster);
  void phone.session.pulls.runPull(mapRastersPull);
  await advanceTime();
}

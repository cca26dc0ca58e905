import { fetchMapRasters } from "@/services/api/mapRasters";
import type { ApiSchemas } from "@/services/api/types";
import { replaceMapRasters } from "@/services/database/queries/mapRasters";
import { startOfflineMapDownloader } from "@/services/maps/offlineMapDownloader";
import type { FeatureSync, Pull } from "@/services/sync/types";

/** A template that starts with a slash is relative to the API. `new URL` would percent-encode its braces. */
function resolveUrlTemplate(urlTemplate: string, apiUrl: string): string {
  return urlTemplate.startsWith("/") ? apiUrl + urlTemplate : urlTemplate;
}

export const mapRastersPull: Pull<ApiSchemas["MapRaster"][]> = {
  key: "mapRasters",
  fetchData: ({ api }) => fetchMapRasters(api),
  storeData: ({ database, adapters }, rasters) =>
    replaceMapRasters(
      database,
      rasters.map((raster) => ({
        ...raster,
        urlTemplate: resolveUrlTemplate(
          raster.urlTemplate,
          adapters.configuration.apiUrl,
        ),
      })),
    ),
};

export const mapsSync: FeatureSync = {
  handlers: [],
  pulls: [mapRastersPull],
  startService: startOfflineMapDownloader,
};

import type { ApiClient, ApiSchemas } from "./types";

export async function fetchMapRasters(
  api: ApiClient,
): Promise<ApiSchemas["MapRaster"][]> {
  return (await api.get("/map-rasters")).data;
}

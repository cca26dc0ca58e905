import type { ApiClient, ApiSchemas } from "./types";

export async function fetchFeaturePage(
  api: ApiClient,
  territoryId: string,
  afterRevision: number,
): Promise<ApiSchemas["FeaturePage"]> {
  return (
    await api.get(`/territories/${territoryId}/features`, {
      params: { afterRevision },
    })
  ).data;
}

export async function postFeature(
  api: ApiClient,
  feature: ApiSchemas["FeatureInput"],
): Promise<ApiSchemas["Feature"]> {
  return (await api.post("/features", feature)).data;
}

export async function postFeatureBatch(
  api: ApiClient,
  batch: ApiSchemas["FeatureBatch"],
): Promise<void> {
  await api.post("/features/batch", batch);
}

import type { ApiClient, ApiSchemas } from "./types";

export async function postFlag(
  api: ApiClient,
  flag: ApiSchemas["FlagCreation"],
): Promise<void> {
  await api.post("/flags", flag);
}

export async function fetchFlaggedSubjects(
  api: ApiClient,
): Promise<ApiSchemas["FlaggedSubject"][]> {
  return (await api.get("/moderation/flags")).data;
}

export async function postFlagReview(
  api: ApiClient,
  review: ApiSchemas["FlagReview"],
): Promise<void> {
  await api.post("/moderation/reviews", review);
}

export async function fetchObservationQueue(
  api: ApiClient,
  status: ApiSchemas["Observation"]["status"],
): Promise<ApiSchemas["ObservationWithUser"][]> {
  return (await api.get("/moderation/observations", { params: { status } }))
    .data;
}

export async function patchObservationStatus(
  api: ApiClient,
  observationId: string,
  review: ApiSchemas["ObservationReview"],
): Promise<void> {
  await api.patch(`/moderation/observations/${observationId}`, review);
}

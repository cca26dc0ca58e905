import type { ApiClient, ApiSchemas } from "./types";

export async function postObservation(
  api: ApiClient,
  observation: ApiSchemas["ObservationCreation"],
): Promise<ApiSchemas["Observation"]> {
  return (await api.post("/observations", observation)).data;
}

export async function fetchObservations(
  api: ApiClient,
): Promise<ApiSchemas["Observation"][]> {
  return (await api.get("/observations")).data;
}

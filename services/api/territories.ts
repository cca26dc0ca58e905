import type { ApiClient, ApiSchemas } from "./types";

export async function fetchTerritories(
  api: ApiClient,
): Promise<ApiSchemas["TerritoryListing"][]> {
  return (await api.get("/territories")).data;
}

export async function postTerritory(
  api: ApiClient,
  territory: ApiSchemas["TerritoryCreation"],
): Promise<void> {
  await api.post("/territories", territory);
}

export async function patchTerritory(
  api: ApiClient,
  territoryId: string,
  changes: ApiSchemas["TerritoryUpdate"],
): Promise<void> {
  await api.patch(`/territories/${territoryId}`, changes);
}

export async function sendTerritoryDeletion(
  api: ApiClient,
  territoryId: string,
): Promise<void> {
  await api.delete(`/territories/${territoryId}`);
}

export async function postShare(
  api: ApiClient,
  territoryId: string,
  share: ApiSchemas["TerritoryShareInput"],
): Promise<void> {
  await api.post(`/territories/${territoryId}/shares`, share);
}

export async function sendShareDeletion(
  api: ApiClient,
  territoryId: string,
  recipientId: string,
): Promise<void> {
  await api.delete(`/territories/${territoryId}/shares/${recipientId}`);
}

export async function postLink(
  api: ApiClient,
  territoryId: string,
  link: ApiSchemas["TerritoryLinkCreation"],
): Promise<void> {
  await api.post(`/territories/${territoryId}/link`, link);
}

export async function sendLinkDeletion(
  api: ApiClient,
  territoryId: string,
): Promise<void> {
  await api.delete(`/territories/${territoryId}/link`);
}

export async function postLinkRedemption(
  api: ApiClient,
  linkId: string,
): Promise<ApiSchemas["Territory"]> {
  return (await api.post("/territory-links/redeem", { id: linkId })).data;
}

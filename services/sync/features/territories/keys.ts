import type { TerritoryShare } from "@/services/database/schema/territories";

export function getTerritoryKey(territoryId: string): string {
  return `territory:${territoryId}`;
}

export function getFeatureKey(featureId: string): string {
  return `feature:${featureId}`;
}

export function getFeatureBatchKey(firstFeatureId: string): string {
  return `featureBatch:${firstFeatureId}`;
}

export function getShareKey({
  territoryId,
  recipientId,
}: Pick<TerritoryShare, "territoryId" | "recipientId">): string {
  return `territoryShare:${territoryId}:${recipientId}`;
}

export function getLinkKey(territoryId: string): string {
  return `territoryLink:${territoryId}`;
}

import { router } from "expo-router";

/** Closes the screens above the tabs and shows `territoryId` in the Map tab, framed on `featureId` if given. */
export function openTerritoryMap(
  territoryId: string,
  featureId?: string,
): void {
  router.dismissTo({ pathname: "/map", params: { territoryId, featureId } });
}

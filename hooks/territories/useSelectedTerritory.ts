import { router, useIsFocused, useLocalSearchParams } from "expo-router";
import { type RefObject, useEffect } from "react";

import type { MapHandle } from "@/hooks/map/useMapCamera";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useSession } from "@/hooks/useSession";
import { findFeature } from "@/services/database/queries/features";
import {
  findSelectedTerritory,
  findTerritory,
  setSelectedTerritory,
} from "@/services/database/queries/territories";
import type { Territory } from "@/services/database/schema/territories";

/** Returns the Map tab's territory. Applies the route's `territoryId` and `featureId` once, as soon as they are stored. */
export function useSelectedTerritory(
  mapRef: RefObject<MapHandle | null>,
): Territory | undefined {
  const { database } = useSession();
  const isFocused = useIsFocused();
  const { territoryId = "", featureId = "" } = useLocalSearchParams<{
    territoryId?: string;
    featureId?: string;
  }>();
  const isRequestStored =
    useDatabaseQuery(findTerritory, territoryId) !== undefined;
  const selectedTerritory = useDatabaseQuery(findSelectedTerritory);
  const isRequestShown = selectedTerritory?.id === territoryId;

  useEffect(() => {
    if (isRequestStored) {
      setSelectedTerritory(database, territoryId);
    }
  }, [database, isRequestStored, territoryId]);

  useEffect(() => {
    if (isFocused && isRequestShown) {
      const feature = findFeature(database, featureId);
      if (feature) {
        mapRef.current?.fitBounds(feature);
      }
      router.setParams({ territoryId: undefined, featureId: undefined });
    }
  }, [database, mapRef, isFocused, isRequestShown, featureId]);

  return selectedTerritory;
}

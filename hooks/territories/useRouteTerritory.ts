import { useLocalSearchParams } from "expo-router";

import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { type LoadState, usePull } from "@/hooks/usePull";
import { findTerritory } from "@/services/database/queries/territories";
import type { Territory } from "@/services/database/schema/territories";
import { territoriesPull } from "@/services/sync/features/territories";

/** Returns the territory of a /territories/[territoryId] route, and keeps it current. */
export function useRouteTerritory(): {
  territory: Territory | undefined;
  loadState: LoadState;
} {
  const { territoryId } = useLocalSearchParams<{ territoryId: string }>();
  return {
    territory: useDatabaseQuery(findTerritory, territoryId),
    loadState: usePull(territoriesPull),
  };
}

import { useLocalSearchParams } from "expo-router";

import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { type LoadState, usePull } from "@/hooks/usePull";
import {
  findHuntDay,
  type HuntDayView,
} from "@/services/database/queries/huntDays";
import { createHuntDayPull } from "@/services/sync/features/hunts/pulls";

/** Returns the hunt day of the route's `huntDayId` parameter, and keeps it current. */
export function useRouteHuntDay(): {
  huntDay: HuntDayView | undefined;
  loadState: LoadState;
} {
  const { huntDayId } = useLocalSearchParams<{ huntDayId: string }>();
  return {
    huntDay: useDatabaseQuery(findHuntDay, huntDayId),
    loadState: usePull(createHuntDayPull(huntDayId)),
  };
}

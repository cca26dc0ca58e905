import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { useStore } from "zustand";

import { hasCompletedPull } from "@/services/database/queries/completedPulls";
import type { PullOutcome } from "@/services/sync/attemptPull";
import type { Pull } from "@/services/sync/types";

import { useDatabaseQuery } from "./useDatabaseQuery";
import { useSession } from "./useSession";

/** Why a screen has no stored data to show. "loaded" means that there is none. */
export type LoadStatus =
  "loading" | "loaded" | "offline" | "error" | "unavailable";

export interface LoadState {
  status: LoadStatus;
  /** True only during `refresh`, for pull-to-refresh. */
  isRefreshing: boolean;
  refresh: () => void;
}

function getLoadStatus(
  outcome: PullOutcome | undefined,
  hasCompleted: boolean,
): LoadStatus {
  if (outcome === "unavailable") {
    return outcome;
  }
  if (hasCompleted) {
    return "loaded";
  }
  return outcome === "offline" || outcome === "error" ? outcome : "loading";
}

/** Runs `pull` when the screen gains focus, and keeps it current until the screen loses it. */
export function usePull(pull: Pull): LoadState {
  const { pulls } = useSession();
  const isFocused = useIsFocused();
  const outcome = useStore(pulls.outcomes, (outcomes) => outcomes[pull.key]);
  const hasCompleted = useDatabaseQuery(hasCompletedPull, pull.key);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const startWatching = useEffectEvent(() => {
    void pulls.runPull(pull);
    return pulls.watchPull(pull);
  });
  useEffect(
    () => (isFocused ? startWatching() : undefined),
    [isFocused, pull.key],
  );

  function refreshData(): void {
    setIsRefreshing(true);
    void pulls.runPull(pull).then(() => setIsRefreshing(false));
  }

  return {
    status: getLoadStatus(outcome, hasCompleted),
    isRefreshing,
    refresh: refreshData,
  };
}

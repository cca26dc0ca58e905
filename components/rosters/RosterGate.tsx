import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { HuntDayFallback } from "@/components/hunts/HuntDayFallback";
import { useRouteHuntDay } from "@/hooks/hunts/useRouteHuntDay";
import { type LoadState, usePull } from "@/hooks/usePull";
import { isParticipant } from "@/lib/huntTiming";
import type { HuntDayView } from "@/services/database/queries/huntDays";
import { createRosterPull } from "@/services/sync/features/rosters/rosterPull";

export interface RosterScreenProps {
  huntDay: HuntDayView;
  isEditable: boolean;
  loadState: LoadState;
}

interface Props {
  isOrganiserOnly?: boolean;
  renderScreen: (props: RosterScreenProps) => ReactNode;
}

/** Keeps the roster of the route's hunt day current, and renders a screen once the user can read it. */
export function RosterGate({
  isOrganiserOnly = false,
  renderScreen,
}: Props): ReactNode {
  const { huntDayId } = useLocalSearchParams<{ huntDayId: string }>();
  const { huntDay, loadState: huntDayLoadState } = useRouteHuntDay();
  const loadState = usePull(createRosterPull(huntDayId));
  const isOrganiser = huntDay?.ownStatus === "organiser";

  if (
    !huntDay ||
    !isParticipant(huntDay) ||
    (isOrganiserOnly && !isOrganiser)
  ) {
    return <HuntDayFallback loadState={huntDayLoadState} />;
  }
  // The organiser does not wait for the server, which may not have the hunt day yet.
  if (!isOrganiser && loadState.status !== "loaded") {
    return <HuntDayFallback loadState={loadState} />;
  }
  return renderScreen({
    huntDay,
    isEditable: isOrganiser && huntDay.state !== "cancelled",
    loadState,
  });
}

import { useMemo } from "react";

import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { type LoadState, usePull } from "@/hooks/usePull";
import { type AgendaEntry, createAgendaEntry } from "@/lib/agenda";
import { getMonthInterval } from "@/lib/calendar";
import {
  getCommunityEvents,
  getOwnHuntDays,
  type HuntDayView,
} from "@/services/database/queries/huntDays";
import {
  createCommunityEventsPull,
  huntDaysPull,
} from "@/services/sync/features/hunts/pulls";

export const AGENDA_SEGMENTS = ["own", "community"] as const;

export type AgendaSegment = (typeof AGENDA_SEGMENTS)[number];

/** Returns all the user's hunt days, or the community events of `month`. */
export function useAgendaEntries(
  segment: AgendaSegment,
  month: string,
  timeMs: number,
): { entries: AgendaEntry<HuntDayView>[]; loadState: LoadState } {
  const interval = getMonthInterval(month);
  const loadState = usePull(
    segment === "own" ? huntDaysPull : createCommunityEventsPull(...interval),
  );
  const ownHuntDays = useDatabaseQuery(getOwnHuntDays);
  const events = useDatabaseQuery(getCommunityEvents, ...interval);
  const huntDays = segment === "own" ? ownHuntDays : events;
  const entries = useMemo(
    () => huntDays.map((huntDay) => createAgendaEntry(huntDay, timeMs)),
    [huntDays, timeMs],
  );
  return { entries, loadState };
}

import { alertsPull } from "@/services/sync/features/alerts";
import { createHuntDayPull } from "@/services/sync/features/hunts/pulls";
import { createHistoryPull } from "@/services/sync/features/live/historyPull";
import { createRosterPull } from "@/services/sync/features/rosters/rosterPull";
import type { Pull } from "@/services/sync/types";

/** Everything that a hunt's revision covers. These pulls run whenever the phone is behind. */
export function createHuntPulls(huntDayId: string): Pull[] {
  return [
    alertsPull,
    createHuntDayPull(huntDayId),
    createHistoryPull(huntDayId),
    createRosterPull(huntDayId),
  ];
}

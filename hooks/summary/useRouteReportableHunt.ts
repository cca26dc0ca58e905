import { useRouteHuntDay } from "@/hooks/hunts/useRouteHuntDay";
import { useCurrentTimeMs } from "@/hooks/useCurrentTimeMs";
import { getHuntPhase, isParticipant } from "@/lib/huntTiming";
import { MINUTE_MS } from "@/lib/time";

/** Like useRouteHuntDay, but returns no hunt day unless the user takes part in it and it accepts reports. */
export function useRouteReportableHunt(): ReturnType<typeof useRouteHuntDay> {
  const { huntDay, loadState } = useRouteHuntDay();
  const timeMs = useCurrentTimeMs(MINUTE_MS);
  const phase = huntDay && getHuntPhase(huntDay, timeMs);
  const isReportable =
    huntDay &&
    isParticipant(huntDay) &&
    phase !== "upcoming" &&
    phase !== "cancelled";
  return { huntDay: isReportable ? huntDay : undefined, loadState };
}

import type { ReactNode } from "react";

import { HuntDayFooter } from "@/components/hunts/detail/HuntDayFooter";
import { HuntDayInfoCard } from "@/components/hunts/detail/HuntDayInfoCard";
import { HuntDayLayout } from "@/components/hunts/detail/HuntDayLayout";
import { HuntDayNotes } from "@/components/hunts/detail/HuntDayNotes";
import { HuntDayRows } from "@/components/hunts/detail/HuntDayRows";
import { HuntDaySyncNotice } from "@/components/hunts/detail/HuntDaySyncNotice";
import { ParticipationRequests } from "@/components/hunts/detail/ParticipationRequests";
import { HuntDayFallback } from "@/components/hunts/HuntDayFallback";
import { HuntDayRoster } from "@/components/rosters/HuntDayRoster";
import { useRouteHuntDay } from "@/hooks/hunts/useRouteHuntDay";
import { useCurrentTimeMs } from "@/hooks/useCurrentTimeMs";
import {
  canManageInvitees,
  getHuntPhase,
  isParticipant,
} from "@/lib/huntTiming";
import { SECOND_MS } from "@/lib/time";

const PHASE_UPDATE_INTERVAL_MS = 15 * SECOND_MS;

export default function HuntDayScreen(): ReactNode {
  const { huntDay, loadState } = useRouteHuntDay();
  const timeMs = useCurrentTimeMs(PHASE_UPDATE_INTERVAL_MS);
  if (!huntDay) {
    return <HuntDayFallback loadState={loadState} />;
  }

  const phase = getHuntPhase(huntDay, timeMs);
  const roster = isParticipant(huntDay) && (
    <HuntDayRoster huntDay={huntDay} phase={phase} />
  );
  return (
    <HuntDayLayout
      huntDay={huntDay}
      phase={phase}
      loadState={loadState}
      footer={<HuntDayFooter huntDay={huntDay} phase={phase} timeMs={timeMs} />}
    >
      <HuntDayInfoCard huntDay={huntDay} phase={phase} timeMs={timeMs} />
      <HuntDaySyncNotice huntDay={huntDay} />
      {canManageInvitees(huntDay, phase) && (
        <ParticipationRequests huntDay={huntDay} />
      )}
      {phase !== "over" && roster}
      <HuntDayRows huntDay={huntDay} phase={phase} />
      {/* After the hunt, the summary row comes first. */}
      {phase === "over" && roster}
      <HuntDayNotes huntDay={huntDay} />
    </HuntDayLayout>
  );
}

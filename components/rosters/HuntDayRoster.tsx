import type { ReactNode } from "react";

import { RowGroup } from "@/components/common/RowGroup";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { usePull } from "@/hooks/usePull";
import { type HuntPhase, isOpenPhase } from "@/lib/huntTiming";
import type { HuntDayView } from "@/services/database/queries/huntDays";
import { getOwnAssignments } from "@/services/database/queries/standPlans";
import { createRosterPull } from "@/services/sync/features/rosters/rosterPull";

import { RosterRows } from "./RosterRows";
import { OwnStandRow } from "./stands/OwnStandRow";

interface Props {
  huntDay: HuntDayView;
  phase: HuntPhase;
}

/** A participant's own stands and the roster's rows, on the hunt day's screen. */
export function HuntDayRoster({ huntDay, phase }: Props): ReactNode {
  usePull(createRosterPull(huntDay.id));
  const ownAssignments = useDatabaseQuery(getOwnAssignments, huntDay.id);

  return (
    <>
      {isOpenPhase(phase) && (
        <RowGroup>
          {ownAssignments.map((assignment) => (
            <OwnStandRow
              key={assignment.driveId}
              assignment={assignment}
              timeZone={huntDay.timeZone}
              canCheckIn={phase !== "upcoming"}
            />
          ))}
        </RowGroup>
      )}
      <RosterRows
        huntDay={huntDay}
        canPrepare={huntDay.ownStatus === "organiser" && phase !== "cancelled"}
      />
    </>
  );
}

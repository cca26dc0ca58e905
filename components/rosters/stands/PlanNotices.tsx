import { UserCheckIcon } from "phosphor-react-native/src/icons/UserCheck";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/common/Notice";
import { RosterSyncNotice } from "@/components/rosters/RosterSyncNotice";
import type { StandPlanState } from "@/hooks/rosters/useStandPlan";
import { rosterTables } from "@/services/database/queries/rosterTables";

import { UnassignedNotice } from "./UnassignedNotice";

interface Props {
  huntDayId: string;
  driveId: string;
  plan: StandPlanState;
}

export function PlanNotices({ huntDayId, driveId, plan }: Props): ReactNode {
  const { t } = useTranslation();
  const assignedCount = plan.stands.filter(({ person }) => person).length;
  const checkedInCount = plan.stands.filter(
    ({ sentAssignment }) => sentAssignment?.checkedInAt,
  ).length;

  return (
    <>
      <RosterSyncNotice
        entityKey={rosterTables.standPlans.getEntityKey({ huntDayId, driveId })}
        pendingMessage={t("rosters.plan.pending")}
      />
      {assignedCount > 0 && plan.unassignedShooters.length > 0 && (
        <UnassignedNotice shooters={plan.unassignedShooters} />
      )}
      {checkedInCount > 0 && (
        <Notice
          tone="primary"
          icon={UserCheckIcon}
          message={t("rosters.checkIn.progress", {
            count: checkedInCount,
            assignedCount,
          })}
        />
      )}
    </>
  );
}

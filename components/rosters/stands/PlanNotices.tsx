import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { UserCheckIcon } from "phosphor-react-native/src/icons/UserCheck";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/common/Card";
import { Notice } from "@/components/common/Notice";
import { SyncFailure } from "@/components/sync/SyncFailure";
import type { StandPlanState } from "@/hooks/rosters/useStandPlan";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { rosterTables } from "@/services/database/queries/rosterTables";

interface Props {
  huntDayId: string;
  driveId: string;
  plan: StandPlanState;
}

export function PlanNotices({ huntDayId, driveId, plan }: Props): ReactNode {
  const { t } = useTranslation();
  const syncStatus = useSyncStatus(
    rosterTables.standPlans.getEntityKey({ huntDayId, driveId }),
  );
  const assignedCount = plan.stands.filter(({ person }) => person).length;
  const checkedInCount = plan.stands.filter(
    ({ sentAssignment }) => sentAssignment?.checkedInAt,
  ).length;
  const unassignedNames = plan.unassignedShooters.map(
    ({ displayName }) => displayName,
  );

  return (
    <>
      {syncStatus.state === "failed" && (
        <Card>
          <SyncFailure item={syncStatus.failedItem} />
        </Card>
      )}
      {syncStatus.state === "pending" && (
        <Notice icon={ClockIcon} message={t("rosters.plan.pending")} />
      )}
      {assignedCount > 0 && unassignedNames.length > 0 && (
        <Notice
          message={t("rosters.plan.unassigned", {
            names: unassignedNames.join(", "),
          })}
        />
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

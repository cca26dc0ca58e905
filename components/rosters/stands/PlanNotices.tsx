import { UserCheckIcon } from "phosphor-react-native/src/icons/UserCheck";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { Notice } from "@/components/common/Notice";
import { RosterSyncNotice } from "@/components/rosters/RosterSyncNotice";
import type { StandPlanState } from "@/hooks/rosters/useStandPlan";
import { rosterTables } from "@/services/database/queries/rosterTables";

const MAX_COLLAPSED_NAME_COUNT = 5;

interface Props {
  huntDayId: string;
  driveId: string;
  plan: StandPlanState;
}

function UnassignedNotice({ names }: { names: string[] }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isTruncated = !isExpanded && names.length > MAX_COLLAPSED_NAME_COUNT;

  return (
    <Notice
      message={t("rosters.plan.unassigned", {
        names: isTruncated
          ? `${names.slice(0, MAX_COLLAPSED_NAME_COUNT).join(", ")}…`
          : names.join(", "),
      })}
    >
      {isTruncated && (
        <Button
          size="small"
          variant="secondary"
          label={t("rosters.plan.showAllUnassigned", {
            nameCount: names.length,
          })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Notice>
  );
}

export function PlanNotices({ huntDayId, driveId, plan }: Props): ReactNode {
  const { t } = useTranslation();
  const assignedCount = plan.stands.filter(({ person }) => person).length;
  const checkedInCount = plan.stands.filter(
    ({ sentAssignment }) => sentAssignment?.checkedInAt,
  ).length;
  const unassignedNames = plan.unassignedShooters.map(
    ({ displayName }) => displayName,
  );

  return (
    <>
      <RosterSyncNotice
        entityKey={rosterTables.standPlans.getEntityKey({ huntDayId, driveId })}
        pendingMessage={t("rosters.plan.pending")}
      />
      {assignedCount > 0 && unassignedNames.length > 0 && (
        <UnassignedNotice key={driveId} names={unassignedNames} />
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

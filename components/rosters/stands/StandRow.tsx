import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/common/Badge";
import { ListRow } from "@/components/common/ListRow";
import type { PlanStand } from "@/hooks/rosters/useStandPlan";
import { useSession } from "@/hooks/useSession";
import { capitalizeText, joinDetails } from "@/lib/formatting";

import { StandIcon } from "./StandIcon";

interface Props {
  stand: PlanStand;
  onPress: (() => void) | undefined;
}

export function StandRow({ stand, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { person, location, otherCheckInNumber } = stand;
  const assignedVariant = person?.id === userId ? "own" : "assigned";

  function renderBadge(): ReactNode {
    if (otherCheckInNumber !== undefined) {
      return (
        <Badge
          label={t("rosters.checkIn.elsewhere", { number: otherCheckInNumber })}
          tone="danger"
        />
      );
    }
    if (stand.sentAssignment?.checkedInAt) {
      return (
        <Badge
          label={t("rosters.checkIn.done")}
          tone="primary"
          icon={CheckCircleIcon}
        />
      );
    }
    return person?.attendance === "absent" ? (
      <Badge label={t("rosters.attendance.absent")} tone="accent" />
    ) : undefined;
  }

  return (
    <ListRow
      title={person?.displayName ?? t("rosters.plan.assign")}
      titleColor={person ? "text" : "primary"}
      subtitle={capitalizeText(
        joinDetails(
          stand.standName,
          location !== "drive" && t(`rosters.plan.locations.${location}`),
        ),
      )}
      leading={
        <StandIcon
          standNumber={stand.standNumber}
          variant={person ? assignedVariant : "free"}
        />
      }
      trailing={renderBadge()}
      onPress={onPress}
    />
  );
}

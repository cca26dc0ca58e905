import { router } from "expo-router";
import { ClipboardTextIcon } from "phosphor-react-native/src/icons/ClipboardText";
import { ListNumbersIcon } from "phosphor-react-native/src/icons/ListNumbers";
import { UserCheckIcon } from "phosphor-react-native/src/icons/UserCheck";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/common/Badge";
import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { RowGroup } from "@/components/common/RowGroup";
import { usePlanDrafts } from "@/hooks/rosters/usePlanDrafts";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useSession } from "@/hooks/useSession";
import {
  findBriefing,
  getReadStatus,
} from "@/services/database/queries/briefings";
import { hasNumberedStands } from "@/services/database/queries/drives";
import type { HuntDayView } from "@/services/database/queries/huntDays";
import { getRoster } from "@/services/database/queries/rosters";
import { rosterTables } from "@/services/database/queries/rosterTables";
import { getAssignments } from "@/services/database/queries/standPlans";

import {
  describeAssignments,
  describeReaders,
  describeRoster,
} from "./descriptions";

interface Props {
  huntDay: HuntDayView;
  /** Also shows the rows of what is still empty. */
  canPrepare: boolean;
  isOutlined?: boolean;
  onBeforeNavigate?: () => void;
}

/** The rows that lead to the briefing, the roll call and the stand plan. */
export function RosterRows({
  huntDay,
  canPrepare,
  isOutlined,
  onBeforeNavigate,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const roster = useDatabaseQuery(getRoster, huntDay.id);
  const hasEntries =
    useDatabaseQuery(rosterTables.entries.getRows, huntDay.id).length > 0;
  const briefing = useDatabaseQuery(findBriefing, huntDay.id);
  const assignments = useDatabaseQuery(getAssignments, huntDay.id);
  const hasStands = useDatabaseQuery(hasNumberedStands, huntDay.id);
  const hasDraft = Object.values(usePlanDrafts(huntDay.id).drafts).some(
    Boolean,
  );
  const isBriefingUnread =
    briefing &&
    huntDay.organiserId !== userId &&
    getReadStatus(briefing, userId) !== "read";

  function openScreen(
    path: "briefing" | "briefing/edit" | "roster" | "stands",
  ): void {
    onBeforeNavigate?.();
    router.push(`/hunt-days/${huntDay.id}/${path}`);
  }

  return (
    <RowGroup isOutlined={isOutlined}>
      {(briefing || canPrepare) && (
        <ListRow
          title={t("rosters.briefing.title")}
          subtitle={
            briefing
              ? describeReaders(briefing, roster, huntDay.organiserId)
              : t("rosters.briefing.hint")
          }
          leading={<IconTile icon={ClipboardTextIcon} />}
          trailing={
            isBriefingUnread ? (
              <Badge label={t("rosters.briefing.toRead")} tone="accent" />
            ) : undefined
          }
          onPress={() => openScreen(briefing ? "briefing" : "briefing/edit")}
        />
      )}
      {(hasEntries || canPrepare) && (
        <ListRow
          title={t("rosters.rollCall.title")}
          subtitle={
            hasEntries ? describeRoster(roster) : t("rosters.rollCall.hint")
          }
          leading={<IconTile icon={UserCheckIcon} />}
          onPress={() => openScreen("roster")}
        />
      )}
      {(assignments.length > 0 || (canPrepare && hasStands)) && (
        <ListRow
          title={t("rosters.plan.title")}
          subtitle={
            assignments.length > 0
              ? describeAssignments(assignments)
              : t("rosters.plan.hint")
          }
          leading={<IconTile icon={ListNumbersIcon} />}
          trailing={
            hasDraft ? (
              <Badge label={t("rosters.plan.draft")} tone="accent" />
            ) : undefined
          }
          onPress={() => openScreen("stands")}
        />
      )}
    </RowGroup>
  );
}

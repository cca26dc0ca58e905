import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { Chip } from "@/components/common/Chip";
import { ChipRow } from "@/components/common/ChipRow";
import { EmptyState } from "@/components/common/EmptyState";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import type { RosterScreenProps } from "@/components/rosters/RosterGate";
import { RosterList } from "@/components/rosters/RosterList";
import { type PlanStand, useStandPlan } from "@/hooks/rosters/useStandPlan";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { getDrives } from "@/services/database/queries/drives";
import { getCurrentPlanDriveIds } from "@/services/database/queries/standPlans";

import { DiscardDraftButton } from "@/components/common/DiscardDraftButton";
import { usePlanDrafts } from "@/hooks/rosters/usePlanDrafts";
import { PlanFooter } from "./PlanFooter";
import { PlanMap } from "./PlanMap";
import { PlanNotices } from "./PlanNotices";
import { StandRow } from "./StandRow";
import { StandSheet } from "./StandSheet";

export function StandPlanScreen({
  huntDay,
  isEditable,
  loadState,
}: RosterScreenProps): ReactNode {
  const { t } = useTranslation();
  const drives = useDatabaseQuery(getDrives, huntDay.id);
  const [driveId, setDriveId] = useState(
    useDatabaseQuery(getCurrentPlanDriveIds, huntDay.id).at(0),
  );
  const drive = drives.find(({ id }) => id === driveId) ?? drives[0];
  const plan = useStandPlan(huntDay.id, drive.id);
  const { drafts, setDraft } = usePlanDrafts(huntDay.id);
  const [areAllStandsListed, setAreAllStandsListed] = useState(false);
  const [selectedStandId, setSelectedStandId] = useState<string | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const selectedStand = plan.stands.find(
    ({ standId }) => standId === selectedStandId,
  );
  const listedStands = plan.stands.filter(
    ({ person, location }) =>
      person || (isEditable && (areAllStandsListed || location === "drive")),
  );
  const emptyReason = isEditable ? "noStand" : "noPlan";

  function openStand({ standId }: PlanStand): void {
    setSelectedStandId(standId);
    setIsSheetVisible(true);
  }

  return (
    <Screen>
      <ScreenHeader
        title={t("rosters.plan.title")}
        action={
          drafts[drive.id] && (
            <DiscardDraftButton
              message={t("rosters.plan.discardMessage")}
              onDiscard={() => setDraft(drive.id, undefined)}
            />
          )
        }
      />
      <RosterList
        items={listedStands}
        getKey={({ standId }) => standId}
        renderRow={(stand) => (
          <StandRow
            stand={stand}
            onPress={isEditable ? () => openStand(stand) : undefined}
          />
        )}
        loadState={loadState}
        footer={
          isEditable &&
          listedStands.length < plan.stands.length && (
            <Button
              label={t("rosters.plan.showAll")}
              variant="text"
              onPress={() => setAreAllStandsListed(true)}
            />
          )
        }
      >
        {(drives.length > 1 || drive.id !== huntDay.id) && (
          <ChipRow>
            {drives.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                isSelected={id === drive.id}
                onPress={() => setDriveId(id)}
              />
            ))}
          </ChipRow>
        )}
        {plan.driveStands.length > 0 && (
          <PlanMap
            territoryId={huntDay.territoryId}
            drive={drive}
            plan={plan}
          />
        )}
        <PlanNotices huntDayId={huntDay.id} driveId={drive.id} plan={plan} />
        {listedStands.length === 0 && (
          <EmptyState
            isCompact
            title={t(`rosters.plan.${emptyReason}.title`)}
            message={t(`rosters.plan.${emptyReason}.message`)}
          />
        )}
      </RosterList>
      {isEditable && (
        <PlanFooter
          huntDayId={huntDay.id}
          drives={drives}
          canDraw={plan.driveStands.length > 0}
          onDraw={plan.drawFreeStands}
        />
      )}
      {selectedStand && (
        <StandSheet
          stand={selectedStand}
          plan={plan}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Screen>
  );
}

import { ShuffleIcon } from "phosphor-react-native/src/icons/Shuffle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { ButtonRow } from "@/components/common/ButtonRow";
import { PinnedFooter } from "@/components/common/PinnedFooter";
import { usePlanDrafts } from "@/hooks/rosters/usePlanDrafts";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import type { Drive } from "@/services/database/queries/drives";
import { saveStandPlan } from "@/services/operations/drives";
import type { Session } from "@/services/session";

interface Props {
  huntDayId: string;
  drives: Drive[];
  canDraw: boolean;
  onDraw: () => void;
}

/** Sends the drafts of all `drives` together, so that hunters never see a partial plan. */
export function PlanFooter({
  huntDayId,
  drives,
  canDraw,
  onDraw,
}: Props): ReactNode {
  const { t } = useTranslation();
  const runOperation = useOperationRunner();
  const { drafts, setDraft } = usePlanDrafts(huntDayId);
  const hasDraft = drives.some(({ id }) => drafts[id]);

  function sendDrafts(session: Session): void {
    for (const [driveId, assignments] of Object.entries(drafts)) {
      const drive = drives.find(({ id }) => id === driveId);
      if (drive && assignments) {
        saveStandPlan(session, huntDayId, drive, assignments);
      }
      setDraft(driveId, undefined);
    }
  }

  return (
    <PinnedFooter>
      {hasDraft && (
        <AppText variant="label" color="accentText" isCentered>
          {t("rosters.plan.draftHint")}
        </AppText>
      )}
      <ButtonRow>
        <Button
          label={t("rosters.plan.draw")}
          variant="secondary"
          icon={ShuffleIcon}
          isDisabled={!canDraw}
          onPress={onDraw}
        />
        <Button
          label={t("common.actions.send")}
          isDisabled={!hasDraft}
          onPress={() => runOperation(sendDrafts)}
        />
      </ButtonRow>
    </PinnedFooter>
  );
}

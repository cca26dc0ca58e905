import { EraserIcon } from "phosphor-react-native/src/icons/Eraser";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { RoundButton } from "@/components/common/RoundButton";
import { usePlanDrafts } from "@/hooks/rosters/usePlanDrafts";

interface Props {
  huntDayId: string;
  driveId: string;
}

export function DiscardDraftButton({ huntDayId, driveId }: Props): ReactNode {
  const { t } = useTranslation();
  const { drafts, setDraft } = usePlanDrafts(huntDayId);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <>
      {drafts[driveId] && (
        <RoundButton
          icon={EraserIcon}
          label={t("rosters.plan.discard.action")}
          onPress={() => setIsDialogVisible(true)}
        />
      )}
      <ConfirmDialog
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
        onConfirm={() => setDraft(driveId, undefined)}
        icon={EraserIcon}
        title={t("rosters.plan.discard.title")}
        message={t("rosters.plan.discard.message")}
        confirmLabel={t("rosters.plan.discard.confirm")}
        cancelLabel={t("common.actions.keep")}
      />
    </>
  );
}

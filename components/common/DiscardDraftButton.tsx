import { EraserIcon } from "phosphor-react-native/src/icons/Eraser";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "./ConfirmDialog";
import { RoundButton } from "./RoundButton";

interface Props {
  /** Tells the user what the confirmation deletes. */
  message: string;
  onDiscard: () => void;
}

/** A form's header action, with its confirmation dialog. */
export function DiscardDraftButton({ message, onDiscard }: Props): ReactNode {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <>
      <RoundButton
        icon={EraserIcon}
        label={t("common.discardDraft.action")}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
        onConfirm={onDiscard}
        icon={EraserIcon}
        title={t("common.discardDraft.title")}
        message={message}
        confirmLabel={t("common.discardDraft.confirm")}
        cancelLabel={t("common.actions.keep")}
      />
    </>
  );
}

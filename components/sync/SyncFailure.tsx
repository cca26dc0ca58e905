import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { ButtonRow } from "@/components/common/ButtonRow";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import { translateErrorCode } from "@/locales";
import type { UnsentItem } from "@/services/database/queries/outboxItems";
import { discardOutboxItem } from "@/services/sync/discardOutboxItem";
import { retryOutboxItem } from "@/services/sync/outbox";
import { spacing } from "@/theme";

interface Props {
  item: UnsentItem;
  /** Replaces the discard button with one that edits the item. */
  onEdit?: () => void;
}

/** Why an item has not left, with the buttons to retry it and to edit or discard it. */
export function SyncFailure({ item, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const runOperation = useOperationRunner();
  // An id, not a flag: FlashList may reuse this component for another item while the dialog is open.
  const [dialogItemId, setDialogItemId] = useState<number | null>(null);

  return (
    <View>
      <AppText
        variant="secondary"
        color={item.status === "failed" ? "danger" : "textSecondary"}
        style={styles.reason}
      >
        {item.errorCode ? translateErrorCode(item.errorCode) : t("sync.queued")}
      </AppText>
      <ButtonRow>
        {onEdit ? (
          <Button
            size="small"
            variant="secondary"
            label={t("common.actions.edit")}
            onPress={onEdit}
          />
        ) : (
          <Button
            size="small"
            variant="secondary"
            label={t("sync.discard.action")}
            onPress={() => setDialogItemId(item.id)}
          />
        )}
        {item.errorCode !== null && (
          <Button
            size="small"
            label={t("common.actions.retry")}
            onPress={() =>
              runOperation((session) => retryOutboxItem(session, item.id))
            }
          />
        )}
      </ButtonRow>
      <ConfirmDialog
        isVisible={dialogItemId === item.id}
        onClose={() => setDialogItemId(null)}
        onConfirm={() =>
          runOperation((session) => discardOutboxItem(session, item.id))
        }
        icon={TrashIcon}
        title={t("sync.discard.title")}
        message={t(
          item.isCreation
            ? "sync.discard.creationMessage"
            : "sync.discard.changeMessage",
        )}
        confirmLabel={t("sync.discard.action")}
        cancelLabel={t("common.actions.keep")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  reason: { marginBottom: spacing.gap },
});

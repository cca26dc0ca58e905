import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { ButtonRow } from "@/components/common/ButtonRow";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { Notice } from "@/components/common/Notice";
import { Sheet } from "@/components/common/Sheet";
import { useDraftForm } from "@/hooks/useDraftForm";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import { useSession } from "@/hooks/useSession";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { getFeatureTitle } from "@/lib/featureLabels";
import { openDrawing } from "@/lib/territoryNavigation";
import {
  featureFormSchema,
  type FeatureFormValues,
} from "@/lib/validation/territories";
import { translateErrorCode } from "@/locales";
import type { Feature } from "@/services/database/schema/territories";
import { deleteFeature, updateFeature } from "@/services/operations/features";
import { getFeatureKey } from "@/services/sync/features/territories/keys";
import { retryOutboxItem } from "@/services/sync/outbox";
import { getDraft } from "@/stores/draftStore";

import { FeatureFields } from "./FeatureFields";
import { FeatureSummaryRow } from "./FeatureSummaryRow";

interface Props {
  feature: Feature;
  isNew: boolean;
  onDismissed: () => void;
}

export function FeatureEditorSheet({
  feature,
  isNew,
  onDismissed,
}: Props): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const runOperation = useOperationRunner();
  const { id: featureId, territoryId, type } = feature;
  const featureKey = getFeatureKey(featureId);
  const syncStatus = useSyncStatus(featureKey);
  // The sheet is open until it has an outcome, which takes effect once it has left the screen.
  const [outcome, setOutcome] = useState<"close" | "draw" | "delete" | null>(
    null,
  );
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [hasRestoredDraft, setHasRestoredDraft] = useState(
    () => getDraft(session.userId, featureKey) !== undefined,
  );
  const { form, submitForm, discardDraft } = useDraftForm<FeatureFormValues>({
    draftKey: featureKey,
    schema: featureFormSchema,
    defaultValues: {
      name: feature.name,
      category: feature.category,
      standNumber: String(feature.standNumber ?? ""),
      notes: feature.notes ?? "",
    },
    onSubmit(values) {
      updateFeature(session, feature, {
        ...values,
        standNumber: Number(values.standNumber) || null,
      });
      setOutcome("close");
    },
  });

  function applyOutcome(): void {
    if (outcome === "delete") {
      setIsDialogVisible(true);
      return;
    }
    onDismissed();
    if (outcome === "draw") {
      openDrawing({ territoryId, type, featureId });
    }
  }

  function restoreStoredValues(): void {
    discardDraft();
    setHasRestoredDraft(false);
  }

  function deleteWithDraft(): void {
    deleteFeature(session, feature);
    discardDraft();
  }

  return (
    <>
      <Sheet
        isVisible={outcome === null}
        onClose={() => setOutcome("close")}
        onDismissed={applyOutcome}
        title={getFeatureTitle(feature)}
        isTitleHidden
        footer={
          <Button label={t("common.actions.save")} onPress={submitForm} />
        }
      >
        <FeatureSummaryRow feature={feature} />
        {syncStatus.state === "failed" && (
          <Notice
            tone="danger"
            message={translateErrorCode(
              syncStatus.failedItem.errorCode ?? "unknown",
            )}
          >
            <Button
              size="small"
              variant="secondary"
              label={t("common.actions.retry")}
              onPress={() => retryOutboxItem(session, syncStatus.failedItem.id)}
            />
          </Notice>
        )}
        {feature.deleted && (
          <Notice message={t("territories.editor.deleted")} />
        )}
        {hasRestoredDraft && (
          <Notice message={t("territories.editor.unsaved")}>
            <Button
              size="small"
              variant="secondary"
              label={t("territories.editor.discardChanges")}
              onPress={restoreStoredValues}
            />
          </Notice>
        )}
        {!isNew && !feature.deleted && (
          <ButtonRow>
            <Button
              size="small"
              variant="secondary"
              icon={PencilSimpleIcon}
              label={t(
                type === "poi"
                  ? "territories.editor.movePoint"
                  : "territories.editor.editShape",
              )}
              onPress={() => setOutcome("draw")}
            />
            <Button
              size="small"
              variant="destructive"
              icon={TrashIcon}
              label={t("common.actions.delete")}
              onPress={() => setOutcome("delete")}
            />
          </ButtonRow>
        )}
        <FeatureFields control={form.control} hasCategory={type === "poi"} />
      </Sheet>
      <ConfirmDialog
        isVisible={isDialogVisible}
        onClose={onDismissed}
        onConfirm={() => runOperation(deleteWithDraft)}
        icon={TrashIcon}
        title={t("territories.editor.delete.title", {
          name: getFeatureTitle(feature),
        })}
        message={t("territories.editor.delete.message")}
        confirmLabel={t("common.actions.delete")}
        cancelLabel={t("common.actions.keep")}
      />
    </>
  );
}

import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Field } from "@/components/common/Field";
import { FormTextField } from "@/components/common/FormTextField";
import { SelectableRow } from "@/components/common/SelectableRow";
import { Sheet } from "@/components/common/Sheet";
import { OfflineNotice } from "@/components/sync/OfflineNotice";
import { useDraftForm } from "@/hooks/useDraftForm";
import { useSession } from "@/hooks/useSession";
import {
  FLAG_REASONS,
  flagFormSchema,
  type FlagFormValues,
  MAX_FLAG_NOTE_LENGTH,
} from "@/lib/validation/flags";
import type { ApiSchemas } from "@/services/api/types";
import { createFlag, getFlagKey } from "@/services/operations/flags";
import { showToast } from "@/stores/toastStore";

interface Props {
  isVisible: boolean;
  onClose: () => void;
  subjectType: ApiSchemas["FlagSubject"]["subjectType"];
  subjectId: string;
}

export function FlagSheet({
  isVisible,
  onClose,
  subjectType,
  subjectId,
}: Props): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { form, submitForm } = useDraftForm<FlagFormValues>({
    draftKey: getFlagKey(subjectId),
    schema: flagFormSchema,
    defaultValues: { note: "" },
    shouldResetAfterSubmit: true,
    onSubmit(values) {
      createFlag(session, { subjectType, subjectId, ...values });
      showToast(t("moderation.flag.saved"));
      onClose();
    },
  });

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t(`moderation.flag.titles.${subjectType}`)}
      footer={
        <Button label={t("moderation.flag.submit")} onPress={submitForm} />
      }
    >
      <Controller
        control={form.control}
        name="reason"
        render={({ field, fieldState }) => (
          <>
            {/* The error is above the reasons, whose end may be scrolled out of view. */}
            <Field errorMessage={fieldState.error?.message}>
              <AppText variant="secondary" color="textSecondary" isCentered>
                {t("moderation.flag.message")}
              </AppText>
            </Field>
            <View role="radiogroup">
              {FLAG_REASONS.map((reason) => (
                <SelectableRow
                  key={reason}
                  role="radio"
                  title={t(`moderation.reasons.${reason}`)}
                  isSelected={field.value === reason}
                  onPress={() => field.onChange(reason)}
                />
              ))}
            </View>
          </>
        )}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t("moderation.flag.note")}
        maxLength={MAX_FLAG_NOTE_LENGTH}
      />
      <OfflineNotice />
    </Sheet>
  );
}

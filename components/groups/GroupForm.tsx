import { GlobeIcon } from "phosphor-react-native/src/icons/Globe";
import { LockIcon } from "phosphor-react-native/src/icons/Lock";
import { type ReactNode, useState } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { Field } from "@/components/common/Field";
import { FormBody } from "@/components/common/FormBody";
import { FormTextField } from "@/components/common/FormTextField";
import { IconTile } from "@/components/common/IconTile";
import { RowGroup } from "@/components/common/RowGroup";
import { SelectableRow } from "@/components/common/SelectableRow";
import { OfflineNotice } from "@/components/sync/OfflineNotice";
import { useDraftForm } from "@/hooks/useDraftForm";
import {
  groupFormSchema,
  type GroupFormValues,
  MAX_GROUP_DESCRIPTION_LENGTH,
  MAX_GROUP_NAME_LENGTH,
} from "@/lib/validation/groups";
import type { Group } from "@/services/database/schema/groups";

const ACCESS_OPTIONS = [
  { access: "approval", requiresApproval: true, icon: LockIcon },
  { access: "open", requiresApproval: false, icon: GlobeIcon },
] as const;

interface Props {
  /** Omit it to create a group. */
  group?: Group;
  onSubmit: (values: GroupFormValues) => void;
}

export function GroupForm({ group, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const [isWarningVisible, setIsWarningVisible] = useState(false);
  const { form, submitForm } = useDraftForm<GroupFormValues>({
    draftKey: `group:${group?.id ?? "new"}`,
    schema: groupFormSchema,
    defaultValues: {
      name: group?.name ?? "",
      description: group?.description ?? "",
      requiresApproval: group?.requiresApproval ?? true,
    },
    onSubmit,
  });

  function submitOrWarn(): void {
    if (group?.requiresApproval && !form.getValues("requiresApproval")) {
      void form.handleSubmit(() => setIsWarningVisible(true))();
    } else {
      submitForm();
    }
  }

  return (
    <>
      <FormBody
        footer={
          <Button
            label={t(group ? "common.actions.save" : "groups.form.submit")}
            onPress={submitOrWarn}
          />
        }
      >
        <OfflineNotice />
        <FormTextField
          control={form.control}
          name="name"
          label={t("groups.form.name")}
          maxLength={MAX_GROUP_NAME_LENGTH}
        />
        <FormTextField
          control={form.control}
          name="description"
          label={t("groups.form.description")}
          placeholder={t("groups.form.descriptionPlaceholder")}
          maxLength={MAX_GROUP_DESCRIPTION_LENGTH}
          multiline
        />
        <Controller
          control={form.control}
          name="requiresApproval"
          render={({ field }) => (
            <Field label={t("groups.form.access")}>
              <RowGroup isOutlined>
                {ACCESS_OPTIONS.map(({ access, requiresApproval, icon }) => (
                  <SelectableRow
                    key={access}
                    role="radio"
                    title={t(`groups.form.${access}.title`)}
                    subtitle={t(`groups.form.${access}.description`)}
                    leading={<IconTile icon={icon} />}
                    isSelected={field.value === requiresApproval}
                    onPress={() => field.onChange(requiresApproval)}
                  />
                ))}
              </RowGroup>
            </Field>
          )}
        />
        <AppText variant="secondary" color="textSecondary">
          {t("groups.form.visibility")}
        </AppText>
      </FormBody>
      <ConfirmDialog
        isVisible={isWarningVisible}
        onClose={() => setIsWarningVisible(false)}
        onConfirm={submitForm}
        icon={GlobeIcon}
        title={t("groups.opening.title")}
        message={t("groups.opening.message", {
          count: group?.territoryShareCount ?? 0,
        })}
        confirmLabel={t("groups.opening.confirm")}
      />
    </>
  );
}

import { type ReactNode, useEffect } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { DiscardDraftButton } from "@/components/common/DiscardDraftButton";
import { FormBody } from "@/components/common/FormBody";
import { FormTextField } from "@/components/common/FormTextField";
import { RowGroup } from "@/components/common/RowGroup";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { OfflineNotice } from "@/components/sync/OfflineNotice";
import { useDraftForm } from "@/hooks/useDraftForm";
import { convertScheduleToPeriod } from "@/lib/huntSchedule";
import {
  huntDayFormSchema,
  type HuntDayFormValues,
  MAX_HUNT_NOTES_LENGTH,
  MAX_HUNT_TITLE_LENGTH,
} from "@/lib/validation/hunts";
import type { User } from "@/services/database/schema/accounts";
import type { HuntDayInput } from "@/services/operations/huntDays";

import { GroupFields } from "./GroupFields";
import { InviteesField } from "./InviteesField";
import { ScheduleFields } from "./ScheduleFields";
import { TerritoryRow } from "./TerritoryRow";
import { TimeZoneRow } from "./TimeZoneRow";

interface Props {
  mode: "create" | "edit" | "duplicate";
  /** The hunt day or the group that the form was opened from. Each has its own draft. */
  sourceId?: string;
  defaultValues: HuntDayFormValues;
  /** The date selected in the calendar. It overrides that of a restored draft. */
  selectedDate?: string;
  onSubmit: (input: HuntDayInput, invitees: User[]) => void;
}

export function HuntDayForm({
  mode,
  sourceId = "",
  defaultValues,
  selectedDate,
  onSubmit,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { form, submitForm, discardDraft } = useDraftForm<HuntDayFormValues>({
    draftKey: `huntDay:${mode}:${sourceId}`,
    schema: huntDayFormSchema,
    defaultValues,
    onSubmit: ({ schedule, notes, invitees, ...fields }) =>
      onSubmit(
        {
          ...fields,
          ...convertScheduleToPeriod(schedule),
          notes: notes || null,
        },
        invitees,
      ),
  });
  const { control } = form;

  useEffect(() => {
    const schedule = form.getValues("schedule");
    if (selectedDate && selectedDate !== schedule.date) {
      form.setValue("schedule", { ...schedule, date: selectedDate });
    }
  }, [form, selectedDate]);

  return (
    <Screen backgroundColor="surface">
      <ScreenHeader
        title={t(`hunts.form.${mode}Title`)}
        backKind="close"
        hasOfflineBanner={false}
        action={
          <DiscardDraftButton
            message={t("hunts.form.discardMessage")}
            onDiscard={discardDraft}
          />
        }
      />
      <FormBody
        footer={
          <Button
            label={t(
              mode === "edit" ? "common.actions.save" : "hunts.form.create",
            )}
            onPress={submitForm}
          />
        }
      >
        <OfflineNotice />
        <FormTextField
          control={control}
          name="title"
          label={t("hunts.form.title")}
          placeholder={t("hunts.form.titlePlaceholder")}
          maxLength={MAX_HUNT_TITLE_LENGTH}
        />
        <ScheduleFields control={control} />
        <RowGroup isOutlined>
          <TerritoryRow control={control} />
          <GroupFields control={control} />
          <Controller
            control={control}
            name="schedule"
            render={({ field }) => (
              <TimeZoneRow
                value={field.value.timeZone}
                onChange={(timeZone) =>
                  field.onChange({ ...field.value, timeZone })
                }
              />
            )}
          />
        </RowGroup>
        {mode !== "edit" && <InviteesField control={control} />}
        <FormTextField
          control={control}
          name="notes"
          label={t("hunts.form.notes")}
          placeholder={t("hunts.form.notesPlaceholder")}
          maxLength={MAX_HUNT_NOTES_LENGTH}
          multiline
        />
      </FormBody>
    </Screen>
  );
}

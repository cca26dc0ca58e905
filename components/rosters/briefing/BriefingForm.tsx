import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { FormBody } from "@/components/common/FormBody";
import { FormTextField } from "@/components/common/FormTextField";
import { Notice } from "@/components/common/Notice";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { OfflineNotice } from "@/components/sync/OfflineNotice";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useDraftForm } from "@/hooks/useDraftForm";
import { useSession } from "@/hooks/useSession";
import { navigateBack } from "@/lib/navigation";
import {
  BRIEFING_FIELD_NAMES,
  briefingFormSchema,
  type BriefingFormValues,
  MAX_BRIEFING_LENGTHS,
} from "@/lib/validation/rosters";
import { findBriefing } from "@/services/database/queries/briefings";
import { saveBriefing } from "@/services/operations/rosters";

export function BriefingForm({ huntDayId }: { huntDayId: string }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const briefing = useDatabaseQuery(findBriefing, huntDayId);
  const { form, submitForm } = useDraftForm<BriefingFormValues>({
    draftKey: `briefing:${huntDayId}`,
    schema: briefingFormSchema,
    defaultValues: {
      meetingPoint: briefing?.meetingPoint ?? "",
      instructions: briefing?.instructions ?? "",
      hornCode: briefing?.hornCode ?? "",
    },
    onSubmit(values) {
      saveBriefing(session, huntDayId, values);
      navigateBack();
    },
  });

  return (
    <Screen backgroundColor="surface">
      <ScreenHeader
        title={t("rosters.briefing.title")}
        backKind="close"
        hasOfflineBanner={false}
      />
      <FormBody
        footer={
          <Button label={t("common.actions.save")} onPress={submitForm} />
        }
      >
        <OfflineNotice />
        {briefing && briefing.acknowledgedVersionsByUserId.size > 0 && (
          <Notice tone="neutral" message={t("rosters.briefing.editWarning")} />
        )}
        {BRIEFING_FIELD_NAMES.map((name) => (
          <FormTextField
            key={name}
            control={form.control}
            name={name}
            label={t(`rosters.briefing.fields.${name}`)}
            placeholder={t(`rosters.briefing.placeholders.${name}`)}
            maxLength={MAX_BRIEFING_LENGTHS[name]}
            multiline={name !== "meetingPoint"}
          />
        ))}
      </FormBody>
    </Screen>
  );
}

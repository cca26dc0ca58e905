import type { ReactNode } from "react";
import { Controller, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Field } from "@/components/common/Field";
import { FormTextField } from "@/components/common/FormTextField";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import { SpeciesGrid } from "@/components/species/SpeciesGrid";
import { formatReportKind, REPORT_KINDS } from "@/lib/species";
import {
  MAX_NOTE_LENGTH,
  type ReportFormValues,
} from "@/lib/validation/reports";

import { CountStepper } from "./CountStepper";

interface Props {
  onSearchPress: () => void;
}

/** The fields that live mode and the summary share. It needs a FormProvider. */
export function ReportFields({ onSearchPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<ReportFormValues>();
  const kindOptions = REPORT_KINDS.map((kind) => ({
    value: kind,
    label: formatReportKind(kind),
  }));

  return (
    <>
      <Controller
        control={control}
        name="kind"
        rules={{ deps: "species" }}
        render={({ field }) => (
          <SegmentedControl
            options={kindOptions}
            value={field.value}
            onChange={field.onChange}
            isLarge
          />
        )}
      />
      <Controller
        control={control}
        name="species"
        render={({ field, fieldState }) => (
          <Field errorMessage={fieldState.error?.message}>
            <SpeciesGrid
              species={field.value}
              onChange={field.onChange}
              onSearchPress={onSearchPress}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="count"
        render={({ field }) => (
          <CountStepper count={field.value} onChange={field.onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="note"
        label={t("live.report.note")}
        placeholder={t("live.report.note")}
        isLabelHidden
        maxLength={MAX_NOTE_LENGTH}
      />
    </>
  );
}

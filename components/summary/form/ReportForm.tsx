import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import {
  Controller,
  FormProvider,
  useFormState,
  useWatch,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { Button } from "@/components/common/Button";
import { Field } from "@/components/common/Field";
import { FormBody } from "@/components/common/FormBody";
import { FormTextField } from "@/components/common/FormTextField";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import { Sheet } from "@/components/common/Sheet";
import { ReportFields } from "@/components/live/report/ReportFields";
import { SpeciesSearch } from "@/components/species/SpeciesSearch";
import { OfflineNotice } from "@/components/sync/OfflineNotice";
import { useDraftForm } from "@/hooks/useDraftForm";
import { navigateBack } from "@/lib/navigation";
import {
  canBeHarvested,
  detailedReportFormSchema,
  type DetailedReportFormValues,
  MAX_TAG_NUMBER_LENGTH,
  SEX_CHOICES,
} from "@/lib/validation/reports";
import type { HuntDay } from "@/services/database/schema/hunts";

import { HunterField } from "./HunterField";
import { PositionField } from "./PositionField";

interface Props {
  title: string;
  huntDay: HuntDay;
  draftKey: string;
  defaultValues: DetailedReportFormValues;
  onSave: (values: DetailedReportFormValues) => void;
}

export function ReportForm({
  title,
  huntDay,
  draftKey,
  defaultValues,
  onSave,
}: Props): ReactNode {
  const { t } = useTranslation();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [isSearchVisible, setIsSearchVisible] = useState(false);
  const { form, submitForm } = useDraftForm<DetailedReportFormValues>({
    draftKey,
    schema: detailedReportFormSchema,
    defaultValues,
    onSubmit(values) {
      onSave(values);
      navigateBack();
    },
  });
  const { control } = form;
  const kind = useWatch({ control, name: "kind" });
  const { errors, submitCount } = useFormState({ control });
  const hasHarvestError = Boolean(errors.weight ?? errors.tagNumber);
  // An invalid field stays visible after `kind` changes, since it still blocks the save.
  const hasHarvestFields = canBeHarvested(kind) || hasHarvestError;
  const sexOptions = SEX_CHOICES.map((value) => ({
    value,
    label: t(`summary.sex.${value}`),
  }));

  // The form is taller than a phone. The harvest fields are at its end, and the required ones at its start.
  const scrollToError = useEffectEvent(() => {
    if (hasHarvestError) {
      scrollViewRef.current?.scrollToEnd();
    } else if (errors.hunter ?? errors.position ?? errors.species) {
      scrollViewRef.current?.scrollTo({ y: 0 });
    }
  });
  useEffect(() => scrollToError(), [submitCount]);

  function selectSpecies(species: string): void {
    form.setValue("species", species, { shouldValidate: true });
    setIsSearchVisible(false);
  }

  return (
    <Screen backgroundColor="surface">
      <ScreenHeader title={title} backKind="close" hasOfflineBanner={false} />
      <FormBody
        scrollViewRef={scrollViewRef}
        footer={
          <Button label={t("common.actions.save")} onPress={submitForm} />
        }
      >
        <HunterField control={control} huntDayId={huntDay.id} />
        <PositionField control={control} territoryId={huntDay.territoryId} />
        <FormProvider {...form}>
          <ReportFields onSearchPress={() => setIsSearchVisible(true)} />
        </FormProvider>
        <Controller
          control={control}
          name="sex"
          render={({ field }) => (
            <Field label={t("summary.columns.sex")}>
              <SegmentedControl
                options={sexOptions}
                value={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
        {hasHarvestFields && (
          <>
            <FormTextField
              control={control}
              name="weight"
              label={t("summary.form.weight")}
              inputMode="decimal"
            />
            <FormTextField
              control={control}
              name="tagNumber"
              label={t("summary.form.tagNumber")}
              autoCapitalize="characters"
              autoCorrect={false}
              maxLength={MAX_TAG_NUMBER_LENGTH}
            />
          </>
        )}
        <OfflineNotice />
      </FormBody>
      <Sheet
        isVisible={isSearchVisible}
        onClose={() => setIsSearchVisible(false)}
        title={t("summary.columns.species")}
      >
        <SpeciesSearch onSelect={selectSpecies} />
      </Sheet>
    </Screen>
  );
}

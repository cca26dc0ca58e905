import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { type ReactNode, useRef, useState } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as v from "valibot";

import { Button } from "@/components/common/Button";
import { Notice } from "@/components/common/Notice";
import { Sheet } from "@/components/common/Sheet";
import { PinPicker } from "@/components/map/PinPicker";
import { SpeciesSearch } from "@/components/species/SpeciesSearch";
import { findReliableOwnFix } from "@/hooks/live/useOwnFix";
import { usePositionSharing } from "@/hooks/live/usePositionSharing";
import { useDraftForm } from "@/hooks/useDraftForm";
import { useSession } from "@/hooks/useSession";
import type { Coordinate } from "@/lib/geometry/types";
import { formatAnimalCount, parseSpeciesChoice } from "@/lib/species";
import {
  reportFormSchema,
  type ReportFormValues,
} from "@/lib/validation/reports";
import type { LiveHunt } from "@/services/database/queries/liveHunts";
import { reportAnimal } from "@/services/operations/reports";

import { ReportFields } from "./ReportFields";

const DEFAULT_VALUES: ReportFormValues = {
  kind: "seen",
  species: "",
  count: 1,
  note: "",
};

interface Props {
  hunt: LiveHunt;
  isVisible: boolean;
  onClose: () => void;
}

/** Reports an animal at the user's shared position or, without a reliable one, at a pin that they place. */
export function ReportSheet({ hunt, isVisible, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { isSharing } = usePositionSharing(hunt);
  const [step, setStep] = useState<"form" | "search" | "pinRequested" | "pin">(
    "form",
  );
  const coordinateRef = useRef<Coordinate>(null);
  const { form, submitForm } = useDraftForm({
    draftKey: `animalReport:${hunt.id}`,
    schema: reportFormSchema,
    defaultValues: DEFAULT_VALUES,
    shouldResetAfterSubmit: true,
    onSubmit(values) {
      if (coordinateRef.current) {
        reportAnimal(session, hunt.id, values, coordinateRef.current);
        session.adapters.haptics.playLightImpact();
        onClose();
      }
    },
  });
  const [kind, species, count] = useWatch({
    control: form.control,
    name: ["kind", "species", "count"],
  });

  function submitReport(coordinate: Coordinate): void {
    coordinateRef.current = coordinate;
    submitForm();
  }

  function handleSubmitPress(): void {
    const ownFix = isSharing && findReliableOwnFix(session, hunt.id);
    if (ownFix) {
      submitReport(ownFix);
    } else if (v.is(reportFormSchema, form.getValues())) {
      setStep("pinRequested");
      onClose();
    } else {
      // Shows the validation errors.
      submitForm();
    }
  }

  function selectSpecies(selectedSpecies: string): void {
    form.setValue("species", selectedSpecies, { shouldValidate: true });
    setStep("form");
  }

  const submitLabel = species
    ? t("live.report.submit", {
        animals: formatAnimalCount({
          kind,
          count,
          ...parseSpeciesChoice(species),
        }),
      })
    : t("live.report.action");

  return (
    <>
      <Sheet
        isVisible={isVisible}
        onClose={onClose}
        onDismissed={() => setStep(step === "pinRequested" ? "pin" : "form")}
        title={t("live.report.title")}
        footer={
          step === "search" ? (
            <Button
              label={t("common.actions.back")}
              variant="secondary"
              onPress={() => setStep("form")}
            />
          ) : (
            <Button
              label={submitLabel}
              variant="accent"
              size="large"
              onPress={handleSubmitPress}
            />
          )
        }
      >
        {step === "search" ? (
          <SpeciesSearch onSelect={selectSpecies} />
        ) : (
          <>
            <FormProvider {...form}>
              <ReportFields onSearchPress={() => setStep("search")} />
            </FormProvider>
            {!isSharing && (
              <Notice
                tone="neutral"
                icon={MapPinIcon}
                message={t("live.report.pinRequired")}
              />
            )}
          </>
        )}
      </Sheet>
      <PinPicker
        isVisible={step === "pin"}
        title={t("live.report.pinTitle")}
        territoryId={hunt.territoryId}
        initialPosition={null}
        onConfirm={submitReport}
        onClose={() => setStep("form")}
      />
    </>
  );
}

import { useEffect, useState } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";

import { useOwnPosition } from "@/hooks/map/useOwnPosition";
import { useDraftForm } from "@/hooks/useDraftForm";
import { useSession } from "@/hooks/useSession";
import { hasUserInput, observationFormSchema, type ObservationFormValues, type ObservationPosition } from "@/lib/validation/observation";
import { createObservation } from "@/services/operations/observations";
import { deleteUnsentPhotos } from "@/services/photos/photoFiles";

const DEFAULT_VALUES: ObservationFormValues = { category: null, position: null, description: "", mediaKey: null };

interface ObservationForm {
  control: UseFormReturn<ObservationFormValues>["control"];
  values: ObservationFormValues;
  isFollowingGps: boolean;
  followGps: () => void;
  confirmPosition: (position: Omit<ObservationPosition, "isConfirmed">) => void;
  replacePhoto: (mediaKey: string | null) => void;
  submitForm: () => void;
  discardDraft: () => void;
}

/** The position follows the GPS until the user confirms or places the pin. */
export function useObservationForm(onSaved: () => void): ObservationForm {
  const session = useSession();
  const { position: gpsPosition } = useOwnPosition();
  const { form, submitForm, discardDraft } = useDraftForm<ObservationFormValues>({
    draftKey: "observation",
    schema: observationFormSchema,
    defaultValues: DEFAULT_VALUES,
    onSubmit: saveObservation,
  });
  const values = useWatch({ control: form.control, compute: (formValues) => formValues });
  // A restored draft keeps its position, since the user may have left the site.
  const [isFollowingGps, setIsFollowingGps] = useState(values.position === null || !hasUserInput(values));

  useEffect(() => {
    if (isFollowingGps) {
      form.setValue("position", gpsPosition && { ...gpsPosition, isConfirmed: false });
    }
  }, [form, gpsPosition, isFollowingGps]);

  function saveObservation({ category, position, description, mediaKey }: ObservationFormValues): void {
    if (category === null || position === null) {
      throw new Error("An observation requires a category and a position");
    }
    const { lat, lon, accuracyM } = position;
    createObservation(session, { category, lat, lon, accuracyM, description, mediaKey });
    // A later fix would store the submitted values as a new draft.
    setIsFollowingGps(false);
    onSaved();
  }

  function replacePhoto(mediaKey: string | null): void {
    if (values.mediaKey) {
      deleteUnsentPhotos(session, [values.mediaKey]).catch(session.adapters.crashReporter.reportError);
    }
    form.setValue("mediaKey", mediaKey);
  }

  return {
    control: form.control,
    values,
    isFollowingGps,
    followGps: () => setIsFollowingGps(true),
    confirmPosition(position) {
      setIsFollowingGps(false);
      form.setValue("position", { ...position, isConfirmed: true });
    },
    replacePhoto,
    submitForm,
    discardDraft() {
      setIsFollowingGps(false);
      replacePhoto(null);
      discardDraft();
    },
  };
}

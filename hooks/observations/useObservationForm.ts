import { useEffect, useState } from "react";
import { type Control, useWatch } from "react-hook-form";

import { useOwnPosition } from "@/hooks/map/useOwnPosition";
import { useDraftForm } from "@/hooks/useDraftForm";
import { useSession } from "@/hooks/useSession";
import { MINUTE_MS } from "@/lib/time";
import {
  hasUserInput,
  OBSERVATION_DRAFT_KEY,
  observationFormSchema,
  type ObservationFormValues,
  type ObservationPosition,
} from "@/lib/validation/observation";
import type { DevicePosition } from "@/services/device/interfaces/positionProvider";
import { createObservation } from "@/services/operations/observations";
import { releasePhotos } from "@/services/photos/photoFiles";

// The first fix can come from the system's cache.
const MAX_FIX_AGE_MS = 2 * MINUTE_MS;
const DEFAULT_VALUES: ObservationFormValues = {
  category: null,
  position: null,
  description: "",
  mediaKey: null,
};

interface ObservationForm {
  control: Control<ObservationFormValues>;
  values: ObservationFormValues;
  isFollowingGps: boolean;
  followGps: () => void;
  confirmPosition: (position: Omit<ObservationPosition, "isConfirmed">) => void;
  replacePhoto: (mediaKey: string | null) => void;
  submitForm: () => void;
  discardDraft: () => void;
}

function isLocatedDraft(values: ObservationFormValues): boolean {
  return values.position !== null && hasUserInput(values);
}

function convertRecentFix(
  fix: DevicePosition | null,
): ObservationPosition | null {
  if (fix === null || Date.now() - fix.timestampMs > MAX_FIX_AGE_MS) {
    return null;
  }
  return {
    lat: fix.lat,
    lon: fix.lon,
    accuracyM: fix.accuracyM,
    isConfirmed: false,
  };
}

/** The position follows the GPS until the user confirms the pin or leaves the draft, which they may finish elsewhere. */
export function useObservationForm(onSaved: () => void): ObservationForm {
  const session = useSession();
  const { position: gpsPosition } = useOwnPosition();
  const { form, submitForm, discardDraft } =
    useDraftForm<ObservationFormValues>({
      draftKey: OBSERVATION_DRAFT_KEY,
      schema: observationFormSchema,
      defaultValues: DEFAULT_VALUES,
      onSubmit: saveObservation,
    });
  const values = useWatch({
    control: form.control,
    compute: (formValues) => formValues,
  });
  const [isFollowingGps, setIsFollowingGps] = useState(!isLocatedDraft(values));

  useEffect(
    () =>
      session.connectivity.subscribe(({ isForeground }) => {
        if (!isForeground && isLocatedDraft(form.getValues())) {
          setIsFollowingGps(false);
        }
      }),
    [form, session],
  );

  useEffect(() => {
    if (isFollowingGps) {
      form.setValue("position", convertRecentFix(gpsPosition));
    }
  }, [form, gpsPosition, isFollowingGps]);

  function saveObservation({
    category,
    position,
    description,
    mediaKey,
  }: ObservationFormValues): void {
    if (category === null || position === null) {
      throw new Error("An observation requires a category and a position");
    }
    const { lat, lon, accuracyM } = position;
    createObservation(session, {
      category,
      lat,
      lon,
      accuracyM,
      description,
      mediaKey,
    });
    // A later fix would store the submitted values as a new draft.
    setIsFollowingGps(false);
    onSaved();
  }

  function replacePhoto(mediaKey: string | null): void {
    if (values.mediaKey) {
      releasePhotos(session, [values.mediaKey]);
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

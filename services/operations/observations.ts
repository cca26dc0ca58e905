import {
  hasUserInput,
  OBSERVATION_DRAFT_KEY,
  type ObservationFormValues,
} from "@/lib/validation/observation";
import {
  getObservationKey,
  storeObservations,
} from "@/services/database/queries/observations";
import type { Observation } from "@/services/database/schema/observations";
import type { Session } from "@/services/session";
import { discardOutboxItem } from "@/services/sync/discardOutboxItem";
import { createObservationHandler } from "@/services/sync/features/observations";
import { enqueueWrite } from "@/services/sync/outbox";
import { getDraft, saveDraft } from "@/stores/draftStore";

type ObservationValues = Omit<
  Observation,
  "id" | "userId" | "status" | "createdAt"
>;

export function createObservation(
  session: Session,
  values: ObservationValues,
): void {
  const { adapters, clock, database, userId } = session;
  const observation = {
    ...values,
    id: adapters.idGenerator.createId(),
    createdAt: clock.getTimestamp(),
  };

  database.runTransaction(() => {
    storeObservations(database, [
      { ...observation, userId, status: "submitted" },
    ]);
    enqueueWrite(session, createObservationHandler, {
      entityKey: getObservationKey(observation.id),
      isCreation: true,
      payload: observation,
      mediaKeys: values.mediaKey ? [values.mediaKey] : [],
      summary: values.description,
    });
  });
}

/** Moves the unsent `observation` from the outbox to the form's draft. Returns false if another draft is there. */
export function moveObservationToDraft(
  session: Session,
  observation: Observation,
  outboxItemId: number,
): boolean {
  const currentDraft = getDraft<ObservationFormValues>(
    session.userId,
    OBSERVATION_DRAFT_KEY,
  );
  if (currentDraft && hasUserInput(currentDraft)) {
    return false;
  }
  const { category, description, mediaKey, lat, lon, accuracyM } = observation;
  const draft: ObservationFormValues = {
    category,
    description,
    mediaKey,
    position: { lat, lon, accuracyM, isConfirmed: true },
  };
  saveDraft(session.userId, OBSERVATION_DRAFT_KEY, draft);
  discardOutboxItem(session, outboxItemId, { shouldKeepPhotos: true });
  return true;
}

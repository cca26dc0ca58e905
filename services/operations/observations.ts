import {
  getObservationKey,
  storeObservations,
} from "@/services/database/queries/observations";
import type { Observation } from "@/services/database/schema/observations";
import type { Session } from "@/services/session";
import { createObservationHandler } from "@/services/sync/features/observations";
import { enqueueWrite } from "@/services/sync/outbox";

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

import {
  fetchObservations,
  postObservation,
} from "@/services/api/observations";
import type { ApiSchemas } from "@/services/api/types";
import {
  deleteObservations,
  getObservationKey,
  getObservations,
  storeObservations,
} from "@/services/database/queries/observations";
import type { FeatureSync, OutboxHandler, Pull } from "@/services/sync/types";

export const createObservationHandler: OutboxHandler<
  ApiSchemas["ObservationCreation"],
  ApiSchemas["Observation"]
> = {
  kind: "createObservation",
  queue: "default",
  labelKey: "observations.outbox.createObservation",
  sendPayload: ({ api }, observation) => postObservation(api, observation),
  storeResult: ({ database }, observation) =>
    storeObservations(database, [observation]),
  revertWrite: ({ database }, { id }) => deleteObservations(database, [id]),
};

export const observationsPull: Pull<ApiSchemas["Observation"][]> = {
  key: "observations",
  fetchData: ({ api }) => fetchObservations(api),
  storeData({ database }, receivedObservations, guard) {
    const storedIds = getObservations(database).map(({ id }) => id);
    deleteObservations(
      database,
      storedIds.filter((id) => guard.canDelete(getObservationKey(id))),
    );
    storeObservations(
      database,
      receivedObservations.filter(({ id }) =>
        guard.canOverwrite(getObservationKey(id)),
      ),
    );
  },
};

export const observationsSync: FeatureSync = {
  handlers: [createObservationHandler],
  pulls: [observationsPull],
};

import { postFeature, postFeatureBatch } from "@/services/api/features";
import type { ApiSchemas } from "@/services/api/types";
import type { Database } from "@/services/database/database";
import {
  deleteUnsentFeature,
  storeServerFeatures,
} from "@/services/database/queries/features";
import { getEntityItems } from "@/services/database/queries/outboxItems";
import {
  findTerritory,
  updateTerritory,
} from "@/services/database/queries/territories";
import type { OutboxHandler } from "@/services/sync/types";

import { getFeatureKey } from "./keys";
import { territoriesPull } from "./pull";

/** Deletes the features that existed only in a discarded item, and resets the cursor so that a pull restores the others. */
function revertFeatures(
  database: Database,
  territoryId: string,
  discardedFeatures: { id: string }[],
): void {
  for (const { id } of discardedFeatures) {
    if (getEntityItems(database, getFeatureKey(id)).length === 0) {
      deleteUnsentFeature(database, id);
    }
  }
  updateTerritory(database, territoryId, { pulledRevision: 0 });
}

export const saveFeatureHandler: OutboxHandler<
  ApiSchemas["FeatureInput"],
  ApiSchemas["Feature"]
> = {
  kind: "saveFeature",
  queue: "default",
  labelKey: "territories.outbox.saveFeature",
  sendPayload: ({ api }, feature) => postFeature(api, feature),
  storeResult({ database }, winningFeature) {
    if (findTerritory(database, winningFeature.territoryId)) {
      storeServerFeatures(database, [winningFeature]);
    }
  },
  revertWrite: ({ database }, feature) =>
    revertFeatures(database, feature.territoryId, [feature]),
};

export const saveFeatureBatchHandler: OutboxHandler<
  ApiSchemas["FeatureBatch"]
> = {
  kind: "saveFeatureBatch",
  queue: "default",
  labelKey: "territories.outbox.saveFeatureBatch",
  sendPayload: ({ api }, batch) => postFeatureBatch(api, batch),
  onConfirmed: ({ pulls }) => void pulls.runPull(territoriesPull),
  revertWrite: ({ database }, batch) =>
    revertFeatures(database, batch.territoryId, batch.features),
};

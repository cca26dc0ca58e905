import { getPolygons } from "@/lib/geometry/positions";
import type { FeatureGeometry } from "@/lib/geometry/types";
import { validateGeometry } from "@/lib/geometry/validation";
import { MAX_FEATURE_COUNT } from "@/lib/territories";
import { CodedError } from "@/services/api/errors";
import type { ApiSchemas } from "@/services/api/types";
import type { Database } from "@/services/database/database";
import {
  countFeatures,
  findFeature,
  storeFeatures,
} from "@/services/database/queries/features";
import {
  canEditTerritory,
  findTerritory,
} from "@/services/database/queries/territories";
import type {
  Feature,
  Territory,
} from "@/services/database/schema/territories";
import type { Session } from "@/services/session";
import {
  saveFeatureBatchHandler,
  saveFeatureHandler,
} from "@/services/sync/features/territories/featureHandlers";
import {
  getFeatureBatchKey,
  getFeatureKey,
  getTerritoryKey,
} from "@/services/sync/features/territories/keys";
import { enqueueWrite } from "@/services/sync/outbox";

// At most 7 KB of text per feature and 50 bytes per position: a batch stays below the 2 MB body limit.
const MAX_BATCH_FEATURE_COUNT = 200;
const MAX_BATCH_POSITION_COUNT = 10_000;

type FeatureVersion = ApiSchemas["Feature"];

export type FeatureInput = Omit<
  ApiSchemas["FeatureVersion"],
  "id" | "updatedAt" | "deleted"
>;

function getWritableTerritory(
  database: Database,
  territoryId: string,
  addedCount: number,
): Territory {
  const territory = findTerritory(database, territoryId);
  if (!territory) {
    throw new CodedError(
      "territory_not_found",
      `territoryId=${territoryId} is not stored`,
    );
  }
  if (!canEditTerritory(territory)) {
    throw new CodedError(
      "territory_read_only",
      `role=${territory.role} cannot edit territoryId=${territoryId}`,
    );
  }
  if (
    addedCount > 0 &&
    countFeatures(database, territoryId) + addedCount > MAX_FEATURE_COUNT
  ) {
    throw new CodedError(
      "too_many_features",
      `A territory has at most ${MAX_FEATURE_COUNT} features`,
    );
  }
  return territory;
}

function getValidGeometry(geometry: FeatureGeometry): FeatureGeometry {
  const validation = validateGeometry(geometry);
  if (!validation.isValid) {
    throw new CodedError(
      validation.reason,
      `geometry is invalid: ${validation.reason}`,
    );
  }
  return validation.geometry;
}

/** Drops a category or stand number that the type or category excludes. */
function getContent(input: FeatureInput): Required<FeatureInput> {
  const category = input.type === "poi" ? (input.category ?? "other") : null;
  return {
    type: input.type,
    name: input.name,
    category,
    standNumber: category === "stand" ? (input.standNumber ?? null) : null,
    notes: input.notes || null,
    geometry: input.geometry,
  };
}

function writeFeature(
  session: Session,
  territoryId: string,
  id: string,
  input: FeatureInput,
  { deleted = false } = {},
): void {
  const { database, clock } = session;
  const storedFeature = findFeature(database, id);
  const isAdded = !deleted && (!storedFeature || storedFeature.deleted);
  const territory = getWritableTerritory(
    database,
    territoryId,
    isAdded ? 1 : 0,
  );
  const updatedAt = storedFeature
    ? clock.getTimestampAfter(storedFeature.updatedAt)
    : clock.getTimestamp();
  const version = { ...getContent(input), id, territoryId, updatedAt, deleted };

  database.runTransaction(() => {
    storeFeatures(database, [version]);
    enqueueWrite(session, saveFeatureHandler, {
      entityKey: getFeatureKey(id),
      parentKeys: [getTerritoryKey(territoryId)],
      isCreation: !storedFeature,
      payload: version,
      summary: version.name || territory.name,
    });
  });
}

/** Returns the new feature's id. */
export function createFeature(
  session: Session,
  territoryId: string,
  input: FeatureInput,
): string {
  const id = session.adapters.idGenerator.createId();
  writeFeature(session, territoryId, id, {
    ...input,
    geometry: getValidGeometry(input.geometry),
  });
  return id;
}

/** Writes nothing if no value changes, since that would override another user's edit. */
export function updateFeature(
  session: Session,
  feature: Feature,
  changes: Partial<Omit<FeatureInput, "type">>,
): void {
  const geometry = changes.geometry
    ? getValidGeometry(changes.geometry)
    : feature.geometry;
  const input = { ...feature, ...changes, geometry };
  if (
    feature.deleted ||
    JSON.stringify(getContent(input)) !== JSON.stringify(getContent(feature))
  ) {
    writeFeature(session, feature.territoryId, feature.id, input);
  }
}

export function deleteFeature(session: Session, feature: Feature): void {
  writeFeature(session, feature.territoryId, feature.id, feature, {
    deleted: true,
  });
}

function splitIntoBatches(versions: FeatureVersion[]): FeatureVersion[][] {
  const batches: FeatureVersion[][] = [];
  let batchPositionCount = 0;
  for (const version of versions) {
    const positionCount = getPolygons(version.geometry).flat(2).length;
    const batch = batches.at(-1);
    if (
      batch &&
      batch.length < MAX_BATCH_FEATURE_COUNT &&
      batchPositionCount + positionCount <= MAX_BATCH_POSITION_COUNT
    ) {
      batch.push(version);
      batchPositionCount += positionCount;
    } else {
      batches.push([version]);
      batchPositionCount = positionCount;
    }
  }
  return batches;
}

/** Creates all of `inputs` or none, and queues them in batches. */
export function saveFeatures(
  session: Session,
  territoryId: string,
  inputs: FeatureInput[],
): void {
  const { database, adapters, clock } = session;
  const territory = getWritableTerritory(database, territoryId, inputs.length);
  const updatedAt = clock.getTimestamp();
  const versions = inputs.map((input) => ({
    ...getContent(input),
    geometry: getValidGeometry(input.geometry),
    id: adapters.idGenerator.createId(),
    territoryId,
    updatedAt,
    deleted: false,
  }));

  database.runTransaction(() => {
    storeFeatures(database, versions);
    for (const features of splitIntoBatches(versions)) {
      enqueueWrite(session, saveFeatureBatchHandler, {
        entityKey: getFeatureBatchKey(features[0].id),
        parentKeys: [
          getTerritoryKey(territoryId),
          ...features.map(({ id }) => getFeatureKey(id)),
        ],
        isCreation: true,
        payload: { territoryId, features },
        summary: territory.name,
      });
    }
  });
}

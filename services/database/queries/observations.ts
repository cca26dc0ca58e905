import { desc, inArray } from "drizzle-orm";

import type { Database } from "@/services/database/database";
import {
  type Observation,
  observations,
} from "@/services/database/schema/observations";
import { upsertRows } from "@/services/database/upsertRows";

export function getObservationKey(observationId: string): string {
  return `observation:${observationId}`;
}

/** Newest first. */
export function getObservations(database: Database): Observation[] {
  return database
    .select()
    .from(observations)
    .orderBy(desc(observations.createdAt))
    .all();
}

export function storeObservations(
  database: Database,
  rows: Observation[],
): void {
  upsertRows(database, observations, [observations.id], rows);
}

export function deleteObservations(
  database: Database,
  observationIds: string[],
): void {
  database
    .delete(observations)
    .where(inArray(observations.id, observationIds))
    .run();
}

import {
  and,
  count,
  desc,
  eq,
  inArray,
  max,
  type Placeholder,
  type SQL,
  sum,
} from "drizzle-orm";

import { getAreaHectares } from "@/lib/geometry/area";
import { getGeometryBounds } from "@/lib/geometry/bounds";
import { getPolygons } from "@/lib/geometry/positions";
import { MAX_STAND_NUMBER } from "@/lib/territories";
import type { ApiSchemas } from "@/services/api/types";
import type { Database } from "@/services/database/database";
import { type Feature, features } from "@/services/database/schema/territories";
import { upsertRows } from "@/services/database/upsertRows";

export type FeatureLabel = Pick<
  Feature,
  "id" | "type" | "name" | "category" | "standNumber" | "areaHectares"
>;

export interface FeatureTotals {
  /** The area of the union of the boundaries. */
  areaHectares: number;
  driveCount: number;
  pointCount: number;
}

export function isInTerritory(
  territoryId: string | Placeholder,
): SQL | undefined {
  return and(
    eq(features.territoryId, territoryId),
    eq(features.deleted, false),
  );
}

/** Excludes tombstones, as do the other queries by territory. */
export function getFeatures(
  database: Database,
  territoryId: string,
): Feature[] {
  return database
    .select()
    .from(features)
    .where(isInTerritory(territoryId))
    .orderBy(features.id)
    .all();
}

/** Omits the ids of `featureIds` that are not in `territoryId`. */
export function getFeatureLabels(
  database: Database,
  territoryId: string,
  featureIds: string[],
): FeatureLabel[] {
  const { id, type, name, category, standNumber, areaHectares } = features;
  return database
    .select({ id, type, name, category, standNumber, areaHectares })
    .from(features)
    .where(and(isInTerritory(territoryId), inArray(id, featureIds)))
    .all();
}

export function getLargestFeatures(
  database: Database,
  territoryId: string,
  maxCount: number,
): Feature[] {
  return database
    .select()
    .from(features)
    .where(isInTerritory(territoryId))
    .orderBy(desc(features.areaHectares))
    .limit(maxCount)
    .all();
}

function getBoundaryUnionHectares(
  database: Database,
  territoryId: string,
): number {
  const boundaries = database
    .select({ geometry: features.geometry })
    .from(features)
    .where(and(isInTerritory(territoryId), eq(features.type, "boundary")))
    .all();
  return getAreaHectares({
    type: "MultiPolygon",
    coordinates: boundaries.flatMap(({ geometry }) => getPolygons(geometry)),
  });
}

export function getFeatureTotals(
  database: Database,
  territoryId: string,
): FeatureTotals {
  const rows = database
    .select({
      type: features.type,
      featureCount: count(),
      areaHectares: sum(features.areaHectares).mapWith(Number),
    })
    .from(features)
    .where(isInTerritory(territoryId))
    .groupBy(features.type)
    .all();
  const rowsByType = new Map(rows.map((row) => [row.type, row]));
  const boundaryRow = rowsByType.get("boundary");
  return {
    // The stored area of a single boundary avoids parsing its geometry.
    areaHectares:
      boundaryRow && boundaryRow.featureCount > 1
        ? getBoundaryUnionHectares(database, territoryId)
        : (boundaryRow?.areaHectares ?? 0),
    driveCount: rowsByType.get("drive")?.featureCount ?? 0,
    pointCount: rowsByType.get("poi")?.featureCount ?? 0,
  };
}

/** May return a tombstone. */
export function findFeature(
  database: Database,
  featureId: string,
): Feature | undefined {
  return database
    .select()
    .from(features)
    .where(eq(features.id, featureId))
    .get();
}

/** Stores `versions` with their area and bounds. */
export function storeFeatures(
  database: Database,
  versions: (ApiSchemas["Feature"] & { isOnServer?: true })[],
): void {
  const rows = versions.map((version) => ({
    ...version,
    ...getGeometryBounds(version.geometry),
    areaHectares: getAreaHectares(version.geometry),
  }));
  upsertRows(database, features, [features.id], rows);
}

export function storeServerFeatures(
  database: Database,
  versions: ApiSchemas["Feature"][],
): void {
  storeFeatures(
    database,
    versions.map((version) => ({ ...version, isOnServer: true })),
  );
}

/** Does nothing if the server has a version of `featureId`. */
export function deleteUnsentFeature(
  database: Database,
  featureId: string,
): void {
  database
    .delete(features)
    .where(and(eq(features.id, featureId), eq(features.isOnServer, false)))
    .run();
}

export function countFeatures(database: Database, territoryId: string): number {
  return (
    database
      .select({ featureCount: count() })
      .from(features)
      .where(isInTerritory(territoryId))
      .get()?.featureCount ?? 0
  );
}

/** Returns null once MAX_STAND_NUMBER is used. */
export function getNextStandNumber(
  database: Database,
  territoryId: string,
): number | null {
  const lastNumber =
    database
      .select({ lastNumber: max(features.standNumber) })
      .from(features)
      .where(isInTerritory(territoryId))
      .get()?.lastNumber ?? 0;
  return lastNumber < MAX_STAND_NUMBER ? lastNumber + 1 : null;
}

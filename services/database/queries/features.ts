import {
  and,
  count,
  desc,
  eq,
  inArray,
  max,
  type Placeholder,
  type SQL,
  sql,
  sum,
} from "drizzle-orm";

import { getAreaHectares } from "@/lib/geometry/area";
import { getGeometryBounds } from "@/lib/geometry/bounds";
import { getPolygons } from "@/lib/geometry/positions";
import type { Bounds } from "@/lib/geometry/types";
import { MAX_STAND_NUMBER } from "@/lib/territories";
import type { ApiSchemas } from "@/services/api/types";
import { aggregateColumn } from "@/services/database/aggregateColumn";
import type { Database } from "@/services/database/database";
import { prepareQuery } from "@/services/database/prepareQuery";
import { type Feature, features } from "@/services/database/schema/territories";
import { type SelectedRow, selectRows } from "@/services/database/selectRows";
import { upsertRows } from "@/services/database/upsertRows";

// A territory has up to 5,000 features, so each screen reads only the columns that it shows.
const LABEL_COLUMNS = {
  id: features.id,
  type: features.type,
  name: features.name,
  category: features.category,
  standNumber: features.standNumber,
  areaHectares: features.areaHectares,
};
const SUMMARY_COLUMNS = {
  ...LABEL_COLUMNS,
  notes: features.notes,
  isOnServer: features.isOnServer,
};

export type FeatureSummary = SelectedRow<typeof SUMMARY_COLUMNS>;
export type MapFeature = SelectedRow<typeof LABEL_COLUMNS> &
  Bounds &
  Pick<Feature, "geometry">;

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

/** Boundaries, drives, stands by number, then the other points. */
export function getFeatureSummaries(
  database: Database,
  territoryId: string,
): FeatureSummary[] {
  return selectRows(
    database,
    features,
    SUMMARY_COLUMNS,
    isInTerritory(territoryId),
    [
      features.type,
      desc(features.category),
      features.standNumber,
      features.name,
    ],
  );
}

const getMapColumnsQuery = prepareQuery((database) =>
  database
    .select({
      ids: aggregateColumn(features.id),
      types: aggregateColumn(features.type),
      names: aggregateColumn(features.name),
      categories: aggregateColumn(features.category),
      standNumbers: aggregateColumn(features.standNumber),
      areasHectares: aggregateColumn(features.areaHectares),
      geometries: aggregateColumn(features.geometry),
    })
    .from(features)
    .where(isInTerritory(sql.placeholder("territoryId"))),
);

function compareByTypeAndId(first: MapFeature, second: MapFeature): number {
  const key = first.type === second.type ? "id" : "type";
  return first[key] < second[key] ? -1 : 1;
}

/** Boundaries, drives, then points, each by id, so that every phone draws them alike. */
export function getMapFeatures(
  database: Database,
  territoryId: string,
): MapFeature[] {
  const [columns] = getMapColumnsQuery(database).all({ territoryId });
  return columns.geometries
    .map((geometry, index) => {
      const { west, south, east, north } = getGeometryBounds(geometry);
      return {
        id: columns.ids[index],
        type: columns.types[index],
        name: columns.names[index],
        category: columns.categories[index],
        standNumber: columns.standNumbers[index],
        areaHectares: columns.areasHectares[index],
        west,
        south,
        east,
        north,
        geometry,
      };
    })
    .sort(compareByTypeAndId);
}

/** Omits the ids of `featureIds` that are not in `territoryId`. */
export function getFeatureLabels(
  database: Database,
  territoryId: string,
  featureIds: string[],
): SelectedRow<typeof LABEL_COLUMNS>[] {
  return selectRows(
    database,
    features,
    LABEL_COLUMNS,
    and(isInTerritory(territoryId), inArray(features.id, featureIds)),
  );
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
  const boundaries = selectRows(
    database,
    features,
    { geometry: features.geometry },
    and(isInTerritory(territoryId), eq(features.type, "boundary")),
  );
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

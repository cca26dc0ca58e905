import { desc, sql } from "drizzle-orm";

import { aggregateColumn } from "@/services/database/aggregateColumn";
import type { Database } from "@/services/database/database";
import { prepareQuery } from "@/services/database/prepareQuery";
import { type Feature, features } from "@/services/database/schema/territories";

import { type FeatureLabel, isInTerritory } from "./features";

export type FeatureSummary = FeatureLabel &
  Pick<Feature, "notes" | "isOnServer">;

const getColumnsQuery = prepareQuery((database) => {
  const orderedFeatures = database
    .select()
    .from(features)
    .where(isInTerritory(sql.placeholder("territoryId")))
    .orderBy(
      features.type,
      desc(features.category),
      features.standNumber,
      features.name,
    )
    .as("ordered_features");
  return database
    .select({
      ids: aggregateColumn(orderedFeatures.id),
      types: aggregateColumn(orderedFeatures.type),
      names: aggregateColumn(orderedFeatures.name),
      categories: aggregateColumn(orderedFeatures.category),
      standNumbers: aggregateColumn(orderedFeatures.standNumber),
      areasHectares: aggregateColumn(orderedFeatures.areaHectares),
      notes: aggregateColumn(orderedFeatures.notes),
      onServerFlags: aggregateColumn(orderedFeatures.isOnServer),
    })
    .from(orderedFeatures);
});

/** Boundaries, drives, stands by number, then the other points. */
export function getFeatureSummaries(
  database: Database,
  territoryId: string,
): FeatureSummary[] {
  const [columns] = getColumnsQuery(database).all({ territoryId });
  return columns.ids.map((id, index) => ({
    id,
    type: columns.types[index],
    name: columns.names[index],
    category: columns.categories[index],
    standNumber: columns.standNumbers[index],
    areaHectares: columns.areasHectares[index],
    notes: columns.notes[index],
    isOnServer: columns.onServerFlags[index],
  }));
}

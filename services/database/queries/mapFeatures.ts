import { and, eq, inArray, sql } from "drizzle-orm";
import type { Point } from "geojson";

import { toCoordinate } from "@/lib/geometry/positions";
import type { Bounds } from "@/lib/geometry/types";
import { aggregateColumn } from "@/services/database/aggregateColumn";
import type { Database } from "@/services/database/database";
import { prepareQuery } from "@/services/database/prepareQuery";
import { type Feature, features } from "@/services/database/schema/territories";

import { type FeatureLabel, isInTerritory } from "./features";

export type MapFeature = FeatureLabel & Bounds & Pick<Feature, "geometry">;

const IS_IN_TERRITORY = isInTerritory(sql.placeholder("territoryId"));

const getAreaColumnsQuery = prepareQuery((database) =>
  database
    .select({
      ids: aggregateColumn(features.id),
      types: aggregateColumn(features.type),
      names: aggregateColumn(features.name),
      areasHectares: aggregateColumn(features.areaHectares),
      westEdges: aggregateColumn(features.west),
      southEdges: aggregateColumn(features.south),
      eastEdges: aggregateColumn(features.east),
      northEdges: aggregateColumn(features.north),
      geometries: aggregateColumn(features.geometry),
    })
    .from(features)
    .where(and(IS_IN_TERRITORY, inArray(features.type, ["boundary", "drive"]))),
);

const getPointColumnsQuery = prepareQuery((database) =>
  database
    .select({
      ids: aggregateColumn(features.id),
      names: aggregateColumn(features.name),
      categories: aggregateColumn(features.category),
      standNumbers: aggregateColumn(features.standNumber),
      geometries: aggregateColumn(features.geometry),
    })
    .from(features)
    .where(and(IS_IN_TERRITORY, eq(features.type, "poi"))),
);

function getAreas(database: Database, territoryId: string): MapFeature[] {
  const [columns] = getAreaColumnsQuery(database).all({ territoryId });
  return columns.geometries.map((geometry, index) => ({
    id: columns.ids[index],
    type: columns.types[index],
    name: columns.names[index],
    category: null,
    standNumber: null,
    areaHectares: columns.areasHectares[index],
    west: columns.westEdges[index],
    south: columns.southEdges[index],
    east: columns.eastEdges[index],
    north: columns.northEdges[index],
    geometry,
  }));
}

function getPoints(database: Database, territoryId: string): MapFeature[] {
  const [columns] = getPointColumnsQuery(database).all({ territoryId });
  return columns.geometries.map((geometry, index) => {
    const { lon, lat } = toCoordinate((geometry as Point).coordinates);
    return {
      id: columns.ids[index],
      type: "poi",
      name: columns.names[index],
      category: columns.categories[index],
      standNumber: columns.standNumbers[index],
      areaHectares: 0,
      west: lon,
      south: lat,
      east: lon,
      north: lat,
      geometry,
    };
  });
}

function compareByTypeAndId(first: MapFeature, second: MapFeature): number {
  const key = first.type === second.type ? "id" : "type";
  return first[key] < second[key] ? -1 : 1;
}

/** The areas by type and id, so that every phone draws them alike, then the points. */
export function getMapFeatures(
  database: Database,
  territoryId: string,
): MapFeature[] {
  return [
    ...getAreas(database, territoryId).sort(compareByTypeAndId),
    ...getPoints(database, territoryId),
  ];
}

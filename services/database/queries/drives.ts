import { and, eq, isNotNull, type SQL } from "drizzle-orm";

import { getFeatureTitle } from "@/lib/featureLabels";
import { getLabelCoordinate } from "@/lib/geometry/bounds";
import { isNearArea } from "@/lib/geometry/proximity";
import type { FeatureGeometry } from "@/lib/geometry/types";
import { isBeater } from "@/lib/huntRoles";
import { compareNames } from "@/lib/sorting";
import type { Stand } from "@/lib/standAssignments";
import type { Database } from "@/services/database/database";
import { type Feature, features } from "@/services/database/schema/territories";

import { isInTerritory } from "./features";
import { findHuntDay } from "./huntDays";
import { getRoster } from "./rosters";
import { getStandPlans } from "./standPlans";

// Stands line the rides around a drive, so they often lie just outside its polygon.
const MAX_STAND_DISTANCE_M = 100;
const FEATURE_COLUMNS = {
  id: features.id,
  name: features.name,
  standNumber: features.standNumber,
  geometry: features.geometry,
};
const IS_NUMBERED_STAND = and(
  eq(features.category, "stand"),
  isNotNull(features.standNumber),
);

export interface Drive {
  id: string;
  name: string;
}

export interface MappedStand extends Stand {
  geometry: FeatureGeometry;
  isInDrive: boolean;
}

function isInHuntTerritory(
  database: Database,
  huntDayId: string,
): SQL | undefined {
  return isInTerritory(findHuntDay(database, huntDayId)?.territoryId ?? "");
}

function selectFeatures(
  database: Database,
  huntDayId: string,
  condition: SQL | undefined,
): Pick<Feature, keyof typeof FEATURE_COLUMNS>[] {
  return database
    .select(FEATURE_COLUMNS)
    .from(features)
    .where(and(isInHuntTerritory(database, huntDayId), condition))
    .orderBy(features.standNumber)
    .all();
}

function hasFeature(
  database: Database,
  huntDayId: string,
  condition: SQL | undefined,
): boolean {
  const feature = database
    .select({ id: features.id })
    .from(features)
    .where(and(isInHuntTerritory(database, huntDayId), condition))
    .limit(1)
    .get();
  return feature !== undefined;
}

/** Returns at least one drive: a territory without any counts as one, whose id is `huntDayId`. */
export function getDrives(database: Database, huntDayId: string): Drive[] {
  const drives: Drive[] = database
    .select({ id: features.id, name: features.name })
    .from(features)
    .where(
      and(isInHuntTerritory(database, huntDayId), eq(features.type, "drive")),
    )
    .all()
    .map(({ id, name }) => ({
      id,
      name: getFeatureTitle({ type: "drive", name }),
    }))
    .sort((first, second) => compareNames(first.name, second.name));
  for (const { driveId, driveName, assignments } of getStandPlans(
    database,
    huntDayId,
  )) {
    if (assignments.length > 0 && !drives.some(({ id }) => id === driveId)) {
      drives.push({ id: driveId, name: driveName });
    }
  }
  if (drives.length > 0) {
    return drives;
  }
  const huntDay = findHuntDay(database, huntDayId);
  return [
    {
      id: huntDayId,
      name: huntDay?.territoryName ?? huntDay?.title ?? "",
    },
  ];
}

/** Returns the territory's numbered stands, by number. If none is near `driveId`, they all belong to it. */
export function getMappedStands(
  database: Database,
  huntDayId: string,
  driveId: string,
): MappedStand[] {
  const drive = selectFeatures(
    database,
    huntDayId,
    eq(features.id, driveId),
  ).at(0);
  const stands = selectFeatures(database, huntDayId, IS_NUMBERED_STAND).flatMap(
    ({ id, name, standNumber, geometry }) => {
      if (standNumber === null) {
        return [];
      }
      const isInDrive =
        drive !== undefined &&
        isNearArea(
          getLabelCoordinate(geometry),
          drive.geometry,
          MAX_STAND_DISTANCE_M,
        );
      return { standId: id, standName: name, standNumber, geometry, isInDrive };
    },
  );
  return stands.some(({ isInDrive }) => isInDrive)
    ? stands
    : stands.map((stand) => ({ ...stand, isInDrive: true }));
}

export function hasNumberedStands(
  database: Database,
  huntDayId: string,
): boolean {
  return hasFeature(database, huntDayId, IS_NUMBERED_STAND);
}

/** Whether the hunt has a mapped drive, a stand plan or a beater. */
export function isDrivenHunt(database: Database, huntDayId: string): boolean {
  return (
    hasFeature(database, huntDayId, eq(features.type, "drive")) ||
    getStandPlans(database, huntDayId).length > 0 ||
    getRoster(database, huntDayId).some(isBeater)
  );
}

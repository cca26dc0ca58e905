import { bearing } from "@turf/bearing";
import { distance } from "@turf/distance";

import { toPosition } from "./positions";
import type { Coordinate } from "./types";

const COMPASS_DIRECTIONS = [
  "north",
  "northEast",
  "east",
  "southEast",
  "south",
  "southWest",
  "west",
  "northWest",
] as const;
const SECTOR_DEGREES = 360 / COMPASS_DIRECTIONS.length;

export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

export function getDistanceM(origin: Coordinate, target: Coordinate): number {
  return distance(toPosition(origin), toPosition(target), { units: "meters" });
}

/** Returns the direction in which `target` lies from `origin`. */
export function getCompassDirection(
  origin: Coordinate,
  target: Coordinate,
): CompassDirection {
  const bearingDegrees = bearing(toPosition(origin), toPosition(target));
  const sectorIndex = Math.round((bearingDegrees + 360) / SECTOR_DEGREES);
  return COMPASS_DIRECTIONS[sectorIndex % COMPASS_DIRECTIONS.length];
}

import type { FeatureCollection } from "geojson";

import type { MapFeature } from "@/services/database/queries/mapFeatures";
import type { FeatureType } from "@/services/database/schema/territories";
import type { ShapeLayer } from "@/services/device/interfaces/mapEngine";
import { colors } from "@/theme";
import { areaColors, categoryColors, type MapTone } from "@/theme/mapColors";

/** Returns the colour of each drive by id. Drives are coloured from north to south, so that every phone agrees. */
export function getDriveColors(
  features: Pick<MapFeature, "id" | "type" | "north">[],
  tone: MapTone,
): Map<string, string> {
  const palette = areaColors[tone].drives;
  return new Map(
    features
      .filter((feature) => feature.type === "drive")
      .sort((first, second) => second.north - first.north)
      .map((drive, index) => [drive.id, palette[index % palette.length]]),
  );
}

export function createTerritoryShape(
  features: MapFeature[],
  tone: MapTone,
): FeatureCollection {
  const driveColors = getDriveColors(features, tone);
  return {
    type: "FeatureCollection",
    features: features.map(({ id, type, category, geometry }) => ({
      type: "Feature",
      geometry,
      properties: {
        id,
        type,
        color: driveColors.get(id) ?? categoryColors[category ?? "other"],
      },
    })),
  };
}

function createTypeFilter(type: FeatureType): unknown[] {
  return ["==", ["get", "type"], type];
}

export function createTerritoryLayers(tone: MapTone): ShapeLayer[] {
  const { boundary, casing } = areaColors[tone];
  const layout = { "line-join": "round" };
  return [
    // Invisible, but it makes the inside of the boundary pressable.
    {
      id: "boundary-fill",
      type: "fill",
      filter: createTypeFilter("boundary"),
      paint: { "fill-opacity": 0 },
    },
    {
      id: "drive-fill",
      type: "fill",
      filter: createTypeFilter("drive"),
      paint: { "fill-color": ["get", "color"], "fill-opacity": 0.28 },
    },
    {
      id: "drive-line",
      type: "line",
      filter: createTypeFilter("drive"),
      layout,
      paint: { "line-color": ["get", "color"], "line-width": 2.5 },
    },
    {
      id: "boundary-casing",
      type: "line",
      filter: createTypeFilter("boundary"),
      layout,
      paint: { "line-color": casing, "line-width": 6 },
    },
    {
      id: "boundary-line",
      type: "line",
      filter: createTypeFilter("boundary"),
      layout,
      paint: { "line-color": boundary, "line-width": 3 },
    },
    // Hollow, because a filled dot is a participant.
    {
      id: "points",
      type: "circle",
      filter: createTypeFilter("poi"),
      paint: {
        "circle-color": colors.surface,
        "circle-radius": ["interpolate", ["linear"], ["zoom"], 10, 2, 15, 6],
        "circle-stroke-color": ["get", "color"],
        "circle-stroke-width": 1.5,
      },
    },
  ];
}

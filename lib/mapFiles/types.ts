import type { GeoJsonProperties, Geometry } from "geojson";

import type { FeatureCategory, FeatureType } from "../territories";
import type { FeatureGeometry } from "../geometry/types";
import type { InvalidGeometryReason } from "../geometry/validation";

/** The fields of a feature that a map file carries. */
export interface MapFileFeature {
  name: string;
  geometry: FeatureGeometry;
  type: FeatureType;
  category: FeatureCategory | null;
  standNumber: number | null;
  notes: string | null;
}

export interface ParsedFeature extends MapFileFeature {
  /** The name or the notes exceeded their limit. */
  isTextTruncated: boolean;
}

export type SkipReason =
  | InvalidGeometryReason
  | "hole_outside"
  | "projected_coordinates"
  | "open_line"
  | "no_geometry"
  | "image_overlay"
  | "network_link";

export interface SkippedFeature {
  name: string;
  reason: SkipReason;
}

export interface ParsedMapFile {
  features: ParsedFeature[];
  skippedFeatures: SkippedFeature[];
}

/** What a format's reader returns for each item of a file, before validation. */
export type SourceFeature =
  | { properties: GeoJsonProperties; geometry: Geometry }
  | { properties: GeoJsonProperties; skipReason: SkipReason };

import type { BaseLayer } from "@/lib/maps/baseLayers";

import { colors } from "./colors";

export const mapColors = {
  /** Shown where no tile is drawn. It has the tone of the base layer, so that the outlines keep their contrast. */
  blank: { dark: "#3B4A3D", light: "#E4E7E0" },
  ownPositionHalo: "rgba(47, 123, 245, 0.24)",
  attributionFill: "rgba(255, 255, 255, 0.78)",
} as const;

export const categoryColors = {
  stand: colors.text,
  feeder: "#966A10",
  hide: colors.primary,
  animal: colors.accentText,
  habitat: "#14707A",
  other: colors.textSecondary,
} as const;

/** The colours of a territory's areas over dark imagery and over light maps. Drives take theirs in turn. */
export const areaColors = {
  dark: {
    boundary: colors.surface,
    casing: "rgba(16, 21, 18, 0.35)",
    drives: [
      "#6FB1FF",
      colors.accent,
      "#D29BFF",
      "#FFD84D",
      "#FF8FB1",
      "#5FE0D0",
    ],
  },
  light: {
    boundary: colors.primary,
    casing: "rgba(255, 255, 255, 0.8)",
    drives: [
      "#2F74D0",
      colors.accent,
      "#8A4BC2",
      "#B08900",
      "#C93D75",
      "#0F8F85",
    ],
  },
} as const;

export type MapTone = keyof typeof areaColors;

type ThumbnailPart =
  | "ground"
  | "fields"
  | "forest"
  | "slopes"
  | "parcels"
  | "contours"
  | "roadCasing"
  | "road"
  | "buildings";

/** A part without a colour is not drawn. */
export const thumbnailColors: Record<
  BaseLayer,
  Partial<Record<ThumbnailPart, string>>
> = {
  satellite: {
    ground: "#8F8B52",
    fields: "#5E7F39",
    forest: "#24462A",
    slopes: "rgba(16, 21, 18, 0.12)",
    road: "#B9B5A8",
    buildings: "#C07F5B",
  },
  cadastre: {
    ground: "#FFFDF3",
    parcels: "#CE9B52",
    roadCasing: "#CE9B52",
    road: colors.surface,
    buildings: "#F0BF45",
  },
  topographic: {
    ground: "#F3F3EA",
    forest: "#C5E3AC",
    contours: "#CC9A66",
    roadCasing: "#6B6A5E",
    road: "#FBDD6B",
    buildings: "#55564F",
  },
  relief: {
    ground: "#BEC3AB",
    forest: "#DDD0B4",
    slopes: "rgba(60, 58, 50, 0.3)",
    contours: "rgba(60, 58, 50, 0.18)",
    road: colors.surface,
    buildings: "#80827A",
  },
};

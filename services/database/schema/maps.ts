import { integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Bounds } from "@/lib/geometry/types";
import type { BaseLayer } from "@/lib/maps/baseLayers";

/** The operator's raster tile services, in drawing order. */
export const mapRasters = sqliteTable("map_rasters", {
  id: text().primaryKey(),
  layer: text().$type<BaseLayer>().notNull(),
  urlTemplate: text().notNull(),
  bounds: text({ mode: "json" }).$type<Bounds>().notNull(),
  minZoom: integer().notNull(),
  maxZoom: integer().notNull(),
  tileSizePx: integer().notNull(),
  attribution: text().notNull(),
  isTransparent: integer({ mode: "boolean" }).notNull(),
  isDownloadable: integer({ mode: "boolean" }).notNull(),
});

export type MapRaster = typeof mapRasters.$inferSelect;

/** One base layer of a territory, saved on this phone. The id also names its Mapbox pack and its tile directory. */
export const offlineMaps = sqliteTable("offline_maps", {
  id: text().primaryKey(),
  territoryId: text().notNull(),
  layer: text().$type<BaseLayer>().notNull(),
  /** Margin included. */
  bounds: text({ mode: "json" }).$type<Bounds>().notNull(),
  /** The rasters that the layer had inside `bounds` when it was queued. */
  rasterIds: text({ mode: "json" }).$type<string[]>().notNull(),
  /** A discarded row remains until its tiles are deleted. */
  status: text({
    enum: ["queued", "paused", "failed", "complete", "discarded"],
  }).notNull(),
  errorCode: text(),
  estimatedByteCount: integer().notNull(),
  byteCount: integer().notNull().default(0),
  completedFraction: real().notNull().default(0),
});

export type OfflineMap = typeof offlineMaps.$inferSelect;

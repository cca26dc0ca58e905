import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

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

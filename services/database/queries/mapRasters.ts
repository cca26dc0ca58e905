import { eq, sql } from "drizzle-orm";

import type { BaseLayer } from "@/lib/maps/baseLayers";
import type { Database } from "@/services/database/database";
import { type MapRaster, mapRasters } from "@/services/database/schema/maps";
import { upsertRows } from "@/services/database/upsertRows";

export function getMapRasters(
  database: Database,
  layer: BaseLayer,
): MapRaster[] {
  return database
    .select()
    .from(mapRasters)
    .where(eq(mapRasters.layer, layer))
    .orderBy(sql`rowid`)
    .all();
}

export function replaceMapRasters(
  database: Database,
  rasters: MapRaster[],
): void {
  database.delete(mapRasters).run();
  upsertRows(database, mapRasters, [mapRasters.id], rasters);
}

import {
  index,
  integer,
  real,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";
import type { MultiPolygon, Point, Polygon } from "geojson";

export const FEATURE_TYPES = ["boundary", "drive", "poi"] as const;
export const FEATURE_CATEGORIES = [
  "stand",
  "feeder",
  "hide",
  "animal",
  "habitat",
  "other",
] as const;

export type FeatureGeometry = Point | Polygon | MultiPolygon;

export const territories = sqliteTable("territories", {
  id: text().primaryKey(),
  ownerId: text().notNull(),
  name: text().notNull(),
  /** The signed-in user's highest role. */
  role: text({ enum: ["owner", "editor", "viewer", "guest"] }).notNull(),
  /** For a guest, the start of the next hunt that gives access. */
  guestHuntStartsAt: text(),
  guestAccessEndsAt: text(),
  /** The server's revision at the last pull of the list. */
  revision: integer().notNull().default(0),
  /** The cursor of the features pull. The stored features are complete once it reaches `revision`. */
  pulledRevision: integer().notNull().default(0),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});

export const features = sqliteTable(
  "features",
  {
    id: text().primaryKey(),
    territoryId: text().notNull(),
    type: text({ enum: FEATURE_TYPES }).notNull(),
    /** May be empty. */
    name: text().notNull(),
    category: text({ enum: FEATURE_CATEGORIES }),
    standNumber: integer(),
    notes: text(),
    updatedAt: text().notNull(),
    deleted: integer({ mode: "boolean" }).notNull(),
    // Derived from geometry, so that lists do not parse it.
    areaHectares: real().notNull(),
    west: real().notNull(),
    south: real().notNull(),
    east: real().notNull(),
    north: real().notNull(),
    geometry: text({ mode: "json" }).$type<FeatureGeometry>().notNull(),
  },
  (table) => [
    index("features_territory_index").on(table.territoryId, table.deleted),
  ],
);

export type Territory = typeof territories.$inferSelect;
export type TerritoryRole = Territory["role"];
export type Feature = typeof features.$inferSelect;
export type FeatureType = (typeof FEATURE_TYPES)[number];
export type FeatureCategory = (typeof FEATURE_CATEGORIES)[number];

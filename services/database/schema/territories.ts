import {
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";

import type { FeatureGeometry } from "@/lib/geometry/types";
import type { FeatureCategory, FeatureType } from "@/lib/territories";
import type { ApiSchemas } from "@/services/api/types";

export const territories = sqliteTable("territories", {
  id: text().primaryKey(),
  ownerId: text().notNull(),
  name: text().notNull(),
  /** The signed-in user's highest role. */
  role: text({ enum: ["owner", "editor", "viewer", "guest"] }).notNull(),
  /** For a guest, the start of the next hunt that gives access. */
  guestHuntStartsAt: text(),
  guestAccessEndsAt: text(),
  /** The server revision up to which the features are stored. */
  pulledRevision: integer().notNull().default(0),
  /** Whether the Map tab shows this territory. */
  isSelected: integer({ mode: "boolean" }).notNull().default(false),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});

/** Every share of an owned territory; only the user's own share of another. */
export const territoryShares = sqliteTable(
  "territory_shares",
  {
    territoryId: text().notNull(),
    /** A group's id if groupName is set, otherwise a user's. */
    recipientId: text().notNull(),
    groupName: text(),
    role: text().$type<ShareRole>().notNull(),
    /** False while the group is open to anyone. */
    isActive: integer({ mode: "boolean" }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.territoryId, table.recipientId] })],
);

export const territoryLinks = sqliteTable("territory_links", {
  territoryId: text().primaryKey(),
  id: text().notNull(),
  expiresAt: text().notNull(),
});

export const features = sqliteTable(
  "features",
  {
    id: text().primaryKey(),
    territoryId: text().notNull(),
    type: text().$type<FeatureType>().notNull(),
    /** May be empty. */
    name: text().notNull(),
    category: text().$type<FeatureCategory>(),
    standNumber: integer(),
    notes: text(),
    updatedAt: text().notNull(),
    deleted: integer({ mode: "boolean" }).notNull(),
    /** Whether the server has any version of this row. */
    isOnServer: integer({ mode: "boolean" }).notNull().default(false),
    // Derived from geometry, so that lists do not parse it.
    areaHectares: real().notNull(),
    west: real().notNull(),
    south: real().notNull(),
    east: real().notNull(),
    north: real().notNull(),
    geometry: text({ mode: "json" }).$type<FeatureGeometry>().notNull(),
  },
  (table) => [
    index("features_territory_index").on(
      table.territoryId,
      table.deleted,
      table.type,
      table.id,
    ),
  ],
);

export type Territory = typeof territories.$inferSelect;
export type TerritoryRole = Territory["role"];
export type Feature = typeof features.$inferSelect;
export type ShareRole = ApiSchemas["TerritoryShare"]["role"];
export type TerritoryShare = typeof territoryShares.$inferSelect;
export type TerritoryLink = typeof territoryLinks.$inferSelect;
export type { FeatureCategory, FeatureType };

import {
  integer,
  primaryKey,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";

import type { HuntRole } from "@/lib/huntRoles";
import type { StandAssignment } from "@/lib/standAssignments";
import type { ApiSchemas } from "@/services/api/types";

/** A participant without a row has the values of DEFAULT_ENTRY. */
export const rosterEntries = sqliteTable(
  "roster_entries",
  {
    huntDayId: text().notNull(),
    /** A user's id, unless guestName is set. */
    personId: text().notNull(),
    guestName: text(),
    role: text().$type<HuntRole>().notNull(),
    attendance: text().$type<Attendance>().notNull(),
    isLicenceChecked: integer({ mode: "boolean" }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.huntDayId, table.personId] })],
);

export const briefings = sqliteTable("briefings", {
  huntDayId: text().primaryKey(),
  meetingPoint: text().notNull(),
  instructions: text().notNull(),
  hornCode: text().notNull(),
  updatedAt: text().notNull(),
});

export const briefingAcknowledgements = sqliteTable(
  "briefing_acknowledgements",
  {
    huntDayId: text().notNull(),
    userId: text().notNull(),
    /** Identifies the version that the user read. */
    briefingUpdatedAt: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.huntDayId, table.userId] })],
);

export const standPlans = sqliteTable(
  "stand_plans",
  {
    huntDayId: text().notNull(),
    /** A feature's id, or huntDayId for a territory without drives. */
    driveId: text().notNull(),
    driveName: text().notNull(),
    assignments: text({ mode: "json" }).$type<StandAssignment[]>().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.huntDayId, table.driveId] })],
);

export const standCheckIns = sqliteTable(
  "stand_check_ins",
  {
    huntDayId: text().notNull(),
    driveId: text().notNull(),
    personId: text().notNull(),
    /** Null once the check-in is withdrawn. */
    standId: text(),
    recordedAt: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.huntDayId, table.driveId, table.personId] }),
  ],
);

export const driveSessions = sqliteTable(
  "drive_sessions",
  {
    huntDayId: text().notNull(),
    id: text().notNull(),
    driveId: text().notNull(),
    driveName: text().notNull(),
    startedAt: text().notNull(),
    endedAt: text(),
  },
  (table) => [primaryKey({ columns: [table.huntDayId, table.id] })],
);

/** The hunt's revision that the tables above match. */
export const rosterRevisions = sqliteTable("roster_revisions", {
  huntDayId: text().primaryKey(),
  revision: integer().notNull(),
});

export type { HuntRole, StandAssignment };
export type Attendance = ApiSchemas["RosterEntry"]["attendance"];
export type RosterEntry = typeof rosterEntries.$inferSelect;
export type Briefing = typeof briefings.$inferSelect;
export type BriefingAcknowledgement =
  typeof briefingAcknowledgements.$inferSelect;
export type StandPlan = typeof standPlans.$inferSelect;
export type StandCheckIn = typeof standCheckIns.$inferSelect;
export type DriveSession = typeof driveSessions.$inferSelect;

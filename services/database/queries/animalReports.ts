import { and, eq, inArray, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/sqlite-core";

import type { ApiSchemas } from "@/services/api/types";
import type { Database } from "@/services/database/database";
import { type User, users } from "@/services/database/schema/accounts";
import {
  type AnimalReport,
  animalReports,
  type NewAnimalReport,
} from "@/services/database/schema/live";
import { upsertRows } from "@/services/database/upsertRows";

import { storeUsers } from "./users";

export interface ReportView extends AnimalReport {
  author: User;
  /** Null if the hunter has deleted their account. */
  hunterName: string | null;
}

const hunters = alias(users, "hunters");

export function getReportKey(reportId: string): string {
  return `report:${reportId}`;
}

/** Earliest first, without the tombstones. */
function selectReports(database: Database, condition: SQL): ReportView[] {
  return database
    .select({
      report: animalReports,
      author: users,
      accountName: hunters.displayName,
    })
    .from(animalReports)
    .innerJoin(users, eq(users.id, animalReports.userId))
    .leftJoin(hunters, eq(hunters.id, animalReports.hunterId))
    .where(and(condition, eq(animalReports.isDeleted, false)))
    .orderBy(animalReports.createdAt, animalReports.id)
    .all()
    .map(({ report, author, accountName }) => ({
      ...report,
      author,
      hunterName: report.guestName ?? accountName,
    }));
}

export function findReport(
  database: Database,
  reportId: string,
): ReportView | undefined {
  return selectReports(database, eq(animalReports.id, reportId))[0];
}

export function getReports(
  database: Database,
  huntDayId: string,
): ReportView[] {
  return selectReports(database, eq(animalReports.huntDayId, huntDayId));
}

export function getHunterReports(
  database: Database,
  hunterId: string,
): ReportView[] {
  return selectReports(database, eq(animalReports.hunterId, hunterId));
}

export function insertReport(
  database: Database,
  report: NewAnimalReport,
): void {
  database.insert(animalReports).values(report).run();
}

export function updateReportRow(
  database: Database,
  reportId: string,
  changes: Partial<AnimalReport>,
): void {
  database
    .update(animalReports)
    .set(changes)
    .where(eq(animalReports.id, reportId))
    .run();
}

/** A response and a socket event can cross, so an older revision is ignored. */
export function storeReports(
  database: Database,
  reports: ApiSchemas["AnimalReport"][],
): void {
  const storedRevisions = new Map(
    database
      .select({ id: animalReports.id, revision: animalReports.revision })
      .from(animalReports)
      .where(
        inArray(
          animalReports.id,
          reports.map(({ id }) => id),
        ),
      )
      .all()
      .map(({ id, revision }) => [id, revision]),
  );
  storeUsers(
    database,
    reports.flatMap(({ user, hunter }) => (hunter ? [user, hunter] : [user])),
  );
  upsertRows(
    database,
    animalReports,
    [animalReports.id],
    reports.filter(
      ({ id, revision }) => revision >= (storedRevisions.get(id) ?? 0),
    ),
  );
}

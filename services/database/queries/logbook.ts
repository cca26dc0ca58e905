import { eq } from "drizzle-orm";

import { getSeasonYear } from "@/lib/reports/seasons";
import type { Database } from "@/services/database/database";
import { historyCursors } from "@/services/database/schema/live";
import { rosterRevisions } from "@/services/database/schema/rosters";

import { getHunterReports, type ReportView } from "./animalReports";
import { getPastHuntDays, getPastOutings, type HuntDayView } from "./huntDays";
import { getProfile } from "./users";

export interface Outing {
  huntDay: HuntDayView;
  seasonYear: number;
  /** The reports whose hunter is the signed-in user, whoever wrote them. */
  reports: ReportView[];
}

/** Latest first. */
export function getOutings(database: Database, timeMs: number): Outing[] {
  const outings = new Map<string, Outing>();
  for (const huntDay of getPastOutings(database, timeMs).reverse()) {
    outings.set(huntDay.id, {
      huntDay,
      // moment parses a string much more slowly than Date does.
      seasonYear: getSeasonYear(Date.parse(huntDay.startsAt), huntDay.timeZone),
      reports: [],
    });
  }
  for (const report of getHunterReports(database, getProfile(database).id)) {
    outings.get(report.huntDayId)?.reports.push(report);
  }
  return [...outings.values()];
}

/** Returns the past hunt days whose stored history or roster is behind the server's, latest first. */
export function getOutdatedOutings(
  database: Database,
  timeMs: number,
): Pick<HuntDayView, "id" | "revision">[] {
  const storedRevisions = new Map(
    database
      .select({ history: historyCursors, roster: rosterRevisions })
      .from(historyCursors)
      .innerJoin(
        rosterRevisions,
        eq(rosterRevisions.huntDayId, historyCursors.huntDayId),
      )
      .all()
      .map(({ history, roster }) => [
        history.huntDayId,
        Math.min(history.storedRevision, roster.revision),
      ]),
  );
  return getPastHuntDays(database, timeMs)
    .filter(({ id, revision }) => revision > (storedRevisions.get(id) ?? 0))
    .map(({ id, revision }) => ({ id, revision }))
    .reverse();
}

import type { Database } from "@/services/database/database";
import type { AnimalReport } from "@/services/database/schema/live";
import type { DriveSession } from "@/services/database/schema/rosters";

import { getReports, type ReportView } from "./animalReports";
import { getDriveSessions } from "./driveSessions";
import type { HuntDayView } from "./huntDays";
import { getRoster, type RosterPerson } from "./rosters";
import { type AssignmentView, getAssignments } from "./standPlans";

export interface HuntRegister {
  huntDay: HuntDayView;
  roster: RosterPerson[];
  attendeeCount: number;
  assignments: AssignmentView[];
  driveSessions: DriveSession[];
  reports: ReportView[];
}

interface HunterOption extends Pick<AnimalReport, "hunterId" | "guestName"> {
  id: string;
  name: string;
}

/** Counts the people marked present or, without a roll call, those who are not marked absent. */
export function countAttendees(database: Database, huntDayId: string): number {
  const roster = getRoster(database, huntDayId);
  const presentCount = roster.filter(
    ({ attendance }) => attendance === "present",
  ).length;
  return presentCount > 0
    ? presentCount
    : roster.filter(({ attendance }) => attendance !== "absent").length;
}

/** Returns the roster as the hunters that a report can name. */
export function getHunterOptions(
  database: Database,
  huntDayId: string,
): HunterOption[] {
  return getRoster(database, huntDayId).map(({ id, displayName, isGuest }) => ({
    id,
    name: displayName,
    hunterId: isGuest ? null : id,
    guestName: isGuest ? displayName : null,
  }));
}

export function getHuntRegister(
  database: Database,
  huntDay: HuntDayView,
): HuntRegister {
  return {
    huntDay,
    roster: getRoster(database, huntDay.id),
    attendeeCount: countAttendees(database, huntDay.id),
    assignments: getAssignments(database, huntDay.id),
    driveSessions: getDriveSessions(database, huntDay.id),
    reports: getReports(database, huntDay.id),
  };
}

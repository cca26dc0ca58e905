import { eq } from "drizzle-orm";

import { compareNames } from "@/lib/sorting";
import type { Database } from "@/services/database/database";
import {
  type StandAssignment,
  type StandCheckIn,
  standCheckIns,
  type StandPlan,
  standPlans,
} from "@/services/database/schema/rosters";

import { findOpenSession, getDriveSessions } from "./driveSessions";
import { getFeatureLabels } from "./features";
import { findHuntDay } from "./huntDays";
import { getRoster, type RosterPerson } from "./rosters";
import { getProfile } from "./users";

export interface AssignmentView
  extends
    StandAssignment,
    Pick<StandPlan, "huntDayId" | "driveId" | "driveName"> {
  person: RosterPerson;
  /** Null unless the person's last check-in is at this stand. */
  checkedInAt: string | null;
}

export function getStandPlans(
  database: Database,
  huntDayId: string,
): StandPlan[] {
  return database
    .select()
    .from(standPlans)
    .where(eq(standPlans.huntDayId, huntDayId))
    .all()
    .sort((first, second) => compareNames(first.driveName, second.driveName));
}

export function getCheckIns(
  database: Database,
  huntDayId: string,
): StandCheckIn[] {
  return database
    .select()
    .from(standCheckIns)
    .where(eq(standCheckIns.huntDayId, huntDayId))
    .all();
}

/** Returns the stands of the people on the roster, by drive name and stand number. */
export function getAssignments(
  database: Database,
  huntDayId: string,
): AssignmentView[] {
  const plans = getStandPlans(database, huntDayId);
  if (plans.length === 0) {
    return [];
  }
  const territoryId = findHuntDay(database, huntDayId)?.territoryId ?? "";
  const standIds = plans.flatMap(({ assignments }) =>
    assignments.map(({ standId }) => standId),
  );
  const featuresById = new Map(
    getFeatureLabels(database, territoryId, standIds).map((feature) => [
      feature.id,
      feature,
    ]),
  );
  const peopleById = new Map(
    getRoster(database, huntDayId).map((person) => [person.id, person]),
  );
  const checkIns = getCheckIns(database, huntDayId);

  function buildViews({
    driveId,
    driveName,
    assignments,
  }: StandPlan): AssignmentView[] {
    return assignments.flatMap((assignment) => {
      const { personId, standId } = assignment;
      const person = peopleById.get(personId);
      if (!person) {
        return [];
      }
      const feature = featuresById.get(standId);
      const checkIn = checkIns.find(
        (row) =>
          row.driveId === driveId &&
          row.personId === personId &&
          row.standId === standId,
      );
      return {
        ...assignment,
        // A renumbered stand must read as it does on the map.
        standNumber: feature?.standNumber ?? assignment.standNumber,
        standName: feature?.name ?? assignment.standName,
        huntDayId,
        driveId,
        driveName,
        person,
        checkedInAt: checkIn?.recordedAt ?? null,
      };
    });
  }

  return plans.flatMap((plan) =>
    buildViews(plan).sort(
      (first, second) => first.standNumber - second.standNumber,
    ),
  );
}

export function getOwnAssignments(
  database: Database,
  huntDayId: string,
): AssignmentView[] {
  const ownId = getProfile(database).id;
  return getAssignments(database, huntDayId).filter(
    ({ personId }) => personId === ownId,
  );
}

/** Returns the planned drive in progress or, between drives, each planned drive that has not been sounded. */
export function getCurrentPlanDriveIds(
  database: Database,
  huntDayId: string,
): string[] {
  const driveSessions = getDriveSessions(database, huntDayId);
  const openSession = findOpenSession(driveSessions);
  const soundedDriveIds = new Set(driveSessions.map(({ driveId }) => driveId));
  return getStandPlans(database, huntDayId)
    .map(({ driveId }) => driveId)
    .filter((driveId) =>
      openSession
        ? driveId === openSession.driveId
        : !soundedDriveIds.has(driveId),
    );
}

/** Returns the user's stands in the drives of getCurrentPlanDriveIds. */
export function getCurrentOwnAssignments(
  database: Database,
  huntDayId: string,
): AssignmentView[] {
  const driveIds = getCurrentPlanDriveIds(database, huntDayId);
  const assignments = getOwnAssignments(database, huntDayId).filter(
    ({ driveId }) => driveIds.includes(driveId),
  );
  // A check-in tells which of several drives comes next.
  const checkedInAssignments = assignments.filter(
    ({ checkedInAt }) => checkedInAt !== null,
  );
  return checkedInAssignments.length === 1 ? checkedInAssignments : assignments;
}

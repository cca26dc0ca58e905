import { MAX_DRIVE_COUNT } from "@/lib/validation/rosters";
import { CodedError } from "@/services/api/errors";
import type { Drive } from "@/services/database/queries/drives";
import {
  findOpenSession,
  getDriveSessions,
} from "@/services/database/queries/driveSessions";
import { getInvitationKey } from "@/services/database/queries/invitations";
import { rosterTables } from "@/services/database/queries/rosterTables";
import {
  type AssignmentView,
  getCheckIns,
  getStandPlans,
} from "@/services/database/queries/standPlans";
import type {
  DriveSession,
  StandAssignment,
} from "@/services/database/schema/rosters";
import type { Session } from "@/services/session";
import {
  deleteDriveSessionHandler,
  saveCheckInHandler,
  saveDriveSessionHandler,
  saveStandPlanHandler,
} from "@/services/sync/features/rosters/handlers";

import { getEditTimestamp, writeRosterRow } from "./rosterWrites";

function validateDriveCount(driveCount: number): void {
  if (driveCount > MAX_DRIVE_COUNT) {
    throw new CodedError(
      "too_many_drives",
      `driveCount=${driveCount} exceeds ${MAX_DRIVE_COUNT}`,
    );
  }
}

/** The server knows `personId` once their roster entry or their invitation has been sent. */
function getPersonKeys(huntDayId: string, personId: string): string[] {
  return [
    rosterTables.entries.getEntityKey({ huntDayId, personId }),
    getInvitationKey({ huntDayId, userId: personId }),
  ];
}

export function saveStandPlan(
  session: Session,
  huntDayId: string,
  drive: Drive,
  assignments: StandAssignment[],
): void {
  const plans = getStandPlans(session.database, huntDayId);
  const previousPlan = plans.find(({ driveId }) => driveId === drive.id);
  if (!previousPlan) {
    validateDriveCount(plans.length + 1);
  }
  writeRosterRow(
    session,
    saveStandPlanHandler,
    {
      huntDayId,
      driveId: drive.id,
      driveName: drive.name,
      assignments,
      updatedAt: getEditTimestamp(session, previousPlan?.updatedAt),
    },
    {
      parentKeys: assignments.flatMap(({ personId }) =>
        getPersonKeys(huntDayId, personId),
      ),
      summary: drive.name,
    },
  );
}

export function saveCheckIn(
  session: Session,
  assignment: AssignmentView,
  isCheckedIn: boolean,
): void {
  const { huntDayId, driveId, personId, standId, person } = assignment;
  const previousCheckIn = getCheckIns(session.database, huntDayId).find(
    (row) => row.driveId === driveId && row.personId === personId,
  );
  writeRosterRow(
    session,
    saveCheckInHandler,
    {
      huntDayId,
      driveId,
      personId,
      standId: isCheckedIn ? standId : null,
      recordedAt: getEditTimestamp(session, previousCheckIn?.recordedAt),
    },
    {
      parentKeys: getPersonKeys(huntDayId, personId),
      summary: person.displayName,
    },
  );
}

/** Does nothing while another drive is open. */
export function recordDriveStart(
  session: Session,
  huntDayId: string,
  drive: Drive,
): void {
  const { database, adapters, clock } = session;
  const driveSessions = getDriveSessions(database, huntDayId);
  if (findOpenSession(driveSessions)) {
    return;
  }
  validateDriveCount(driveSessions.length + 1);
  writeRosterRow(
    session,
    saveDriveSessionHandler,
    {
      huntDayId,
      id: adapters.idGenerator.createId(),
      driveId: drive.id,
      driveName: drive.name,
      startedAt: clock.getTimestamp(),
      endedAt: null,
    },
    { isCreation: true, summary: drive.name },
  );
}

export function recordDriveEnd(
  session: Session,
  driveSession: DriveSession,
): void {
  const endedAt = session.clock.getTimestampAfter(driveSession.startedAt);
  writeRosterRow(
    session,
    saveDriveSessionHandler,
    { ...driveSession, endedAt },
    { summary: driveSession.driveName },
  );
}

export function deleteDriveSession(
  session: Session,
  driveSession: DriveSession,
): void {
  writeRosterRow(session, deleteDriveSessionHandler, driveSession, {
    isDeletion: true,
    summary: driveSession.driveName,
  });
}

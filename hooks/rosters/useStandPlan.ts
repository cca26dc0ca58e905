import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import {
  assignStand,
  buildAssignment,
  drawStands,
  type Stand,
} from "@/lib/standAssignments";
import {
  getMappedStands,
  type MappedStand,
} from "@/services/database/queries/drives";
import {
  getRoster,
  type RosterPerson,
} from "@/services/database/queries/rosters";
import {
  type AssignmentView,
  getAssignments,
  getCheckIns,
} from "@/services/database/queries/standPlans";

import { usePlanDrafts } from "./usePlanDrafts";

export interface PlanStand extends Stand {
  location: "drive" | "elsewhere" | "unmapped";
  person: RosterPerson | undefined;
  /** Undefined while `person` has this stand only in the draft. */
  sentAssignment: AssignmentView | undefined;
  /** The number of another stand at which `person` last checked in. */
  otherCheckInNumber: number | undefined;
}

export interface StandPlanState {
  /** By number. */
  stands: PlanStand[];
  driveStands: MappedStand[];
  /** Those on the roster who are not absent. */
  availablePeople: RosterPerson[];
  unassignedShooters: RosterPerson[];
  assignPerson: (stand: Stand, personId: string) => void;
  releaseStand: (stand: Stand) => void;
  drawFreeStands: () => void;
}

/** The draft of `driveId`'s plan if there is one, otherwise the sent plan. Changes go to the draft. */
export function useStandPlan(
  huntDayId: string,
  driveId: string,
): StandPlanState {
  const { drafts, setDraft } = usePlanDrafts(huntDayId);
  const roster = useDatabaseQuery(getRoster, huntDayId);
  const mappedStands = useDatabaseQuery(getMappedStands, huntDayId, driveId);
  const checkIns = useDatabaseQuery(getCheckIns, huntDayId).filter(
    (row) => row.driveId === driveId,
  );
  const sentAssignments = useDatabaseQuery(getAssignments, huntDayId).filter(
    (row) => row.driveId === driveId,
  );

  const peopleById = new Map(roster.map((person) => [person.id, person]));
  const mappedStandsById = new Map(
    mappedStands.map((stand) => [stand.standId, stand]),
  );
  const checkInStandIds = new Map(
    checkIns.map(({ personId, standId }) => [personId, standId]),
  );
  const assignments = (drafts[driveId] ?? sentAssignments)
    .filter(({ personId }) => peopleById.has(personId))
    // A draw must not move a hunter who is already at their stand.
    .map((row) =>
      buildAssignment(
        row,
        row.personId,
        row.isManual || checkInStandIds.get(row.personId) === row.standId,
      ),
    );
  const driveStands = mappedStands.filter(({ isInDrive }) => isInDrive);
  const availablePeople = roster.filter(
    ({ attendance }) => attendance !== "absent",
  );
  const shooters = availablePeople.filter(({ role }) => role === "shooter");

  function buildPlanStand(
    { standId, standNumber, standName }: Stand,
    location: PlanStand["location"],
  ): PlanStand {
    const personId =
      assignments.find((row) => row.standId === standId)?.personId ?? "";
    const checkInStandId = checkInStandIds.get(personId) ?? standId;
    return {
      standId,
      standNumber,
      standName,
      location,
      person: peopleById.get(personId),
      sentAssignment: sentAssignments.find(
        (row) => row.standId === standId && row.personId === personId,
      ),
      otherCheckInNumber:
        checkInStandId === standId
          ? undefined
          : mappedStandsById.get(checkInStandId)?.standNumber,
    };
  }

  return {
    stands: [
      ...mappedStands.map((stand) =>
        buildPlanStand(stand, stand.isInDrive ? "drive" : "elsewhere"),
      ),
      ...assignments
        .filter(({ standId }) => !mappedStandsById.has(standId))
        .map((stand) => buildPlanStand(stand, "unmapped")),
    ].sort((first, second) => first.standNumber - second.standNumber),
    driveStands,
    availablePeople,
    unassignedShooters: shooters.filter(
      ({ id }) => !assignments.some(({ personId }) => personId === id),
    ),
    assignPerson: (stand, personId) =>
      setDraft(driveId, assignStand(assignments, stand, personId)),
    releaseStand: (stand) =>
      setDraft(
        driveId,
        assignments.filter(({ standId }) => standId !== stand.standId),
      ),
    drawFreeStands() {
      const availableAssignments = assignments.filter(({ personId }) =>
        availablePeople.some(({ id }) => id === personId),
      );
      setDraft(
        driveId,
        drawStands(
          availableAssignments,
          driveStands,
          shooters.map(({ id }) => id),
        ),
      );
    },
  };
}

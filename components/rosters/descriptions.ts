import { joinDetails } from "@/lib/formatting";
import { isBeater } from "@/lib/huntRoles";
import { i18next } from "@/locales";
import {
  type BriefingView,
  getReadStatus,
} from "@/services/database/queries/briefings";
import type { RosterPerson } from "@/services/database/queries/rosters";
import type { AssignmentView } from "@/services/database/queries/standPlans";

/** "14 tireurs · 4 traqueurs", without those who are absent. */
export function describeRoster(roster: RosterPerson[]): string {
  const people = roster.filter(({ attendance }) => attendance !== "absent");
  const shooterCount = people.filter(({ role }) => role === "shooter").length;
  const beaterCount = people.filter(isBeater).length;
  const companionCount = people.length - shooterCount - beaterCount;
  return joinDetails(
    i18next.t("rosters.counts.shooters", { count: shooterCount }),
    beaterCount > 0 &&
      i18next.t("rosters.counts.beaters", { count: beaterCount }),
    companionCount > 0 &&
      i18next.t("rosters.counts.companions", { count: companionCount }),
  );
}

export function describeAssignments(assignments: AssignmentView[]): string {
  const driveCount = new Set(assignments.map(({ driveId }) => driveId)).size;
  return joinDetails(
    i18next.t("rosters.counts.assignedStands", { count: assignments.length }),
    driveCount > 1 && i18next.t("rosters.counts.drives", { count: driveCount }),
  );
}

/** Returns those who are asked to acknowledge the briefing. */
export function getBriefingReaders(
  roster: RosterPerson[],
  organiserId: string,
): RosterPerson[] {
  return roster.filter(
    ({ id, isParticipant }) => isParticipant && id !== organiserId,
  );
}

export function describeReaders(
  briefing: BriefingView,
  roster: RosterPerson[],
  organiserId: string,
): string | undefined {
  const readers = getBriefingReaders(roster, organiserId);
  const readCount = readers.filter(
    ({ id }) => getReadStatus(briefing, id) === "read",
  ).length;
  return readers.length > 0
    ? i18next.t("rosters.briefing.readBy", {
        readCount,
        readerCount: readers.length,
      })
    : undefined;
}

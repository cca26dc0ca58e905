import {
  and,
  eq,
  getTableColumns,
  gte,
  inArray,
  lt,
  ne,
  notInArray,
  or,
  type SQL,
  sql,
} from "drizzle-orm";

import { getHuntPhase, isParticipant } from "@/lib/huntTiming";
import type { Database } from "@/services/database/database";
import { type User, users } from "@/services/database/schema/accounts";
import {
  type HuntDay,
  huntDays,
  invitations,
  type InvitationStatus,
  type NewHuntDay,
} from "@/services/database/schema/hunts";
import { animalReports } from "@/services/database/schema/live";
import { rosterEntries } from "@/services/database/schema/rosters";
import { upsertRows } from "@/services/database/upsertRows";

import { deleteInvitations, getInvitees } from "./invitations";
import { deleteRoster } from "./rosterTables";
import { getProfile } from "./users";

export interface HuntDayView extends HuntDay {
  organiser: User;
  /** The signed-in user's part in the hunt day. Null for one that is only listed by a group or the community. */
  ownStatus: "organiser" | InvitationStatus | null;
  invitedCount: number;
  acceptedCount: number;
  declinedCount: number;
  requestedCount: number;
}

export function getHuntDayKey(huntDayId: string): string {
  return `huntDay:${huntDayId}`;
}

function countInvitations(status: InvitationStatus): SQL<number> {
  return sql`count(*) filter (where ${invitations.status} = ${status})`;
}

/** Earliest first. */
function selectHuntDays(
  database: Database,
  condition: SQL | undefined,
): HuntDayView[] {
  const ownId = getProfile(database).id;
  return database
    .select({
      ...getTableColumns(huntDays),
      organiser: users,
      ownStatus: sql<HuntDayView["ownStatus"]>`case
        when ${huntDays.organiserId} = ${ownId} then 'organiser'
        else max(${invitations.status}) filter (where ${invitations.userId} = ${ownId})
      end`,
      invitedCount: countInvitations("invited"),
      acceptedCount: countInvitations("accepted"),
      declinedCount: countInvitations("declined"),
      requestedCount: countInvitations("requested"),
    })
    .from(huntDays)
    .innerJoin(users, eq(users.id, huntDays.organiserId))
    .leftJoin(invitations, eq(invitations.huntDayId, huntDays.id))
    .where(condition)
    .groupBy(huntDays.id)
    .orderBy(huntDays.startsAt, huntDays.id)
    .all();
}

export function findHuntDay(
  database: Database,
  huntDayId: string,
): HuntDayView | undefined {
  return selectHuntDays(database, eq(huntDays.id, huntDayId))[0];
}

/** Returns the hunt days that the user organises, is invited to or has asked to take part in. */
export function getOwnHuntDays(database: Database): HuntDayView[] {
  const ownId = getProfile(database).id;
  const invitedHuntDayIds = database
    .select({ id: invitations.huntDayId })
    .from(invitations)
    .where(eq(invitations.userId, ownId));
  return selectHuntDays(
    database,
    or(
      eq(huntDays.organiserId, ownId),
      inArray(huntDays.id, invitedHuntDayIds),
    ),
  );
}

export function getGroupHuntDays(
  database: Database,
  groupId: string,
): HuntDayView[] {
  return selectHuntDays(database, eq(huntDays.groupId, groupId));
}

export function getCommunityEvents(
  database: Database,
  startsFrom: string,
  startsBefore: string,
): HuntDayView[] {
  return selectHuntDays(
    database,
    and(
      eq(huntDays.isCommunityEvent, true),
      ne(huntDays.state, "cancelled"),
      gte(huntDays.startsAt, startsFrom),
      lt(huntDays.startsAt, startsBefore),
    ),
  );
}

/** Returns the organiser, then the invitees who have accepted, by name. */
export function getParticipants(database: Database, huntDayId: string): User[] {
  const huntDay = findHuntDay(database, huntDayId);
  const acceptedInvitees = getInvitees(database, huntDayId).filter(
    (invitee) => invitee.status === "accepted",
  );
  return huntDay ? [huntDay.organiser, ...acceptedInvitees] : [];
}

/** Returns the hunt days that the user organised or accepted, and that are over at `timeMs`. */
export function getPastHuntDays(
  database: Database,
  timeMs: number,
): HuntDayView[] {
  return getOwnHuntDays(database).filter(
    (huntDay) =>
      isParticipant(huntDay) && getHuntPhase(huntDay, timeMs) === "over",
  );
}

/** A report whose hunter is the user overrides their absence: they arrived after the roll call. */
function getMissedHuntDayIds(database: Database): Set<string> {
  const ownId = getProfile(database).id;
  const reportedHuntDayIds = database
    .select({ id: animalReports.huntDayId })
    .from(animalReports)
    .where(
      and(
        eq(animalReports.hunterId, ownId),
        eq(animalReports.isDeleted, false),
      ),
    );
  const absences = database
    .select({ huntDayId: rosterEntries.huntDayId })
    .from(rosterEntries)
    .where(
      and(
        eq(rosterEntries.personId, ownId),
        eq(rosterEntries.attendance, "absent"),
        notInArray(rosterEntries.huntDayId, reportedHuntDayIds),
      ),
    )
    .all();
  return new Set(absences.map(({ huntDayId }) => huntDayId));
}

/** Returns the past hunt days from which the user was not absent. */
export function getPastOutings(
  database: Database,
  timeMs: number,
): HuntDayView[] {
  const missedIds = getMissedHuntDayIds(database);
  return getPastHuntDays(database, timeMs).filter(
    ({ id }) => !missedIds.has(id),
  );
}

export function countPastOutings(database: Database, timeMs: number): number {
  return getPastOutings(database, timeMs).length;
}

export function getHuntDayRevisions(
  database: Database,
): Map<string, Pick<HuntDay, "revision" | "invitationsRevision">> {
  const { id, revision, invitationsRevision } = huntDays;
  const rows = database
    .select({ id, revision, invitationsRevision })
    .from(huntDays)
    .all();
  return new Map(rows.map((row) => [row.id, row]));
}

export function upsertHuntDays(database: Database, rows: NewHuntDay[]): void {
  upsertRows(database, huntDays, [huntDays.id], rows);
}

export function updateHuntDayRow(
  database: Database,
  huntDayId: string,
  changes: Partial<HuntDay>,
): void {
  database
    .update(huntDays)
    .set(changes)
    .where(eq(huntDays.id, huntDayId))
    .run();
}

export function deleteHuntDay(database: Database, huntDayId: string): void {
  deleteInvitations(database, huntDayId);
  deleteRoster(database, huntDayId);
  database.delete(huntDays).where(eq(huntDays.id, huntDayId)).run();
}

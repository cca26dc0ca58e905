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
import { prepareQuery } from "@/services/database/prepareQuery";
import {
  accounts,
  type User,
  users,
} from "@/services/database/schema/accounts";
import {
  type HuntDay,
  huntDays,
  invitations,
  type InvitationStatus,
  type NewHuntDay,
} from "@/services/database/schema/hunts";
import { animalReports, openedHunts } from "@/services/database/schema/live";
import { rosterEntries } from "@/services/database/schema/rosters";
import { upsertRows } from "@/services/database/upsertRows";

import { deleteInvitations, getInvitees } from "./invitations";
import { deleteRoster } from "./rosterTables";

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

const OWN_ID = sql`(select ${accounts.id} from ${accounts})`;
const IS_OWN_HUNT_DAY = or(
  eq(huntDays.organiserId, OWN_ID),
  inArray(
    huntDays.id,
    sql`(select ${invitations.huntDayId} from ${invitations} where ${invitations.userId} = ${OWN_ID})`,
  ),
);

/** Returns a query of the hunt days that match `condition`, earliest first. `values` fills its placeholders. */
function prepareHuntDaysQuery(
  condition: SQL | undefined,
): (database: Database, values?: Record<string, string>) => HuntDayView[] {
  const getQuery = prepareQuery((database) =>
    database
      .select({
        ...getTableColumns(huntDays),
        organiser: users,
        ownStatus: sql<HuntDayView["ownStatus"]>`case
          when ${huntDays.organiserId} = ${OWN_ID} then 'organiser'
          else max(${invitations.status}) filter (where ${invitations.userId} = ${OWN_ID})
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
      .orderBy(huntDays.startsAt, huntDays.id),
  );
  return (database, values) => getQuery(database).all(values);
}

const selectHuntDaysById = prepareHuntDaysQuery(
  eq(huntDays.id, sql.placeholder("huntDayId")),
);
const selectOwnHuntDays = prepareHuntDaysQuery(IS_OWN_HUNT_DAY);
const selectLiveOrOpenedHuntDays = prepareHuntDaysQuery(
  and(
    IS_OWN_HUNT_DAY,
    or(
      eq(huntDays.state, "live"),
      inArray(
        huntDays.id,
        sql`(select ${openedHunts.huntDayId} from ${openedHunts})`,
      ),
    ),
  ),
);
const selectGroupHuntDays = prepareHuntDaysQuery(
  eq(huntDays.groupId, sql.placeholder("groupId")),
);
const selectCommunityEvents = prepareHuntDaysQuery(
  and(
    eq(huntDays.isCommunityEvent, true),
    ne(huntDays.state, "cancelled"),
    gte(huntDays.startsAt, sql.placeholder("startsFrom")),
    lt(huntDays.startsAt, sql.placeholder("startsBefore")),
  ),
);

export function findHuntDay(
  database: Database,
  huntDayId: string,
): HuntDayView | undefined {
  return selectHuntDaysById(database, { huntDayId })[0];
}

/** Returns the hunt days that the user organises, is invited to or has asked to take part in. */
export function getOwnHuntDays(database: Database): HuntDayView[] {
  return selectOwnHuntDays(database);
}

/** Returns those of getOwnHuntDays that are live, or whose live mode this phone has opened. */
export function getLiveOrOpenedHuntDays(database: Database): HuntDayView[] {
  return selectLiveOrOpenedHuntDays(database);
}

export function getGroupHuntDays(
  database: Database,
  groupId: string,
): HuntDayView[] {
  return selectGroupHuntDays(database, { groupId });
}

export function getCommunityEvents(
  database: Database,
  startsFrom: string,
  startsBefore: string,
): HuntDayView[] {
  return selectCommunityEvents(database, { startsFrom, startsBefore });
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
const getAbsencesQuery = prepareQuery((database) => {
  const reportedHuntDayIds = database
    .select({ id: animalReports.huntDayId })
    .from(animalReports)
    .where(
      and(
        eq(animalReports.hunterId, OWN_ID),
        eq(animalReports.isDeleted, false),
      ),
    );
  return database
    .select({ huntDayId: rosterEntries.huntDayId })
    .from(rosterEntries)
    .where(
      and(
        eq(rosterEntries.personId, OWN_ID),
        eq(rosterEntries.attendance, "absent"),
        notInArray(rosterEntries.huntDayId, reportedHuntDayIds),
      ),
    );
});

/** Returns the past hunt days from which the user was not absent. */
export function getPastOutings(
  database: Database,
  timeMs: number,
): HuntDayView[] {
  const missedIds = new Set(
    getAbsencesQuery(database)
      .all()
      .map(({ huntDayId }) => huntDayId),
  );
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

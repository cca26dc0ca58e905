import { and, eq, getTableColumns, sql } from "drizzle-orm";

import { sortByDisplayName } from "@/lib/sorting";
import type { Database } from "@/services/database/database";
import { prepareQuery } from "@/services/database/prepareQuery";
import { type User, users } from "@/services/database/schema/accounts";
import {
  type Invitation,
  invitations,
  type InvitationStatus,
} from "@/services/database/schema/hunts";
import { upsertRows } from "@/services/database/upsertRows";

export type InvitationId = Pick<Invitation, "huntDayId" | "userId">;

export interface Invitee extends User {
  status: InvitationStatus;
}

export function getInvitationKey({ huntDayId, userId }: InvitationId): string {
  return `invitation:${huntDayId}:${userId}`;
}

const getInviteesQuery = prepareQuery((database) =>
  database
    .select({ ...getTableColumns(users), status: invitations.status })
    .from(invitations)
    .innerJoin(users, eq(users.id, invitations.userId))
    .where(eq(invitations.huntDayId, sql.placeholder("huntDayId"))),
);

/** Returns the invitees and the hunters who ask to take part, by name. */
export function getInvitees(database: Database, huntDayId: string): Invitee[] {
  return sortByDisplayName(getInviteesQuery(database).all({ huntDayId }));
}

export function getInvitations(
  database: Database,
  huntDayId: string,
): Invitation[] {
  return database
    .select()
    .from(invitations)
    .where(eq(invitations.huntDayId, huntDayId))
    .all();
}

export function upsertInvitations(
  database: Database,
  rows: Invitation[],
): void {
  upsertRows(
    database,
    invitations,
    [invitations.huntDayId, invitations.userId],
    rows,
  );
}

export function deleteInvitationRow(
  database: Database,
  { huntDayId, userId }: InvitationId,
): void {
  database
    .delete(invitations)
    .where(
      and(eq(invitations.huntDayId, huntDayId), eq(invitations.userId, userId)),
    )
    .run();
}

export function deleteInvitations(database: Database, huntDayId: string): void {
  database
    .delete(invitations)
    .where(eq(invitations.huntDayId, huntDayId))
    .run();
}

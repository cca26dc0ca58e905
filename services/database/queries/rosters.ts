import { eq } from "drizzle-orm";

import { sortByDisplayName } from "@/lib/sorting";
import type { Database } from "@/services/database/database";
import { type User, users } from "@/services/database/schema/accounts";
import {
  type RosterEntry,
  rosterEntries,
} from "@/services/database/schema/rosters";

import { getParticipants } from "./huntDays";
import { getInvitees } from "./invitations";

type Identity = Pick<User, "id" | "displayName" | "photoKey">;
export type RollCallFields = Pick<
  RosterEntry,
  "role" | "attendance" | "isLicenceChecked"
>;

export interface RosterPerson extends Identity, RollCallFields {
  /** A guest has no account. Anyone else's `id` is a user id. */
  isGuest: boolean;
  /** Whether this is the organiser or an invitee who has accepted. */
  isParticipant: boolean;
}

export const DEFAULT_ENTRY: RollCallFields = {
  role: "shooter",
  attendance: "unknown",
  isLicenceChecked: false,
};

/** A user who has not accepted, or has since left, is on the roster while the roll call has them present. */
export function isOnRoster(person: RosterPerson): boolean {
  return (
    person.isParticipant || person.isGuest || person.attendance === "present"
  );
}

/** Returns the roster and the invitees who have not answered, by name. */
export function getRollCall(
  database: Database,
  huntDayId: string,
): RosterPerson[] {
  const participants = getParticipants(database, huntDayId);
  const participantIds = new Set(participants.map(({ id }) => id));
  const pendingInvitees = getInvitees(database, huntDayId).filter(
    ({ status }) => status === "invited",
  );
  const rows = database
    .select({ entry: rosterEntries, user: users })
    .from(rosterEntries)
    .leftJoin(users, eq(users.id, rosterEntries.personId))
    .where(eq(rosterEntries.huntDayId, huntDayId))
    .all();

  const peopleById = new Map<string, RosterPerson>();
  for (const { id, displayName, photoKey } of [
    ...participants,
    ...pendingInvitees,
  ]) {
    peopleById.set(id, {
      id,
      displayName,
      photoKey,
      ...DEFAULT_ENTRY,
      isGuest: false,
      isParticipant: participantIds.has(id),
    });
  }
  for (const { entry, user } of rows) {
    const person = {
      id: entry.personId,
      displayName: entry.guestName ?? user?.displayName ?? "",
      photoKey: user?.photoKey ?? null,
      role: entry.role,
      attendance: entry.attendance,
      isLicenceChecked: entry.isLicenceChecked,
      isGuest: entry.guestName !== null,
      isParticipant: participantIds.has(entry.personId),
    };
    if (peopleById.has(person.id) || isOnRoster(person)) {
      peopleById.set(person.id, person);
    }
  }
  return sortByDisplayName([...peopleById.values()]);
}

/** Returns the participants and the guests by name, absent ones included. */
export function getRoster(
  database: Database,
  huntDayId: string,
): RosterPerson[] {
  return getRollCall(database, huntDayId).filter(isOnRoster);
}

export function getGuests(
  database: Database,
  huntDayId: string,
): RosterPerson[] {
  return getRollCall(database, huntDayId).filter(({ isGuest }) => isGuest);
}

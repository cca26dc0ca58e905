import type { BriefingFormValues } from "@/lib/validation/rosters";
import { findBriefing } from "@/services/database/queries/briefings";
import { getInvitationKey } from "@/services/database/queries/invitations";
import {
  DEFAULT_ENTRY,
  getGuests,
  type RollCallFields,
  type RosterPerson,
} from "@/services/database/queries/rosters";
import { rosterTables } from "@/services/database/queries/rosterTables";
import type { User } from "@/services/database/schema/accounts";
import type {
  Briefing,
  HuntRole,
  RosterEntry,
} from "@/services/database/schema/rosters";
import type { Session } from "@/services/session";
import {
  acknowledgeBriefingHandler,
  removeGuestHandler,
  saveBriefingHandler,
  saveEntryHandler,
} from "@/services/sync/features/rosters/handlers";

import {
  createHuntDay,
  getHuntDay,
  type HuntDayInput,
  validateInviteeCount,
} from "./huntDays";
import { getEditTimestamp, writeRosterRow } from "./rosterWrites";

function buildEntry(huntDayId: string, person: RosterPerson): RosterEntry {
  const { id, displayName, isGuest, role, attendance, isLicenceChecked } =
    person;
  return {
    huntDayId,
    personId: id,
    guestName: isGuest ? displayName : null,
    role,
    attendance,
    isLicenceChecked,
  };
}

export function addGuest(
  session: Session,
  huntDayId: string,
  guestName: string,
  role: HuntRole,
): void {
  const { database, adapters } = session;
  const { invitedCount, acceptedCount, declinedCount } = getHuntDay(
    database,
    huntDayId,
  );
  const guestCount = getGuests(database, huntDayId).length + 1;
  validateInviteeCount(
    invitedCount + acceptedCount + declinedCount + guestCount,
  );

  const personId = adapters.idGenerator.createId();
  writeRosterRow(
    session,
    saveEntryHandler,
    { ...DEFAULT_ENTRY, huntDayId, personId, guestName, role },
    { isCreation: true, summary: guestName },
  );
}

export function updateRosterEntries(
  session: Session,
  huntDayId: string,
  people: RosterPerson[],
  changes: Partial<RollCallFields>,
): void {
  session.database.runTransaction(() => {
    for (const person of people) {
      writeRosterRow(
        session,
        saveEntryHandler,
        { ...buildEntry(huntDayId, person), ...changes },
        {
          parentKeys: [getInvitationKey({ huntDayId, userId: person.id })],
          summary: person.displayName,
        },
      );
    }
  });
}

export function removeGuest(
  session: Session,
  huntDayId: string,
  guest: RosterPerson,
): void {
  writeRosterRow(session, removeGuestHandler, buildEntry(huntDayId, guest), {
    isDeletion: true,
    summary: guest.displayName,
  });
}

export function saveBriefing(
  session: Session,
  huntDayId: string,
  { meetingPoint, instructions, hornCode }: BriefingFormValues,
): void {
  const previousBriefing = rosterTables.briefings
    .getRows(session.database, huntDayId)
    .at(0);
  const isUnchanged =
    previousBriefing?.meetingPoint === meetingPoint &&
    previousBriefing.instructions === instructions &&
    previousBriefing.hornCode === hornCode;
  // A new version would ask every participant to acknowledge it again.
  if (isUnchanged) {
    return;
  }
  const updatedAt = getEditTimestamp(session, previousBriefing?.updatedAt);
  writeRosterRow(
    session,
    saveBriefingHandler,
    { huntDayId, meetingPoint, instructions, hornCode, updatedAt },
    { summary: getHuntDay(session.database, huntDayId).title },
  );
}

export function acknowledgeBriefing(
  session: Session,
  { huntDayId, updatedAt }: Briefing,
): void {
  writeRosterRow(
    session,
    acknowledgeBriefingHandler,
    { huntDayId, userId: session.userId, briefingUpdatedAt: updatedAt },
    {
      parentKeys: [getInvitationKey({ huntDayId, userId: session.userId })],
      summary: getHuntDay(session.database, huntDayId).title,
    },
  );
}

/** Creates a hunt day with the briefing and the guests of `sourceId`. Returns its id. */
export function duplicateHuntDay(
  session: Session,
  sourceId: string,
  input: HuntDayInput,
  invitees: User[],
): string {
  const { database } = session;
  const briefing = findBriefing(database, sourceId);

  return database.runTransaction(() => {
    const copyId = createHuntDay(session, input, invitees);
    if (briefing) {
      saveBriefing(session, copyId, briefing);
    }
    for (const { displayName, role } of getGuests(database, sourceId)) {
      addGuest(session, copyId, displayName, role);
    }
    return copyId;
  });
}

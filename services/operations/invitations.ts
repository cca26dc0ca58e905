import { joinDetails } from "@/lib/formatting";
import {
  getHuntDayKey,
  updateHuntDayRow,
} from "@/services/database/queries/huntDays";
import {
  deleteInvitationRow,
  getInvitationKey,
  getInvitations,
  type InvitationId,
  upsertInvitations,
} from "@/services/database/queries/invitations";
import { getGuests } from "@/services/database/queries/rosters";
import { findUser, storeUsers } from "@/services/database/queries/users";
import type { User } from "@/services/database/schema/accounts";
import type { Invitation } from "@/services/database/schema/hunts";
import type { Session } from "@/services/session";
import {
  acceptParticipationHandler,
  answerInvitationHandler,
  inviteHunterHandler,
  removeInvitationHandler,
  requestParticipationHandler,
} from "@/services/sync/features/hunts/invitationHandlers";
import { enqueueWrite } from "@/services/sync/outbox";
import type { OutboxHandler } from "@/services/sync/types";

import { getHuntDay, validateInviteeCount } from "./huntDays";

function enqueueInvitationWrite<Payload extends InvitationId>(
  session: Session,
  handler: OutboxHandler<Payload>,
  payload: NoInfer<Payload>,
  { isCreation = false } = {},
): void {
  const { database } = session;
  const { huntDayId, userId } = payload;
  // Makes the next pull fetch the invitations, which restores them if the item is discarded.
  updateHuntDayRow(database, huntDayId, { invitationsRevision: null });
  enqueueWrite(session, handler, {
    entityKey: getInvitationKey(payload),
    parentKeys: [getHuntDayKey(huntDayId)],
    isCreation,
    payload,
    summary: joinDetails(
      userId !== session.userId && findUser(database, userId)?.displayName,
      getHuntDay(database, huntDayId).title,
    ),
  });
}

/** Skips the organiser and existing invitees. Inviting a hunter who has asked to take part accepts their request. */
export function inviteHunters(
  session: Session,
  huntDayId: string,
  hunters: User[],
): void {
  const { database, adapters, clock } = session;
  const invitations = getInvitations(database, huntDayId);
  const inviteeIds = invitations
    .filter(({ status }) => status !== "requested")
    .map(({ userId }) => userId);
  const newInvitees = hunters.filter(
    ({ id }) => id !== session.userId && !inviteeIds.includes(id),
  );
  validateInviteeCount(
    inviteeIds.length +
      newInvitees.length +
      getGuests(database, huntDayId).length,
  );

  database.runTransaction(() => {
    storeUsers(database, newInvitees);
    for (const { id: userId } of newInvitees) {
      const hasRequested = invitations.some(
        (invitation) => invitation.userId === userId,
      );
      upsertInvitations(database, [
        { huntDayId, userId, status: hasRequested ? "accepted" : "invited" },
      ]);
      enqueueInvitationWrite(
        session,
        hasRequested ? acceptParticipationHandler : inviteHunterHandler,
        {
          id: adapters.idGenerator.createId(),
          huntDayId,
          userId,
          status: "invited",
          // The hunt's end is in the live queue, so it can reach the server first.
          queuedAt: clock.getTimestamp(),
        },
        { isCreation: true },
      );
    }
  });
}

export function answerInvitation(
  session: Session,
  huntDayId: string,
  status: "accepted" | "declined",
): void {
  const { database, adapters, clock, userId } = session;
  const invitation = { huntDayId, userId, status };
  database.runTransaction(() => {
    upsertInvitations(database, [invitation]);
    enqueueInvitationWrite(
      session,
      answerInvitationHandler,
      {
        id: adapters.idGenerator.createId(),
        ...invitation,
        queuedAt: clock.getTimestamp(),
      },
      // A check-in or an acknowledgement waits for the acceptance.
      { isCreation: status === "accepted" },
    );
  });
}

export function requestParticipation(
  session: Session,
  huntDayId: string,
): void {
  const { database, adapters, userId } = session;
  const invitation: Invitation = { huntDayId, userId, status: "requested" };
  database.runTransaction(() => {
    upsertInvitations(database, [invitation]);
    enqueueInvitationWrite(session, requestParticipationHandler, {
      id: adapters.idGenerator.createId(),
      ...invitation,
    });
  });
}

/** Removes an invitee, declines a request to take part, or withdraws the user's own request. */
export function removeInvitation(
  session: Session,
  huntDayId: string,
  userId: string,
): void {
  session.database.runTransaction(() => {
    deleteInvitationRow(session.database, { huntDayId, userId });
    enqueueInvitationWrite(session, removeInvitationHandler, {
      huntDayId,
      userId,
    });
  });
}

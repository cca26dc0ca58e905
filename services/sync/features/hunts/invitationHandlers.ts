import { deleteInvitation, postInvitation } from "@/services/api/invitations";
import type { ApiSchemas } from "@/services/api/types";
import {
  deleteInvitationRow,
  type InvitationId,
  upsertInvitations,
} from "@/services/database/queries/invitations";
import type { OutboxHandler } from "@/services/sync/types";

export type InvitationHandler = OutboxHandler<
  ApiSchemas["InvitationWrite"],
  ApiSchemas["Invitation"] | null
>;

const invitationDelivery: Pick<
  InvitationHandler,
  "sendPayload" | "storeResult"
> = {
  sendPayload: ({ api }, write) => postInvitation(api, write),
  storeResult({ database }, invitation, write) {
    if (invitation) {
      upsertInvitations(database, [invitation]);
    } else {
      deleteInvitationRow(database, write);
    }
  },
};

export const inviteHunterHandler: InvitationHandler = {
  ...invitationDelivery,
  kind: "inviteHunter",
  queue: "default",
  labelKey: "hunts.outbox.inviteHunter",
  revertWrite: ({ database }, write) => deleteInvitationRow(database, write),
};

export const answerInvitationHandler: InvitationHandler = {
  ...invitationDelivery,
  kind: "answerInvitation",
  // The server refuses the messages and reports of an invitee whose acceptance has not arrived.
  queue: "live",
  labelKey: "hunts.outbox.answerInvitation",
  // The answer grants or revokes access to the hunt's territory.
  onConfirmed: ({ pulls }) => void pulls.runWatchedPulls(),
};

export const requestParticipationHandler: InvitationHandler = {
  ...invitationDelivery,
  kind: "requestParticipation",
  queue: "default",
  labelKey: "hunts.outbox.requestParticipation",
  revertWrite: ({ database }, write) => deleteInvitationRow(database, write),
};

export const acceptParticipationHandler: InvitationHandler = {
  ...invitationDelivery,
  kind: "acceptParticipation",
  queue: "default",
  labelKey: "hunts.outbox.acceptParticipation",
};

export const removeInvitationHandler: OutboxHandler<InvitationId> = {
  kind: "removeInvitation",
  queue: "default",
  labelKey: "hunts.outbox.removeInvitation",
  sendPayload: ({ api }, { huntDayId, userId }) =>
    deleteInvitation(api, huntDayId, userId),
};

import { HOUR_MS } from "@/lib/time";
import { EMPTY_DETAILED_REPORT } from "@/lib/validation/reports";
import {
  getReportKey,
  getReports,
} from "@/services/database/queries/animalReports";
import {
  getChatEntries,
  getChatEntryKey,
} from "@/services/database/queries/chatEntries";
import {
  getHuntDayKey,
  getOwnHuntDays,
} from "@/services/database/queries/huntDays";
import {
  getInvitationKey,
  getInvitations,
} from "@/services/database/queries/invitations";
import * as huntDays from "@/services/operations/huntDays";
import * as invitations from "@/services/operations/invitations";
import * as live from "@/services/operations/live";
import * as reports from "@/services/operations/reports";
import type { Session } from "@/services/session";
import {
  getChatAccessFact,
  getChatEntryFact,
  getHuntStateFact,
  getInvitationFact,
} from "@/test/services/simulation/facts";
import { getJoinedHunts } from "@/test/services/simulation/views";

import {
  type Action,
  createRowAction,
  describeDeletion,
  describeWrite,
} from "./action";

const SIGHTING = { kind: "seen", species: "roe_deer", count: 1 } as const;
const POSITION = { lat: 46, lon: 5 };

function buildHuntInput(title: string, startsAt: string) {
  return {
    title,
    startsAt,
    endsAt: new Date(Date.parse(startsAt) + 8 * HOUR_MS).toISOString(),
    timeZone: "Europe/Paris",
    notes: null,
    territoryId: null,
    groupId: null,
    isCommunityEvent: false,
  };
}

function getOrganisedHunts({ database, userId }: Session) {
  return getOwnHuntDays(database).filter((row) => row.organiserId === userId);
}

function getInvitedHunts({ database, userId }: Session) {
  return getOwnHuntDays(database).filter((row) => row.organiserId !== userId);
}

function getEditableReports(session: Session) {
  return getJoinedHunts(session).flatMap(({ id, organiserId }) =>
    getReports(session.database, id).filter(({ userId }) =>
      [userId, organiserId].includes(session.userId),
    ),
  );
}

function describeChatEntry(
  { database }: Session,
  huntDayId: string,
  fact: string,
) {
  const entry = getChatEntries(database, huntDayId).find(
    (row) => getChatEntryFact(row) === fact,
  );
  return describeWrite(
    getChatEntryKey(entry),
    fact,
    getChatAccessFact(huntDayId),
  );
}

export const createHuntDay: Action = ({ session, otherUser, createFact }) => {
  const input = buildHuntInput(
    createFact("hunt"),
    session.clock.getTimestamp(),
  );
  const huntDayId = huntDays.createHuntDay(session, input, [otherUser]);
  return describeWrite(getHuntDayKey(huntDayId), input.title);
};

export const updateHuntDay = createRowAction(
  getOrganisedHunts,
  ({ id, title, startsAt }, { session, changeFact }) => {
    const input = buildHuntInput(changeFact(title), startsAt);
    huntDays.updateHuntDay(session, id, input);
    return describeWrite(getHuntDayKey(id), input.title);
  },
);

export const changeHuntState = createRowAction(
  getOrganisedHunts,
  ({ id, title, state }, { session, pickOne }) => {
    const applyTransition =
      state === "live"
        ? huntDays.endHunt
        : pickOne([huntDays.startLiveHunt, huntDays.cancelHuntDay]);
    applyTransition(session, id);
    const huntDay = huntDays.getHuntDay(session.database, id);
    return huntDay.state === state
      ? []
      : describeWrite(getHuntDayKey(id), getHuntStateFact(huntDay), title);
  },
);

export const toggleInvitation = createRowAction(
  getOrganisedHunts,
  ({ id: huntDayId, title }, { session, otherUser }) => {
    const invitation = { huntDayId, userId: otherUser.id, status: "invited" };
    const entityKey = getInvitationKey(invitation);
    const isInvited = getInvitations(session.database, huntDayId).some(
      ({ userId }) => userId === otherUser.id,
    );
    if (isInvited) {
      invitations.removeInvitation(session, huntDayId, otherUser.id);
      return describeDeletion(entityKey, getInvitationFact(invitation));
    }
    invitations.inviteHunters(session, huntDayId, [otherUser]);
    return describeWrite(entityKey, getInvitationFact(invitation), title);
  },
);

export const answerInvitation = createRowAction(
  getInvitedHunts,
  ({ id: huntDayId, title, ownStatus }, { session }) => {
    const status = ownStatus === "accepted" ? "declined" : "accepted";
    const invitation = { huntDayId, userId: session.userId, status };
    invitations.answerInvitation(session, huntDayId, status);
    return describeWrite(
      getInvitationKey(invitation),
      getInvitationFact(invitation),
      title,
    );
  },
);

export const sendMessage = createRowAction(
  getJoinedHunts,
  ({ id }, { session, createFact }) => {
    const text = createFact("message");
    live.sendMessage(session, id, text);
    return describeChatEntry(session, id, text);
  },
);

export const reportAnimal = createRowAction(
  getJoinedHunts,
  ({ id }, { session, createFact }) => {
    const note = createFact("report");
    reports.reportAnimal(session, id, { ...SIGHTING, note }, POSITION);
    return describeChatEntry(session, id, note);
  },
);

export const correctReport = createRowAction(
  getEditableReports,
  (report, { session, changeFact }) => {
    const note = changeFact(report.note);
    reports.correctReport(session, report, {
      ...EMPTY_DETAILED_REPORT,
      ...SIGHTING,
      note,
      hunter: { hunterId: report.userId, guestName: null },
      position: POSITION,
    });
    return describeWrite(
      getReportKey(report.id),
      note,
      getChatAccessFact(report.huntDayId),
    );
  },
);

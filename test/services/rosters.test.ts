import { randomUUID } from "node:crypto";

import { SECOND_MS } from "@/lib/time";
import { MAX_INVITEE_COUNT } from "@/lib/validation/hunts";
import {
  findBriefing,
  getReadStatus,
} from "@/services/database/queries/briefings";
import { getDrives } from "@/services/database/queries/drives";
import { findHuntDay } from "@/services/database/queries/huntDays";
import {
  getGuests,
  getRollCall,
  getRoster,
} from "@/services/database/queries/rosters";
import {
  getCurrentOwnAssignments,
  getOwnAssignments,
} from "@/services/database/queries/standPlans";
import { getProfile } from "@/services/database/queries/users";
import { saveCheckIn } from "@/services/operations/drives";
import { inviteHunters } from "@/services/operations/invitations";
import {
  acknowledgeBriefing,
  addGuest,
  duplicateHuntDay,
  saveBriefing,
  updateRosterEntries,
} from "@/services/operations/rosters";
import {
  createAcceptedHuntDay,
  createHuntDay,
  removeInvitee,
} from "@/test/support/api/hunts";
import * as rosterApi from "@/test/support/api/roster";
import { failWrites } from "@/test/support/interceptors";
import { createInviteePhone } from "@/test/support/liveHunt";
import { discardFirstItem } from "@/test/support/outbox";
import {
  advanceTime,
  createSignedInPhone,
  type Phone,
} from "@/test/support/phone";

const BRIEFING = {
  meetingPoint: "Cabane",
  instructions: "Tir fichant",
  hornCode: "",
};
const DRIVE = { id: randomUUID(), name: "La Combe" };

async function runPulls(phone: Phone) {
  void phone.session.pulls.runWatchedPulls();
  await advanceTime(SECOND_MS);
}

async function createOrganiserPhone() {
  const phone = await createSignedInPhone();
  const { id: huntDayId } = await createHuntDay(phone.user);
  await runPulls(phone);
  await phone.setConnected(false);
  return {
    phone,
    huntDayId,
    session: phone.session,
    database: phone.session.database,
  };
}

async function createHunterPhone() {
  const { phone, organiser, huntDayId } = await createInviteePhone(
    createAcceptedHuntDay,
  );
  const { session } = phone;
  return {
    phone,
    organiser,
    huntDayId,
    session,
    getBriefing: () => findBriefing(session.database, huntDayId),
    getAssignment: () => getOwnAssignments(session.database, huntDayId)[0],
    async receiveBriefing(overrides = {}) {
      await rosterApi.saveBriefing(organiser, huntDayId, overrides);
      await runPulls(phone);
    },
    async receiveStand(standNumber: number, drive = DRIVE) {
      const stand = { id: randomUUID(), name: "", standNumber };
      await rosterApi.saveStandPlan(organiser, huntDayId, drive, [
        { personId: phone.user.id, stand },
      ]);
      await runPulls(phone);
    },
  };
}

test("a briefing is stored without its hunt day being opened", async () => {
  const { receiveBriefing, getBriefing } = await createHunterPhone();

  await receiveBriefing(BRIEFING);

  expect(getBriefing()).toMatchObject(BRIEFING);
});

test("an unchanged roster is not fetched again", async () => {
  const { phone, huntDayId, receiveBriefing } = await createHunterPhone();
  await receiveBriefing();
  phone.transport.requests.length = 0;

  await runPulls(phone);

  expect(phone.getRequests("GET", `/hunt-days/${huntDayId}/roster`)).toEqual(
    [],
  );
});

test("a removed invitee's phone deletes the briefing", async () => {
  const { phone, organiser, huntDayId, receiveBriefing, getBriefing } =
    await createHunterPhone();
  await receiveBriefing();

  await removeInvitee(organiser, huntDayId, phone.user);
  await runPulls(phone);

  expect(getBriefing()).toBeUndefined();
});

test("an acknowledgement is outdated once the briefing changes", async () => {
  const { session, receiveBriefing, getBriefing } = await createHunterPhone();
  await receiveBriefing();
  acknowledgeBriefing(session, getBriefing());

  await receiveBriefing(BRIEFING);

  expect(getReadStatus(getBriefing(), session.userId)).toBe("outdated");
});

test("a check-in does not carry over to another stand", async () => {
  const { session, receiveStand, getAssignment } = await createHunterPhone();
  await receiveStand(3);
  saveCheckIn(session, getAssignment(), true);

  await receiveStand(5);

  expect(getAssignment()).toMatchObject({ standNumber: 5, checkedInAt: null });
});

test("an unsent check-in survives a pull", async () => {
  const { phone, session, receiveStand, receiveBriefing, getAssignment } =
    await createHunterPhone();
  await receiveStand(3);
  phone.transport.interceptor = failWrites(503, "server_error");
  saveCheckIn(session, getAssignment(), true);

  await receiveBriefing();

  expect(getAssignment().checkedInAt).not.toBeNull();
});

test("a check-in discarded offline is no longer shown", async () => {
  const { phone, session, receiveStand, getAssignment } =
    await createHunterPhone();
  await receiveStand(3);
  await phone.setConnected(false);
  saveCheckIn(session, getAssignment(), true);

  discardFirstItem(session);

  expect(getAssignment().checkedInAt).toBeNull();
});

test("the stand of an ended drive is no longer current", async () => {
  const { session, organiser, huntDayId, receiveStand } =
    await createHunterPhone();
  await receiveStand(3);
  await rosterApi.logDrive(organiser, huntDayId, DRIVE, {
    endedAt: new Date().toISOString(),
  });

  await receiveStand(8, { id: randomUUID(), name: "Les Ronciers" });

  expect(getCurrentOwnAssignments(session.database, huntDayId)).toMatchObject([
    { standNumber: 8 },
  ]);
});

test("a hunt day without a mapped drive has one drive", async () => {
  const { database, huntDayId } = await createOrganiserPhone();

  expect(getDrives(database, huntDayId)).toMatchObject([{ id: huntDayId }]);
});

test("an invitee who has not answered is on the roster once marked present", async () => {
  const { phone, session, database, huntDayId } = await createOrganiserPhone();
  const invitee = getProfile(
    (await createSignedInPhone(phone.server)).session.database,
  );
  inviteHunters(session, huntDayId, [invitee]);
  expect(getRoster(database, huntDayId)).toHaveLength(1);

  updateRosterEntries(session, huntDayId, getRollCall(database, huntDayId), {
    attendance: "present",
  });

  expect(getRoster(database, huntDayId)).toHaveLength(2);
});

test("a duplicate made offline sends the briefing and the guests, without their attendance", async () => {
  const { phone, session, database, huntDayId } = await createOrganiserPhone();
  saveBriefing(session, huntDayId, BRIEFING);
  addGuest(session, huntDayId, "Marcel Vuillet", "beater");
  updateRosterEntries(session, huntDayId, getGuests(database, huntDayId), {
    attendance: "present",
  });
  const { id, ...input } = findHuntDay(database, huntDayId);

  const copyId = duplicateHuntDay(session, id, input, []);
  await phone.setConnected(true);

  expect(await rosterApi.fetchRoster(phone.user, copyId)).toMatchObject({
    briefing: BRIEFING,
    entries: [
      { guestName: "Marcel Vuillet", role: "beater", attendance: "unknown" },
    ],
  });
});

test("addGuest refuses a 201st person", async () => {
  const { session, huntDayId } = await createOrganiserPhone();
  for (let index = 0; index < MAX_INVITEE_COUNT; index += 1) {
    addGuest(session, huntDayId, `Guest ${index}`, "beater");
  }

  expect(() => addGuest(session, huntDayId, "Marcel", "beater")).toThrow(
    "inviteeCount=200",
  );
});

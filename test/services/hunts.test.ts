import { HOUR_MS, SECOND_MS } from "@/lib/time";
import {
  countPastOutings,
  findHuntDay,
  getHuntDayKey,
  getParticipants,
} from "@/services/database/queries/huntDays";
import {
  getSyncStatus,
  getUnsentItems,
} from "@/services/database/queries/outboxItems";
import { getProfile } from "@/services/database/queries/users";
import {
  createHuntDay,
  endHunt,
  startLiveHunt,
  updateHuntDay,
} from "@/services/operations/huntDays";
import {
  answerInvitation,
  inviteHunters,
  removeInvitation,
} from "@/services/operations/invitations";
import { discardOutboxItem } from "@/services/sync/discardOutboxItem";
import { huntDaysPull } from "@/services/sync/features/hunts/pulls";
import { storeHuntDays } from "@/services/sync/features/hunts/storage";
import { createErrorResponse } from "@/test/fakeServer/fakeServer";
import * as huntApi from "@/test/support/api/hunts";
import {
  advanceTime,
  createServerUser,
  createSignedInPhone,
  type Phone,
} from "@/test/support/phone";

function buildInput(overrides = {}) {
  return {
    title: "Battue",
    notes: null,
    startsAt: new Date().toISOString(),
    endsAt: new Date(Date.now() + HOUR_MS).toISOString(),
    timeZone: "Europe/Paris",
    territoryId: null,
    groupId: null,
    isCommunityEvent: false,
    ...overrides,
  };
}

function failWrites(phone: Phone, status: number) {
  phone.transport.interceptor = ({ method }, forwardRequest) =>
    method === "GET"
      ? forwardRequest()
      : createErrorResponse(status, "invalid_input");
}

async function createInvitee({ server }: Phone) {
  return { ...(await createServerUser(server)), country: null, photoKey: null };
}

async function createInvitedPhone(overrides = {}) {
  const phone = await createSignedInPhone();
  const organiser = await createServerUser(phone.server, "Anne Lejeune");
  const huntDay = await huntApi.createHuntDay(organiser, {
    inviteeIds: [phone.user.id],
    ...overrides,
  });
  await advanceTime();
  const findStoredHuntDay = () =>
    findHuntDay(phone.session.database, huntDay.id);
  return { phone, organiser, huntDay, findStoredHuntDay };
}

test("a hunt created, started and ended offline keeps its times", async () => {
  const phone = await createSignedInPhone();
  await phone.setConnected(false);
  const input = buildInput();
  const huntDayId = createHuntDay(phone.session, input, []);
  startLiveHunt(phone.session, huntDayId);
  await advanceTime(HOUR_MS);
  endHunt(phone.session, huntDayId);
  await advanceTime(SECOND_MS);

  await phone.setConnected(true);

  expect((await phone.user.api.get("/hunt-days")).data).toMatchObject([
    {
      state: "ended",
      liveStartedAt: input.startsAt,
      liveEndedAt: input.endsAt,
    },
  ]);
});

test("an invitee added to a pending hunt day receives it", async () => {
  const phone = await createSignedInPhone();
  const inviteePhone = await createSignedInPhone(phone.server);
  await phone.setConnected(false);
  const huntDayId = createHuntDay(phone.session, buildInput(), []);
  inviteHunters(phone.session, huntDayId, [
    getProfile(inviteePhone.session.database),
  ]);

  await phone.setConnected(true);

  expect(findHuntDay(inviteePhone.session.database, huntDayId).ownStatus).toBe(
    "invited",
  );
});

test("an invitation sent after a delay carries the time at which it was queued", async () => {
  const phone = await createSignedInPhone();
  const invitee = await createInvitee(phone);
  await phone.setConnected(false);
  const huntDayId = createHuntDay(phone.session, buildInput(), []);
  const queuedAt = phone.session.clock.getTimestamp();
  inviteHunters(phone.session, huntDayId, [invitee]);
  await advanceTime(HOUR_MS);

  await phone.setConnected(true);

  expect(phone.getRequests("POST", "/invitations")).toMatchObject([
    { body: { queuedAt } },
  ]);
});

test("an invitee removed from a pending hunt day stays removed", async () => {
  const phone = await createSignedInPhone();
  const invitee = await createInvitee(phone);
  await phone.setConnected(false);
  const huntDayId = createHuntDay(phone.session, buildInput(), [invitee]);
  removeInvitation(phone.session, huntDayId, invitee.id);

  await phone.setConnected(true);

  expect(findHuntDay(phone.session.database, huntDayId).invitedCount).toBe(0);
});

test("a creation whose response is lost ends up synced", async () => {
  const phone = await createSignedInPhone();
  phone.transport.interceptor = (_request, forwardRequest) => {
    phone.transport.interceptor = null;
    forwardRequest();
    return null;
  };

  const huntDayId = createHuntDay(phone.session, buildInput(), []);
  await advanceTime(5 * SECOND_MS);

  expect(
    getSyncStatus(phone.session.database, getHuntDayKey(huntDayId)).state,
  ).toBe("synced");
});

test("editing a refused hunt day sends its creation again", async () => {
  const phone = await createSignedInPhone();
  failWrites(phone, 422);
  const huntDayId = createHuntDay(phone.session, buildInput(), []);
  await advanceTime();
  phone.transport.interceptor = null;

  updateHuntDay(phone.session, huntDayId, buildInput({ title: "Approche" }));
  await advanceTime();

  expect((await phone.user.api.get("/hunt-days")).data).toMatchObject([
    { title: "Approche" },
  ]);
});

test("an edit queued behind a refused creation does not undo a later edit", async () => {
  const phone = await createSignedInPhone();
  failWrites(phone, 422);
  const huntDayId = createHuntDay(phone.session, buildInput(), []);
  updateHuntDay(phone.session, huntDayId, buildInput({ title: "Affût" }));
  await advanceTime();
  phone.transport.interceptor = null;

  updateHuntDay(phone.session, huntDayId, buildInput({ title: "Approche" }));
  await advanceTime();

  expect((await phone.user.api.get("/hunt-days")).data).toMatchObject([
    { title: "Approche" },
  ]);
});

test("a 201st participant is refused before queuing", async () => {
  const { session } = await createSignedInPhone();
  const [lastHunter, ...invitees] = Array.from({ length: 200 }, (_, index) => ({
    id: `user-${index}`,
    displayName: "Hunter",
    country: null,
    photoKey: null,
  }));
  session.sender.stopSending();
  const huntDayId = createHuntDay(session, buildInput(), invitees);

  expect(() => inviteHunters(session, huntDayId, [lastHunter])).toThrow(
    "inviteeCount=200",
  );
});

test("the list pull fetches no invitations for unchanged hunt days", async () => {
  const { phone } = await createInvitedPhone();
  phone.transport.requests.length = 0;

  await phone.session.pulls.runPull(huntDaysPull);

  expect(phone.getRequests("GET", "/invitations")).toEqual([]);
});

test("the participants are the organiser and those who accepted", async () => {
  const { phone, organiser, huntDay } = await createInvitedPhone();
  const otherInvitee = await createServerUser(phone.server, "Claire Martin");

  await huntApi.inviteHunter(organiser, huntDay.id, otherInvitee);
  await huntApi.answerInvitation(otherInvitee, huntDay.id);
  await advanceTime();

  expect(getParticipants(phone.session.database, huntDay.id)).toMatchObject([
    { id: organiser.id },
    { id: otherInvitee.id },
  ]);
});

test("a pull keeps an unsent answer", async () => {
  const { phone, huntDay, findStoredHuntDay } = await createInvitedPhone();
  failWrites(phone, 500);
  answerInvitation(phone.session, huntDay.id, "accepted");

  await phone.session.pulls.runPull(huntDaysPull);

  expect(findStoredHuntDay().ownStatus).toBe("accepted");
});

test("discarding a refused answer restores the invitation", async () => {
  const { phone, huntDay, findStoredHuntDay } = await createInvitedPhone();
  failWrites(phone, 422);
  answerInvitation(phone.session, huntDay.id, "accepted");
  await advanceTime();

  discardOutboxItem(
    phone.session,
    getUnsentItems(phone.session.database)[0].id,
  );
  await advanceTime();

  expect(findStoredHuntDay().ownStatus).toBe("invited");
});

test("a confirmed acceptance pulls the territories", async () => {
  const { phone, huntDay } = await createInvitedPhone();
  phone.server.sockets.clear();
  phone.transport.requests.length = 0;

  answerInvitation(phone.session, huntDay.id, "accepted");
  await advanceTime();

  expect(phone.getRequests("GET", "/territories")).toHaveLength(1);
});

test("removal deletes a private hunt day from the invitee's phone", async () => {
  const { phone, organiser, huntDay, findStoredHuntDay } =
    await createInvitedPhone();

  await organiser.api.delete(
    `/hunt-days/${huntDay.id}/invitations/${phone.user.id}`,
  );
  await advanceTime();

  expect(findStoredHuntDay()).toBeUndefined();
});

test("removal from a group's hunt day deletes its notes", async () => {
  const { phone, organiser, huntDay, findStoredHuntDay } =
    await createInvitedPhone({ groupId: "group", notes: "Code 4512" });

  await organiser.api.delete(
    `/hunt-days/${huntDay.id}/invitations/${phone.user.id}`,
  );
  await advanceTime();

  expect(findStoredHuntDay()).toMatchObject({ notes: null, ownStatus: null });
});

test("a late response with an older revision is ignored", async () => {
  const { phone, organiser, huntDay, findStoredHuntDay } =
    await createInvitedPhone();
  await huntApi.startLiveHunt(organiser, huntDay.id);
  await advanceTime();

  storeHuntDays(phone.session.database, [huntDay]);

  expect(findStoredHuntDay().state).toBe("live");
});

test.each([
  { status: "accepted", expectedCount: 1 },
  { status: "declined", expectedCount: 0 },
] as const)(
  "a past hunt that the user $status counts as $expectedCount outing",
  async ({ status, expectedCount }) => {
    const { phone, huntDay } = await createInvitedPhone();

    answerInvitation(phone.session, huntDay.id, status);

    expect(
      countPastOutings(phone.session.database, Date.parse(huntDay.endsAt) + 1),
    ).toBe(expectedCount);
  },
);

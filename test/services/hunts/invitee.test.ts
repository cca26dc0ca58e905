import {
  countPastOutings,
  findHuntDay,
  getParticipants,
} from "@/services/database/queries/huntDays";
import { answerInvitation } from "@/services/operations/invitations";
import { huntDaysPull } from "@/services/sync/features/hunts/pulls";
import { storeHuntDays } from "@/services/sync/features/hunts/storage";
import * as huntApi from "@/test/support/api/hunts";
import { failWrites } from "@/test/support/interceptors";
import { discardFirstItem } from "@/test/support/outbox";
import {
  advanceTime,
  createServerUser,
  createSignedInPhone,
} from "@/test/support/phone";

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
  phone.transport.interceptor = failWrites(500, "server_error");
  answerInvitation(phone.session, huntDay.id, "accepted");

  await phone.session.pulls.runPull(huntDaysPull);

  expect(findStoredHuntDay().ownStatus).toBe("accepted");
});

test("discarding a refused answer restores the invitation", async () => {
  const { phone, huntDay, findStoredHuntDay } = await createInvitedPhone();
  phone.transport.interceptor = failWrites(422, "invalid_input");
  answerInvitation(phone.session, huntDay.id, "accepted");
  await advanceTime();

  discardFirstItem(phone.session);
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

  await huntApi.removeInvitee(organiser, huntDay.id, phone.user);
  await advanceTime();

  expect(findStoredHuntDay()).toBeUndefined();
});

test("removal from a group's hunt day deletes its notes", async () => {
  const { phone, organiser, huntDay, findStoredHuntDay } =
    await createInvitedPhone({ groupId: "group", notes: "Code 4512" });

  await huntApi.removeInvitee(organiser, huntDay.id, phone.user);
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

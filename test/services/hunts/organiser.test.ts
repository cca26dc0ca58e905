import { HOUR_MS, SECOND_MS } from "@/lib/time";
import {
  findHuntDay,
  getHuntDayKey,
} from "@/services/database/queries/huntDays";
import { getSyncStatus } from "@/services/database/queries/outboxItems";
import { getProfile } from "@/services/database/queries/users";
import {
  createHuntDay,
  endHunt,
  startLiveHunt,
  updateHuntDay,
} from "@/services/operations/huntDays";
import {
  inviteHunters,
  removeInvitation,
} from "@/services/operations/invitations";
import { failWrites } from "@/test/support/interceptors";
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

async function createInvitee({ server }: Phone) {
  return { ...(await createServerUser(server)), country: null, photoKey: null };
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
  phone.transport.interceptor = failWrites(422, "invalid_input");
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
  phone.transport.interceptor = failWrites(422, "invalid_input");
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

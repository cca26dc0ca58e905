import { HOUR_MS, MINUTE_MS } from "@/lib/time";
import { getFeatures } from "@/services/database/queries/features";
import { getUnsentItems } from "@/services/database/queries/outboxItems";
import { getTerritories } from "@/services/database/queries/territories";
import { answerInvitation } from "@/services/operations/invitations";
import {
  createTerritory,
  removeTerritory,
} from "@/services/operations/territories";
import { territoriesPull } from "@/services/sync/features/territories";
import { createHuntDay, startLiveHunt } from "@/test/support/api/hunts";
import * as api from "@/test/support/api/territories";
import { failWrites } from "@/test/support/interceptors";
import {
  advanceTime,
  createServerUser,
  createSignedInPhone,
  type Phone,
} from "@/test/support/phone";
import { createLocalTerritory } from "@/test/support/territories";

function getRoles({ session }: Phone) {
  return getTerritories(session.database).map(({ role }) => role);
}

async function createForeignTerritory() {
  const phone = await createSignedInPhone();
  const owner = await createServerUser(phone.server);
  const { id: territoryId } = await api.createTerritory(owner);
  await api.createFeature(owner, territoryId);
  return { phone, owner, territoryId };
}

/** The hunt starts in one hour and lasts eight. */
async function createGuestPhone() {
  const { phone, owner, territoryId } = await createForeignTerritory();
  const huntDay = await createHuntDay(owner, {
    territoryId,
    inviteeIds: [phone.user.id],
  });
  await phone.session.pulls.runWatchedPulls();
  answerInvitation(phone.session, huntDay.id, "accepted");
  await advanceTime();
  return { phone, owner, territoryId, huntDay };
}

test("a territory and its feature created offline are sent after a restart", async () => {
  const phone = await createSignedInPhone();
  await phone.setConnected(false);
  createLocalTerritory(phone.session);

  await phone.restartApp();
  await phone.setConnected(true);

  expect(getUnsentItems(phone.session.database)).toEqual([]);
  expect(phone.server.getTable("features").size).toBe(1);
});

test("a pull does not restore a territory whose deletion is unsent", async () => {
  const phone = await createSignedInPhone();
  createTerritory(phone.session, "Le Grand Bois");
  await advanceTime();
  phone.transport.interceptor = failWrites(503, "server_error");
  removeTerritory(phone.session, getTerritories(phone.session.database)[0]);

  await phone.session.pulls.runPull(territoriesPull);

  expect(getRoles(phone)).toEqual([]);
});

test("a revoked share removes the features from the phone", async () => {
  const { phone, owner, territoryId } = await createForeignTerritory();
  await api.shareTerritory(owner, territoryId, { userId: phone.user.id });
  await phone.session.pulls.runPull(territoriesPull);

  await owner.api.delete(`/territories/${territoryId}/shares/${phone.user.id}`);
  await phone.session.pulls.runPull(territoriesPull);

  expect(getFeatures(phone.session.database, territoryId)).toEqual([]);
});

test("accepting an invitation prefetches the territory's features", async () => {
  const { phone, territoryId } = await createGuestPhone();

  expect(getFeatures(phone.session.database, territoryId)).toHaveLength(1);
});

test.each([
  { elapsedHours: 8.9, expectedRoles: ["guest"] },
  { elapsedHours: 9.1, expectedRoles: [] },
])(
  "an offline guest of an unstarted hunt has roles $expectedRoles after $elapsedHours hours",
  async ({ elapsedHours, expectedRoles }) => {
    const { phone } = await createGuestPhone();
    await phone.setConnected(false);

    await advanceTime(elapsedHours * HOUR_MS);

    expect(getRoles(phone)).toEqual(expectedRoles);
  },
);

test("declining offline removes the guest's copy", async () => {
  const { phone, huntDay } = await createGuestPhone();
  await phone.setConnected(false);

  answerInvitation(phone.session, huntDay.id, "declined");
  await advanceTime(MINUTE_MS);

  expect(getRoles(phone)).toEqual([]);
});

test("a pull keeps the territory of a live hunt that its owner deleted", async () => {
  const { phone, owner, territoryId, huntDay } = await createGuestPhone();
  await startLiveHunt(owner, huntDay.id);
  await advanceTime();

  await owner.api.delete(`/territories/${territoryId}`);
  await phone.session.pulls.runPull(territoriesPull);

  expect(getRoles(phone)).toEqual(["guest"]);
});

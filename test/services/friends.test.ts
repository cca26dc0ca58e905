import { isUserBlocked } from "@/services/database/queries/blocks";
import { findFriendshipState } from "@/services/database/queries/friendships";
import { getUnsentItems } from "@/services/database/queries/outboxItems";
import { getOtherUsers } from "@/services/database/queries/users";
import {
  acceptFriendRequest,
  blockHunter,
  removeFriendship,
  sendFriendRequest,
  unblockHunter,
} from "@/services/operations/friends";
import { getUserSummary } from "@/test/fakeServer/routes/accounts";
import {
  blockUser,
  createFriendship,
  requestFriendship,
} from "@/test/support/api/friends";
import type { ApiUser } from "@/test/support/apiUsers";
import { dropWrites } from "@/test/support/interceptors";
import { discardFirstItem } from "@/test/support/outbox";
import { createServerUser, createSignedInPhone } from "@/test/support/phone";

/** Returns a phone that went offline after pulling what `prepareServer` created. */
async function createOfflinePhone(
  prepareServer?: (otherUser: ApiUser, user: ApiUser) => Promise<unknown>,
) {
  const phone = await createSignedInPhone();
  const otherUser = await createServerUser(phone.server, "Claire Martin");
  await prepareServer?.(otherUser, phone.user);
  await phone.session.pulls.runWatchedPulls();
  await phone.setConnected(false);
  return {
    phone,
    otherUser,
    hunter: getUserSummary(phone.server, otherUser.id),
    getState: () => findFriendshipState(phone.session.database, otherUser.id),
  };
}

test("an offline request reaches its addressee after a restart", async () => {
  const { phone, hunter, otherUser } = await createOfflinePhone();
  sendFriendRequest(phone.session, hunter);

  await phone.restartApp();
  await phone.setConnected(true);

  expect((await otherUser.api.get("/friendships")).data).toMatchObject([
    { requesterId: phone.user.id, status: "pending" },
  ]);
});

test("a request that crosses another becomes a friendship", async () => {
  const { phone, hunter, otherUser, getState } = await createOfflinePhone();
  sendFriendRequest(phone.session, hunter);
  await requestFriendship(otherUser, phone.user);

  await phone.setConnected(true);

  expect(getState()).toBe("accepted");
});

test("a request sent and cancelled offline leaves nothing on the server", async () => {
  const { phone, hunter, otherUser } = await createOfflinePhone();
  sendFriendRequest(phone.session, hunter);
  removeFriendship(phone.session, hunter);

  await phone.setConnected(true);

  expect((await otherUser.api.get("/friendships")).data).toEqual([]);
});

test("an offline acceptance reaches the requester", async () => {
  const { phone, hunter, otherUser } =
    await createOfflinePhone(requestFriendship);
  acceptFriendRequest(phone.session, hunter);

  await phone.setConnected(true);

  expect((await otherUser.api.get("/friendships")).data).toMatchObject([
    { status: "accepted" },
  ]);
});

test("accepting a request that was cancelled meanwhile fails with its reason", async () => {
  const { phone, hunter, otherUser } =
    await createOfflinePhone(requestFriendship);
  acceptFriendRequest(phone.session, hunter);
  await otherUser.api.delete(`/users/${phone.user.id}/friendship`);

  await phone.setConnected(true);

  expect(getUnsentItems(phone.session.database)).toMatchObject([
    { status: "failed", errorCode: "friend_request_not_found" },
  ]);
});

test("discarding an unsent request deletes it without a connection", async () => {
  const { phone, hunter, getState } = await createOfflinePhone();
  sendFriendRequest(phone.session, hunter);

  discardFirstItem(phone.session);

  expect(getState()).toBeUndefined();
});

test("a pull deletes a friendship that the other hunter ended", async () => {
  const { phone, otherUser, getState } =
    await createOfflinePhone(createFriendship);
  await blockUser(otherUser, phone.user);

  await phone.setConnected(true);

  expect(getState()).toBeUndefined();
});

test("a pull does not undo an unsent block", async () => {
  const { phone, hunter, getState } =
    await createOfflinePhone(createFriendship);
  phone.transport.interceptor = dropWrites;
  blockHunter(phone.session, hunter);

  await phone.setConnected(true);

  expect(isUserBlocked(phone.session.database, hunter.id)).toBe(true);
  expect(getState()).toBeUndefined();
});

test("a pull stores a block made on another device", async () => {
  const { phone, hunter } = await createOfflinePhone((otherUser, user) =>
    blockUser(user, otherUser),
  );

  expect(isUserBlocked(phone.session.database, hunter.id)).toBe(true);
});

test("getOtherUsers omits a blocked hunter", async () => {
  const { phone, hunter } = await createOfflinePhone(createFriendship);

  blockHunter(phone.session, hunter);

  expect(getOtherUsers(phone.session.database)).toEqual([]);
});

test("an offline unblock reaches the server", async () => {
  const { phone, hunter } = await createOfflinePhone((otherUser, user) =>
    blockUser(user, otherUser),
  );
  unblockHunter(phone.session, hunter);

  await phone.setConnected(true);

  expect((await phone.user.api.get("/blocks")).data).toEqual([]);
});

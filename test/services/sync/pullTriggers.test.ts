import { MINUTE_MS, SECOND_MS } from "@/lib/time";
import { findPosition } from "@/services/database/queries/positions";
import { getProfile } from "@/services/database/queries/users";
import { sendFix } from "@/test/support/api/live";
import { saveBriefing } from "@/test/support/api/roster";
import type { ApiUser } from "@/test/support/apiUsers";
import { createInviteePhone } from "@/test/support/liveHunt";
import {
  advanceTime,
  createSignedInPhone,
  type Phone,
} from "@/test/support/phone";

/** Returns the paths that `phone` requests after a push with `topics`. */
async function sendPush(phone: Phone, topics: string[]) {
  phone.transport.requests.length = 0;
  phone.server.emitToRoom(`user:${phone.session.userId}`, "push", { topics });
  await advanceTime();
  return phone.transport.requests.map(({ path }) => path).sort();
}

async function reconnectPhone(phone: Phone) {
  await phone.setConnected(false);
  phone.transport.requests.length = 0;
  await phone.setConnected(true);
}

test("a push runs only the pulls of its topics", async () => {
  const phone = await createSignedInPhone();

  const paths = await sendPush(phone, ["inbox", "friends"]);

  expect(paths).toEqual(["/friendships", "/notifications"]);
});

test("a push does not run the pulls that a joined room covers", async () => {
  const { phone } = await createInviteePhone();

  expect(await sendPush(phone, ["hunts"])).toEqual(["/hunt-days"]);
});

test("a push pulls the alerts even in a joined room", async () => {
  const { phone } = await createInviteePhone();

  expect(await sendPush(phone, ["alerts"])).toEqual(["/alerts"]);
});

test("a push pulls the hunt of a room from which the socket was evicted", async () => {
  const { phone, huntDayId } = await createInviteePhone();
  phone.server.eventHandlers.set("hunt:join", () => ({ code: "not_found" }));
  phone.server.emitToRoom(`hunt:${huntDayId}`, "hunt:evicted", { huntDayId });
  await advanceTime();

  expect(await sendPush(phone, ["hunts"])).toContain(`/hunt-days/${huntDayId}`);
});

test("a reconnection runs each pull once", async () => {
  const phone = await createSignedInPhone();

  await reconnectPhone(phone);
  await advanceTime(MINUTE_MS);

  expect(phone.getRequests("GET", "/me")).toHaveLength(1);
});

describe("a reconnection during a live hunt", () => {
  let phone: Phone;
  let organiser: ApiUser;
  let huntDayId: string;
  const getRosterRequests = () =>
    phone.getRequests("GET", `/hunt-days/${huntDayId}/roster`);

  beforeEach(async () => {
    ({ phone, organiser, huntDayId } = await createInviteePhone());
  });

  test("pulls a changed roster once", async () => {
    await phone.setConnected(false);
    await saveBriefing(organiser, huntDayId);

    await reconnectPhone(phone);
    await advanceTime(MINUTE_MS);

    expect(getRosterRequests()).toHaveLength(1);
  });

  test("does not pull an unchanged roster", async () => {
    await reconnectPhone(phone);

    expect(getRosterRequests()).toEqual([]);
  });

  test("pulls a roster whose last pull failed", async () => {
    phone.transport.interceptor = () => null;
    await saveBriefing(organiser, huntDayId);
    await advanceTime();
    phone.transport.interceptor = null;

    await reconnectPhone(phone);

    expect(getRosterRequests()).toHaveLength(1);
  });

  test("pulls the missed positions", async () => {
    await phone.setConnected(false);
    await sendFix(organiser, huntDayId, { lat: 46.5 });

    await reconnectPhone(phone);

    expect(
      findPosition(phone.session.database, huntDayId, organiser.id).lat,
    ).toBe(46.5);
  });
});

test("a live hunt whose join times out is pulled within 15 s", async () => {
  const { phone, huntDayId } = await createInviteePhone();
  phone.server.eventHandlers.set("hunt:join", () => {
    throw new Error("operation has timed out");
  });

  await reconnectPhone(phone);
  await advanceTime(15 * SECOND_MS);

  expect(
    phone.getRequests("GET", `/hunt-days/${huntDayId}/history`),
  ).not.toEqual([]);
});

test("a reconnection pulls after 3 s on a network that blocks the socket", async () => {
  const phone = await createSignedInPhone();
  phone.transport.isSocketReachable = false;

  await reconnectPhone(phone);
  await advanceTime(3 * SECOND_MS);

  expect(phone.getRequests("GET", "/me")).toHaveLength(1);
});

test("a socket that connects late pulls a change that no push announced", async () => {
  const phone = await createSignedInPhone();
  phone.transport.isSocketReachable = false;
  await reconnectPhone(phone);
  await advanceTime(MINUTE_MS);
  await phone.user.api.patch("/me", { displayName: "Remote name" });

  phone.transport.isSocketReachable = true;
  phone.session.socket.connect();
  await advanceTime();

  expect(getProfile(phone.session.database).displayName).toBe("Remote name");
});

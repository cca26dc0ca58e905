import { MINUTE_MS, SECOND_MS } from "@/lib/time";
import { getChatEntries } from "@/services/database/queries/chatEntries";
import { getUnsentItems } from "@/services/database/queries/outboxItems";
import { findPosition } from "@/services/database/queries/positions";
import { sendMessage } from "@/services/operations/live";
import { reportAnimal } from "@/services/operations/reports";
import { createMessage, sendFix } from "@/test/support/api/live";
import { dropResponses } from "@/test/support/interceptors";
import {
  createInviteePhone,
  createSharingPhone,
} from "@/test/support/liveHunt";
import { discardFirstItem } from "@/test/support/outbox";
import { advanceTime, type Phone } from "@/test/support/phone";

function getChatTexts(phone: Phone, huntDayId: string) {
  return getChatEntries(phone.session.database, huntDayId).map((entry) =>
    entry.type === "message" ? entry.text : entry.species,
  );
}

test("a broadcast message is stored without any request", async () => {
  const { phone, organiser, huntDayId } = await createInviteePhone();
  phone.transport.requests.length = 0;

  await createMessage(organiser, huntDayId, "A");
  await advanceTime();

  expect(getChatTexts(phone, huntDayId)).toEqual(["A"]);
  expect(phone.transport.requests).toEqual([]);
});

test("a reconnection pulls the missed messages and joins the room again", async () => {
  const { phone, organiser, huntDayId } = await createInviteePhone();
  await phone.setConnected(false);
  await createMessage(organiser, huntDayId, "A");

  await phone.setConnected(true);
  await createMessage(organiser, huntDayId, "B");
  await advanceTime();

  expect(getChatTexts(phone, huntDayId)).toEqual(["A", "B"]);
});

test("a socket that the server closes for its expired token joins again", async () => {
  const { phone, organiser, huntDayId } = await createInviteePhone();
  phone.server.accessTokens.delete(phone.session.tokens.getAccessToken());
  phone.server.sockets.forEach((socket) =>
    socket.disconnect("io server disconnect"),
  );
  await advanceTime();

  await createMessage(organiser, huntDayId, "A");
  await advanceTime();

  expect(getChatTexts(phone, huntDayId)).toEqual(["A"]);
});

test.each([
  ["a position acknowledgement", ({ deliverPositions }) => deliverPositions(1)],
  [
    "a position broadcast",
    ({ organiser, huntDayId }) => sendFix(organiser, huntDayId),
  ],
  [
    "a later message",
    ({ organiser, huntDayId }) => createMessage(organiser, huntDayId),
  ],
])("the revision of %s reveals a lost broadcast", async (_name, runAction) => {
  const context = await createSharingPhone();
  const { phone, organiser, huntDayId } = context;
  phone.transport.isSocketReachable = false;
  await createMessage(organiser, huntDayId, "Lost");
  phone.transport.isSocketReachable = true;

  await runAction(context);
  await advanceTime();

  expect(getChatTexts(phone, huntDayId)).toContain("Lost");
});

test("positions arrive by request on a network that blocks the socket", async () => {
  const { phone, organiser, huntDayId } = await createInviteePhone();
  phone.transport.isSocketReachable = false;
  await phone.restartApp();

  await sendFix(organiser, huntDayId, { lat: 46.5 });
  await advanceTime(15 * SECOND_MS);

  expect(
    findPosition(phone.session.database, huntDayId, organiser.id).lat,
  ).toBe(46.5);
});

test("an older fix does not move a marker back", async () => {
  const { phone, organiser, huntDayId } = await createInviteePhone();
  await sendFix(organiser, huntDayId, { lat: 46.5 });

  phone.server.emitToRoom(`hunt:${huntDayId}`, "position", {
    huntDayId,
    revision: 0,
    positions: { [organiser.id]: [46.1, 5.6, 8, Date.now() - MINUTE_MS] },
  });
  await advanceTime();

  expect(
    findPosition(phone.session.database, huntDayId, organiser.id).lat,
  ).toBe(46.5);
});

test("a report whose response is lost exists once on the server and in the chat", async () => {
  const { phone, huntDayId } = await createInviteePhone();
  phone.transport.interceptor = dropResponses;
  reportAnimal(
    phone.session,
    huntDayId,
    { kind: "shot", species: "roe_deer", count: 1, note: "" },
    { lat: 46.7, lon: 5.6 },
  );
  await advanceTime();

  phone.transport.interceptor = null;
  await advanceTime(MINUTE_MS);

  expect(phone.server.getTable("reports").size).toBe(1);
  expect(getChatTexts(phone, huntDayId)).toEqual(["roe_deer"]);
  expect(getUnsentItems(phone.session.database)).toEqual([]);
});

test("a message delayed by a coverage gap is listed where it arrived", async () => {
  const { phone, organiser, huntDayId } = await createInviteePhone();
  await phone.setConnected(false);
  sendMessage(phone.session, huntDayId, "Delayed");
  await advanceTime(MINUTE_MS);
  await createMessage(organiser, huntDayId, "A");

  await phone.setConnected(true);

  expect(getChatTexts(phone, huntDayId)).toEqual(["A", "Delayed"]);
});

test("a discarded message is removed from the chat", async () => {
  const { phone, huntDayId } = await createInviteePhone();
  await phone.setConnected(false);
  sendMessage(phone.session, huntDayId, "A");

  discardFirstItem(phone.session);

  expect(getChatTexts(phone, huntDayId)).toEqual([]);
});

test("a message of 501 characters is refused before it is queued", async () => {
  const { phone, huntDayId } = await createInviteePhone();

  expect(() => sendMessage(phone.session, huntDayId, "a".repeat(501))).toThrow(
    "Invalid fields: text",
  );
});

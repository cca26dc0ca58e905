import { randomUUID } from "node:crypto";

import {
  createHuntDay,
  createLiveHunt,
  endHunt,
} from "@/test/support/api/hunts";
import {
  buildFix,
  createMessage,
  createReport,
  fetchHistory,
  sendFix,
} from "@/test/support/api/live";
import { saveCheckIn } from "@/test/support/api/roster";

import { BACKENDS, FLASK_BACKEND } from "./support/backends";

function waitForEvent(socket, eventName: string) {
  return new Promise((resolve) => socket.on(eventName, resolve));
}

describe.each(BACKENDS)("$name", ({ createUser, createSocket }) => {
  let user;
  let socket;
  let huntDayId: string;
  let revision: number;

  beforeEach(async () => {
    user = await createUser();
    huntDayId = (await createLiveHunt(user)).id;
    socket = createSocket(user.accessToken);
    await waitForEvent(socket.connect(), "connect");
    ({ revision } = await socket.emitWithAck("hunt:join", { huntDayId }));
  });

  afterEach(() => void socket.disconnect());

  test("a non-participant cannot join a room", async () => {
    const otherHunt = await createLiveHunt(await createUser());

    expect(
      await socket.emitWithAck("hunt:join", { huntDayId: otherHunt.id }),
    ).toMatchObject({ code: "hunt_day_not_found" });
  });

  test("a check-in is broadcast with its row and the next revision", async () => {
    const checkIn = {
      driveId: randomUUID(),
      personId: user.id,
      standId: randomUUID(),
    };
    const broadcast = waitForEvent(socket, "check-in");

    await saveCheckIn(user, huntDayId, checkIn);

    expect(await broadcast).toEqual({
      huntDayId,
      revision: revision + 1,
      checkIn: { ...checkIn, recordedAt: expect.any(String) },
    });
  });

  test("a position event is acknowledged, then broadcast as an array", async () => {
    const fix = buildFix();
    const broadcast = waitForEvent(socket, "position");

    expect(
      await socket.emitWithAck("position", { huntDayId, fixes: [fix] }),
    ).toMatchObject({ revision });
    expect(await broadcast).toEqual({
      huntDayId,
      revision,
      positions: {
        [user.id]: [
          fix.lat,
          fix.lon,
          fix.accuracyM,
          Date.parse(fix.recordedAt),
        ],
      },
    });
  });

  test("a message event is broadcast with its author and the next revision", async () => {
    const message = { id: randomUUID(), huntDayId, text: "Bien reçu" };
    const broadcast = waitForEvent(socket, "message");

    await socket.emitWithAck("message", message);

    expect(await broadcast).toMatchObject({
      ...message,
      revision: revision + 1,
      authorId: user.id,
      author: { displayName: user.displayName },
    });
  });

  test("a posted report is broadcast", async () => {
    const broadcast = waitForEvent(socket, "report");

    const { data: report } = await createReport(user, huntDayId);

    expect(await broadcast).toMatchObject({
      ...report,
      note: null,
      userId: user.id,
    });
  });

  test("a replayed report gets 200 with the stored row", async () => {
    const { data: report } = await createReport(user, huntDayId);

    expect(
      await createReport(user, huntDayId, { id: report.id }),
    ).toMatchObject({ status: 200, data: report });
  });

  test("the history holds the entries after a revision and the last positions", async () => {
    const fix = buildFix();
    await sendFix(user, huntDayId, fix);
    const { data: message } = await createMessage(user, huntDayId);
    const { data: report } = await createReport(user, huntDayId);

    expect(await fetchHistory(user, huntDayId, message.revision)).toMatchObject(
      {
        revision: report.revision,
        hasMore: false,
        messages: [],
        reports: [report],
        positions: [{ ...fix, userId: user.id }],
      },
    );
  });

  test("an account's deletion advances the history and lowers its earlierMessageCount", async () => {
    const author = await createUser();
    const { id } = await createLiveHunt(user, [author]);
    await createMessage(user, id);
    const { data: message } = await createMessage(author, id);

    await author.api.delete("/me");

    expect(await fetchHistory(user, id, message.revision)).toMatchObject({
      revision: message.revision + 1,
      earlierMessageCount: 1,
    });
  });

  test("the end of a hunt emits hunt:ended", async () => {
    const broadcast = waitForEvent(socket, "hunt:ended");

    await endHunt(user, huntDayId);

    expect(await broadcast).toEqual({ huntDayId, revision: revision + 1 });
  });

  test("a position event after the end gets position_sharing_ended", async () => {
    await endHunt(user, huntDayId);

    expect(
      await socket.emitWithAck("position", { huntDayId, fixes: [buildFix()] }),
    ).toMatchObject({ code: "position_sharing_ended" });
  });

  test("a fix before the start gets hunt_not_started", async () => {
    const scheduledHunt = await createHuntDay(user);

    expect(await sendFix(user, scheduledHunt.id)).toMatchObject({
      status: 409,
      data: { code: "hunt_not_started" },
    });
  });
});

test("Flask declines the compression that a socket offers", async () => {
  const { createUser, createSocket } = FLASK_BACKEND;
  const socket = createSocket((await createUser()).accessToken);

  await waitForEvent(socket.connect(), "connect");
  const { extensions } = socket.io.engine.transport.ws;
  socket.disconnect();

  expect(extensions).toBe("");
});

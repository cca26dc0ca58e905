import { HOUR_MS, SECOND_MS } from "@/lib/time";
import { findHuntDay } from "@/services/database/queries/huntDays";
import { bufferedFixes } from "@/services/database/schema/live";
import { defineLocationTask } from "@/services/live/defineLocationTask";
import { answerInvitation } from "@/services/operations/invitations";
import {
  openLiveMode,
  pauseSharing,
  sendMessage,
  startSharing,
} from "@/services/operations/live";
import { createServices } from "@/services/services";
import {
  createAcceptedHuntDay,
  createLiveHunt,
  endHunt,
  startLiveHunt,
} from "@/test/support/api/hunts";
import { fetchHistory } from "@/test/support/api/live";
import {
  createInviteePhone,
  createSharingPhone,
} from "@/test/support/liveHunt";
import { advanceTime, type Phone } from "@/test/support/phone";

function getBufferedFixes(phone: Phone) {
  return phone.session.database.select().from(bufferedFixes).all();
}

function getUploadedBatches(phone: Phone, huntDayId: string) {
  return phone
    .getRequests("POST", `/hunt-days/${huntDayId}/positions`)
    .map((request) => request.body.fixes);
}

/** Replaces the app's process with one that the system has started only to run the location task. */
async function restartHeadless(phone: Phone) {
  phone.adapters.deviceMonitor.setForeground(false);
  phone.services.authentication.stopSync();
  await advanceTime();
  phone.adapters.locationTask.isStarted = true;
  phone.services = createServices(phone.adapters);
  defineLocationTask(phone.services);
}

describe("recording", () => {
  test.each([
    { isMoving: true, expectedOffsetsS: [0, 15, 30, 45, 60] },
    { isMoving: false, expectedOffsetsS: [0, 60] },
  ])(
    "a position each second with isMoving=$isMoving is recorded at $expectedOffsetsS s",
    async ({ isMoving, expectedOffsetsS }) => {
      const { deliverPositions, getServerFixes } = await createSharingPhone();

      await deliverPositions(70, { intervalS: 1, isMoving });

      const timesS = getServerFixes().map(
        (fix) => Date.parse(fix.recordedAt) / SECOND_MS,
      );
      expect(timesS.map((timeS) => Math.round(timeS - timesS[0]))).toEqual(
        expectedOffsetsS,
      );
    },
  );

  test("opening live mode does not start the task before the user agrees", async () => {
    const { phone, huntDayId, locationTask } = await createInviteePhone();

    openLiveMode(phone.session, huntDayId);
    await advanceTime();

    expect(locationTask.isStarted).toBe(false);
  });

  test("a position with a negative accuracy is not recorded", async () => {
    const { locationTask, getServerFixes } = await createSharingPhone();

    await locationTask.deliverPosition({ accuracyM: -1 });

    expect(getServerFixes()).toEqual([]);
  });

  test("sharing with a second hunt stops sharing with the first", async () => {
    const { phone, organiser, huntDayId, deliverPositions } =
      await createSharingPhone();
    const secondHunt = await createLiveHunt(organiser, [phone.user]);
    await advanceTime();

    startSharing(phone.session, secondHunt.id);
    await deliverPositions(1);

    expect((await fetchHistory(organiser, huntDayId)).positions).toEqual([]);
    expect(
      (await fetchHistory(organiser, secondHunt.id)).positions,
    ).toHaveLength(1);
  });

  test("the task starts again after a restart without a network", async () => {
    const { phone, locationTask } = await createSharingPhone();
    await phone.setConnected(false);

    await phone.restartApp();

    expect(locationTask.isStarted).toBe(true);
  });

  test("a start that failed because location was off is retried", async () => {
    const { phone, huntDayId, locationTask } = await createInviteePhone();
    jest
      .spyOn(locationTask, "startUpdates")
      .mockRejectedValue(new Error("Location is disabled"));
    startSharing(phone.session, huntDayId);
    await advanceTime();

    jest.restoreAllMocks();
    await advanceTime(15 * SECOND_MS);

    expect(locationTask.isStarted).toBe(true);
  });
});

describe("uploading", () => {
  test.each([
    { isForeground: true, expectedRequestCount: 0 },
    { isForeground: false, expectedRequestCount: 1 },
  ])(
    "a fix with isForeground=$isForeground takes $expectedRequestCount HTTP request",
    async ({ isForeground, expectedRequestCount }) => {
      const { phone, huntDayId, deliverPositions, getServerFixes } =
        await createSharingPhone();
      phone.adapters.deviceMonitor.setForeground(isForeground);

      await deliverPositions(1);

      expect(getServerFixes()).toHaveLength(1);
      expect(getUploadedBatches(phone, huntDayId)).toHaveLength(
        expectedRequestCount,
      );
    },
  );

  test("reconnecting with 240 fixes stores the newest first, and each once", async () => {
    const { phone, deliverPositions, getServerFixes } =
      await createSharingPhone();
    await phone.setConnected(false);
    await deliverPositions(240);

    await phone.setConnected(true);

    expect(getServerFixes()).toHaveLength(240);
    expect(getServerFixes()[0].recordedAt).toBe(new Date().toISOString());
  });

  test("eight hours offline and a restart lose no fix, and no batch exceeds 500", async () => {
    const { phone, huntDayId, deliverPositions, getServerFixes } =
      await createSharingPhone();
    await phone.setConnected(false);
    await deliverPositions(8 * 240);
    await restartHeadless(phone);

    await phone.setConnected(true);
    await deliverPositions(1);

    const batchSizes = getUploadedBatches(phone, huntDayId).map(
      (fixes) => fixes.length,
    );
    expect(getServerFixes()).toHaveLength(8 * 240 + 1);
    expect(Math.max(...batchSizes)).toBe(500);
  });

  test("a fix whose response is lost is sent again and stored once", async () => {
    const { phone, deliverPositions, getServerFixes } =
      await createSharingPhone();
    phone.adapters.deviceMonitor.setForeground(false);
    phone.transport.interceptor = (_request, forwardRequest) =>
      forwardRequest() && null;
    await deliverPositions(1);

    phone.transport.interceptor = null;
    await deliverPositions(1);

    expect(getServerFixes()).toHaveLength(2);
    expect(getBufferedFixes(phone)).toEqual([]);
  });

  test("fixes wait for a start that the organiser queued offline", async () => {
    const { organiser, huntDayId, deliverPositions, getServerFixes } =
      await createSharingPhone(createAcceptedHuntDay);
    const startedAt = new Date().toISOString();
    await deliverPositions(4);

    await startLiveHunt(organiser, huntDayId, startedAt);
    await advanceTime();

    expect(getServerFixes()).toHaveLength(4);
  });

  test("a stationary invitee who was waiting is located right after the start", async () => {
    const { organiser, huntDayId, deliverPositions, getServerFixes } =
      await createSharingPhone(createAcceptedHuntDay);
    await deliverPositions(2, { intervalS: 1, isMoving: false });

    await startLiveHunt(organiser, huntDayId);
    await deliverPositions(1, { intervalS: 1, isMoving: false });

    expect(getServerFixes()).toHaveLength(1);
  });

  test("a headless start uploads a fix with an expired access token", async () => {
    const { phone, locationTask, getServerFixes } = await createSharingPhone();
    await restartHeadless(phone);
    phone.server.accessTokens.clear();

    await locationTask.deliverPosition();

    expect(getServerFixes()).toHaveLength(1);
  });

  test("the background task sends a message in backoff once the server answers", async () => {
    const { phone, huntDayId, locationTask } = await createSharingPhone();
    phone.adapters.deviceMonitor.setForeground(false);
    phone.transport.interceptor = () => null;
    sendMessage(phone.session, huntDayId, "Promeneur en vue");
    await advanceTime();

    phone.transport.interceptor = null;
    await locationTask.deliverPosition();

    expect(phone.server.getTable("messages").size).toBe(1);
  });
});

describe("stopping", () => {
  test.each([
    [
      "a pause",
      ({ phone, huntDayId }) => pauseSharing(phone.session, huntDayId),
    ],
    [
      "the end of the hunt",
      ({ organiser, huntDayId }) => endHunt(organiser, huntDayId),
    ],
    [
      "a removal",
      ({ phone, organiser, huntDayId }) =>
        organiser.api.delete(
          `/hunt-days/${huntDayId}/invitations/${phone.user.id}`,
        ),
    ],
    ["a sign-out", ({ phone }) => phone.services.authentication.signOut()],
  ])("%s stops the task", async (_name, runAction) => {
    const context = await createSharingPhone();

    await runAction(context);
    await advanceTime();

    expect(context.locationTask.isStarted).toBe(false);
  });

  test("a phone in the background learns of the end from its upload, and drops its buffer", async () => {
    const { phone, organiser, huntDayId, locationTask, deliverPositions } =
      await createSharingPhone();
    phone.adapters.deviceMonitor.setForeground(false);
    await endHunt(organiser, huntDayId);

    await deliverPositions(1);

    expect(locationTask.isStarted).toBe(false);
    expect(getBufferedFixes(phone)).toEqual([]);
  });

  test("a phone in the background learns of its removal from its upload", async () => {
    const { phone, organiser, huntDayId, locationTask, deliverPositions } =
      await createSharingPhone();
    phone.adapters.deviceMonitor.setForeground(false);
    await organiser.api.delete(
      `/hunt-days/${huntDayId}/invitations/${phone.user.id}`,
    );

    await deliverPositions(1);

    expect(locationTask.isStarted).toBe(false);
  });

  test("a 404 keeps the buffer while the acceptance is still in the outbox", async () => {
    const { phone, huntDayId, deliverPositions } = await createInviteePhone(
      (organiser, [invitee]) =>
        createLiveHunt(organiser, [], { inviteeIds: [invitee.id] }),
    );
    phone.transport.interceptor = (request, forwardRequest) =>
      request.path === "/invitations" ? null : forwardRequest();
    answerInvitation(phone.session, huntDayId, "accepted");
    startSharing(phone.session, huntDayId);

    await deliverPositions(2);

    expect(getBufferedFixes(phone)).toHaveLength(2);
  });

  test("hunt:ended ends the hunt although requests fail", async () => {
    const { phone, organiser, huntDayId } = await createSharingPhone();
    phone.transport.interceptor = () => null;

    await endHunt(organiser, huntDayId);
    await advanceTime();

    expect(findHuntDay(phone.session.database, huntDayId).state).toBe("ended");
  });

  test.each([
    ["the start", createLiveHunt],
    ["opening a hunt whose start is unknown", createAcceptedHuntDay],
  ])(
    "a fix 12 h and 1 s after %s is dropped and stops the task, without any timer",
    async (_name, createHunt) => {
      const { phone, locationTask, getServerFixes } =
        await createSharingPhone(createHunt);

      jest.setSystemTime(Date.now() + 12 * HOUR_MS + SECOND_MS);
      await locationTask.deliverPosition();

      expect([...getBufferedFixes(phone), ...getServerFixes()]).toEqual([]);
      expect(locationTask.isStarted).toBe(false);
    },
  );

  test("a headless start without a sign-in stops the task", async () => {
    const { phone, locationTask } = await createSharingPhone();
    await phone.services.authentication.signOut();
    await restartHeadless(phone);

    await locationTask.deliverPosition();

    expect(locationTask.isStarted).toBe(false);
  });
});

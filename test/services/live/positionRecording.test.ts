import { HOUR_MS, SECOND_MS } from "@/lib/time";
import {
  openLiveMode,
  sendMessage,
  startSharing,
} from "@/services/operations/live";
import {
  createAcceptedHuntDay,
  createLiveHunt,
  startLiveHunt,
} from "@/test/support/api/hunts";
import { fetchHistory } from "@/test/support/api/live";
import { dropResponses } from "@/test/support/interceptors";
import {
  createInviteePhone,
  createSharingPhone,
  getBufferedFixes,
  restartHeadless,
} from "@/test/support/liveHunt";
import { advanceTime, type Phone } from "@/test/support/phone";

function getUploadedBatches(phone: Phone, huntDayId: string) {
  return phone
    .getRequests("POST", `/hunt-days/${huntDayId}/positions`)
    .map((request) => request.body.fixes);
}

describe("recording", () => {
  test.each([-HOUR_MS, HOUR_MS])(
    "the second fix after a clock jump of %i ms has the server's time",
    async (jumpMs) => {
      const { phone, deliverPositions, getServerFixes } =
        await createSharingPhone();
      await deliverPositions(1);
      jest.setSystemTime(Date.now() + jumpMs);
      phone.server.clockOffsetMs = -jumpMs;

      await deliverPositions(2);

      expect(getServerFixes().at(-1).recordedAt).toBe(
        phone.server.getTimestamp(),
      );
    },
  );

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
    phone.transport.interceptor = dropResponses;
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

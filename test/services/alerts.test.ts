import { MINUTE_MS, SECOND_MS } from "@/lib/time";
import {
  getAlerts,
  getOpenAlerts,
} from "@/services/database/queries/emergencyAlerts";
import {
  acknowledgeAlert,
  raiseAlert,
  resolveAlert,
} from "@/services/operations/alerts";
import { sendMessage } from "@/services/operations/live";
import { alertsPull } from "@/services/sync/features/alerts";
import {
  createAlert,
  fetchAlerts,
  sendAcknowledgement,
  sendResolution,
} from "@/test/support/api/alerts";
import { createAcceptedHuntDay, endHunt } from "@/test/support/api/hunts";
import { buildFix } from "@/test/support/api/live";
import { delayResponses, dropResponses } from "@/test/support/interceptors";
import {
  createInviteePhone,
  createSharingPhone,
} from "@/test/support/liveHunt";
import { advanceTime } from "@/test/support/phone";

async function createBackgroundPhone(
  createHunt?: typeof createAcceptedHuntDay,
) {
  const context = await createSharingPhone(createHunt);
  context.phone.adapters.deviceMonitor.setForeground(false);
  await advanceTime();
  return { ...context, notifier: context.phone.adapters.alertNotifier };
}

describe("sending", () => {
  test("an alert raised offline behind 100 queued items is the first request sent", async () => {
    const { phone, huntDayId, deliverPositions } = await createSharingPhone();
    await phone.setConnected(false);
    await deliverPositions(3);
    for (let index = 0; index < 100; index += 1) {
      sendMessage(phone.session, huntDayId, `Message ${index}`);
    }
    raiseAlert(phone.session, huntDayId, buildFix());
    phone.transport.requests.length = 0;

    await phone.setConnected(true);

    expect(phone.transport.requests[0]).toMatchObject({
      method: "POST",
      path: "/alerts",
    });
  });

  test("an alert whose response is lost is stored once", async () => {
    const { phone, organiser, huntDayId } = await createInviteePhone();
    phone.transport.interceptor = dropResponses;

    raiseAlert(phone.session, huntDayId, null);
    await advanceTime(12 * SECOND_MS);

    expect(phone.getRequests("POST", "/alerts").length).toBeGreaterThan(1);
    expect(await fetchAlerts(organiser)).toHaveLength(1);
  });

  test("a sender who does not share their position still sends during a call", async () => {
    const { phone, organiser, huntDayId, locationTask, getServerFixes } =
      await createInviteePhone();
    phone.transport.interceptor = () => null;
    raiseAlert(phone.session, huntDayId, buildFix());
    await advanceTime();
    phone.adapters.deviceMonitor.setForeground(false);
    phone.transport.interceptor = null;

    // No timer fires in the background on Android.
    jest.setSystemTime(Date.now() + 15 * SECOND_MS);
    await locationTask.deliverPosition();

    expect(await fetchAlerts(organiser)).toHaveLength(1);
    expect([locationTask.isStarted, getServerFixes()]).toEqual([false, []]);
  });

  test("an alert resolved offline arrives already resolved", async () => {
    const { phone, huntDayId } = await createInviteePhone();
    await phone.setConnected(false);
    raiseAlert(phone.session, huntDayId, null);
    resolveAlert(phone.session, getAlerts(phone.session.database)[0].id);

    await phone.setConnected(true);

    expect(phone.getRequests("POST", "/alerts")[0].body.resolvedAt).toEqual(
      expect.any(String),
    );
  });

  test.each([
    { delayMs: MINUTE_MS, expectedLat: 46.8 },
    { delayMs: 16 * MINUTE_MS, expectedLat: undefined },
  ])(
    "a first fix $delayMs ms after an alert gives it lat=$expectedLat",
    async ({ delayMs, expectedLat }) => {
      const { phone, organiser, huntDayId, locationTask } =
        await createSharingPhone();
      raiseAlert(phone.session, huntDayId, null);
      await advanceTime(delayMs);

      await locationTask.deliverPosition({ lat: 46.8 });

      expect((await fetchAlerts(organiser))[0].position?.lat).toBe(expectedLat);
    },
  );

  test("the sender receives the acknowledgement count", async () => {
    const { phone, organiser, huntDayId } = await createInviteePhone();
    raiseAlert(phone.session, huntDayId, null);
    await advanceTime();

    await sendAcknowledgement(
      organiser,
      getAlerts(phone.session.database)[0].id,
    );
    await advanceTime();

    expect(getAlerts(phone.session.database)).toMatchObject([
      { acknowledgementCount: 1 },
    ]);
  });
});

describe("receiving in the foreground", () => {
  test("the phone vibrates until the alert is acknowledged, offline too", async () => {
    const { phone, organiser, huntDayId } = await createInviteePhone();
    const alert = await createAlert(organiser, huntDayId);
    await advanceTime();
    await phone.setConnected(false);
    expect(phone.adapters.vibrator.isVibrating).toBe(true);

    acknowledgeAlert(phone.session, alert.id);
    await advanceTime();

    expect(phone.adapters.vibrator.isVibrating).toBe(false);
  });

  test("an unacknowledged alert vibrates again after an offline restart", async () => {
    const { phone, organiser, huntDayId } = await createInviteePhone();
    await createAlert(organiser, huntDayId);
    await advanceTime();
    await phone.setConnected(false);

    await phone.restartApp();

    expect(phone.adapters.vibrator.isVibrating).toBe(true);
  });

  test("a slow pull keeps an alert that arrived during its request", async () => {
    const { phone, organiser, huntDayId } = await createInviteePhone();
    phone.transport.interceptor = delayResponses(SECOND_MS);
    void phone.session.pulls.runPull(alertsPull);
    await advanceTime();

    await createAlert(organiser, huntDayId);
    await advanceTime(SECOND_MS);

    expect(getOpenAlerts(phone.session.database)).toHaveLength(1);
  });
});

describe("receiving in the background", () => {
  test("the next position upload raises a notification, with no other request", async () => {
    const { phone, organiser, huntDayId, deliverPositions, notifier } =
      await createBackgroundPhone();
    await createAlert(organiser, huntDayId);
    phone.transport.requests.length = 0;

    await deliverPositions(1);

    expect(phone.transport.requests).toMatchObject([
      { path: `/hunt-days/${huntDayId}/positions` },
    ]);
    expect(notifier.shownNotifications).toMatchObject([
      { body: expect.stringContaining("Claire Martin") },
    ]);
  });

  test("a stationary phone is notified after 15 s, before its next fix is due", async () => {
    const { organiser, huntDayId, deliverPositions, notifier } =
      await createBackgroundPhone();
    await deliverPositions(1, { isMoving: false });
    await createAlert(organiser, huntDayId);

    await deliverPositions(1, { isMoving: false });

    expect(notifier.isNotificationVisible).toBe(true);
  });

  test("a stationary phone that gets a position each second sends one request per 12 s", async () => {
    const { phone, huntDayId, deliverPositions } =
      await createBackgroundPhone();

    await deliverPositions(60, { intervalS: 1, isMoving: false });

    expect(
      phone.getRequests("POST", `/hunt-days/${huntDayId}/positions`),
    ).toHaveLength(5);
  });

  test("an alert is notified before the start has reached the server", async () => {
    const { organiser, huntDayId, deliverPositions, notifier } =
      await createBackgroundPhone(createAcceptedHuntDay);
    await createAlert(organiser, huntDayId);

    await deliverPositions(1);

    expect(notifier.isNotificationVisible).toBe(true);
  });

  test("an alert is notified after an upload that the ended hunt refuses", async () => {
    const { organiser, huntDayId, deliverPositions, notifier } =
      await createBackgroundPhone();
    await endHunt(organiser, huntDayId);
    await createAlert(organiser, huntDayId);

    await deliverPositions(1);

    expect(notifier.isNotificationVisible).toBe(true);
  });

  test("the notification repeats every 30 s", async () => {
    const { organiser, huntDayId, deliverPositions, notifier } =
      await createBackgroundPhone();
    await createAlert(organiser, huntDayId);

    await deliverPositions(5);

    expect(notifier.shownNotifications).toHaveLength(3);
  });

  test("a resolution dismisses the notification", async () => {
    const { organiser, huntDayId, deliverPositions, notifier } =
      await createBackgroundPhone();
    const alert = await createAlert(organiser, huntDayId);
    await deliverPositions(1);

    await sendResolution(organiser, alert.id);
    await deliverPositions(1);

    expect(notifier.isNotificationVisible).toBe(false);
  });
});

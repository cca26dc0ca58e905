import { act, fireEvent, screen, within } from "expo-router/testing-library";
import { Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

import { MINUTE_MS } from "@/lib/time";
import { createAlert, fetchAlerts } from "@/test/support/api/alerts";
import { buildFix } from "@/test/support/api/live";
import {
  createInviteePhone,
  createSharingPhone,
} from "@/test/support/liveHunt";
import {
  advanceAppTime,
  pressButton,
  renderApp,
} from "@/test/support/renderApp";

test.each([
  { holdDurationMs: 1000, expectedAlertCount: 0 },
  { holdDurationMs: 1500, expectedAlertCount: 1 },
])(
  "a hold of $holdDurationMs ms raises $expectedAlertCount alert",
  async ({ holdDurationMs, expectedAlertCount }) => {
    const { phone, organiser, huntDayId } = await createInviteePhone();
    await renderApp(phone, `/emergency/${huntDayId}`);
    const button = screen.getByRole("button", {
      name: "Maintenir pour alerter",
    });

    fireEvent(button, "pressIn");
    await advanceAppTime(holdDurationMs);
    fireEvent(button, "pressOut");
    await advanceAppTime(holdDurationMs);

    expect(await fetchAlerts(organiser)).toHaveLength(expectedAlertCount);
  },
);

test("without location access, a short press and its confirmation raise an alert", async () => {
  const { phone, organiser, huntDayId } = await createInviteePhone();
  phone.adapters.positionProvider.permission = "blocked";
  await renderApp(phone, `/emergency/${huntDayId}`);

  await pressButton("Maintenir pour alerter");
  await pressButton("Alerter");

  expect(await fetchAlerts(organiser)).toMatchObject([{ position: null }]);
});

describe("offline, the SOS screen", () => {
  async function openSosScreen() {
    const { phone, huntDayId } = await createInviteePhone();
    phone.adapters.positionProvider.setPosition({
      lat: 48.11204,
      lon: -1.64871,
    });
    await phone.setConnected(false);
    await renderApp(phone, `/emergency/${huntDayId}`);
    return phone;
  }

  test("shows the coordinates", async () => {
    await openSosScreen();

    expect(screen.getByText("1,64871° O")).toBeVisible();
  });

  test("calls 112", async () => {
    const phone = await openSosScreen();

    await pressButton("Appeler le 112");

    expect(phone.adapters.dialer.calledNumbers).toEqual(["112"]);
  });
});

test("a received alert covers an open sheet, with its distance and direction", async () => {
  const { phone, organiser, huntDayId } = await createSharingPhone();
  phone.adapters.positionProvider.setPosition({ lat: 46.7, lon: 5.6 });
  await renderApp(phone, `/live/${huntDayId}`);
  await pressButton("Annoncer");

  await act(() =>
    createAlert(organiser, huntDayId, {
      position: buildFix({ lat: 46.6962, lon: 5.6 }),
    }),
  );
  await advanceAppTime();

  const overlay =
    Platform.OS === "ios"
      ? within(screen.UNSAFE_getByType(FullWindowOverlay))
      : screen;
  expect(overlay.getByText("420 m au sud")).toBeVisible();
});

test("each of two alerts needs its own acknowledgement, oldest first", async () => {
  const { phone, organiser, huntDayId } = await createInviteePhone();
  await createAlert(organiser, huntDayId);
  await createAlert(organiser, huntDayId, {
    createdAt: new Date(Date.now() - MINUTE_MS).toISOString(),
  });
  await renderApp(phone);

  await pressButton("J’ai vu l’alerte");

  expect(await fetchAlerts(organiser)).toMatchObject([
    { acknowledgedUserIds: [] },
    { acknowledgedUserIds: [phone.user.id] },
  ]);
  expect(
    screen.getByRole("button", { name: "J’ai vu l’alerte" }),
  ).toBeVisible();
});

describe("calling 112 from a received alert", () => {
  async function callFromAlert() {
    const { phone, organiser, huntDayId } = await createInviteePhone();
    await createAlert(organiser, huntDayId);
    await renderApp(phone);
    await pressButton("Appeler le 112");
    return phone;
  }

  test("stops the vibration", async () => {
    const phone = await callFromAlert();

    expect(phone.adapters.vibrator.isVibrating).toBe(false);
  });

  test("keeps the coordinates visible", async () => {
    await callFromAlert();

    expect(screen.getByText(/46,71190°/)).toBeVisible();
  });
});

test("joining a hunt asks for the notification permission", async () => {
  const { phone, huntDayId } = await createInviteePhone();
  phone.adapters.alertNotifier.permission = "requestable";
  await renderApp(phone, `/live/${huntDayId}`);

  await pressButton("Continuer");

  expect(phone.adapters.alertNotifier.permission).toBe("granted");
});

test.each(["alertNotifier", "positionProvider"] as const)(
  "live mode warns that no alert arrives with the screen off when %s is blocked",
  async (adapterName) => {
    const { phone, huntDayId } = await createSharingPhone();
    phone.adapters[adapterName].permission = "blocked";

    await renderApp(phone, `/live/${huntDayId}`);

    expect(screen.getByText(/vous ne recevrez pas les alertes/)).toBeVisible();
  },
);

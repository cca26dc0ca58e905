import { randomUUID } from "node:crypto";

import { act, fireEvent, screen } from "expo-router/testing-library";

import { sendFix } from "@/test/support/api/live";
import * as rosterApi from "@/test/support/api/roster";
import { createSharingPhone } from "@/test/support/liveHunt";
import { pressButton, renderApp } from "@/test/support/renderApp";

const DRIVE = { id: randomUUID(), name: "La Combe" };
const STAND = { id: randomUUID(), name: "Carrefour", standNumber: 3 };

async function createAssignedPhone() {
  const context = await createSharingPhone();
  const { phone, organiser, huntDayId } = context;
  await rosterApi.saveStandPlan(organiser, huntDayId, DRIVE, [
    { personId: phone.user.id, stand: STAND },
  ]);
  return context;
}

test("live mode counts a person without the app", async () => {
  const { phone, organiser, huntDayId } = await createSharingPhone();
  await rosterApi.addGuest(organiser, huntDayId, "Marcel Vuillet");

  await renderApp(phone, `/live/${huntDayId}`);

  expect(screen.getByText("0 localisé sur 3")).toBeVisible();
});

test("live mode does not count an absent person", async () => {
  const { phone, organiser, huntDayId } = await createSharingPhone();
  await rosterApi.addGuest(organiser, huntDayId, "Marcel Vuillet", {
    attendance: "absent",
  });

  await renderApp(phone, `/live/${huntDayId}`);
  await pressButton(/0 localisé sur 2/);

  expect(screen.getByText("Noté absent à l’appel")).toBeOnTheScreen();
});

test("live mode counts a person marked absent who has a position", async () => {
  const { phone, organiser, huntDayId } = await createSharingPhone();
  await rosterApi.saveRosterEntry(organiser, huntDayId, organiser.id, {
    attendance: "absent",
  });
  await sendFix(organiser, huntDayId);

  await renderApp(phone, `/live/${huntDayId}`);

  expect(screen.getByText("1 localisé sur 2")).toBeVisible();
});

test("live mode shows a participant when the drive was sounded", async () => {
  const { phone, organiser, huntDayId } = await createSharingPhone();
  await rosterApi.logDrive(organiser, huntDayId, DRIVE, {
    startedAt: "2026-01-10T08:17:00.000Z",
  });

  await renderApp(phone, `/live/${huntDayId}`);

  expect(screen.getByText(/La Combe · sonnée à 9\sh\s17/)).toBeVisible();
});

test("a check-in made offline is shown as unsent", async () => {
  const { phone, huntDayId } = await createAssignedPhone();
  await renderApp(phone, `/hunt-days/${huntDayId}`);
  await act(() => phone.setConnected(false));

  await pressButton("Je suis posté");

  expect(screen.getByText("La Combe · pas encore envoyé")).toBeVisible();
});

test("a participant reads the stand plan without its controls", async () => {
  const { phone, huntDayId } = await createAssignedPhone();

  await renderApp(phone, `/hunt-days/${huntDayId}/stands`);

  expect(screen.getByText(/Carrefour/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Tirer au sort" })).toBeNull();
});

test("a participant acknowledges the briefing", async () => {
  const { phone, organiser, huntDayId } = await createSharingPhone();
  await rosterApi.saveBriefing(organiser, huntDayId);
  await renderApp(phone, `/hunt-days/${huntDayId}/briefing`);

  await pressButton("J’ai lu les consignes");

  expect(
    (await rosterApi.fetchRoster(organiser, huntDayId)).acknowledgements,
  ).toMatchObject([{ userId: phone.user.id }]);
});

test("a search in a long roll call lists only the matching people", async () => {
  const { phone, organiser, huntDayId } = await createSharingPhone();
  for (let guestIndex = 0; guestIndex < 10; guestIndex += 1) {
    await rosterApi.addGuest(organiser, huntDayId, `Émile ${guestIndex}`);
  }
  await renderApp(phone, `/hunt-days/${huntDayId}/roster`);

  fireEvent.changeText(
    screen.getByLabelText("Rechercher une personne"),
    "emile 7",
  );

  expect(screen.getByText(/^Émile/)).toHaveTextContent("Émile 7");
});

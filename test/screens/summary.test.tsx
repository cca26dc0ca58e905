import { fireEvent, screen } from "expo-router/testing-library";

import { endHunt } from "@/test/support/api/hunts";
import { createReport, fetchHistory } from "@/test/support/api/live";
import { createInviteePhone } from "@/test/support/liveHunt";
import { advanceTime } from "@/test/support/phone";
import {
  advanceAppTime,
  pressButton,
  renderApp,
} from "@/test/support/renderApp";

/** An ended hunt with one report, which is the signed-in invitee's unless `isOrganiserReport`. */
async function createEndedHunt(
  reportOverrides = {},
  { isOrganiserReport = false } = {},
) {
  const { phone, organiser, huntDayId } = await createInviteePhone();
  await createReport(
    isOrganiserReport ? organiser : phone.user,
    huntDayId,
    reportOverrides,
  );
  await endHunt(organiser, huntDayId);
  const fetchReport = async () =>
    (await fetchHistory(organiser, huntDayId)).reports[0];
  return { phone, huntDayId, fetchReport };
}

async function openSummary(...options: Parameters<typeof createEndedHunt>) {
  const context = await createEndedHunt(...options);
  await renderApp(context.phone, `/hunt-days/${context.huntDayId}/summary`);
  return context;
}

async function openCorrectionForm() {
  const context = await openSummary();
  await pressButton(/Mathieu Roche/);
  await pressButton("Corriger");
  return context;
}

test("a wounded animal is listed with its position until it is marked", async () => {
  await openSummary({ kind: "wounded", lat: 46.5, lon: 5.5 });
  expect(screen.getByText(/46.50000, 5.50000/)).toBeVisible();

  await pressButton(/^Non retrouvé/);

  expect(screen.queryByText(/46.50000, 5.50000/)).toBeNull();
});

test("a double tap marks only one of two wounded animals", async () => {
  const { phone, huntDayId } = await createEndedHunt({ kind: "wounded" });
  await createReport(phone.user, huntDayId, { kind: "wounded" });
  await renderApp(phone, `/hunt-days/${huntDayId}/summary`);

  fireEvent.press(screen.getAllByRole("button", { name: /^Retrouvé/ })[0]);
  await advanceAppTime(100);
  await pressButton(/^Retrouvé/);

  expect(screen.getByText("1 animal blessé à rechercher")).toBeVisible();
});

test("a weight typed with a comma is saved", async () => {
  const { fetchReport } = await openCorrectionForm();

  fireEvent.changeText(screen.getByLabelText(/Poids/), "42,5");
  await pressButton("Enregistrer");

  expect((await fetchReport()).weightKg).toBe(42.5);
});

test("an invalid weight shows its limit", async () => {
  await openCorrectionForm();

  fireEvent.changeText(screen.getByLabelText(/Poids/), "4250");
  await pressButton("Enregistrer");

  expect(screen.getByText(/500 kg au plus/)).toBeVisible();
});

test("a report can name a hunter without an account", async () => {
  const { fetchReport } = await openCorrectionForm();

  await pressButton(/Chasseur$/);
  fireEvent.changeText(screen.getByLabelText("Nom du chasseur"), "René Faure");
  await pressButton(/René Faure/);
  await pressButton("Enregistrer");

  expect(await fetchReport()).toMatchObject({
    guestName: "René Faure",
    hunterId: null,
  });
});

test("an invitee cannot correct another hunter's report", async () => {
  await openSummary({}, { isOrganiserReport: true });

  await pressButton(/Claire Martin/);

  expect(screen.getByText(/Annoncé par Claire Martin/)).toBeVisible();
  expect(screen.queryByRole("button", { name: "Corriger" })).toBeNull();
});

test("a new report requires a position", async () => {
  await openSummary();

  await pressButton("Ajouter un animal");
  await pressButton("Enregistrer");

  expect(screen.getByText("Placez l’animal sur la carte.")).toBeVisible();
});

test("publishing fills a post with the title, date and totals only", async () => {
  await openSummary({ count: 2, note: "Au gros chêne", tagNumber: "CHI 1" });

  await pressButton("Publier");

  expect(
    screen.getByDisplayValue(
      /^Battue du Grand Bois, \S+ \S+ \d{4}\s2 chevreuils prélevés$/,
    ),
  ).toBeVisible();
});

test("the logbook opens from the profile without a network", async () => {
  const { phone } = await createEndedHunt({ count: 2 });
  await advanceTime();
  await phone.setConnected(false);
  await renderApp(phone, "/profile");

  await pressButton("Carnet de chasse");

  expect(screen.getByText(/2 chevreuils prélevés/)).toBeVisible();
});

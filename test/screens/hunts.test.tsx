import { act, fireEvent, screen } from "expo-router/testing-library";

import { HOUR_MS, MINUTE_MS } from "@/lib/time";
import { createAcceptedHuntDay, createHuntDay } from "@/test/support/api/hunts";
import { createServerUser, createSignedInPhone } from "@/test/support/phone";
import {
  advanceAppTime,
  pressButton,
  pressElement,
  renderApp,
} from "@/test/support/renderApp";

async function openOrganisedHuntDay(overrides = {}) {
  const phone = await createSignedInPhone();
  const invitee = await createServerUser(phone.server, "Claire Martin");
  const huntDay = await createAcceptedHuntDay(phone.user, [invitee], overrides);
  await renderApp(phone, `/hunt-days/${huntDay.id}`);
  return {
    fetchInviteeHuntDays: async () =>
      (await invitee.api.get("/hunt-days")).data,
  };
}

async function fillOvernightForm() {
  const phone = await createSignedInPhone();
  await renderApp(phone, "/hunt-days/new");
  fireEvent.changeText(screen.getByLabelText("Titre"), "Nuit à la hutte");
  phone.adapters.dateTimePicker.nextValue = "04:00";
  await pressButton(/^Fin/);
}

test("selecting another day hides today's hunt day", async () => {
  const phone = await createSignedInPhone();
  await createHuntDay(phone.user, {
    startsAt: new Date().toISOString(),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  await renderApp(phone, "/agenda");

  await pressElement(
    screen.getAllByRole("radio", { name: /^\S+ \S+ \S+$/ })[0],
  );

  expect(screen.getByText("Aucune chasse ce jour-là")).toBeVisible();
});

test("the form refuses an end before the start", async () => {
  await fillOvernightForm();

  await pressButton("Créer la journée");

  expect(screen.getByText("La fin doit venir après le début.")).toBeVisible();
});

test("the form saves a hunt that ends the next day", async () => {
  await fillOvernightForm();

  fireEvent(
    screen.getByLabelText("Se termine le lendemain"),
    "valueChange",
    true,
  );
  await pressButton("Créer la journée");

  expect(screen.getByText(/4\sh le lendemain/)).toBeVisible();
});

test("the start button becomes enabled when the start window opens", async () => {
  await openOrganisedHuntDay({
    startsAt: new Date(Date.now() + 2 * HOUR_MS + 5 * MINUTE_MS).toISOString(),
  });
  expect(
    screen.getByRole("button", { name: "Lancer le direct" }),
  ).toBeDisabled();

  await advanceAppTime(6 * MINUTE_MS);

  expect(
    screen.getByRole("button", { name: "Lancer le direct" }),
  ).toBeEnabled();
});

test("a confirmed start opens live mode", async () => {
  await openOrganisedHuntDay();
  await pressButton("Lancer le direct");

  await pressButton("Lancer");

  expect(screen).toHaveSegments(["(app)", "live", "[huntDayId]"]);
});

test("an accepted invitee may join before the start once offline", async () => {
  const phone = await createSignedInPhone();
  const huntDay = await createAcceptedHuntDay(
    await createServerUser(phone.server),
    [phone.user],
  );
  await renderApp(phone, `/hunt-days/${huntDay.id}`);
  expect(screen.queryByText("Rejoindre le direct")).toBeNull();

  await act(() => phone.setConnected(false));

  expect(screen.getByText("Rejoindre le direct")).toBeVisible();
});

test("an edit reaches the invitee", async () => {
  const { fetchInviteeHuntDays } = await openOrganisedHuntDay();
  await pressButton("Plus d’options");
  await pressButton("Modifier");

  fireEvent.changeText(screen.getByLabelText("Titre"), "Approche");
  await pressButton("Enregistrer");

  expect(await fetchInviteeHuntDays()).toMatchObject([{ title: "Approche" }]);
});

test("a confirmed cancellation reaches the invitee", async () => {
  const { fetchInviteeHuntDays } = await openOrganisedHuntDay();
  await pressButton("Plus d’options");
  await pressButton("Annuler la journée");

  await pressButton("Annuler la journée");

  expect(await fetchInviteeHuntDays()).toMatchObject([{ state: "cancelled" }]);
});

test("a removed invitee loses the hunt day", async () => {
  const { fetchInviteeHuntDays } = await openOrganisedHuntDay();
  await pressButton(/Claire Martin/);
  await pressButton("Retirer de la journée");

  await pressButton("Retirer");

  expect(await fetchInviteeHuntDays()).toEqual([]);
});

test("a duplicate invites the same hunters", async () => {
  const { fetchInviteeHuntDays } = await openOrganisedHuntDay();
  await pressButton("Plus d’options");
  await pressButton(/^Dupliquer/);

  await pressButton("Créer la journée");

  expect(await fetchInviteeHuntDays()).toHaveLength(2);
});

test("the form collapses a long list of invitees until it is expanded", async () => {
  const phone = await createSignedInPhone();
  const invitees = await Promise.all(
    Array.from({ length: 8 }, () => createServerUser(phone.server)),
  );
  const { id } = await createAcceptedHuntDay(phone.user, invitees);
  await renderApp(phone, `/hunt-days/${id}`);
  await pressButton("Plus d’options");
  await pressButton(/^Dupliquer/);
  expect(screen.getAllByLabelText(/^Retirer /)).toHaveLength(5);

  await pressButton("Voir les 3 autres");

  expect(screen.getAllByLabelText(/^Retirer /)).toHaveLength(8);
});

test("a double tap on the refusal does not press the button that replaces it", async () => {
  const phone = await createSignedInPhone();
  const { id } = await createHuntDay(await createServerUser(phone.server), {
    inviteeIds: [phone.user.id],
  });
  await renderApp(phone, `/hunt-days/${id}`);

  fireEvent.press(screen.getByRole("button", { name: /^Refuser/ }));
  await advanceAppTime(100);
  await pressButton("Je viens finalement");

  expect(screen.getByText("Vous avez refusé cette invitation.")).toBeVisible();
});

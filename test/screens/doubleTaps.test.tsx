import { fireEvent, screen } from "expo-router/testing-library";

import { requestFriendship } from "@/test/support/api/friends";
import { createGroup, requestMembership } from "@/test/support/api/groups";
import {
  createServerUser,
  createSignedInPhone,
  type Phone,
} from "@/test/support/phone";
import {
  advanceAppTime,
  pressButton,
  pressElement,
  renderApp,
} from "@/test/support/renderApp";

const TAP_INTERVAL_MS = 100;

/** Taps the first button named `name`, then the button named `nextName` that has moved to its position. */
async function tapTwice(name: RegExp, nextName = name) {
  fireEvent.press(screen.getAllByRole("button", { name })[0]);
  await advanceAppTime(TAP_INTERVAL_MS);
  fireEvent.press(screen.getByRole("button", { name: nextName }));
  await advanceAppTime();
}

function createTwoUsers({ server }: Phone) {
  return Promise.all(
    ["Claire Martin", "Luc Perrin"].map((name) =>
      createServerUser(server, name),
    ),
  );
}

test("a double tap answers one friend request", async () => {
  const phone = await createSignedInPhone();
  for (const user of await createTwoUsers(phone)) {
    await requestFriendship(user, phone.user);
  }
  await phone.session.pulls.runWatchedPulls();
  await renderApp(phone, "/friends");

  await tapTwice(/^Refuser/);

  expect(screen.getAllByRole("button", { name: /^Refuser/ })).toHaveLength(1);
});

test("a double tap answers one request to join a group", async () => {
  const phone = await createSignedInPhone();
  const group = await createGroup(phone.user);
  for (const user of await createTwoUsers(phone)) {
    await requestMembership(user, group.id);
  }
  await renderApp(phone, `/groups/${group.id}`);
  await pressElement(screen.getByRole("tab", { name: "Membres" }));

  await tapTwice(/^Accepter/);

  expect(screen.getAllByRole("button", { name: /^Accepter/ })).toHaveLength(1);
});

test("a double tap does not cancel the request to join that it sends", async () => {
  const phone = await createSignedInPhone();
  const group = await createGroup(
    await createServerUser(phone.server, "Claire Martin"),
  );
  await renderApp(phone, `/groups/${group.id}`);

  await tapTwice(/^Demander à rejoindre/, /^Annuler ma demande/);

  expect(screen.getByText("Demande en cours")).toBeVisible();
});

test("a double tap sends no friend request to the hunter that it unblocks", async () => {
  const phone = await createSignedInPhone();
  const hunter = await createServerUser(phone.server, "Claire Martin");
  await renderApp(phone, `/hunters/${hunter.id}`);
  await pressButton("Options du chasseur");
  await pressButton("Bloquer ce chasseur");
  await pressButton("Bloquer");

  await tapTwice(/^Débloquer/, /^Ajouter en ami/);

  expect(screen.getByRole("button", { name: "Ajouter en ami" })).toBeVisible();
});

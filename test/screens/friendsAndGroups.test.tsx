import { fireEvent, screen } from "expo-router/testing-library";

import {
  createFriendship,
  requestFriendship,
} from "@/test/support/api/friends";
import { addGroupMember, createGroup } from "@/test/support/api/groups";
import { createServerUser, createSignedInPhone } from "@/test/support/phone";
import { pressButton, pressElement, renderApp } from "@/test/support/renderApp";

async function createPhoneAndOtherUser() {
  const phone = await createSignedInPhone();
  return {
    phone,
    otherUser: await createServerUser(phone.server, "Claire Martin"),
  };
}

test("the group form names the minimum length of a name", async () => {
  await renderApp(await createSignedInPhone(), "/groups/new");
  fireEvent.changeText(screen.getByLabelText("Nom du groupe"), "AB");

  await pressButton("Créer le groupe");

  expect(screen.getByText("Saisissez au moins 3 caractères.")).toBeVisible();
});

test("a group created offline opens as pending", async () => {
  const phone = await createSignedInPhone();
  await phone.setConnected(false);
  await renderApp(phone, "/groups/new");
  fireEvent.changeText(screen.getByLabelText("Nom du groupe"), "Diane du Jura");

  await pressButton("Créer le groupe");

  expect(screen.getByRole("heading", { name: "Diane du Jura" })).toBeVisible();
  expect(screen.getByText("En attente")).toBeVisible();
});

test("turning approval off warns before saving", async () => {
  const phone = await createSignedInPhone();
  const group = await createGroup(phone.user);
  await renderApp(phone, `/groups/${group.id}/edit`);
  await pressElement(screen.getByRole("radio", { name: /Ouvert à tous/ }));

  await pressButton("Enregistrer");

  expect(screen.getByText(/partage de territoire sera retiré/)).toBeVisible();
  expect(phone.getRequests("PATCH", `/groups/${group.id}`)).toEqual([]);
});

test("the last admin is asked to hand over before leaving", async () => {
  const { phone, otherUser } = await createPhoneAndOtherUser();
  const group = await createGroup(phone.user);
  await addGroupMember(phone.user, group.id, otherUser);
  await renderApp(phone, `/groups/${group.id}`);

  await pressButton("Options du groupe");
  await pressButton("Quitter le groupe");

  expect(screen.getByText("Nommez d’abord un admin")).toBeVisible();
});

test("a member has no control over other members", async () => {
  const { phone, otherUser } = await createPhoneAndOtherUser();
  const group = await createGroup(otherUser);
  await addGroupMember(otherUser, group.id, phone.user);
  await renderApp(phone, `/groups/${group.id}`);

  await pressElement(screen.getByRole("tab", { name: "Membres" }));

  expect(screen.getByText("Claire Martin")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Gérer/ })).toBeNull();
});

describe("a scrolled group page", () => {
  async function renderScrolledGroup() {
    const phone = await createSignedInPhone();
    await renderApp(phone, `/groups/${(await createGroup(phone.user)).id}`);
    await pressElement(screen.getByRole("tab", { name: "Chasses" }));
    fireEvent.scroll(screen.getByText("ACCA du Val"), {
      nativeEvent: { contentOffset: { y: 300 } },
    });
  }

  test("repeats the group's name in its bar", async () => {
    await renderScrolledGroup();

    expect(screen.getAllByText("ACCA du Val")).toHaveLength(2);
  });

  test("removes the name from its bar when another tab opens", async () => {
    await renderScrolledGroup();

    await pressElement(screen.getByRole("tab", { name: "Membres" }));

    expect(screen.getAllByText("ACCA du Val")).toHaveLength(1);
  });
});

test("a requester sees no tab of the group", async () => {
  const { phone, otherUser } = await createPhoneAndOtherUser();
  await renderApp(phone, `/groups/${(await createGroup(otherUser)).id}`);

  await pressButton("Demander à rejoindre ACCA du Val");

  expect(screen.getByText("Demande en cours")).toBeVisible();
  expect(screen.queryByRole("tab", { name: "Membres" })).toBeNull();
});

test("declining the only request shows the empty state", async () => {
  const { phone, otherUser } = await createPhoneAndOtherUser();
  await requestFriendship(otherUser, phone.user);
  await renderApp(phone, "/friends");

  await pressButton(/^Refuser.*Claire Martin/);

  expect(screen.getByText("Pas encore d’amis")).toBeOnTheScreen();
});

test("unblocking a former friend offers a new request", async () => {
  const { phone, otherUser } = await createPhoneAndOtherUser();
  await createFriendship(otherUser, phone.user);
  await renderApp(phone, `/hunters/${otherUser.id}`);
  await pressButton("Options du chasseur");
  await pressButton("Bloquer ce chasseur");
  await pressButton("Bloquer");

  await pressButton("Débloquer Claire Martin");

  expect(
    screen.getByRole("button", { name: "Ajouter en ami" }),
  ).toBeOnTheScreen();
});

test("the user's own page offers editing in place of friendship", async () => {
  const phone = await createSignedInPhone();

  await renderApp(phone, `/hunters/${phone.user.id}`);

  expect(screen.getByText("Modifier mon profil")).toBeOnTheScreen();
  expect(screen.queryByText("Ajouter en ami")).toBeNull();
});

test("offline, the hunter search lists the hunters on this phone", async () => {
  const { phone, otherUser } = await createPhoneAndOtherUser();
  await createFriendship(otherUser, phone.user);
  await phone.session.pulls.runWatchedPulls();
  phone.transport.interceptor = () => null;

  await renderApp(phone, "/hunters");

  expect(screen.getByText("Claire Martin")).toBeOnTheScreen();
});

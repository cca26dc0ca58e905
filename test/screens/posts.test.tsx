import { act, fireEvent, screen, within } from "expo-router/testing-library";
import { Keyboard, Platform, ScrollView, TextInput } from "react-native";

import { createErrorResponse } from "@/test/fakeServer/fakeServer";
import { createGroup } from "@/test/support/api/groups";
import { createPost } from "@/test/support/api/posts";
import { createServerUser, createSignedInPhone } from "@/test/support/phone";
import { pressButton, pressElement, renderApp } from "@/test/support/renderApp";

async function createPhoneWithPost(values = {}) {
  const phone = await createSignedInPhone();
  const post = await createPost(
    await createServerUser(phone.server, "Claire Martin"),
    values,
  );
  return { phone, post };
}

async function writePost(text: string) {
  await pressButton("Nouvelle publication");
  fireEvent.changeText(screen.getByLabelText("Texte de la publication"), text);
}

async function fillFlagSheet() {
  await pressButton("Options de la publication");
  await pressButton("Signaler la publication");
  await pressElement(
    screen.getByRole("radio", { name: "Publicité ou arnaque" }),
  );
}

test("a post with neither text nor photo is refused", async () => {
  await renderApp(await createSignedInPhone());

  await writePost("  ");
  await pressButton("Publier");

  expect(
    screen.getByText("Écrivez quelques mots ou ajoutez une photo."),
  ).toBeVisible();
});

test("a post that is too long is refused, with the limit's digits grouped", async () => {
  await renderApp(await createSignedInPhone());

  await writePost("a".repeat(2001));
  await pressButton("Publier");

  expect(screen.getByText("Ne dépassez pas 2 000 caractères.")).toBeVisible();
});

test("the compose link sets the text and the group", async () => {
  const phone = await createSignedInPhone();
  const group = await createGroup(phone.user);
  await phone.session.pulls.runWatchedPulls();
  await renderApp(phone, `/posts/new?groupId=${group.id}&text=Tableau`);

  await pressButton("Publier");

  expect(phone.getRequests("POST", "/posts")).toMatchObject([
    { body: { text: "Tableau", audience: "group", groupId: group.id } },
  ]);
});

test("a refused post opens again in the form", async () => {
  const phone = await createSignedInPhone();
  await renderApp(phone);
  phone.transport.interceptor = ({ method }, forwardRequest) =>
    method === "POST"
      ? createErrorResponse(403, "posting_suspended")
      : forwardRequest();
  await writePost("Qui vient dimanche ?");
  await pressButton("Publier");

  await pressButton("Modifier");

  expect(screen.getByLabelText("Texte de la publication")).toHaveDisplayValue(
    "Qui vient dimanche ?",
  );
});

test("the wall downloads every photo of a post for offline reading", async () => {
  const mediaKeys = ["first", "second", "third", "fourth"];
  const { phone } = await createPhoneWithPost({ mediaKeys });
  mediaKeys.forEach((mediaKey) =>
    phone.server.getTable("media").set(mediaKey, {}),
  );

  await renderApp(phone);

  expect(phone.adapters.fileStore.files.size).toBe(4);
});

test("a like counts at once while offline", async () => {
  const { phone } = await createPhoneWithPost();
  await renderApp(phone);
  await pressElement(screen.getByRole("radio", { name: "Tout" }));
  await act(() => phone.setConnected(false));

  await pressElement(screen.getByRole("checkbox", { name: "J’aime (0)" }));

  expect(screen.getByRole("checkbox", { name: "J’aime (1)" })).toBeChecked();
});

test("a comment that is too long is kept, and the limit is named", async () => {
  const { phone, post } = await createPhoneWithPost();
  await renderApp(phone, `/posts/${post.id}`);

  fireEvent.changeText(
    screen.getByLabelText("Votre commentaire"),
    "a".repeat(501),
  );
  await pressButton("Envoyer le commentaire");

  expect(screen.getByText("Ne dépassez pas 500 caractères.")).toBeVisible();
  expect(screen.getByLabelText("Votre commentaire")).toHaveDisplayValue(
    "a".repeat(501),
  );
});

test("a deleted post shows as unavailable", async () => {
  await renderApp(await createSignedInPhone(), "/posts/unknown");

  expect(screen.getByText("Ce contenu n’est plus disponible")).toBeVisible();
});

test("a reader flags a post with a reason", async () => {
  const { phone, post } = await createPhoneWithPost();
  await renderApp(phone);

  await fillFlagSheet();
  await pressButton("Envoyer le signalement");

  expect(phone.getRequests("POST", "/flags")).toMatchObject([
    { body: { subjectType: "post", subjectId: post.id, reason: "spam" } },
  ]);
});

test("a group admin can delete, but not edit, a member's post", async () => {
  const phone = await createSignedInPhone();
  const group = await createGroup(phone.user);
  await createPost(await createServerUser(phone.server), {
    audience: "group",
    groupId: group.id,
  });
  await renderApp(phone);

  await pressButton("Options de la publication");

  expect(screen.getByRole("button", { name: "Supprimer" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Modifier" })).toBeNull();
});

test("the moderation screen is unavailable to a member", async () => {
  await renderApp(await createSignedInPhone(), "/moderation");

  expect(screen.getByText("Ce contenu n’est plus disponible")).toBeVisible();
});

test("the comment bar empties after each comment", async () => {
  const { phone, post } = await createPhoneWithPost();
  await renderApp(phone, `/posts/${post.id}`);

  for (const text of ["Bravo", "Merci"]) {
    fireEvent.changeText(screen.getByLabelText("Votre commentaire"), text);
    await pressButton("Envoyer le commentaire");
  }

  expect(phone.getRequests("POST", "/comments")).toHaveLength(2);
  expect(screen.getByLabelText("Votre commentaire")).toHaveDisplayValue("");
});

test("opening a sheet dismisses the keyboard", async () => {
  await renderApp(await createSignedInPhone(), "/posts/new");
  const dismissSpy = jest.spyOn(Keyboard, "dismiss").mockClear();

  await pressButton("Ajouter une photo");

  expect(dismissSpy).toHaveBeenCalledTimes(1);
});

test("a save that fails in a sheet shows its reason inside the sheet", async () => {
  const { phone } = await createPhoneWithPost();
  await renderApp(phone);
  await fillFlagSheet();
  const saveError = new Error("createId failed");
  jest
    .spyOn(phone.adapters.idGenerator, "createId")
    .mockImplementationOnce(() => {
      throw saveError;
    });

  await pressButton("Envoyer le signalement");

  const sheet = within(screen.getByLabelText("Signaler la publication"));
  expect(sheet.getByText(/erreur inattendue/)).toBeOnTheScreen();
  expect(phone.adapters.crashReporter.errors.splice(0)).toEqual([saveError]);
});

test("a sheet that the keyboard shortens scrolls to its focused field, on iOS only", async () => {
  await renderApp((await createPhoneWithPost()).phone);
  await fillFlagSheet();
  const scrollToSpy = jest.spyOn(ScrollView.prototype, "scrollTo").mockClear();
  const focusSpy = jest
    .spyOn(TextInput.State, "currentlyFocusedInput")
    .mockReturnValue({
      measureLayout: (_parent, onSuccess) => onSuccess(0, 400, 350, 52),
    });

  fireEvent(screen.getByLabelText("Précisions (facultatif)"), "layout", {
    nativeEvent: { layout: { height: 300 } },
    persist: jest.fn(),
  });
  focusSpy.mockRestore();

  expect(scrollToSpy.mock.calls).toEqual(
    Platform.OS === "ios" ? [[{ y: 160, animated: false }]] : [],
  );
});

test("a like that cannot be saved shows the reason", async () => {
  const { phone } = await createPhoneWithPost();
  await renderApp(phone);
  const saveError = new Error("database or disk is full");
  jest
    .spyOn(phone.session.database, "runTransaction")
    .mockImplementationOnce(() => {
      throw saveError;
    });

  await pressElement(screen.getByRole("checkbox", { name: "J’aime (0)" }));

  expect(screen.getByText(/erreur inattendue/)).toBeVisible();
  expect(phone.adapters.crashReporter.errors.splice(0)).toEqual([saveError]);
});

test("pressing the active Wall tab scrolls to the top", async () => {
  await renderApp(await createSignedInPhone());
  const scrollToSpy = jest.spyOn(ScrollView.prototype, "scrollTo").mockClear();

  await pressElement(screen.getByRole("tab", { name: "Mur" }));

  expect(scrollToSpy).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});

import { act, fireEvent, screen } from "expo-router/testing-library";

import { createGroup } from "@/test/support/api/groups";
import { createHuntDay } from "@/test/support/api/hunts";
import { createComment, createPost } from "@/test/support/api/posts";
import { createServerUser, createSignedInPhone } from "@/test/support/phone";
import {
  advanceAppTime,
  pressButton,
  renderApp,
} from "@/test/support/renderApp";

test.each([
  { groupCount: 29, expectedHintCount: 0 },
  { groupCount: 31, expectedHintCount: 1 },
])(
  "$groupCount groups show $expectedHintCount hint to narrow the search",
  async ({ groupCount, expectedHintCount }) => {
    const phone = await createSignedInPhone();
    const admin = await createServerUser(phone.server);
    for (let index = 0; index < groupCount; index += 1) {
      await createGroup(admin);
    }

    await renderApp(phone, "/groups");

    expect(screen.queryAllByText(/voir d’autres groupes/)).toHaveLength(
      expectedHintCount,
    );
  },
);

test.each([
  { hunterCount: 49, expectedHintCount: 0 },
  { hunterCount: 51, expectedHintCount: 1 },
])(
  "$hunterCount matches in the hunter picker show $expectedHintCount hint to narrow the search",
  async ({ hunterCount, expectedHintCount }) => {
    const phone = await createSignedInPhone();
    const huntDay = await createHuntDay(phone.user);
    for (let index = 0; index < hunterCount; index += 1) {
      await createServerUser(phone.server, `Martin ${index}`);
    }
    await renderApp(phone, `/hunt-days/${huntDay.id}`);
    await pressButton("Inviter des chasseurs");

    fireEvent.changeText(
      screen.getByLabelText("Chercher un chasseur"),
      "Martin",
    );
    await advanceAppTime();

    expect(screen.queryAllByText(/voir d’autres chasseurs/)).toHaveLength(
      expectedHintCount,
    );
  },
);

/** Loads the wall, then opens its one post offline. */
async function openPostOffline(commentCount: number, interceptor = null) {
  const phone = await createSignedInPhone();
  const post = await createPost(phone.user);
  for (let index = 0; index < commentCount; index += 1) {
    await createComment(phone.user, post.id, "Belle matinée");
  }
  phone.transport.interceptor = interceptor;
  await renderApp(phone);
  await act(() => phone.setConnected(false));
  await pressButton(`Commenter (${commentCount})`);
}

test("a post that was never opened shows its comments offline", async () => {
  await openPostOffline(1);

  expect(screen.getByText("Belle matinée")).toBeVisible();
});

test("a long thread says offline how many comments it lacks", async () => {
  await openPostOffline(23);

  expect(screen.getByText(/^3 commentaires ne sont pas encore/)).toBeVisible();
});

test("a post says offline that its only comment was not downloaded", async () => {
  await openPostOffline(1, ({ path }, forwardRequest) =>
    path === "/comments" ? null : forwardRequest(),
  );

  expect(screen.getByText(/^1 commentaire n’est pas encore/)).toBeVisible();
});

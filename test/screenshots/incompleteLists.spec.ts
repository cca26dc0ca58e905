import type { Page } from "@playwright/test";

import { test } from "@/test/e2e/support/fixtures";
import {
  enableAirplaneMode,
  getVisibleText,
  openTab,
  pressButton,
  restartApp,
} from "@/test/e2e/support/phone";
import { createGroup } from "@/test/support/api/groups";
import { createHuntDay } from "@/test/support/api/hunts";
import { createComment, createPost } from "@/test/support/api/posts";

import { captureScreen } from "./support/captureScreen";
import { openLink } from "./support/openLink";

async function captureFootnote(page: Page, text: RegExp, name: string) {
  await getVisibleText(page, text).waitFor();
  await page.mouse.move(195, 600);
  await page.mouse.wheel(0, 20_000);
  await captureScreen(page, name);
}

test("a group search with more results than it lists", async ({
  openPhone,
  createUser,
}) => {
  const admin = await createUser("Claire Martin");
  const groups = [];
  for (let index = 1; index <= 31; index += 1) {
    groups.push(
      await createGroup(admin, { name: `Diane du secteur ${index}` }),
    );
  }
  const page = await openPhone(await createUser("Mathieu Roche"));
  await openTab(page, "Groupes");
  await captureFootnote(
    page,
    /voir d’autres groupes/,
    "groups/search-truncated",
  );
  // They would fill the discovery list of the later screenshots.
  await Promise.all(groups.map(({ id }) => admin.api.delete(`/groups/${id}`)));
});

test("a hunter picker with more results than it lists", async ({
  openPhone,
  createUser,
}) => {
  for (let index = 1; index <= 51; index += 1) {
    await createUser(`Zoé Weber ${index}`);
  }
  const organiser = await createUser("Mathieu Roche");
  const huntDay = await createHuntDay(organiser);
  const page = await openPhone(organiser);
  await openLink(page, `/hunt-days/${huntDay.id}`);
  await pressButton(page, "Inviter des chasseurs");
  await page.getByLabel("Chercher un chasseur").fill("Weber");
  await captureFootnote(
    page,
    /voir d’autres chasseurs/,
    "hunts/hunter-picker-truncated",
  );
});

test("a long thread offline", async ({ openPhone, createUser }) => {
  const author = await createUser("Mathieu Roche");
  const post = await createPost(author, { audience: "friends" });
  for (let index = 0; index < 23; index += 1) {
    await createComment(author, post.id);
  }
  const page = await openPhone(author);
  await getVisibleText(page, post.text).waitFor();
  await page.waitForLoadState("networkidle");
  await enableAirplaneMode(page);
  await pressButton(page, "Commenter (23)");
  await captureFootnote(page, /^3 commentaires/, "posts/long-thread-offline");
});

test("a post whose comments were not downloaded", async ({
  openPhone,
  createUser,
}) => {
  const author = await createUser("Mathieu Roche");
  const page = await openPhone(author);
  await page.route(/\/comments\?/, (route) => route.abort());
  const post = await createPost(author, { audience: "friends" });
  await createComment(author, post.id);
  await restartApp(page);
  await page.getByRole("button", { name: "Commenter (1)" }).waitFor();
  await enableAirplaneMode(page);
  await pressButton(page, "Commenter (1)");
  await captureFootnote(page, /^1 commentaire/, "posts/comments-missing");
});

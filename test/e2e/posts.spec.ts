import { createFriendship } from "@/test/support/api/friends";
import { createGroup } from "@/test/support/api/groups";
import {
  createFlag,
  createPost,
  getFeedPosts,
  grantModeratorRole,
  uploadPhoto,
} from "@/test/support/api/posts";

import { expect, test } from "./support/fixtures";
import {
  disableAirplaneMode,
  enableAirplaneMode,
  getVisibleText,
  openTab,
  pressButton,
  restartApp,
} from "./support/phone";
import { selectOption, startPost, swipeLeft } from "./support/posts";

const TEXT = 'Miradors vérifiés 🦌 à 100% : <b>l\'affût_nord</b> est "prêt"';

test("acceptance 2: a post written offline is pending, then reaches a friend with its photo", async ({
  openPhone,
  createUser,
}) => {
  const [author, friend] = [
    await createUser(),
    await createUser("Claire Martin"),
  ];
  await createFriendship(author, friend);
  const page = await openPhone(author);

  await enableAirplaneMode(page);
  await startPost(page, TEXT, ["assets/images/landscape-autumn.webp"]);
  await selectOption(page, "Amis");
  await pressButton(page, "Publier");
  await expect(getVisibleText(page, /^En attente$/)).toBeVisible();

  await disableAirplaneMode(page);
  await expect(getVisibleText(page, /^(En attente|Non envoyé)$/)).toBeHidden();
  await expect(getVisibleText(page, TEXT)).toBeVisible();
  const friendPage = await openPhone(friend);
  await expect(getVisibleText(friendPage, TEXT)).toBeVisible();
  await expect(
    friendPage.getByRole("img", { name: "Photo 1 sur 1" }),
  ).toBeVisible();
});

test("acceptance 3: a group's post is visible only after joining the group", async ({
  openPhone,
  createUser,
}) => {
  const author = await createUser();
  await createGroup(author, {
    name: "Bécassiers du Risoux",
    requiresApproval: false,
  });
  const authorPage = await openPhone(author);
  await startPost(authorPage, TEXT);
  await selectOption(authorPage, "Un groupe");
  await selectOption(authorPage, "Bécassiers du Risoux");
  await pressButton(authorPage, "Publier");
  await expect
    .poll(() => getFeedPosts(author, { filter: "groups" }))
    .toHaveLength(1);
  const publicPost = await createPost(author, {
    text: "Première neige au Risoux.",
  });

  const page = await openPhone(await createUser("Claire Martin"));
  await selectOption(page, "Tout");
  await expect(getVisibleText(page, publicPost.text)).toBeVisible();
  await expect(getVisibleText(page, TEXT)).toBeHidden();

  await openTab(page, "Groupes");
  await page.getByLabel("Chercher un groupe").fill("Risoux");
  await pressButton(page, /^Rejoindre.*Risoux/);
  await openTab(page, "Mur");
  await expect(getVisibleText(page, TEXT)).toBeVisible();
});

test("a draft keeps its text and photo across a restart", async ({
  openPhone,
  createUser,
}) => {
  const page = await openPhone(await createUser());
  await startPost(page, TEXT, ["assets/images/landscape-autumn.webp"]);

  await restartApp(page, "/posts/new");

  await expect(page.getByLabel("Texte de la publication")).toHaveValue(TEXT);
  await expect(page.getByRole("img", { name: "Photo 1 sur 1" })).toBeVisible();
});

test("scrolling to the end of the wall loads the next page", async ({
  openPhone,
  createUser,
}) => {
  const user = await createUser();
  for (let number = 1; number <= 45; number += 1) {
    await createPost(user, { text: `Sortie ${number}.`, audience: "friends" });
  }
  const page = await openPhone(user);
  await getVisibleText(page, "Sortie 45.").hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await getVisibleText(page, "Sortie 1.").count()).toBe(1);
  }).toPass({ intervals: [100] });
});

test("a swipe shows the next photo, which opens in the viewer", async ({
  openPhone,
  createUser,
}) => {
  const user = await createUser();
  await createPost(user, {
    audience: "friends",
    mediaKeys: [await uploadPhoto(user), await uploadPhoto(user)],
  });
  const page = await openPhone(user);

  await swipeLeft(page, page.getByRole("img", { name: "Photo 1 sur 2" }));
  await pressButton(page, "Photo 2 sur 2");

  await expect(getVisibleText(page, "Photo 2 sur 2")).toBeVisible();
});

test("a moderator restores a post that three flags have hidden", async ({
  openPhone,
  createUser,
}) => {
  const [author, moderator] = [await createUser(), await createUser()];
  await grantModeratorRole(moderator);
  const post = await createPost(author);
  for (let flagCount = 0; flagCount < 3; flagCount += 1) {
    await createFlag(await createUser(), {
      subjectType: "post",
      subjectId: post.id,
    });
  }
  const page = await openPhone(moderator);

  await openTab(page, "Profil");
  await pressButton(page, "Modération");
  await pressButton(page, "Rétablir");

  await expect
    .poll(() => getFeedPosts(moderator, { authorId: author.id }))
    .toHaveLength(1);
});

import { test } from "@/test/e2e/support/fixtures";
import {
  disableAirplaneMode,
  enableAirplaneMode,
  getVisibleText,
  pressButton,
} from "@/test/e2e/support/phone";
import {
  blockUser,
  createFriendship,
  requestFriendship,
} from "@/test/support/api/friends";
import { createPost, uploadPhoto } from "@/test/support/api/posts";

import {
  captureBothTextSizes,
  captureScreen,
  SMALL_VIEWPORT,
} from "./support/captureScreen";
import { LONG_NAME } from "./support/community";
import { delayFailure } from "./support/delayFailure";
import { openLink } from "./support/openLink";

async function createHunters(createUser) {
  const user = await createUser("Mathieu Roche");
  const friend = await createUser("Claire Martin");
  const requester = await createUser(LONG_NAME, "BE");
  await createFriendship(user, friend);
  await createFriendship(user, await createUser("Luc Perrin"));
  await createFriendship(user, await createUser("Yves Berthod", "CH"));
  await requestFriendship(requester, user);
  await requestFriendship(user, await createUser("Émile Favre", "CH"));
  await createPost(friend, {
    audience: "friends",
    mediaKeys: [await uploadPhoto(friend)],
  });
  return user;
}

test("empty states", async ({ createUser, openPhone }) => {
  const user = await createUser("Henri Dubois");
  const page = await openPhone(user);
  for (const [path, text, name] of [
    ["/friends", "Pas encore d’amis", "list-empty"],
    ["/blocked-hunters", "Aucun chasseur bloqué", "blocked-empty"],
    [`/hunters/${user.id}`, "Aucune publication", "page-own"],
  ]) {
    await openLink(page, path);
    await getVisibleText(page, text).waitFor();
    await captureScreen(page, `friends/${name}`);
  }
  await openLink(page, "/hunters");
  await page.getByRole("searchbox").fill("Zéphyrin");
  await getVisibleText(page, "Aucun chasseur trouvé").waitFor();
  await captureScreen(page, "friends/search-empty");
});

test("failed requests on a hunter's page", async ({
  createUser,
  openPhone,
}) => {
  const user = await createUser("Henri Dubois");
  const hunter = await createUser("Odile Vernier");
  const page = await openPhone(user);
  await page.route(/\/friendships/, (route) =>
    route.request().method() === "GET"
      ? route.fallback()
      : route.fulfill({ status: 404, json: { code: "user_not_found" } }),
  );
  await openLink(page, `/hunters/${hunter.id}`);
  await pressButton(page, "Ajouter en ami");
  await getVisibleText(page, "Réessayer").waitFor();
  await captureScreen(page, "friends/page-failed");

  const failPosts = await delayFailure(page, /\/posts\?/);
  await openLink(page, `/hunters/${user.id}`);
  await failPosts();
  await captureScreen(page, "friends/page-own-error");
});

test("friends, hunters and blocks", async ({ createUser, openPhone }) => {
  const user = await createHunters(createUser);
  const otherUser = await createUser("Adèle Lambert", "BE");
  const page = await openPhone(user);
  await openLink(page, "/friends");
  await getVisibleText(page, "Luc Perrin").waitFor();
  await captureScreen(page, "friends/list");
  await pressButton(page, /^Claire Martin/);
  await getVisibleText(page, "Brume").waitFor();
  await captureScreen(page, "friends/page-friend");
  await pressButton(page, "Options du chasseur");
  await captureScreen(page, "friends/menu");
  await pressButton(page, "Retirer de mes amis");
  await captureScreen(page, "friends/remove-dialog");
  await pressButton(page, "Garder");
  await pressButton(page, "Options du chasseur");
  await pressButton(page, "Signaler ce chasseur");
  await page.getByRole("radio", { name: "Publicité ou arnaque" }).click();
  await page.getByLabel("Précisions").fill("Vend du matériel par message.");
  await captureScreen(page, "moderation/flag-sheet");
  await pressButton(page, "Envoyer le signalement");
  await captureScreen(page, "moderation/flag-saved");
  await pressButton(page, "Options du chasseur");
  await pressButton(page, "Bloquer ce chasseur");
  await captureScreen(page, "friends/block-dialog");
  await pressButton(page, "Bloquer");
  await captureScreen(page, "friends/page-blocked");
  await openLink(page, "/blocked-hunters");
  await getVisibleText(page, "Débloquer").waitFor();
  await captureScreen(page, "friends/blocked");

  await openLink(page, "/hunters");
  await getVisibleText(page, "Adèle Lambert").waitFor();
  await captureScreen(page, "friends/search");
  await pressButton(page, /^Adèle Lambert/);
  await getVisibleText(page, "Aucune publication").waitFor();
  await captureScreen(page, "friends/page-other");
  await enableAirplaneMode(page);
  await pressButton(page, "Ajouter en ami");
  await captureScreen(page, "friends/page-pending");
  await pressButton(page, "Retour");
  await captureScreen(page, "friends/search-offline");
  await blockUser(otherUser, user);
  await openLink(page, "/friends");
  await getVisibleText(page, "Adèle Lambert").waitFor();
  await captureScreen(page, "friends/list-pending");
  await disableAirplaneMode(page);
  await getVisibleText(page, "Non envoyé").waitFor();
  await captureScreen(page, "friends/list-failed");
  await pressButton(page, /^Adèle Lambert/);
  await getVisibleText(page, "plus disponible").waitFor();
  await captureScreen(page, "friends/page-unavailable");
});

test("in English on a small phone", async ({ createUser, openPhone }) => {
  const user = await createHunters(createUser);
  const page = await openPhone(user, {
    locale: "en-GB",
    viewport: SMALL_VIEWPORT,
  });
  await openLink(page, "/hunters");
  await page.getByRole("radio", { name: "Belgium" }).click();
  await getVisibleText(page, "wants to be friends").waitFor();
  await captureScreen(page, "friends/search-en-320");
  await openLink(page, "/friends");
  await getVisibleText(page, "Requests received").waitFor();
  await captureBothTextSizes(page, "friends/list-en-320");
  await pressButton(page, /^Marie-Hélène/);
  await getVisibleText(page, "No posts").waitFor();
  await captureBothTextSizes(page, "friends/page-incoming-en-320");
  await pressButton(page, "Hunter options");
  await pressButton(page, "Block this hunter");
  await getVisibleText(page, "For safety").waitFor();
  await captureBothTextSizes(page, "friends/block-dialog-en-320");
  await pressButton(page, "Cancel");
  await pressButton(page, "Hunter options");
  await pressButton(page, "Report this hunter");
  await pressButton(page, "Send report");
  await captureBothTextSizes(page, "moderation/flag-sheet-invalid-en-320");
});

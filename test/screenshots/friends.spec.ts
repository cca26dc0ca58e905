import { test } from "@/test/e2e/support/fixtures";
import {
  disableAirplaneMode,
  enableAirplaneMode,
  getVisibleText,
  pressButton,
  restartApp,
} from "@/test/e2e/support/phone";
import {
  blockUser,
  createFriendship,
  requestFriendship,
} from "@/test/support/api/friends";
import { createPost, uploadPhoto } from "@/test/support/api/posts";

import {
  captureScreen,
  enlargeText,
  SMALL_VIEWPORT,
} from "./support/captureScreen";

async function createHunters(createUser) {
  const user = await createUser("Mathieu Roche");
  const friend = await createUser("Claire Martin");
  const requester = await createUser(
    "Marie-Hélène de La Rochefoucauld-Doudeau",
    "BE",
  );
  const otherUser = await createUser("Anne Lambert", "BE");
  await createFriendship(user, friend);
  await createFriendship(user, await createUser("Luc Perrin"));
  await createFriendship(user, await createUser("Yves Berthod", "CH"));
  await requestFriendship(requester, user);
  await requestFriendship(user, await createUser("Émile Favre", "CH"));
  await createPost(friend, {
    audience: "friends",
    mediaKeys: [await uploadPhoto(friend)],
  });
  return { user, otherUser };
}

test("empty, loading and error states", async ({
  createUser,
  openPhone,
  apiUrl,
}) => {
  const user = await createUser("Henri Dubois");
  const page = await openPhone(user);
  for (const [path, text, name] of [
    ["/friends", "Pas encore d’amis", "list-empty"],
    ["/blocked-hunters", "Aucun chasseur bloqué", "blocked-empty"],
    [`/hunters/${user.id}`, "Aucune publication", "page-own"],
  ]) {
    await restartApp(page, path);
    await getVisibleText(page, text).waitFor();
    await captureScreen(page, `friends/${name}`);
  }
  await restartApp(page, "/hunters");
  await page.getByRole("searchbox").fill("Zéphyrin");
  await getVisibleText(page, "Aucun chasseur trouvé").waitFor();
  await captureScreen(page, "friends/search-empty");
  await page.route(new RegExp(`${apiUrl}/users`), (route) =>
    route.fulfill({
      status: 500,
      headers: { "access-control-allow-origin": "*" },
    }),
  );
  await pressButton(page, "Effacer la recherche");
  await getVisibleText(page, "Chargement impossible").waitFor();
  await captureScreen(page, "friends/search-error");
  await page.route(new RegExp(`${apiUrl}/users`), () => undefined);
  await pressButton(page, "Réessayer");
  await captureScreen(page, "friends/search-loading");
});

test("friends, hunters and blocks", async ({ createUser, openPhone }) => {
  const { user, otherUser } = await createHunters(createUser);
  const page = await openPhone(user);
  await restartApp(page, "/friends");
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
  await pressButton(page, "Bloquer ce chasseur");
  await captureScreen(page, "friends/block-dialog");
  await pressButton(page, "Bloquer");
  await captureScreen(page, "friends/page-blocked");
  await restartApp(page, "/blocked-hunters");
  await getVisibleText(page, "Débloquer").waitFor();
  await captureScreen(page, "friends/blocked");

  await restartApp(page, "/hunters");
  await getVisibleText(page, "Anne Lambert").waitFor();
  await captureScreen(page, "friends/search");
  await pressButton(page, /^Anne Lambert/);
  await getVisibleText(page, "Aucune publication").waitFor();
  await captureScreen(page, "friends/page-other");
  await enableAirplaneMode(page);
  await pressButton(page, "Ajouter en ami");
  await captureScreen(page, "friends/page-pending");
  await pressButton(page, "Retour");
  await captureScreen(page, "friends/search-offline");
  await blockUser(otherUser, user);
  await restartApp(page, "/friends");
  await getVisibleText(page, "Anne Lambert").waitFor();
  await captureScreen(page, "friends/list-pending");
  await disableAirplaneMode(page);
  await getVisibleText(page, "Non envoyé").waitFor();
  await captureScreen(page, "friends/list-failed");
  await pressButton(page, /^Anne Lambert/);
  await getVisibleText(page, "plus disponible").waitFor();
  await captureScreen(page, "friends/page-unavailable");
});

test("in English on a small phone", async ({ createUser, openPhone }) => {
  const { user } = await createHunters(createUser);
  const page = await openPhone(user, {
    locale: "en-GB",
    viewport: SMALL_VIEWPORT,
  });
  await restartApp(page, "/friends");
  await getVisibleText(page, "Requests received").waitFor();
  await captureScreen(page, "friends/list-en-320");
  await enlargeText(page);
  await captureScreen(page, "friends/list-en-320-large-text");
  await pressButton(page, /^Marie-Hélène/);
  await captureScreen(page, "friends/page-incoming-en-320");
  await restartApp(page, "/hunters");
  await page.getByRole("radio", { name: "Belgium" }).click();
  await getVisibleText(page, "wants to be friends").waitFor();
  await captureScreen(page, "friends/search-en-320");
});

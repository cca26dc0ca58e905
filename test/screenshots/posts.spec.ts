import { HOUR_MS } from "@/lib/time";
import { test } from "@/test/e2e/support/fixtures";
import {
  disableAirplaneMode,
  enableAirplaneMode,
  getVisibleText,
  pressButton,
  restartApp,
} from "@/test/e2e/support/phone";
import { selectOption, startPost, swipeLeft } from "@/test/e2e/support/posts";
import { createFriendship } from "@/test/support/api/friends";
import { addGroupMember, createGroup } from "@/test/support/api/groups";
import { createHuntDay } from "@/test/support/api/hunts";
import { submitObservation } from "@/test/support/api/observations";
import {
  createComment,
  createFlag,
  createPost,
  grantModeratorRole,
  likePost,
  uploadPhoto,
} from "@/test/support/api/posts";

import { captureScreen, SMALL_VIEWPORT } from "./support/captureScreen";

const PHOTO_PATHS = ["dawn", "autumn", "winter", "dusk"].map(
  (name) => `assets/images/landscape-${name}.webp`,
);
const LONG_TEXT =
  "Première neige dans le Jura. Partis à l’aube avec les deux setters, nous avons remonté toute la combe sans un arrêt. Vers midi, Naya s’est figée au bord d’une coupe, la tête haute, et Oslo a patronné à vingt mètres. La bécasse est partie derrière un épicéa, sans me laisser la moindre chance. Nous l’avons relevée deux fois avant de lui laisser la montagne. Retour à la nuit, trempés et heureux.";

function getPastTimestamp(hourCount: number) {
  return new Date(Date.now() - hourCount * HOUR_MS).toISOString();
}

async function createCommunity(
  createUser,
  { authorName = "Claire Martin", groupName = "ACCA du Val" } = {},
) {
  const [mathieu, claire, yann] = await Promise.all(
    ["Mathieu Roche", authorName, "Yann Berthet"].map((name) =>
      createUser(name),
    ),
  );
  const group = await createGroup(claire, { name: groupName });
  await addGroupMember(claire, group.id, mathieu);
  await addGroupMember(claire, group.id, yann);
  await createFriendship(yann, mathieu);
  await createHuntDay(mathieu);
  await createPost(yann, {
    text: LONG_TEXT,
    audience: "friends",
    createdAt: getPastTimestamp(25),
  });
  const post = await createPost(claire, {
    text: "Brume sur la Combe ce matin. Trois chevreuils au gagnage, à quarante mètres du mirador.",
    audience: "group",
    groupId: group.id,
    mediaKeys: await Promise.all(
      PHOTO_PATHS.slice(0, 3).map((path) => uploadPhoto(claire, path)),
    ),
    createdAt: getPastTimestamp(2),
  });
  await Promise.all([mathieu, yann].map((user) => likePost(user, post.id)));
  const comment = await createComment(
    yann,
    post.id,
    "Superbe lumière. Le vieux brocard était avec eux ?",
  );
  await createComment(
    claire,
    post.id,
    "Oui, en lisière. Il a déjà perdu ses bois.",
  );
  return { mathieu, claire, yann, group, post, comment };
}

test("wall, post and photos", async ({ openPhone, createUser }) => {
  const { mathieu, claire, post } = await createCommunity(createUser);
  const page = await openPhone(mathieu);
  await page.getByRole("img", { name: "Photo 1 sur 3" }).waitFor();
  await captureScreen(page, "posts/wall");
  await swipeLeft(page, page.getByRole("img", { name: "Photo 1 sur 3" }));
  await page.mouse.wheel(0, 400);
  await captureScreen(page, "posts/wall-scrolled");
  await pressButton(page, "Photo 2 sur 3");
  await captureScreen(page, "posts/viewer");
  await pressButton(page, "Photo suivante");
  await captureScreen(page, "posts/viewer-last-photo");
  await page.mouse.dblclick(150, 420, { delay: 40 });
  await captureScreen(page, "posts/viewer-zoomed");
  await pressButton(page, "Fermer");

  await enableAirplaneMode(page);
  await pressButton(page, "Commenter (2)");
  await captureScreen(page, "posts/post-offline");
  await disableAirplaneMode(page);
  await getVisibleText(page, "Superbe lumière").waitFor();
  await captureScreen(page, "posts/post");
  await pressButton(page, "Options de la publication");
  await pressButton(page, "Signaler la publication");
  await pressButton(page, "Envoyer le signalement");
  await captureScreen(page, "moderation/flag-sheet-invalid");
  await page.keyboard.press("Escape");

  await enableAirplaneMode(page);
  await page.getByLabel("Votre commentaire").fill("J’y monte samedi.");
  await pressButton(page, "Envoyer le commentaire");
  await captureScreen(page, "posts/comment-pending");
  await page.route(/:\d+\/comments$/, (route) =>
    route.fulfill({ status: 403, json: { code: "posting_suspended" } }),
  );
  await disableAirplaneMode(page);
  await page
    .getByRole("button", { name: "Réessayer" })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, "posts/comment-failed");
  await page.getByLabel("Votre commentaire").fill(LONG_TEXT.repeat(2));
  await pressButton(page, "Envoyer le commentaire");
  await captureScreen(page, "posts/comment-too-long");
  await claire.api.delete(`/posts/${post.id}`);
  await restartApp(page, `/posts/${post.id}`);
  await getVisibleText(page, "plus disponible").waitFor();
  await captureScreen(page, "posts/post-unavailable");
});

test("compose, pending and failed", async ({ openPhone, createUser }) => {
  const { mathieu, claire, group } = await createCommunity(createUser);
  const page = await openPhone(mathieu);
  await page.getByRole("img", { name: "Photo 1 sur 3" }).waitFor();
  await pressButton(page, "Nouvelle publication");
  await pressButton(page, "Publier");
  await captureScreen(page, "posts/compose-invalid");
  await enableAirplaneMode(page);
  await page.getByLabel("Texte de la publication").fill("Qui vient dimanche ?");
  await selectOption(page, "Un groupe");
  await selectOption(page, group.name);
  await pressButton(page, "Publier");
  await startPost(
    page,
    "Miradors vérifiés et layons dégagés. Tout est prêt pour samedi !",
    PHOTO_PATHS.slice(1, 3),
  );
  await page.getByText("Publication enregistrée").waitFor({ state: "hidden" });
  await captureScreen(page, "posts/compose");
  await pressButton(page, "Effacer le brouillon");
  await captureScreen(page, "posts/compose-discard-dialog");
  await pressButton(page, "Garder");
  await pressButton(page, "Publier");
  await page.getByText("Publication enregistrée").waitFor({ state: "hidden" });
  await captureScreen(page, "posts/wall-pending");

  await claire.api.delete(`/groups/${group.id}/members/${mathieu.id}`);
  await disableAirplaneMode(page);
  await getVisibleText(page, "Non envoyé").waitFor();
  await captureScreen(page, "posts/wall-failed");
  await page
    .locator('[aria-label^="Options"]:below(:text("Qui vient"))')
    .first()
    .click();
  await captureScreen(page, "posts/post-menu");
  await pressButton(page, "Supprimer");
  await captureScreen(page, "posts/delete-dialog");
  await pressButton(page, "Garder");
  await pressButton(page, "Modifier");
  await captureScreen(page, "posts/edit-failed-post");
});

test("wall without posts", async ({ openPhone, createUser, apiUrl }) => {
  const user = await createUser();
  const page = await openPhone(user);
  await getVisibleText(page, "encore calme").waitFor();
  await captureScreen(page, "posts/wall-empty");
  await page.route(`${apiUrl}/posts?filter=all*`, () => undefined);
  await selectOption(page, "Tout");
  await captureScreen(page, "posts/wall-loading");
  await page.route(`${apiUrl}/posts?filter=groups*`, (route) =>
    route.fulfill({ status: 500 }),
  );
  await selectOption(page, "Mes groupes");
  await captureScreen(page, "posts/wall-error");
  await enableAirplaneMode(page);
  await pressButton(page, "Réessayer");
  await captureScreen(page, "posts/wall-offline");

  for (let number = 1; number <= 21; number += 1) {
    await createPost(user, {
      text: `Mirador ${number} vérifié.`,
      audience: "friends",
    });
  }
  await disableAirplaneMode(page);
  await selectOption(page, "Amis");
  await getVisibleText(page, "Mirador 21").hover();
  await enableAirplaneMode(page);
  await page.mouse.wheel(0, 5000);
  await getVisibleText(page, "Il faut du réseau").scrollIntoViewIfNeeded();
  await captureScreen(page, "posts/wall-end-offline");
});

test("posts in English on a small phone", async ({ openPhone, createUser }) => {
  const { mathieu, group } = await createCommunity(createUser, {
    authorName: "Marie-Hélène de La Rochefoucauld-Doudeau",
    groupName: "Association communale de chasse agréée de Saint-Laurent",
  });
  const page = await openPhone(mathieu, {
    locale: "en-GB",
    viewport: SMALL_VIEWPORT,
  });
  await page.getByRole("img", { name: "Photo 1 of 3" }).waitFor();
  await captureScreen(page, "posts/wall-en-320");
  await pressButton(page, "Comment (2)");
  await getVisibleText(page, "Oui, en lisière").scrollIntoViewIfNeeded();
  await captureScreen(page, "posts/post-en-320");
  await restartApp(page, `/posts/new?groupId=${group.id}`);
  await getVisibleText(page, "Who can see it?").waitFor();
  await captureScreen(page, "posts/compose-en-320");
});

test("moderation", async ({ openPhone, createUser }) => {
  const { mathieu, claire, yann, comment } = await createCommunity(createUser);
  const seller = await createUser("Luc Perrin");
  const post = await createPost(seller, {
    text: "Vends lunette de tir neuve à moitié prix. Paiement d’avance uniquement.",
  });
  await createFlag(claire, {
    subjectType: "post",
    subjectId: post.id,
    reason: "illegal",
    note: "Il n’envoie jamais le matériel.",
  });
  for (const user of [mathieu, yann]) {
    await createFlag(user, {
      subjectType: "post",
      subjectId: post.id,
      reason: "spam",
    });
  }
  await createFlag(yann, {
    subjectType: "user",
    subjectId: seller.id,
    reason: "spam",
  });
  await createFlag(claire, { subjectType: "comment", subjectId: comment.id });
  await submitObservation(claire, {
    description: "Prairie retournée sur 30 m le long du bois.",
    mediaKey: await uploadPhoto(claire),
  });
  await grantModeratorRole(mathieu);

  const sellerPage = await openPhone(seller);
  await pressButton(sellerPage, "Commenter (0)");
  await captureScreen(sellerPage, "posts/post-under-review");

  const smallPage = await openPhone(mathieu, {
    locale: "en-GB",
    viewport: SMALL_VIEWPORT,
  });
  await restartApp(smallPage, "/moderation");
  await getVisibleText(smallPage, "3 reports").waitFor();
  await captureScreen(smallPage, "moderation/flags-en-320");

  const page = await openPhone(mathieu);
  await restartApp(page, "/moderation");
  await getVisibleText(page, "3 signalements").waitFor();
  await captureScreen(page, "moderation/flags");
  await pressButton(page, "Suspendre");
  await captureScreen(page, "moderation/suspension-dialog");
  await pressButton(page, "Annuler");
  await page.getByRole("tab", { name: "Observations" }).click();
  await page.locator("img[src^='blob:']").last().waitFor();
  await captureScreen(page, "moderation/observations");
  await pressButton(page, "Prendre en compte");
  await getVisibleText(page, "Rien à examiner").waitFor();
  await captureScreen(page, "moderation/observations-empty");
  await enableAirplaneMode(page);
  await getVisibleText(page, "Pas de réseau").waitFor();
  await captureScreen(page, "moderation/offline");
});

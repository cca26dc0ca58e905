import { test } from "@/test/e2e/support/fixtures";
import {
  disableAirplaneMode,
  enableAirplaneMode,
  getVisibleText,
  pressButton,
} from "@/test/e2e/support/phone";
import { selectOption, startPost, swipeLeft } from "@/test/e2e/support/posts";
import {
  createComment,
  createPost,
  uploadPhoto,
} from "@/test/support/api/posts";

import {
  captureBothTextSizes,
  captureScreen,
  enlargeText,
  SMALL_VIEWPORT,
} from "./support/captureScreen";
import {
  createCommunity,
  LONG_NAME,
  LONG_TEXT,
  PHOTO_PATHS,
} from "./support/community";
import { delayFailure } from "./support/delayFailure";
import { openLink } from "./support/openLink";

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
  await selectOption(page, "Mes groupes");
  await captureScreen(page, "posts/wall-groups-offline");
  await pressButton(page, "Commenter (2)");
  await captureScreen(page, "posts/post-offline");
  await disableAirplaneMode(page);
  await getVisibleText(page, "Superbe lumière").waitFor();
  await captureScreen(page, "posts/post");
  await enableAirplaneMode(page);
  await pressButton(page, "Options de la publication");
  await captureScreen(page, "posts/post-menu-reader");
  await pressButton(page, "Signaler la publication");
  await pressButton(page, "Envoyer le signalement");
  await captureScreen(page, "moderation/flag-sheet-invalid-offline");
  await page.keyboard.press("Escape");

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
  await openLink(page, `/posts/${post.id}`);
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
  await captureScreen(page, "posts/compose");
  await pressButton(page, "Effacer le brouillon");
  await captureScreen(page, "posts/compose-discard-dialog");
  await pressButton(page, "Garder");
  await pressButton(page, "Publier");
  await captureScreen(page, "posts/wall-pending");
  await pressButton(page, /^Hors ligne/);
  await captureScreen(page, "sync/unsent-posts");
  await pressButton(page, "Retour");

  await claire.api.delete(`/groups/${group.id}/members/${mathieu.id}`);
  await disableAirplaneMode(page);
  await getVisibleText(page, "Non envoyé").waitFor();
  await getVisibleText(page, /^En attente$/).waitFor({ state: "hidden" });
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

test("a toast in an open sheet", async ({ openPhone, createUser }) => {
  const page = await openPhone(await createUser(), {
    viewport: SMALL_VIEWPORT,
  });
  await openLink(page, "/posts/new");
  await pressButton(page, "Ajouter une photo");
  const fileChooserEvent = page.waitForEvent("filechooser");
  await pressButton(page, "Choisir dans la galerie");
  const fileChooser = await fileChooserEvent;
  // Opening a sheet hides the current toast, so the photo must fail after that.
  await pressButton(page, "Ajouter une photo");
  await getVisibleText(page, "Prendre une photo").waitFor();
  await fileChooser.setFiles({
    name: "photo.jpg",
    mimeType: "image/jpeg",
    buffer: Buffer.from("invalid"),
  });
  await page.getByRole("dialog").getByRole("status").waitFor();
  await captureScreen(page, "posts/toast-in-sheet-320");
});

test("an empty wall, and the end of a page", async ({
  openPhone,
  createUser,
}) => {
  const user = await createUser();
  const page = await openPhone(user);
  await getVisibleText(page, "encore calme").waitFor();
  await captureScreen(page, "posts/wall-empty");
  await selectOption(page, "Mes groupes");

  for (let number = 1; number <= 21; number += 1) {
    await createPost(user, {
      text: `Mirador ${number} vérifié.`,
      audience: "friends",
    });
  }
  const failNextPage = await delayFailure(
    page,
    /\/posts\?.*cursor=/,
    "n’ont pas pu être chargées",
  );
  await selectOption(page, "Amis");
  await getVisibleText(page, "Mirador 21").hover();
  await page.mouse.wheel(0, 5000);
  await getVisibleText(page, "Mirador 2 vérifié").waitFor();
  await page.getByRole("progressbar").waitFor();
  await page.mouse.wheel(0, 5000);
  await captureScreen(page, "posts/wall-end-loading");
  await failNextPage();
  await page.mouse.wheel(0, 5000);
  await captureScreen(page, "posts/wall-end-error");
  await enableAirplaneMode(page);
  await pressButton(page, "Réessayer");
  await getVisibleText(page, "Il faut du réseau").waitFor();
  await page.mouse.wheel(0, 5000);
  await captureScreen(page, "posts/wall-end-offline");
});

test("posts in English on a small phone", async ({ openPhone, createUser }) => {
  const { mathieu, group } = await createCommunity(createUser, {
    readerName: "Pierre-Emmanuel Roche",
    authorName: LONG_NAME,
    groupName: "Association communale de chasse agréée de Saint-Laurent",
  });
  const page = await openPhone(mathieu, {
    locale: "en-GB",
    viewport: SMALL_VIEWPORT,
  });
  await page.getByRole("img", { name: "Photo 1 of 3" }).waitFor();
  await captureBothTextSizes(page, "posts/wall-en-320");
  await pressButton(page, "Photo 1 of 3");
  await captureBothTextSizes(page, "posts/viewer-en-320");
  await pressButton(page, "Close");
  await pressButton(page, "Comment (2)");
  await getVisibleText(page, "Oui, en lisière").scrollIntoViewIfNeeded();
  await captureBothTextSizes(page, "posts/post-en-320");
  await enableAirplaneMode(page);
  await page.getByLabel("Your comment").fill("See you on Saturday.");
  await pressButton(page, "Send comment");
  await getVisibleText(page, /^Pending$/).waitFor();
  await enlargeText(page);
  await getVisibleText(page, "See you on Saturday.").scrollIntoViewIfNeeded();
  await captureScreen(page, "posts/comment-pending-en-320-large-text");
  await pressButton(page, /^Offline/);
  await captureBothTextSizes(page, "sync/unsent-items-en-320");
  await openLink(page, `/posts/new?groupId=${group.id}`);
  await getVisibleText(page, "Who can see it?").waitFor();
  await captureBothTextSizes(page, "posts/compose-en-320");
});

test("a 2,000-character post, with the camera denied", async ({
  openPhone,
  createUser,
}) => {
  const page = await openPhone(await createUser(), {
    previewSettings: { cameraPermission: "denied" },
  });
  const text = `${LONG_TEXT}\n\n`.repeat(6).trim();
  await startPost(page, text, PHOTO_PATHS);
  await pressButton(page, "Publier");
  await captureScreen(page, "posts/compose-too-long");
  await page
    .getByLabel("Texte de la publication")
    .fill(`${text.slice(0, 1999)}…`);
  await pressButton(page, "Retirer la photo 4");
  await captureScreen(page, "posts/compose-max-height");
  await pressButton(page, "Ajouter une photo");
  await captureScreen(page, "posts/photo-source-sheet");
  await pressButton(page, "Prendre une photo");
  await getVisibleText(page, "Appareil photo non autorisé").waitFor();
  await captureScreen(page, "posts/camera-denied-dialog");
  await page.keyboard.press("Escape");
  await pressButton(page, "Publier");
  await getVisibleText(page, "Lire la suite").waitFor();
  await captureScreen(page, "posts/wall-long");
  await getVisibleText(page, "Lire la suite").click();
  await page.getByText("Publication enregistrée").waitFor({ state: "hidden" });
  await captureScreen(page, "posts/post-long");
  await getVisibleText(page, "Lancez la conversation").scrollIntoViewIfNeeded();
  await captureScreen(page, "posts/post-long-end");
});

test("a photo and comments that do not load", async ({
  openPhone,
  createUser,
}) => {
  const user = await createUser();
  const page = await openPhone(user);
  await getVisibleText(page, "encore calme").waitFor();
  let failRequests: () => void;
  const loadingCapture = new Promise<void>((resolve) => {
    failRequests = resolve;
  });
  await page.route(/\/media\/|\/comments/, async (route) => {
    await loadingCapture;
    await route.fulfill({ status: 500 });
  });
  const post = await createPost(user, {
    audience: "friends",
    mediaKeys: [await uploadPhoto(user)],
  });
  await createComment(user, post.id);
  await selectOption(page, "Tout");
  await page.getByRole("button", { name: "Commenter (1)" }).first().click();
  await page.getByRole("progressbar").waitFor();
  await captureScreen(page, "posts/photo-and-comments-loading");
  failRequests();
  await getVisibleText(page, "Chargement impossible").waitFor();
  await captureScreen(page, "posts/photo-and-comments-error");
});

test("an own post with a comment", async ({ openPhone, createUser }) => {
  const { mathieu, yann } = await createCommunity(createUser);
  const post = await createPost(mathieu, { audience: "friends" });
  await createComment(yann, post.id);
  const page = await openPhone(mathieu);
  await pressButton(page, "Commenter (1)");
  await pressButton(page, /^Options du commentaire/);
  await captureScreen(page, "posts/comment-menu");
  await pressButton(page, "Supprimer");
  await captureScreen(page, "posts/comment-delete-dialog");
  await openLink(page, `/posts/${post.id}/edit`);
  await getVisibleText(page, "ne peut plus changer").waitFor();
  await captureScreen(page, "posts/edit-audience-locked");
});

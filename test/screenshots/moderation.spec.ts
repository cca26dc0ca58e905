import { test } from "@/test/e2e/support/fixtures";
import {
  enableAirplaneMode,
  getVisibleText,
  pressButton,
  restartApp,
} from "@/test/e2e/support/phone";
import { submitObservation } from "@/test/support/api/observations";
import {
  createFlag,
  createPost,
  grantModeratorRole,
  uploadPhoto,
} from "@/test/support/api/posts";

import {
  captureScreen,
  enlargeText,
  SMALL_VIEWPORT,
} from "./support/captureScreen";
import { createCommunity } from "./support/community";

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
  await enlargeText(smallPage);
  await captureScreen(smallPage, "moderation/flags-en-320-large-text");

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

import { test } from "@/test/e2e/support/fixtures";
import { getVisibleText, pressButton } from "@/test/e2e/support/phone";
import { submitObservation } from "@/test/support/api/observations";
import {
  createFlag,
  createPost,
  grantModeratorRole,
  uploadPhoto,
} from "@/test/support/api/posts";

import {
  captureBothTextSizes,
  captureScreen,
  SMALL_VIEWPORT,
} from "./support/captureScreen";
import { createCommunity } from "./support/community";
import { openLink } from "./support/openLink";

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
  await openLink(sellerPage, "/moderation");
  await getVisibleText(sellerPage, "plus disponible").waitFor();
  await captureScreen(sellerPage, "moderation/forbidden");

  const smallPage = await openPhone(mathieu, {
    locale: "en-GB",
    viewport: SMALL_VIEWPORT,
  });
  await openLink(smallPage, "/moderation");
  await getVisibleText(smallPage, "3 reports").waitFor();
  await captureBothTextSizes(smallPage, "moderation/flags-en-320");

  const page = await openPhone(mathieu);
  await openLink(page, "/moderation");
  await getVisibleText(page, "3 signalements").waitFor();
  await captureScreen(page, "moderation/flags");
  // The queue also holds the flags of earlier tests.
  await page.getByRole("button", { name: "Suspendre" }).first().click();
  await captureScreen(page, "moderation/suspension-dialog");
  await pressButton(page, "Annuler");
  await page.getByRole("button", { name: "Retirer" }).first().click();
  await captureScreen(page, "moderation/removal-dialog");
  await page.route("**/moderation/reviews", (route) =>
    route.fulfill({ status: 500 }),
  );
  await pressButton(page.getByRole("dialog"), "Retirer");
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "moderation/review-failed");
  await page.getByRole("tab", { name: "Observations" }).click();
  await page.locator("img[src^='blob:']").last().waitFor();
  await captureScreen(page, "moderation/observations");
  await pressButton(page, "Prendre en compte");
  await getVisibleText(page, "Rien à examiner").waitFor();
  await captureScreen(page, "moderation/observations-empty");
  await page.route("**/moderation/flags*", (route) =>
    route.fulfill({ json: [] }),
  );
  await page.getByRole("tab", { name: "Signalements" }).click();
  await getVisibleText(page, "signalés apparaîtront ici").waitFor();
  await captureScreen(page, "moderation/flags-empty");
});

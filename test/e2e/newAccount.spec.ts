import { createPost } from "@/test/support/api/posts";

import { expect, test } from "./support/fixtures";
import { waitUntilMapIdle } from "./support/map";
import { getVisibleText, pressButton } from "./support/phone";

test.use({ hasDemoData: true });

test("acceptance 1: a new account sees the Wall's empty state on a populated server", async ({
  openPhone,
  createUser,
}) => {
  const publicPost = await createPost(await createUser(), {
    text: "Bienvenue aux nouveaux inscrits.",
  });
  const page = await openPhone(null, { locale: "en-GB" });

  await pressButton(page, "Continue with Google");
  await pressButton(page, /Nouveau compte/);
  await page.getByLabel("Display name").fill("Éloïse Favre");
  await pressButton(page, "Get started");

  await expect(
    getVisibleText(page, "Follow hunters or join a group."),
  ).toBeVisible();
  await pressButton(page, "See the whole community");
  await expect(getVisibleText(page, publicPost.text)).toBeVisible();
});

test("three taps open the demo hunt, whose markers move", async ({
  openPhone,
}) => {
  const page = await openPhone(null);

  await pressButton(page, "Continuer avec Google");
  await pressButton(page, /Mathieu Roche/);
  await pressButton(page, /Revenir à la chasse/);

  await expect(getVisibleText(page, /\d localisés sur 9/)).toBeVisible();
  const beaterMarker = page.getByRole("img", { name: "Luc Perrin" });
  await expect(beaterMarker).toBeInViewport();
  await waitUntilMapIdle(page);
  const initialBox = await beaterMarker.boundingBox();
  await expect.poll(() => beaterMarker.boundingBox()).not.toEqual(initialBox);
});

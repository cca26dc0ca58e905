import { createPost } from "@/test/support/api/posts";

import { expect, test } from "./support/fixtures";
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

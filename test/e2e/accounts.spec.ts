import { expect, test } from "./support/fixtures";
import {
  enableAirplaneMode,
  getVisibleText,
  openTab,
  pickGalleryPhotos,
  pressButton,
  restartApp,
} from "./support/phone";

test("profile setup publishes the name, country and photo", async ({
  openPhone,
  createUser,
}) => {
  const otherUser = await createUser();
  const page = await openPhone(null);

  await pressButton(page, "Continuer avec Google");
  await pressButton(page, /Nouveau compte/);
  await page.getByLabel("Nom affiché").fill("Éloïse Favre");
  await page.getByRole("radio", { name: "Suisse" }).click();
  await pressButton(page, "Choisir une photo de profil");
  await pickGalleryPhotos(page);
  await page.locator("img[src^='blob:']").waitFor();
  await pressButton(page, "Commencer");

  await expect
    .poll(
      async () => (await otherUser.api.get("/users?query=eloise favre")).data,
    )
    .toMatchObject([
      {
        displayName: "Éloïse Favre",
        country: "CH",
        photoKey: expect.any(String),
      },
    ]);
});

test("the app starts signed in without a network", async ({
  openPhone,
  createUser,
}) => {
  const page = await openPhone(await createUser());

  await enableAirplaneMode(page);
  await restartApp(page);

  await expect(page.getByRole("button", { name: "Hors ligne" })).toBeVisible();
});

test("sign-out returns to the sign-in screen", async ({
  openPhone,
  createUser,
}) => {
  const page = await openPhone(await createUser());

  await openTab(page, "Profil");
  await pressButton(page, "Se déconnecter");
  await pressButton(page.getByRole("dialog"), "Se déconnecter");

  await expect(getVisibleText(page, "Continuer avec Google")).toBeVisible();
});

import { expect, test } from "./support/fixtures";
import {
  disableAirplaneMode,
  enableAirplaneMode,
  getVisibleText,
  openTab,
  pressButton,
  restartApp,
} from "./support/phone";

test("a friend request sent offline is accepted on the other phone", async ({
  createUser,
  openPhone,
}) => {
  const requesterPhone = await openPhone(await createUser("Gaspard Vuillemin"));
  const addresseePhone = await openPhone(
    await createUser("Éloïse Zufferey", "CH"),
  );
  await restartApp(addresseePhone, "/friends");
  await restartApp(requesterPhone, "/hunters");
  await requesterPhone.getByRole("searchbox").fill("eloise zufferey");
  await pressButton(requesterPhone, /^Éloïse Zufferey/);
  await getVisibleText(requesterPhone, "Ajouter en ami").waitFor();

  await enableAirplaneMode(requesterPhone);
  await pressButton(requesterPhone, "Ajouter en ami");
  await expect(getVisibleText(requesterPhone, /^En attente$/)).toBeVisible();
  await disableAirplaneMode(requesterPhone);
  await pressButton(addresseePhone, /^Accepter.*Gaspard Vuillemin/);

  await expect(getVisibleText(requesterPhone, /^Ami$/)).toBeVisible();
});

test("a hunter sees an approval group's members once an admin accepts", async ({
  createUser,
  openPhone,
}) => {
  const adminPhone = await openPhone(await createUser("Luc Perrin"));
  const requesterPhone = await openPhone(await createUser("Claire Martin"));
  await openTab(adminPhone, "Groupes");
  await pressButton(adminPhone, "Nouveau groupe");
  await adminPhone.getByLabel("Nom du groupe").fill("Équipage de Vauluisant");
  await pressButton(adminPhone, "Créer le groupe");
  await getVisibleText(adminPhone, /^Admin$/).waitFor();

  await openTab(requesterPhone, "Groupes");
  await requesterPhone.getByRole("searchbox").fill("vauluisant");
  await pressButton(
    requesterPhone,
    "Demander à rejoindre Équipage de Vauluisant",
  );
  await pressButton(requesterPhone, /^Équipage de Vauluisant/);
  await expect(
    getVisibleText(requesterPhone, /^Demande en cours$/),
  ).toBeVisible();
  await pressButton(adminPhone, "1 demande d’adhésion");
  await pressButton(adminPhone, /^Accepter.*Claire Martin/);
  await openTab(requesterPhone, "Membres");

  await expect(getVisibleText(requesterPhone, "Luc Perrin")).toBeVisible();
});

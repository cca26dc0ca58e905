import { createLiveHunt, endHunt } from "@/test/support/api/hunts";
import { createDemoTerritory } from "@/test/support/api/territories";

import { expect, test } from "./support/fixtures";
import {
  disableAirplaneMode,
  enableAirplaneMode,
  getVisibleText,
  openTab,
  pressButton,
  restartApp,
} from "./support/phone";

test("a report added offline on behalf of an invitee reaches their logbook", async ({
  createUser,
  openPhone,
}) => {
  const organiser = await createUser();
  const invitee = await createUser("Claire Martin");
  const { id: territoryId } = await createDemoTerritory(organiser);
  const { id } = await createLiveHunt(organiser, [invitee], { territoryId });
  await endHunt(organiser, id);
  const page = await openPhone(organiser);
  await restartApp(page, `/hunt-days/${id}/summary`);
  await pressButton(page, "Ajouter un animal");

  await enableAirplaneMode(page);
  await pressButton(page, /Chasseur$/);
  await page.getByRole("radio", { name: "Claire Martin" }).click();
  await pressButton(page, /^Placer sur la carte/);
  await pressButton(page, "Valider la position");
  await page.getByRole("radio", { name: "Sanglier" }).click();
  await pressButton(page, "Enregistrer");
  await expect(getVisibleText(page, /^En attente$/)).toBeAttached();
  await disableAirplaneMode(page);
  await expect(getVisibleText(page, /^En attente$/)).toHaveCount(0);

  const inviteePage = await openPhone(invitee);
  await openTab(inviteePage, "Profil");
  await pressButton(inviteePage, "Carnet de chasse");
  await expect(getVisibleText(inviteePage, "1 sanglier prélevé")).toBeVisible();
});

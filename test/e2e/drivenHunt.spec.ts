import {
  createAcceptedHuntDay,
  createLiveHunt,
} from "@/test/support/api/hunts";
import { fetchHistory } from "@/test/support/api/live";
import {
  addGuest,
  fetchRoster,
  saveStandPlan,
} from "@/test/support/api/roster";
import {
  createDemoTerritory,
  createFeature,
  createTerritory,
} from "@/test/support/api/territories";

import { expect, test } from "./support/fixtures";
import { joinLiveHunt } from "./support/live";
import {
  disableAirplaneMode,
  enableAirplaneMode,
  getVisibleText,
  pressButton,
  restartApp,
} from "./support/phone";

test("driven hunt: a day run offline reaches the server and a second phone, with nothing doubled", async ({
  createUser,
  openPhone,
}) => {
  test.slow();
  const organiser = await createUser("Mathieu Roche");
  const hunter = await createUser("Claire Martin");
  const territory = await createDemoTerritory(organiser);
  const { id } = await createAcceptedHuntDay(organiser, [hunter], {
    territoryId: territory.id,
  });
  const page = await openPhone(organiser);
  await restartApp(page, `/hunt-days/${id}`);
  await getVisibleText(page, "Plan des postes").waitFor();
  await enableAirplaneMode(page);

  await test.step("take the roll", async () => {
    await pressButton(page, /^Appel/);
    await pressButton(page, "Ajouter une personne");
    await page.getByLabel("Prénom et nom").fill("Marcel Vuillet");
    await pressButton(page, "Ajouter");
    for (const name of ["Claire", "Marcel", "Mathieu"]) {
      await page.getByRole("checkbox", { name: `Présent, ${name}` }).click();
    }
    await pressButton(page, "Retour");
  });
  await test.step("draw the stands", async () => {
    await pressButton(page, /^Plan des postes/);
    await page.getByRole("radio", { name: "Les Ronciers" }).click();
    await pressButton(page, "Tirer au sort");
    await pressButton(page, "Envoyer");
    await pressButton(page, "Retour");
  });
  await test.step("start the hunt", async () => {
    await pressButton(page, "Lancer le direct");
    await pressButton(page, "Lancer");
    await pressButton(page, "Continuer");
    await expect(getVisibleText(page, /sur 3 présents/)).toBeVisible();
  });
  await test.step("log a drive and a report", async () => {
    await pressButton(page, "Noter une traque");
    await pressButton(page, "Le début a été sonné");
    await pressButton(page, "Annoncer");
    await page.getByRole("tab", { name: "Prélevé" }).click();
    await page.getByRole("radio", { name: "Chevreuil" }).click();
    await pressButton(page, "Annoncer 1 chevreuil prélevé");
    await pressButton(page, /Les Ronciers · sonnée à/);
    await pressButton(page, "La fin a été sonnée");
  });
  await test.step("end the hunt", async () => {
    await pressButton(page, "Participants");
    await pressButton(page, "Terminer la chasse");
    await pressButton(page, "Terminer");
    await pressButton(page, "Voir le tableau de chasse");
  });
  await disableAirplaneMode(page);

  await expect
    .poll(async () => (await hunter.api.get(`/hunt-days/${id}`)).data.state)
    .toBe("ended");
  expect(await fetchRoster(hunter, id)).toMatchObject({
    entries: Array(3).fill({ attendance: "present" }),
    standPlans: [{ assignments: Array(3).fill({ isManual: false }) }],
    driveSessions: [{ driveName: "Les Ronciers", endedAt: expect.any(String) }],
  });
  expect((await fetchHistory(hunter, id)).reports).toHaveLength(1);
  const hunterPage = await openPhone(hunter);
  await restartApp(hunterPage, `/hunt-days/${id}`);
  await expect(getVisibleText(hunterPage, "3 postes attribués")).toBeVisible();
  await pressButton(hunterPage, /^Tableau de chasse/);
  for (const summaryPage of [page, hunterPage]) {
    await expect(
      summaryPage.getByRole("button", {
        name: /^1 chevreuil prélevé .*(Mathieu|Vous)/,
      }),
    ).toHaveCount(1);
  }
});

test("driven hunt: a draw with more shooters than stands names who is left", async ({
  createUser,
  openPhone,
}) => {
  const organiser = await createUser("Mathieu Roche");
  const { id: territoryId } = await createTerritory(organiser);
  await createFeature(organiser, territoryId, {
    type: "poi",
    category: "stand",
    name: "Carrefour",
    standNumber: 1,
    geometry: { type: "Point", coordinates: [5.668, 46.709] },
  });
  const { id } = await createAcceptedHuntDay(organiser, [], { territoryId });
  await addGuest(organiser, id, "Marcel Vuillet");
  await addGuest(organiser, id, "Luc Perrin", { role: "beater" });
  await addGuest(organiser, id, "Henri Dumas", { attendance: "absent" });
  const page = await openPhone(organiser);
  await restartApp(page, `/hunt-days/${id}/stands`);

  await pressButton(page, "Tirer au sort");

  await expect(
    getVisibleText(page, /^Sans poste\s: (Marcel Vuillet|Mathieu Roche)$/),
  ).toBeVisible();
});

test("driven hunt: a hunter in live mode receives a stand, and the organiser sees their check-in", async ({
  createUser,
  openPhone,
}) => {
  const organiser = await createUser("Mathieu Roche");
  const hunter = await createUser("Claire Martin");
  const { id: territoryId, features } = await createDemoTerritory(organiser);
  const { id } = await createLiveHunt(organiser, [hunter], { territoryId });
  const [organiserPage, hunterPage] = await Promise.all([
    openPhone(organiser),
    openPhone(hunter),
  ]);
  await restartApp(organiserPage, `/hunt-days/${id}/stands`);
  await joinLiveHunt(hunterPage);
  const drive = features.find(({ name }) => name === "La Combe");
  const stand = features.find(({ standNumber }) => standNumber === 3);

  await saveStandPlan(organiser, id, drive, [{ personId: hunter.id, stand }]);
  await pressButton(hunterPage, "Je suis posté");

  await expect(
    organiserPage.getByRole("button", { name: /Claire Martin.*En place/ }),
  ).toBeVisible();
});

import { test } from "@/test/e2e/support/fixtures";
import { joinLiveHunt } from "@/test/e2e/support/live";
import { expectTilesDrawn } from "@/test/e2e/support/map";
import {
  enableAirplaneMode,
  getVisibleText,
  pressButton,
  restartApp,
} from "@/test/e2e/support/phone";
import { createAcceptedHuntDay, startLiveHunt } from "@/test/support/api/hunts";
import { sendFix } from "@/test/support/api/live";
import * as rosterApi from "@/test/support/api/roster";
import { createDemoTerritory } from "@/test/support/api/territories";

import { captureScreen, SMALL_VIEWPORT } from "./support/captureScreen";

const HUNTER_NAMES = [
  "Claire Martin",
  "Marie-Bernadette de La Tour-Châteauneuf",
  "Yann Berthet",
  "Luc Perrin",
];

async function createUnpreparedHunt(createUser) {
  const organiser = await createUser("Mathieu Roche");
  const hunters = await Promise.all(
    HUNTER_NAMES.map((name) => createUser(name)),
  );
  const { id: territoryId, features } = await createDemoTerritory(organiser);
  const { id } = await createAcceptedHuntDay(organiser, hunters, {
    territoryId,
  });
  return { id, organiser, hunters, features };
}

async function createPreparedHunt(createUser) {
  const { id, organiser, hunters, features } =
    await createUnpreparedHunt(createUser);
  const [claire, marie, yann, luc] = hunters;
  const drive = features.find(({ name }) => name === "Les Ronciers");
  const stands = features.filter(({ standNumber }) => standNumber);
  for (const person of [organiser, ...hunters]) {
    const role = person === luc ? "beater" : "shooter";
    await rosterApi.saveRosterEntry(organiser, id, person.id, {
      role,
      attendance: "present",
      isLicenceChecked: person !== luc,
    });
  }
  await rosterApi.addGuest(organiser, id, "Marcel Vuillet", {
    role: "dog_handler",
    attendance: "present",
  });
  await rosterApi.addGuest(organiser, id, "Henri Dumas", {
    attendance: "absent",
  });
  await rosterApi.saveBriefing(organiser, id);
  await rosterApi.acknowledgeBriefing(claire, id);
  const assignments = [claire, marie, yann, organiser].map((person, index) => ({
    personId: person.id,
    stand: stands[index],
  }));
  await rosterApi.saveStandPlan(organiser, id, drive, assignments);
  await rosterApi.saveCheckIn(claire, id, {
    driveId: drive.id,
    personId: claire.id,
    standId: stands[0].id,
  });
  await rosterApi.saveCheckIn(marie, id, {
    driveId: drive.id,
    personId: marie.id,
    standId: stands[5].id,
  });
  await startLiveHunt(organiser, id);
  await sendFix(claire, id, { lat: 46.7125, lon: 5.6615 });
  await sendFix(luc, id, { lat: 46.7045, lon: 5.669 });
  return { id, organiser, hunter: yann };
}

test("an organiser prepares a hunt offline", async ({
  createUser,
  openPhone,
}) => {
  const { id, organiser } = await createUnpreparedHunt(createUser);
  const page = await openPhone(organiser);
  await restartApp(page, `/hunt-days/${id}`);
  await getVisibleText(page, "Plan des postes").waitFor();
  await captureScreen(page, "rosters/hunt-day-empty");
  await pressButton(page, /^Consignes/);
  await captureScreen(page, "rosters/briefing-form");
  await pressButton(page, "Fermer");

  await pressButton(page, /^Appel/);
  await pressButton(page, "Ajouter une personne");
  await page.getByLabel("Prénom et nom").fill("Marcel Vuillet");
  await captureScreen(page, "rosters/guest-sheet");
  await pressButton(page, "Ajouter");
  await page.getByRole("checkbox", { name: "Présent, Claire" }).click();
  await page.getByRole("checkbox", { name: "Permis vérifié, Claire" }).click();
  await page.getByRole("checkbox", { name: "Présent, Marcel" }).click();
  await captureScreen(page, "rosters/roll-call");
  await pressButton(page, /Marcel Vuillet/);
  await captureScreen(page, "rosters/person-sheet");
  await pressButton(page, "Retirer");
  await captureScreen(page, "rosters/guest-removal");
  await pressButton(page, "Garder");
  await pressButton(page, "Noter les autres absents");
  await captureScreen(page, "rosters/absences");
  await pressButton(page, "Annuler");
  await pressButton(page, "Retour");

  await pressButton(page, /^Plan des postes/);
  await captureScreen(page, "rosters/plan-empty");
  await enableAirplaneMode(page);
  await pressButton(page, /Le gros chêne/);
  await page.getByRole("radio", { name: "Claire Martin" }).click();
  await captureScreen(page, "rosters/plan-draft");
  await pressButton(page, "Effacer le brouillon");
  await captureScreen(page, "rosters/plan-discard");
  await pressButton(page, "Garder");
  await pressButton(page, "Tirer au sort");
  await pressButton(page, "Envoyer");
  await captureScreen(page, "rosters/plan-pending");
  await pressButton(page, /Le gros chêne/);
  await captureScreen(page, "rosters/stand-sheet");
});

test("an organiser logs a drive", async ({ createUser, openPhone }) => {
  const page = await openPhone(
    (await createPreparedHunt(createUser)).organiser,
  );
  await joinLiveHunt(page);
  await expectTilesDrawn(page);
  await captureScreen(page, "rosters/live-before-drive");
  await pressButton(page, "Je suis posté");
  await pressButton(page, "Noter une traque");
  await captureScreen(page, "rosters/drive-choice");
  await pressButton(page, "Le début a été sonné");
  await captureScreen(page, "rosters/live-drive");
  await pressButton(page, /sonnée à/);
  await captureScreen(page, "rosters/drive-log");
  await pressButton(page, /^Supprimer la traque/);
  await captureScreen(page, "rosters/drive-deletion");
  await pressButton(page, "Garder");
  await pressButton(page, "Participants");
  await captureScreen(page, "rosters/live-participants");
});

test("a hunter reads the briefing and the plan", async ({
  createUser,
  openPhone,
}) => {
  const { id, hunter } = await createPreparedHunt(createUser);
  const page = await openPhone(hunter);
  await getVisibleText(page, /poste\s3/).waitFor();
  await captureScreen(page, "rosters/next-hunt");
  await restartApp(page, `/hunt-days/${id}`);
  await getVisibleText(page, "Votre poste").waitFor();
  await captureScreen(page, "rosters/hunt-day");
  await pressButton(page, /^Consignes/);
  await captureScreen(page, "rosters/briefing");
  await pressButton(page, "Retour");
  await pressButton(page, /^Plan des postes/);
  await captureScreen(page, "rosters/plan-read-only");
  await pressButton(page, "Retour");
  await pressButton(page, /^Appel/);
  await captureScreen(page, "rosters/roll-call-read-only");
});

test("a small phone in English", async ({ createUser, openPhone }) => {
  const { id, organiser } = await createPreparedHunt(createUser);
  const page = await openPhone(organiser, {
    viewport: SMALL_VIEWPORT,
    locale: "en-GB",
  });
  await restartApp(page, `/hunt-days/${id}`);
  await getVisibleText(page, "Your stand").waitFor();
  await captureScreen(page, "rosters/small-hunt-day");
  await pressButton(page, /^Roll call/);
  await captureScreen(page, "rosters/small-roll-call");
  await pressButton(page, /Marcel Vuillet/);
  await captureScreen(page, "rosters/small-person-sheet");
  await pressButton(page, "Done");
  await pressButton(page, "Back");
  await pressButton(page, /^Stand plan/);
  await pressButton(page, "Draw");
  await captureScreen(page, "rosters/small-plan");
  await restartApp(page, `/live/${id}`);
  await pressButton(page, "Continue");
  await captureScreen(page, "rosters/small-live");
});

import { test } from "@/test/e2e/support/fixtures";
import { joinLiveHunt } from "@/test/e2e/support/live";
import { expectTilesDrawn } from "@/test/e2e/support/map";
import {
  disableAirplaneMode,
  enableAirplaneMode,
  getVisibleText,
  pressButton,
} from "@/test/e2e/support/phone";
import {
  answerInvitation,
  createHuntDay,
  inviteHunter,
} from "@/test/support/api/hunts";
import * as rosterApi from "@/test/support/api/roster";

import {
  captureScreen,
  enlargeText,
  SMALL_VIEWPORT,
} from "./support/captureScreen";
import { delayFailure } from "./support/delayFailure";
import {
  createPreparedHunt,
  createUnpreparedHunt,
} from "./support/drivenHunts";
import { openLink } from "./support/openLink";

test("an organiser prepares a hunt offline", async ({
  createUser,
  openPhone,
}) => {
  const { id, organiser } = await createUnpreparedHunt(createUser);
  const page = await openPhone(organiser);
  await openLink(page, `/hunt-days/${id}`);
  await getVisibleText(page, "Plan des postes").waitFor();
  await captureScreen(page, "rosters/hunt-day-empty");
  await pressButton(page, /^Consignes/);
  await captureScreen(page, "rosters/briefing-form");
  await pressButton(page, "Fermer");

  await pressButton(page, /^Appel/);
  await pressButton(page, "Ajouter une personne");
  await pressButton(page, "Ajouter");
  await captureScreen(page, "rosters/guest-sheet-invalid");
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
  const { id, organiser } = await createPreparedHunt(createUser);
  const page = await openPhone(organiser);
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
  await page.keyboard.press("Escape");
  await openLink(page, `/hunt-days/${id}/briefing/edit`);
  await getVisibleText(page, "Après une modification").waitFor();
  await captureScreen(page, "rosters/briefing-edit-warning");
});

test("a hunter reads the briefing and the plan", async ({
  createUser,
  openPhone,
}) => {
  const { id, hunter } = await createPreparedHunt(createUser);
  const page = await openPhone(hunter);
  await getVisibleText(page, /poste\s3/).waitFor();
  await captureScreen(page, "rosters/next-hunt");
  await openLink(page, `/hunt-days/${id}`);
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

test("a hunter with a stand in two drives", async ({
  createUser,
  openPhone,
}) => {
  const { id, organiser, hunter, features } =
    await createPreparedHunt(createUser);
  const drive = features.find(({ name }) => name === "La Combe");
  const stand = features.find(({ standNumber }) => standNumber === 1);
  await rosterApi.saveStandPlan(organiser, id, drive, [
    { personId: hunter.id, stand },
  ]);
  const page = await openPhone(hunter);
  await joinLiveHunt(page);
  await expectTilesDrawn(page);
  await captureScreen(page, "rosters/live-two-stands");
  await pressButton(page, "Je suis posté");
  await captureScreen(page, "rosters/stand-choice");
});

test("a hunter's roster screens without stored data", async ({
  createUser,
  openPhone,
  apiUrl,
}) => {
  const { id, organiser } = await createUnpreparedHunt(createUser);
  const hunter = await createUser("Sophie Aubert");
  const page = await openPhone(hunter);
  const rosterUrl = `${apiUrl}/hunt-days/${id}/roster`;
  const failRequests = await delayFailure(page, rosterUrl);
  await inviteHunter(organiser, id, hunter);
  await answerInvitation(hunter, id);
  const huntDayResponse = page.waitForResponse(`${apiUrl}/hunt-days/${id}`);
  await openLink(page, `/hunt-days/${id}/stands`);
  await huntDayResponse;
  await captureScreen(page, "rosters/loading");
  await failRequests();
  await captureScreen(page, "rosters/error");
  await page.unroute(rosterUrl);
  await enableAirplaneMode(page);
  await pressButton(page, "Réessayer");
  await captureScreen(page, "rosters/offline");
  await disableAirplaneMode(page);
  await getVisibleText(page, "Pas encore de plan").waitFor();
  await captureScreen(page, "rosters/plan-read-only-empty");
  await openLink(page, `/hunt-days/${id}/briefing`);
  await getVisibleText(page, "Pas encore de consignes").waitFor();
  await captureScreen(page, "rosters/briefing-empty");

  await rosterApi.saveBriefing(organiser, id);
  await pressButton(page, "J’ai lu les consignes");
  await captureScreen(page, "rosters/briefing-acknowledged");
  await rosterApi.saveBriefing(organiser, id, {
    meetingPoint: "Parking de la Combe",
  });
  await getVisibleText(page, "Les consignes ont changé").waitFor();
  await captureScreen(page, "rosters/briefing-outdated");
  await openLink(page, `/hunt-days/${id}/briefing/edit`);
  await getVisibleText(page, "plus disponible").waitFor();
  await captureScreen(page, "rosters/forbidden");
});

test("an organiser's pending and refused writes", async ({
  createUser,
  openPhone,
  apiUrl,
}) => {
  const { id, organiser } = await createUnpreparedHunt(createUser);
  const page = await openPhone(organiser);
  await openLink(page, `/hunt-days/${id}`);
  await getVisibleText(page, "Plan des postes").waitFor();
  await enableAirplaneMode(page);
  await pressButton(page, /^Consignes/);
  await page
    .getByRole("textbox", { name: "Rendez-vous" })
    .fill("Cabane du Grand Bois");
  await pressButton(page, "Enregistrer");
  await pressButton(page, /^Consignes/);
  await captureScreen(page, "rosters/briefing-pending");

  await page.route(`${apiUrl}/hunt-days/${id}/**`, (route) =>
    route.request().method() === "PUT"
      ? route.fulfill({ status: 403, json: { code: "not_hunt_organiser" } })
      : route.fallback(),
  );
  await disableAirplaneMode(page);
  await getVisibleText(page, "Seul l’organisateur").waitFor();
  await captureScreen(page, "rosters/briefing-failed");
  await pressButton(page, "Retour");
  await pressButton(page, /^Appel/);
  await page.getByRole("checkbox", { name: "Présent, Claire" }).click();
  await page.getByRole("button", { name: /Claire.*envoi en échec/ }).waitFor();
  await captureScreen(page, "rosters/roll-call-failed");
  await pressButton(page, "Retour");
  await pressButton(page, /^Plan des postes/);
  await pressButton(page, "Tirer au sort");
  await pressButton(page, "Envoyer");
  await getVisibleText(page, "Seul l’organisateur").waitFor();
  await captureScreen(page, "rosters/plan-failed");

  await openLink(
    page,
    `/hunt-days/${(await createHuntDay(organiser)).id}/stands`,
  );
  await getVisibleText(page, "Aucun poste numéroté").waitFor();
  await captureScreen(page, "rosters/plan-no-stand");
});

test("a small phone in English", async ({ createUser, openPhone }) => {
  const { id, organiser } = await createPreparedHunt(createUser);
  const page = await openPhone(organiser, {
    viewport: SMALL_VIEWPORT,
    locale: "en-GB",
  });
  await openLink(page, `/hunt-days/${id}`);
  await getVisibleText(page, "Your stand").waitFor();
  await captureScreen(page, "rosters/small-hunt-day");
  await pressButton(page, /^Roll call/);
  await captureScreen(page, "rosters/small-roll-call");
  await pressButton(page, /Marcel Vuillet/);
  await captureScreen(page, "rosters/small-person-sheet");
  await pressButton(page, "Done");
  await pressButton(page, "Back");
  await pressButton(page, /^Stand plan/);
  await pressButton(page, "Draw lots");
  await captureScreen(page, "rosters/small-plan");
  await enlargeText(page);
  await captureScreen(page, "rosters/small-plan-large-text");
  await openLink(page, `/live/${id}`);
  await pressButton(page, "Continue");
  await expectTilesDrawn(page);
  await captureScreen(page, "rosters/small-live");
  await enlargeText(page);
  await captureScreen(page, "rosters/small-live-large-text");
});

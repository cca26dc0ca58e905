import type { Page } from "@playwright/test";

import { test } from "@/test/e2e/support/fixtures";
import { expectTilesDrawn } from "@/test/e2e/support/map";
import {
  disableAirplaneMode,
  enableAirplaneMode,
  getVisibleText,
  openTab,
  pressButton,
} from "@/test/e2e/support/phone";
import { createHuntDay, createLiveHunt } from "@/test/support/api/hunts";
import { createDemoTerritory } from "@/test/support/api/territories";

import {
  captureScreen,
  enlargeText,
  SMALL_VIEWPORT,
} from "./support/captureScreen";
import { createClubAgenda } from "./support/clubAgenda";
import { openLink } from "./support/openLink";

async function scrollToEnd(page: Page) {
  await page.mouse.move(4, 400);
  await page.mouse.wheel(0, 2000);
}

/** Other tests on the same server publish events with the same titles. */
function openHuntDay(page: Page, title: string) {
  return page.getByRole("button", { name: title }).first().click();
}

test("agenda and invitee's hunt days", async ({ createUser, openPhone }) => {
  const page = await openPhone(await createClubAgenda(createUser));
  await getVisibleText(page, "Demain").waitFor();
  await captureScreen(page, "hunts/next-hunt-card");
  await openTab(page, "Groupes");
  await page.getByRole("button", { name: "ACCA du Val" }).first().click();
  await openTab(page, "Chasses");
  await captureScreen(page, "hunts/group-hunts");
  await pressButton(page, "Retour");
  await openTab(page, "Agenda");
  await getVisibleText(page, "Poussée en Ardenne").waitFor();
  await captureScreen(page, "hunts/agenda");
  await page.getByRole("radio", { name: "Aujourd’hui" }).click();
  await captureScreen(page, "hunts/agenda-day");
  await pressButton(page, "Voir tout le mois");
  await openHuntDay(page, "Poussée en Ardenne");
  await captureScreen(page, "hunts/hunt-day-invited");
  await pressButton(page, /^Accepter/);
  await captureScreen(page, "hunts/hunt-day-accepted");
  await pressButton(page, "Je ne viens plus");
  await captureScreen(page, "hunts/leave-dialog");
  await pressButton(page.getByRole("dialog"), "Je ne viens plus");
  await captureScreen(page, "hunts/hunt-day-declined");
  await pressButton(page, "Retour");
  await scrollToEnd(page);
  await captureScreen(page, "hunts/agenda-scrolled");
  await openHuntDay(page, "Passée aux canards");
  await captureScreen(page, "hunts/hunt-day-cancelled");
  await pressButton(page, "Retour");
  await openHuntDay(page, "Nouvel An");
  await expectTilesDrawn(page);
  await captureScreen(page, "hunts/hunt-day-ended");
  await pressButton(page, "Retour");
  await openTab(page, "Communauté");
  await getVisibleText(page, "Saint-Hubert").first().waitFor();
  await captureScreen(page, "hunts/community");
  await openHuntDay(page, "Saint-Hubert");
  await captureScreen(page, "hunts/event");
  await pressButton(page, "Demander à participer");
  await captureScreen(page, "hunts/event-requested");
  await pressButton(page, "Retour");
  await openTab(page, "Mes chasses");
  await getVisibleText(page, "Poussée en Ardenne").waitFor();
  await enlargeText(page);
  await captureScreen(page, "hunts/agenda-large-text");
});

test("organiser's hunt days", async ({ createUser, openPhone }) => {
  const page = await openPhone(await createClubAgenda(createUser));
  await openTab(page, "Agenda");
  await openHuntDay(page, "Journée découverte");
  await captureScreen(page, "hunts/hunt-day-requests");
  await pressButton(page, "Retour");
  await openHuntDay(page, "Battue du Grand Bois");
  await expectTilesDrawn(page);
  await captureScreen(page, "hunts/hunt-day");
  await scrollToEnd(page);
  await captureScreen(page, "hunts/hunt-day-invitees");
  await pressButton(page, /Paul Girard/);
  await captureScreen(page, "hunts/invitee-sheet");
  await pressButton(page, "Retirer de la journée");
  await captureScreen(page, "hunts/remove-dialog");
  await pressButton(page, "Garder");
  await pressButton(page, "Plus d’options");
  await captureScreen(page, "hunts/menu");
  await pressButton(page, "Annuler la journée");
  await captureScreen(page, "hunts/cancel-dialog");
  await pressButton(page, "Garder");
  await pressButton(page, "Plus d’options");
  await pressButton(page, "Modifier");
  await captureScreen(page, "hunts/form-edit");
  await pressButton(page, /^Territoire/);
  await captureScreen(page, "hunts/territory-sheet");
  await page.getByRole("radio", { name: "Le Grand Bois" }).click();
  await pressButton(page, /^Groupe/);
  await captureScreen(page, "hunts/group-sheet");
  await page.getByRole("radio", { name: "ACCA du Val" }).click();
  await pressButton(page, "Fermer");
  await pressButton(page, "Plus d’options");
  await pressButton(page, /^Dupliquer/);
  await captureScreen(page, "hunts/form-duplicate");
  await scrollToEnd(page);
  await captureScreen(page, "hunts/form-invitees");
  await pressButton(page, "Inviter des chasseurs");
  await page.getByRole("searchbox").fill("Anne Lejeune");
  await page.getByRole("checkbox", { name: "Anne Lejeune" }).first().click();
  await captureScreen(page, "hunts/hunter-sheet");
});

test("form, pending and failed", async ({ createUser, openPhone, apiUrl }) => {
  const page = await openPhone(await createUser());
  await openTab(page, "Agenda");
  await getVisibleText(page, "Aucune chasse").waitFor();
  await captureScreen(page, "hunts/agenda-empty");
  await pressButton(page, "Nouvelle journée");
  await captureScreen(page, "hunts/form");
  await pressButton(page, /^Date/);
  await captureScreen(page, "hunts/date-sheet");
  await pressButton(page, "Valider");
  await pressButton(page, /^Fuseau/);
  await captureScreen(page, "hunts/time-zone-sheet");
  await page.getByRole("searchbox").fill("Champagnole");
  await getVisibleText(page, "Aucun fuseau trouvé").waitFor();
  await captureScreen(page, "hunts/time-zone-no-match");
  await pressButton(page, "Effacer la recherche");
  await page.getByRole("radio", { name: "Paris" }).click();
  await pressButton(page, /^Territoire/);
  await captureScreen(page, "hunts/territory-sheet-empty");
  await page.getByRole("radio", { name: "Aucun territoire" }).click();
  await pressButton(page, /^Début/);
  await page.getByRole("radio", { name: "21" }).click();
  await captureScreen(page, "hunts/time-sheet");
  await pressButton(page, "Valider");
  await enableAirplaneMode(page);
  await pressButton(page, "Créer la journée");
  await captureScreen(page, "hunts/form-invalid");
  await pressButton(page, "Effacer le brouillon");
  await captureScreen(page, "hunts/reset-dialog");
  await pressButton(page, "Garder");
  await page.getByLabel("Titre").fill("Nuit à la hutte");
  await page.getByRole("switch", { name: "lendemain" }).click();
  await pressButton(page, "Créer la journée");
  await captureScreen(page, "hunts/hunt-day-pending");
  await pressButton(page, "Retour");
  await captureScreen(page, "hunts/agenda-pending");
  await openTab(page, "Communauté");
  await captureScreen(page, "hunts/community-offline");

  await page.route(`${apiUrl}/community-events*`, (route) =>
    route.fulfill({ status: 500 }),
  );
  await page.route(`${apiUrl}/hunt-days`, (route) =>
    route.fulfill({ status: 422, json: { code: "organiser_not_in_group" } }),
  );
  await disableAirplaneMode(page);
  await getVisibleText(page, "Chargement impossible").waitFor();
  await captureScreen(page, "hunts/community-error");
  await page.route(`${apiUrl}/community-events*`, () => undefined);
  await pressButton(page, "Mois suivant");
  await captureScreen(page, "hunts/community-loading");
  await pressButton(page, "Mois précédent");
  await openTab(page, "Mes chasses");
  await openHuntDay(page, "Nuit à la hutte");
  await captureScreen(page, "hunts/hunt-day-failed");
  await openLink(page, "/hunt-days/00000000-0000-4000-8000-000000000000");
  await getVisibleText(page, "plus disponible").waitFor();
  await captureScreen(page, "hunts/hunt-day-unavailable");
});

test("a draft opened from a selected day", async ({
  createUser,
  openPhone,
}) => {
  const page = await openPhone(await createUser());
  await openTab(page, "Agenda");
  await pressButton(page, "Nouvelle journée");
  await page.getByLabel("Titre").fill("Battue de la Combe");
  await pressButton(page, "Fermer");
  await pressButton(page, "Mois suivant");
  await page.getByRole("radio", { name: /\s20\s/ }).click();
  await pressButton(page, "Nouvelle journée");
  await page.getByRole("button", { name: /^Date.*\s20\s/ }).waitFor();
  await captureScreen(page, "hunts/form-draft");
  await pressButton(page, "Fermer");
  await openTab(page, "Communauté");
  await pressButton(page, "Mois suivant");
  await getVisibleText(page, "Aucun événement").waitFor();
  await captureScreen(page, "hunts/community-empty");
  await pressButton(page, "Nouvelle journée");
  await page.getByRole("button", { name: /^Date/ }).waitFor();
  await enlargeText(page);
  await captureScreen(page, "hunts/form-large-text");
});

test("starting and joining live mode", async ({ createUser, openPhone }) => {
  const user = await createUser();
  await createHuntDay(user, {
    territoryId: (await createDemoTerritory(user)).id,
  });
  await createLiveHunt(await createUser("Anne Lejeune"), [user], {
    title: "Poussée en Ardenne",
  });
  const page = await openPhone(user);
  await openTab(page, "Agenda");
  await openHuntDay(page, "par Anne Lejeune");
  await captureScreen(page, "hunts/hunt-day-live");
  await pressButton(page, "Retour");
  await openHuntDay(page, "Battue du Grand Bois");
  await expectTilesDrawn(page);
  await captureScreen(page, "hunts/hunt-day-startable");
  await pressButton(page, "Lancer le direct");
  await captureScreen(page, "hunts/start-dialog");
});

test("English on a small phone", async ({ createUser, openPhone }) => {
  const user = await createClubAgenda(createUser);
  await user.api.patch("/me", { locale: "en" });
  const page = await openPhone(user, {
    locale: "en-GB",
    viewport: SMALL_VIEWPORT,
  });
  await openTab(page, "Agenda");
  await getVisibleText(page, "Poussée en Ardenne").waitFor();
  await captureScreen(page, "hunts/agenda-en-320");
  await openHuntDay(page, "Battue du Grand Bois");
  await expectTilesDrawn(page);
  await captureScreen(page, "hunts/hunt-day-en-320");
  await scrollToEnd(page);
  await captureScreen(page, "hunts/hunt-day-invitees-en-320");
  await pressButton(page, "Back");
  await scrollToEnd(page);
  await captureScreen(page, "hunts/agenda-scrolled-en-320");
  await pressButton(page, "New hunt day");
  await captureScreen(page, "hunts/form-en-320");
});

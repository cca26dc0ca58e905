import type { Page } from "@playwright/test";

import { toCoordinate } from "@/lib/geometry/positions";
import { SQUARE } from "@/test/support/api/territories";

import { expect, test } from "./support/fixtures";
import { joinLiveHunt } from "./support/live";
import { setMapCamera, tapMap } from "./support/map";
import { getVisibleText, openTab, pressButton } from "./support/phone";
import { selectOption, startPost } from "./support/posts";

const GROUP_NAME = "ACCA de Chaux-Neuve";
const TERRITORY_NAME = "Bois de la Cernée";
const POST_TEXT = "Le territoire est en ligne.";
const COMMENT_TEXT = "Bien reçu, à dimanche.";
// Consecutive zones are at most 7 hours apart.
const TIME_ZONES = [
  "Europe/Paris",
  "America/New_York",
  "Pacific/Honolulu",
  "Asia/Tokyo",
  "Asia/Dubai",
];

/** Returns a zone in which the hunt day form's default schedule, today from 08:30 to 17:00, can be started now. */
function findDaytimeZone() {
  return TIME_ZONES.find((timeZone) => {
    const localTime = new Date().toLocaleTimeString("en-GB", { timeZone });
    return localTime >= "07:00" && localTime < "15:00";
  });
}

async function createAccount(page: Page, displayName: string) {
  await pressButton(page, "Continuer avec Google");
  await pressButton(page, /Nouveau compte/);
  await page.getByLabel("Nom affiché").fill(displayName);
  await pressButton(page, "Commencer");
}

test("a club goes from two new accounts to its first hunt summary through the interface alone", async ({
  openPhone,
}) => {
  test.slow();
  const timezoneId = findDaytimeZone();
  const [adminPage, memberPage] = await Promise.all([
    openPhone(null, { timezoneId }),
    openPhone(null, { timezoneId }),
  ]);

  await test.step("create both accounts", async () => {
    await createAccount(adminPage, "Hélène Bourgeois");
    await createAccount(memberPage, "Firmin Pagnier");
  });
  await test.step("create the group", async () => {
    await openTab(adminPage, "Groupes");
    await pressButton(adminPage, "Nouveau groupe");
    await adminPage.getByLabel("Nom du groupe").fill(GROUP_NAME);
    await pressButton(adminPage, "Créer le groupe");
    await getVisibleText(adminPage, /^Admin$/).waitFor();
  });
  await test.step("admit the second member", async () => {
    await openTab(memberPage, "Groupes");
    await memberPage.getByRole("searchbox").fill(GROUP_NAME);
    await pressButton(memberPage, `Demander à rejoindre ${GROUP_NAME}`);
    await pressButton(adminPage, "1 demande d’adhésion");
    await pressButton(adminPage, /^Accepter.*Firmin Pagnier/);
    await pressButton(adminPage, "Retour");
  });
  await test.step("draw the territory", async () => {
    await openTab(adminPage, "Carte");
    await pressButton(adminPage, "Créer");
    await adminPage.getByLabel("Nom du territoire").fill(TERRITORY_NAME);
    await pressButton(adminPage, "Créer le territoire");
    await pressButton(adminPage, "Limite");
    await getVisibleText(adminPage, "Nouvelle limite").waitFor();
    await setMapCamera(adminPage, { lat: 46.005, lon: 5.005 }, 14);
    for (const position of SQUARE.coordinates[0].slice(0, -1)) {
      await tapMap(adminPage, toCoordinate(position));
    }
    await pressButton(adminPage, "Enregistrer");
  });
  await test.step("share the territory with the group", async () => {
    await pressButton(adminPage, new RegExp(TERRITORY_NAME));
    await pressButton(adminPage, "Gérer les territoires");
    await getVisibleText(adminPage, "Non partagé").click();
    await pressButton(adminPage, "Partager avec un groupe");
    await selectOption(adminPage, GROUP_NAME);
    await pressButton(adminPage, "Ouvrir la carte");
    await openTab(memberPage, "Carte");
    await expect(
      memberPage.getByRole("button", { name: TERRITORY_NAME }),
    ).toContainText(/\d\sha/);
  });
  await test.step("post to the group and comment", async () => {
    await openTab(adminPage, "Mur");
    await startPost(adminPage, POST_TEXT);
    await selectOption(adminPage, "Un groupe");
    await selectOption(adminPage, GROUP_NAME);
    await pressButton(adminPage, "Publier");
    await expect(getVisibleText(adminPage, POST_TEXT)).toBeVisible();
    await expect(getVisibleText(adminPage, /^En attente$/)).toBeHidden();
    await openTab(memberPage, "Mur");
    await selectOption(memberPage, "Mes groupes");
    await pressButton(memberPage, "Commenter (0)");
    await memberPage.getByLabel("Votre commentaire").fill(COMMENT_TEXT);
    await pressButton(memberPage, "Envoyer le commentaire");
    await pressButton(memberPage, "Retour");
  });
  await test.step("read the comment from its notification", async () => {
    await pressButton(adminPage, /^Notifications/);
    await pressButton(adminPage, /Firmin Pagnier a commenté/);
    await expect(
      adminPage.getByText(COMMENT_TEXT, { exact: true }).last(),
    ).toBeVisible();
    await pressButton(adminPage, "Retour");
    await adminPage.getByRole("heading", { name: "Notifications" }).waitFor();
    await pressButton(adminPage, "Retour");
  });
  await test.step("schedule a hunt day and accept it", async () => {
    await openTab(adminPage, "Agenda");
    await pressButton(adminPage, "Nouvelle journée");
    await adminPage.getByLabel("Titre").fill("Ouverture");
    await pressButton(adminPage, /^Territoire/);
    await selectOption(adminPage, TERRITORY_NAME);
    await pressButton(adminPage, "Inviter tout un groupe");
    await selectOption(adminPage, GROUP_NAME);
    await adminPage.getByLabel("Retirer Firmin Pagnier").waitFor();
    await pressButton(adminPage, "Créer la journée");
    await openTab(memberPage, "Agenda");
    await pressButton(memberPage, /^Accepter/);
    await expect(
      adminPage.getByRole("button", { name: "Firmin Pagnier" }),
    ).toContainText("Accepté");
  });
  await test.step("start live mode", async () => {
    await pressButton(adminPage, "Lancer le direct");
    await pressButton(adminPage, "Lancer");
    await pressButton(adminPage, "Continuer");
    await joinLiveHunt(memberPage);
    await expect(getVisibleText(memberPage, "2 localisés sur 2")).toBeVisible();
  });
  await test.step("report an animal", async () => {
    await pressButton(memberPage, "Annoncer");
    await openTab(memberPage, "Prélevé");
    await selectOption(memberPage, "Chevreuil");
    await pressButton(memberPage, "Annoncer 1 chevreuil prélevé");
  });
  await test.step("end the hunt", async () => {
    await pressButton(adminPage, "Participants");
    await pressButton(adminPage, "Terminer la chasse");
    await pressButton(adminPage, "Terminer");
  });

  for (const page of [adminPage, memberPage]) {
    await pressButton(page, "Voir le tableau de chasse");
    await expect(
      page.getByRole("button", {
        name: /^1 chevreuil prélevé .*(Firmin|Vous)/,
      }),
    ).toHaveCount(1);
  }
});

import type { Page } from "@playwright/test";

import { test } from "@/test/e2e/support/fixtures";
import { expectTilesDrawn } from "@/test/e2e/support/map";
import { getVisibleText, openTab, pressButton } from "@/test/e2e/support/phone";

import { captureScreen } from "./support/captureScreen";

test.use({ hasDemoData: true });

function buildDemoUser(subject: string) {
  return { account: { subject, email: `${subject}@example.org`, name: "" } };
}

async function captureWithText(page: Page, text: RegExp, name: string) {
  await getVisibleText(page, text).first().waitFor();
  await captureScreen(page, `demo/${name}`);
}

async function captureWithMap(page: Page, name: string) {
  await expectTilesDrawn(page);
  await captureScreen(page, `demo/${name}`);
}

test("the organiser's tabs", async ({ openPhone }) => {
  const page = await openPhone(buildDemoUser("mathieu"));
  await captureWithText(page, /Brume sur la Combe/, "wall");
  await pressButton(page, /^Notifications/);
  await captureWithText(page, /Aline Rochat/, "notifications");
  await pressButton(page, "Retour");

  await openTab(page, "Carte");
  await captureWithMap(page, "map");
  await openTab(page, "Agenda");
  await captureWithText(page, /Mes chasses/, "agenda");
  await openTab(page, "Communauté");
  await captureScreen(page, "demo/community-events");
  await openTab(page, "Groupes");
  await captureWithText(page, /Chamois du Valais/, "groups");
  await openTab(page, "Profil");
  await captureWithText(page, /Carnet de chasse/, "profile");

  await pressButton(page, /^Carnet de chasse/);
  await captureWithText(page, /^Sanglier/, "logbook");
  await pressButton(page, /Battue des sociétaires/);
  await pressButton(page, /^Tableau de chasse/);
  await captureWithText(page, /CHI 2041/, "summary");
});

test("the club and its next hunt day", async ({ openPhone }) => {
  const page = await openPhone(buildDemoUser("mathieu"));
  await openTab(page, "Groupes");
  await getVisibleText(page, "ACCA du Val").last().click();
  await captureWithText(page, /Battues le week-end/, "group");
  await openTab(page, "Chasses");
  await getVisibleText(page, "Battue de la Combe").click();
  await captureWithMap(page, "hunt-day");
});

test("the live hunt", async ({ openPhone }) => {
  const page = await openPhone(buildDemoUser("mathieu"));
  await pressButton(page, /Revenir à la chasse/);
  await captureWithMap(page, "live-first-view");
  await pressButton(page, "Continuer");
  await getVisibleText(page, /^6 localisés/).waitFor();
  await captureWithMap(page, "live");
  await pressButton(page, "Discussion");
  await captureWithText(page, /3 sangliers vus/, "chat");
});

test("the moderator's queue", async ({ openPhone }) => {
  const page = await openPhone(buildDemoUser("helene"));
  await openTab(page, "Profil");
  await pressButton(page, /^Modération/);
  await captureWithText(page, /Jumelles et lunettes/, "moderation");
});

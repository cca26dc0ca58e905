import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

import { test } from "@/test/e2e/support/fixtures";
import { expectTilesDrawn } from "@/test/e2e/support/map";
import {
  disableAirplaneMode,
  enableAirplaneMode,
  getVisibleText,
  openTab,
  pressButton,
  restartApp,
} from "@/test/e2e/support/phone";
import { createHuntDay } from "@/test/support/api/hunts";
import { createReport } from "@/test/support/api/live";
import { createEndedDrivenHunt } from "@/test/support/api/summary";

import {
  captureScreen,
  enlargeText,
  SMALL_VIEWPORT,
} from "./support/captureScreen";
import { delayFailure } from "./support/delayFailure";
import { openLink } from "./support/openLink";

const PAST_OUTINGS = [
  {
    title: "Bécasse au bois de Vaux",
    ageDays: 6,
    report: { species: "woodcock", count: 2 },
  },
  { title: "Affût à l’étang", ageDays: 13, report: { kind: "seen", count: 7 } },
  {
    title: "Poussée en Ardenne",
    ageDays: 20,
    report: { species: "wild_boar", count: 3 },
  },
  { title: "Ouverture", ageDays: 400, report: {} },
];

test("a summary, its register and a correction", async ({
  createUser,
  openPhone,
  apiUrl,
}) => {
  const { organiser, huntDayId } = await createEndedDrivenHunt(createUser);
  const page = await openPhone(organiser);
  await openLink(page, `/hunt-days/${huntDayId}/summary`);
  await getVisibleText(page, /animal blessé à rechercher/).waitFor();
  await captureScreen(page, "summary/totals");

  const download = page.waitForEvent("download");
  await pressButton(page, "Registre");
  const registerPage = await page.context().newPage();
  await registerPage.setContent(
    await readFile(await (await download).path(), "utf8"),
  );
  await registerPage.pdf({
    path: "screenshots/summary/register.pdf",
    preferCSSPageSize: true,
  });
  await registerPage.close();

  await getVisibleText(page, /^Annonces$/).evaluate((title) =>
    title.scrollIntoView({ block: "center" }),
  );
  await expectTilesDrawn(page);
  await captureScreen(page, "summary/reports");
  await page
    .getByRole("button", { name: /^1 chevreuil blessé Claire/ })
    .first()
    .click();
  await captureScreen(page, "summary/report");
  await pressButton(page, "Agrandir la carte");
  await captureScreen(page, "summary/map");
  await pressButton(page, "Retour");
  await pressButton(page, "Supprimer");
  await captureScreen(page, "summary/delete-dialog");
  await pressButton(page, "Garder");

  await enableAirplaneMode(page);
  await pressButton(page, "Corriger");
  await captureScreen(page, "summary/form");
  await pressButton(page, /Chasseur$/);
  await captureScreen(page, "summary/hunter-sheet");
  await page.getByRole("radio", { name: /Anne Dumas/ }).click();
  await page.getByRole("dialog").waitFor({ state: "hidden" });
  await page.getByLabel(/Poids/).fill("2250");
  await pressButton(page, "Enregistrer");
  await captureScreen(page, "summary/form-invalid");
  await page.getByLabel(/Poids/).fill("22,5");
  await pressButton(page, "Enregistrer");
  await getVisibleText(page, /22,5/).waitFor();
  await captureScreen(page, "summary/report-pending");
  await page.route(`${apiUrl}/reports/*`, (route) =>
    route.fulfill({ status: 403, json: { code: "not_report_editor" } }),
  );
  await disableAirplaneMode(page);
  await getVisibleText(page, "Réessayer").waitFor();
  await captureScreen(page, "summary/report-failed");
  await restartApp(page, `/hunt-days/${huntDayId}/summary`);
  await getVisibleText(page, /animal blessé à rechercher/).waitFor();
  await enlargeText(page);
  await captureScreen(page, "summary/totals-large-text");
});

test("a summary and a logbook in English on a small phone", async ({
  createUser,
  openPhone,
}) => {
  const { invitee, huntDayId } = await createEndedDrivenHunt(createUser);
  await invitee.api.patch("/me", { locale: "en" });
  const page = await openPhone(invitee, {
    viewport: SMALL_VIEWPORT,
    locale: "en-GB",
  });
  await openTab(page, "Profile");
  await pressButton(page, "Logbook");
  await getVisibleText(page, "By species").waitFor();
  await captureScreen(page, "summary/small-logbook");
  await openLink(page, `/hunt-days/${huntDayId}/summary`);
  await getVisibleText(page, /wounded animal/).waitFor();
  await captureScreen(page, "summary/small-totals");
  await pressButton(page, "Add an animal");
  await pressButton(page, "Save");
  await captureScreen(page, "summary/small-form-invalid");
  await page.getByRole("radio", { name: "Other" }).click();
  await captureScreen(page, "summary/small-species-sheet");
});

test("a logbook, and a summary without reports", async ({
  createUser,
  openPhone,
}) => {
  const user = await createUser("Mathieu Roche");
  const { id: huntDayId } = await createHuntDay(user);
  const page = await openPhone(user);
  await openTab(page, "Profil");
  await pressButton(page, "Carnet de chasse");
  await captureScreen(page, "summary/logbook-empty");

  for (const { title, ageDays, report } of PAST_OUTINGS) {
    const startsAt = new Date(Date.now() - ageDays * 86_400_000).toISOString();
    await createReport(
      user,
      (await createHuntDay(user, { title, startsAt })).id,
      report,
    );
  }
  await restartApp(page, "/logbook");
  await getVisibleText(page, "Par espèce").waitFor();
  await captureScreen(page, "summary/logbook");

  await enableAirplaneMode(page);
  await openLink(page, `/hunt-days/${huntDayId}/summary`);
  await getVisibleText(page, "Aucun animal annoncé").waitFor();
  await captureScreen(page, "summary/empty-offline");
  await pressButton(page, "Ajouter un animal");
  await captureScreen(page, "summary/form-new");
});

test("a summary that is not stored", async ({ createUser, openPhone }) => {
  const user = await createUser();
  const { id: huntDayId } = await createHuntDay(user);
  const page = await openPhone(user);
  const failRequests = await delayFailure(page, "**/history?*");
  await openLink(page, `/hunt-days/${huntDayId}/summary`);
  await getVisibleText(page, "Tableau de chasse").waitFor();
  await captureScreen(page, "summary/totals-loading");
  await failRequests();
  await captureScreen(page, "summary/totals-error");
  await page.unrouteAll();
  await openLink(page, `/hunt-days/${huntDayId}/reports/${randomUUID()}`);
  await getVisibleText(page, "plus disponible").waitFor();
  await captureScreen(page, "summary/report-unavailable");
});

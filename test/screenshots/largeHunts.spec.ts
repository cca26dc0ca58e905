import { test } from "@/test/e2e/support/fixtures";
import { joinLiveHunt } from "@/test/e2e/support/live";
import { expectTilesDrawn } from "@/test/e2e/support/map";
import {
  getVisibleText,
  pressButton,
  restartApp,
} from "@/test/e2e/support/phone";
import { createAcceptedHuntDay, startLiveHunt } from "@/test/support/api/hunts";
import { sendFix } from "@/test/support/api/live";
import { saveRosterEntry } from "@/test/support/api/roster";
import { createDemoTerritory } from "@/test/support/api/territories";

import { captureScreen, enlargeText } from "./support/captureScreen";
import { createLargeHunt } from "./support/drivenHunts";
import { getPastTimestamp } from "./support/getPastTimestamp";
import { openLink } from "./support/openLink";

const LARGE_HUNT_NAMES = [
  "René",
  "Élodie",
  "Luc",
  "Sophie",
  "Jean-Baptiste",
  "Anne",
].flatMap((firstName) =>
  ["Faure", "Aubert", "Dumas", "Lejeune", "Girard"].map(
    (lastName) => `${firstName} ${lastName}`,
  ),
);
const LARGE_HUNT_CENTER = { lat: 46.709, lon: 5.67 };

test("30 markers close together", async ({ createUser, openPhone }) => {
  const organiser = await createUser("Mathieu Roche");
  const invitees = await Promise.all(
    LARGE_HUNT_NAMES.map((name) => createUser(name)),
  );
  const territory = await createDemoTerritory(organiser);
  const { id } = await createAcceptedHuntDay(organiser, invitees, {
    territoryId: territory.id,
  });
  await startLiveHunt(organiser, id, getPastTimestamp(3000));
  // Three lines of ten, about 30 m apart within a line. The southern line is the beaters'.
  for (const [index, invitee] of invitees.entries()) {
    const lineIndex = index % 3;
    await saveRosterEntry(organiser, id, invitee.id, {
      role: lineIndex === 0 ? "beater" : "shooter",
      attendance: "present",
    });
    await sendFix(invitee, id, {
      lat:
        LARGE_HUNT_CENTER.lat + (lineIndex - 1) * 0.0012 + (index % 2) * 0.0004,
      lon: LARGE_HUNT_CENTER.lon + (index - 15) * 0.00013,
      recordedAt: getPastTimestamp(index % 7 === 0 ? 400 : index),
    });
  }
  await saveRosterEntry(organiser, id, organiser.id, { attendance: "present" });
  const page = await openPhone(organiser);
  await joinLiveHunt(page);
  await expectTilesDrawn(page);
  await captureScreen(page, "live/30-markers");
  await pressButton(page, /^30 participants proches/);
  await expectTilesDrawn(page);
  await captureScreen(page, "live/30-markers-zoomed");
  await enlargeText(page);
  await captureScreen(page, "live/map-large-text");
  await pressButton(page, "Annoncer");
  await page.getByRole("radio", { name: "Chevreuil" }).click();
  await enlargeText(page);
  await captureScreen(page, "live/report-large-text");
  await pressButton(page, "Annoncer 1 chevreuil vu");
  await pressButton(page, "Discussion");
  await pressButton(page, "Promeneur en vue");
  await enlargeText(page);
  await captureScreen(page, "live/chat-large-text");
  await pressButton(page, /localisés/);
  await getVisibleText(page, "Terminer la chasse").waitFor();
  await enlargeText(page);
  await captureScreen(page, "live/participants-large-text");
});

test("a hunt day with 60 invitees", async ({ createUser, openPhone }) => {
  const { id, organiser } = await createLargeHunt(createUser);
  const page = await openPhone(organiser);
  await openLink(page, `/hunt-days/${id}`);
  await pressButton(page, /^Appel/);
  await getVisibleText(page, "Anne Aubert").waitFor();
  await captureScreen(page, "rosters/roll-call-60");
  await page.getByRole("searchbox").fill("helene");
  await captureScreen(page, "rosters/roll-call-search");
  await page.getByRole("searchbox").fill("Zacharie");
  await captureScreen(page, "rosters/roll-call-no-match");
  await pressButton(page, "Effacer la recherche");
  await getVisibleText(page, "Anne Aubert").waitFor();
  await enlargeText(page);
  await captureScreen(page, "rosters/roll-call-large-text");
  await pressButton(page, "Retour");
  await captureScreen(page, "rosters/hunt-day-large-text");

  await restartApp(page, `/hunt-days/${id}`);
  await pressButton(page, /^Plan des postes/);
  await pressButton(page, "Tirer au sort");
  await captureScreen(page, "rosters/plan-60");
  await pressButton(page, /Le gros chêne/);
  await captureScreen(page, "rosters/stand-sheet-60");
  await page.getByRole("dialog").getByRole("searchbox").fill("Zacharie");
  await getVisibleText(page, "Personne ne correspond").waitFor();
  await captureScreen(page, "rosters/stand-sheet-no-match");
  await pressButton(page, "Libérer le poste");
  await pressButton(page, "Voir leurs noms");
  await captureScreen(page, "rosters/unassigned-sheet");
  await pressButton(page, "Fermer");
  await pressButton(page, "Retour");
  await page.mouse.move(4, 400);
  await page.mouse.wheel(0, 650);
  await captureScreen(page, "rosters/invitees-60");
  await pressButton(page, "Plus d’options");
  await pressButton(page, /^Dupliquer/);
  await page.getByLabel("Notes pour les invités").scrollIntoViewIfNeeded();
  await captureScreen(page, "rosters/duplicate-60");
  await pressButton(page, "Voir les 55 autres");
  await captureScreen(page, "rosters/duplicate-60-expanded");
});

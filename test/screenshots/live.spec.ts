import { randomUUID } from "node:crypto";

import { expect, test } from "@/test/e2e/support/fixtures";
import { expectTilesDrawn } from "@/test/e2e/support/map";
import {
  disableAirplaneMode,
  enableAirplaneMode,
  getVisibleText,
  pressButton,
  restartApp,
  setPreviewSetting,
} from "@/test/e2e/support/phone";
import { createAcceptedHuntDay, startLiveHunt } from "@/test/support/api/hunts";
import { createMessage, createReport, sendFix } from "@/test/support/api/live";
import { logDrive, saveStandPlan } from "@/test/support/api/roster";
import { createDemoTerritory } from "@/test/support/api/territories";

import { captureScreen, SMALL_VIEWPORT } from "./support/captureScreen";
import { getPastTimestamp } from "./support/getPastTimestamp";
import { openLink } from "./support/openLink";

const HUNTERS = [
  { name: "Claire Martin", lat: 46.7135, lon: 5.6625, ageS: 2 },
  { name: "Luc Perrin", lat: 46.7052, lon: 5.6655, ageS: 0 },
  { name: "Yann Bertrand", lat: 46.7128, lon: 5.6775, ageS: 70 },
  { name: "Henri Dumas", lat: 46.7048, lon: 5.6745, ageS: 420 },
  { name: "Marie-Bernadette de La Tour-Châteauneuf" },
];

async function createBusyHunt(createUser) {
  const organiser = await createUser("Mathieu Roche");
  const invitees = await Promise.all(
    HUNTERS.map(({ name }) => createUser(name)),
  );
  const [claire, luc, yann] = invitees;
  const territory = await createDemoTerritory(organiser);
  const { id } = await createAcceptedHuntDay(organiser, invitees, {
    territoryId: territory.id,
  });
  await startLiveHunt(organiser, id, getPastTimestamp(3000));
  await createMessage(
    organiser,
    id,
    "Tout le monde est en place ? Les traqueurs partent de la route forestière.",
    { createdAt: getPastTimestamp(2400) },
  );
  await createMessage(claire, id, "Je suis postée", {
    createdAt: getPastTimestamp(2300),
  });
  await createReport(yann, id, {
    lat: 46.7168,
    lon: 5.6745,
    note: "Brocard, au bord du layon",
    createdAt: getPastTimestamp(900),
  });
  await createReport(claire, id, {
    kind: "seen",
    species: "wild_boar",
    count: 3,
    lat: 46.7078,
    lon: 5.6712,
    createdAt: getPastTimestamp(200),
  });
  await createMessage(luc, id, "Ça monte vers les postes 3 et 4");
  for (const [index, { lat, lon, ageS }] of HUNTERS.slice(0, -1).entries()) {
    await sendFix(invitees[index], id, {
      lat,
      lon,
      recordedAt: getPastTimestamp(ageS),
    });
  }
  return {
    organiser,
    invitee: claire,
    huntDayId: id,
    features: territory.features,
  };
}

test("a live hunt from its opening to its end", async ({
  createUser,
  openPhone,
}) => {
  const page = await openPhone((await createBusyHunt(createUser)).organiser, {
    previewSettings: { hasGpsSignal: false },
  });
  await getVisibleText(page, /touchez pour rejoindre/).waitFor();
  await captureScreen(page, "live/bar");
  await pressButton(page, /Revenir à la chasse/);
  await expectTilesDrawn(page);
  await captureScreen(page, "live/explanation");
  await pressButton(page, "Continuer");
  const searchingNotice = getVisibleText(page, "Recherche de votre position");
  await searchingNotice.waitFor();
  await captureScreen(page, "live/searching");
  await setPreviewSetting(page, "hasGpsSignal", true);
  await searchingNotice.waitFor({ state: "hidden" });
  await captureScreen(page, "live/map");

  await pressButton(page, "Annoncer");
  await page.getByRole("tab", { name: "Prélevé" }).click();
  await pressButton(page.getByRole("dialog"), "Annoncer");
  await captureScreen(page, "live/report-invalid");
  await page.getByRole("radio", { name: "Autre" }).click();
  await captureScreen(page, "live/species-list");
  await page.getByRole("searchbox").fill("canard");
  await captureScreen(page, "live/species-search");
  await pressButton(page, "Colvert");
  await page.getByRole("radio", { name: "Chevreuil" }).click();
  await captureScreen(page, "live/report");
  await pressButton(page, "Annoncer 1 chevreuil prélevé");

  await page.getByRole("button", { name: "Ouvrir la discussion" }).hover();
  await page.mouse.down();
  await page.mouse.move(195, 450, { steps: 5 });
  await page.mouse.up();
  await expect(page.getByRole("textbox", { name: "Message" })).toBeVisible();
  await captureScreen(page, "live/chat");
  await enableAirplaneMode(page);
  await pressButton(page, "Promeneur en vue");
  await captureScreen(page, "live/chat-offline");
  await pressButton(page, "Réduire la discussion");
  await captureScreen(page, "live/map-offline");
  await page.route("**/messages", (route) =>
    route.fulfill({ status: 409, json: { code: "live_not_open" } }),
  );
  await disableAirplaneMode(page);
  await pressButton(page, "Discussion");
  await getVisibleText(page, "Réessayer").waitFor();
  await captureScreen(page, "live/chat-failed");
  await pressButton(page, /^3 sangliers vus Claire/);
  await expectTilesDrawn(page);
  await captureScreen(page, "live/map-report");

  await pressButton(page, "Participants");
  await captureScreen(page, "live/participants");
  await pressButton(page, "Terminer la chasse");
  await getVisibleText(page, "Pas encore").waitFor();
  await captureScreen(page, "live/end-dialog");
  await pressButton(page, "Terminer");
  await captureScreen(page, "live/ended");
  await pressButton(page, "Relire la discussion");
  await captureScreen(page, "live/history");
});

test("a view-only hunt in English on a small phone", async ({
  createUser,
  openPhone,
}) => {
  const { organiser, invitee, huntDayId } = await createBusyHunt(createUser);
  const page = await openPhone(invitee, {
    viewport: SMALL_VIEWPORT,
    locale: "en-GB",
    previewSettings: { locationPermission: "blocked" },
  });
  await pressButton(page, /Back to the hunt/);
  await expectTilesDrawn(page);
  await captureScreen(page, "live/small-explanation");
  await pressButton(page, "Continue");
  await captureScreen(page, "live/small-view-only");
  await pressButton(page, "Report");
  await page.getByRole("radio", { name: "Wild boar" }).click();
  await captureScreen(page, "live/small-report");
  await pressButton(page, "Report 1 wild boar seen");
  await getVisibleText(page, "Where was the animal?").waitFor();
  await expectTilesDrawn(page);
  await captureScreen(page, "live/small-pin");
  await pressButton(page.getByRole("dialog"), /Confirm/);
  await pressButton(page, "Chat");
  await captureScreen(page, "live/small-chat");
  await pressButton(page, /located/);
  await captureScreen(page, "live/small-participants");

  const drive = { id: randomUUID(), name: "Les Ronciers" };
  await saveStandPlan(organiser, huntDayId, drive, [
    {
      personId: invitee.id,
      stand: { id: randomUUID(), name: "Le gros chêne", standNumber: 3 },
    },
  ]);
  await logDrive(organiser, huntDayId, drive);
  await restartApp(page, `/live/${huntDayId}`);
  await getVisibleText(page, /Le gros chêne/).waitFor();
  await expectTilesDrawn(page);
  await enableAirplaneMode(page);
  await captureScreen(page, "live/small-all-notices");
});

test("markers that overlap", async ({ createUser, openPhone }) => {
  const { organiser, invitee, huntDayId, features } =
    await createBusyHunt(createUser);
  const stand = features.find(({ standNumber }) => standNumber === 3);
  const [lon, lat] = stand.geometry.coordinates;
  await createReport(invitee, huntDayId, { lat: lat - 0.0014, lon });
  const page = await openPhone(organiser, {
    previewSettings: {
      hasGpsSignal: false,
      position: { lat: HUNTERS[0].lat, lon: HUNTERS[0].lon + 0.0018 },
    },
  });
  await pressButton(page, /Revenir à la chasse/);
  await pressButton(page, "Continuer");
  await expectTilesDrawn(page);
  // The user's stand and position mount after the markers that must stay above them.
  await saveStandPlan(
    organiser,
    huntDayId,
    { id: randomUUID(), name: "Les Ronciers" },
    [{ personId: organiser.id, stand }],
  );
  await setPreviewSetting(page, "hasGpsSignal", true);
  await page.getByRole("button", { name: "Je suis posté" }).waitFor();
  await page.getByRole("img", { name: "Votre position" }).waitFor();
  await getVisibleText(page, "4 localisés").waitFor();
  await captureScreen(page, "live/overlapping-markers");
});

test("a hunt that has not started", async ({ createUser, openPhone }) => {
  const [organiser, invitee] = [
    await createUser(),
    await createUser("Claire Martin"),
  ];
  const huntDay = await createAcceptedHuntDay(organiser, [invitee], {
    title: "Battue intercommunale de la Saint-Hubert aux Grandes Combes",
  });
  const laterHuntDay = await createAcceptedHuntDay(organiser, [invitee], {
    startsAt: getPastTimestamp(-86_400),
  });
  const page = await openPhone(invitee);
  await openLink(page, `/live/${huntDay.id}`);
  await pressButton(page, "Pas maintenant");
  await expectTilesDrawn(page);
  await captureScreen(page, "live/paused");
  await pressButton(page, /Partager ma position/);
  await captureScreen(page, "live/waiting");
  await pressButton(page, "Discussion");
  await captureScreen(page, "live/chat-empty");
  await setPreviewSetting(page, "locationPermission", "approximate");
  await restartApp(page, `/live/${huntDay.id}`);
  await expectTilesDrawn(page);
  await captureScreen(page, "live/approximate");
  await organiser.api.post(`/hunt-days/${huntDay.id}/cancel`);
  await getVisibleText(page, "Cette chasse est annulée").waitFor();
  await captureScreen(page, "live/cancelled");

  for (const [name, path, text] of [
    ["not-open", `/live/${laterHuntDay.id}`, "Le direct n’est pas ouvert"],
    ["unavailable", `/live/${randomUUID()}`, "plus disponible"],
    ["history-empty", `/chat/${laterHuntDay.id}`, "Aucun message"],
  ]) {
    await openLink(page, path);
    await getVisibleText(page, text).waitFor();
    await captureScreen(page, `live/${name}`);
  }
});

import { randomUUID } from "node:crypto";

import { test } from "@/test/e2e/support/fixtures";
import { joinLiveHunt } from "@/test/e2e/support/live";
import {
  disableAirplaneMode,
  enableAirplaneMode,
  getVisibleText,
  pressButton,
  restartApp,
  setPreviewSetting,
} from "@/test/e2e/support/phone";
import {
  createAlert,
  fetchAlerts,
  sendAcknowledgement,
} from "@/test/support/api/alerts";
import { createLiveHunt, endHunt } from "@/test/support/api/hunts";
import { buildFix } from "@/test/support/api/live";
import { createDemoTerritory } from "@/test/support/api/territories";

import {
  captureScreen,
  enlargeText,
  SMALL_VIEWPORT,
} from "./support/captureScreen";
import { openLink } from "./support/openLink";

const DISPLAY_NAMES = [
  "Mathieu Roche",
  "Henri Dumas",
  "Marie-Bernadette de La Tour-Châteauneuf",
];

async function createHunt(createUser) {
  const [organiser, ...invitees] = await Promise.all(
    DISPLAY_NAMES.map((name) => createUser(name)),
  );
  const territory = await createDemoTerritory(organiser);
  const { id } = await createLiveHunt(organiser, invitees, {
    territoryId: territory.id,
  });
  return { organiser, invitees, huntDayId: id };
}

test("sending an alert", async ({ createUser, openPhone, apiUrl }) => {
  const { organiser, invitees, huntDayId } = await createHunt(createUser);
  const page = await openPhone(invitees[0], {
    previewSettings: { hasGpsSignal: false },
  });
  await openLink(page, `/emergency/${huntDayId}`);
  await getVisibleText(page, "Maintenir pour alerter").waitFor();
  await getVisibleText(page, "Recherche de votre position").waitFor();
  await captureScreen(page, "alerts/sos-searching");
  await setPreviewSetting(page, "hasGpsSignal", true);
  await getVisibleText(page, "Latitude").waitFor();
  await captureScreen(page, "alerts/sos");
  await enableAirplaneMode(page);
  await pressButton(page, "Maintenir pour alerter");
  await captureScreen(page, "alerts/confirmation");
  await pressButton(page, "Alerter");
  await captureScreen(page, "alerts/not-sent");
  await disableAirplaneMode(page);
  await getVisibleText(page, "Alerte envoyée").waitFor();
  await sendAcknowledgement(organiser, (await fetchAlerts(organiser))[0].id);
  await getVisibleText(page, /Vue par 1/).waitFor();
  await pressButton(page, "Mettre fin à l’alerte");
  await captureScreen(page, "alerts/sent");
  await pressButton(page, "Mettre fin");
  await pressButton(page, "Retour");
  await captureScreen(page, "alerts/resolved");

  await setPreviewSetting(page, "locationPermission", "approximate");
  await restartApp(page, `/emergency/${randomUUID()}`);
  await getVisibleText(page, /pas sur ce téléphone/).waitFor();
  await captureScreen(page, "alerts/sos-missing-hunt");
  await page.route(`${apiUrl}/alerts`, (route) =>
    route.fulfill({ status: 404, json: { code: "hunt_day_not_found" } }),
  );
  await openLink(page, `/emergency/${huntDayId}`);
  await pressButton(page, "Maintenir pour alerter");
  await pressButton(page, "Alerter");
  await getVisibleText(page, "Réessayer").waitFor();
  await captureScreen(page, "alerts/failed");
  await enlargeText(page);
  await captureScreen(page, "alerts/failed-large-text");
});

test("receiving an alert", async ({ createUser, openPhone }) => {
  const { organiser, invitees, huntDayId } = await createHunt(createUser);
  const page = await openPhone(organiser, {
    previewSettings: { notificationPermission: "blocked" },
  });
  await joinLiveHunt(page);
  await createAlert(invitees[0], huntDayId, {
    position: buildFix({ lat: 46.70804, lon: 5.67471 }),
  });
  await getVisibleText(page, /Déchargez/).waitFor();
  await captureScreen(page, "alerts/received");
  await pressButton(page, "J’ai vu l’alerte");
  await captureScreen(page, "alerts/acknowledged");
  await pressButton(page, "Fermer");
  await captureScreen(page, "alerts/map");
  await endHunt(organiser, huntDayId);
  await getVisibleText(page, "La chasse est terminée").waitFor();
  await captureScreen(page, "alerts/ended");
  await pressButton(page, "Retour");
  await captureScreen(page, "alerts/tabs");
  await pressButton(page, /Alerte\s: Henri Dumas/);
  await getVisibleText(page, /Déchargez/).waitFor();
  await enlargeText(page);
  await captureScreen(page, "alerts/acknowledged-large-text");
});

test("a small phone in English without location access", async ({
  createUser,
  openPhone,
}) => {
  const { organiser, invitees, huntDayId } = await createHunt(createUser);
  const page = await openPhone(invitees[0], {
    viewport: SMALL_VIEWPORT,
    locale: "en-GB",
    previewSettings: { locationPermission: "blocked" },
  });
  await pressButton(page, /Back to the hunt/);
  await getVisibleText(page, "Position not shared").waitFor();
  await enlargeText(page);
  await captureScreen(page, "live/small-explanation-large-text");
  await restartApp(page, `/emergency/${huntDayId}`);
  await getVisibleText(page, "Hold to alert").waitFor();
  await captureScreen(page, "alerts/small-sos");
  const createdAt = new Date(Date.now() - 600_000).toISOString();
  await createAlert(invitees[1], huntDayId, {
    createdAt,
    position: buildFix({ accuracyM: 1200 }),
  });
  await createAlert(organiser, huntDayId, { position: null });
  await getVisibleText(page, "1 other open alert").waitFor();
  await enableAirplaneMode(page);
  await captureScreen(page, "alerts/small-received");
  await pressButton(page, "I have seen the alert");
  await captureScreen(page, "alerts/small-no-position");
  await pressButton(page, "I have seen the alert");
  await captureScreen(page, "alerts/small-reply-not-sent");
  await pressButton(page, "Close");
  await pressButton(page, "Hold to alert");
  await pressButton(page, "Alert");
  await captureScreen(page, "alerts/small-not-sent");
  await pressButton(page, "Back");
  await getVisibleText(page, "Your alert").waitFor();
  await captureScreen(page, "alerts/small-own-bar");
});

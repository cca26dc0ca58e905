import type { Page } from "@playwright/test";

import { DAY_MS } from "@/lib/time";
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
import {
  createTerritory,
  createTerritoryLink,
} from "@/test/support/api/territories";

import {
  captureScreen,
  enlargeText,
  SMALL_VIEWPORT,
} from "./support/captureScreen";
import {
  createClubTerritories,
  createComplexTerritory,
  LONG_NAME,
} from "./support/clubTerritories";
import { delayFailure } from "./support/delayFailure";
import { openLink } from "./support/openLink";

const HEXAGON = [
  [200, 215],
  [300, 285],
  [296, 450],
  [195, 510],
  [80, 440],
  [70, 285],
];

function capturePage(page: Page, name: string) {
  return captureScreen(page, `territories/${name}`);
}

async function captureMap(page: Page, name: string) {
  await expectTilesDrawn(page);
  await capturePage(page, name);
}

async function tapScreen(page: Page, points: number[][]) {
  await expectTilesDrawn(page);
  for (const [x, y] of points) {
    await page.mouse.click(x, y);
  }
}

test("first territory and drawing", async ({ openPhone, createUser }) => {
  const page = await openPhone(await createUser());
  await openTab(page, "Carte");
  await captureMap(page, "map-first-run");
  await pressButton(page, "Territoires");
  await capturePage(page, "list-empty");
  await pressButton(page, "Coller un lien reçu");
  await page.getByLabel("Lien de partage").fill("layon://territory-link/5f0c");
  await pressButton(page, "Ouvrir le territoire");
  await capturePage(page, "link-entry-invalid");
  await page.keyboard.press("Escape");
  await pressButton(page, "Nouveau territoire");
  await pressButton(page, "Créer le territoire");
  await capturePage(page, "name-invalid");
  await page.getByLabel("Nom du territoire").fill("Le Grand Bois");
  await pressButton(page, "Créer le territoire");
  await getVisibleText(page, /Cadrez/).waitFor();
  await captureMap(page, "map-empty");
  await pressButton(page, "Rechercher un élément");
  await capturePage(page, "features-empty");
  await pressButton(page, "Ouvrir la carte");

  await pressButton(page, "Limite");
  await tapScreen(page, HEXAGON);
  await captureMap(page, "drawing");
  await tapScreen(page, [[350, 380]]);
  await pressButton(page, "Enregistrer");
  await captureMap(page, "drawing-crossing");
  await pressButton(page, "Annuler la dernière action");
  await pressButton(page, "Parties");
  await capturePage(page, "drawing-parts");
  await pressButton(page, /Ajouter une enclave/);
  await tapScreen(page, [
    [150, 320],
    [240, 330],
    [190, 420],
  ]);
  await pressButton(page, "Fermer");
  await capturePage(page, "drawing-discard");
  await pressButton(page, "Continuer");
  await page.goBack();
  await captureMap(page, "map-unfinished-drawing");
  await pressButton(page, /Reprendre/);
  await pressButton(page, "Enregistrer");
  await pressButton(page, "Point");
  await tapScreen(page, [[120, 300]]);
  await captureMap(page, "drawing-point");
  await pressButton(page, "Enregistrer");
  await capturePage(page, "editor-new");
});

test("map, features and roles", async ({ openPhone, createUser, apiUrl }) => {
  const page = await openPhone((await createClubTerritories(createUser)).user);
  await openTab(page, "Carte");
  await captureMap(page, "map");
  await tapScreen(page, [[200, 560]]);
  await capturePage(page, "editor-drive");
  await pressButton(page, "Supprimer");
  await capturePage(page, "editor-delete");
  await pressButton(page, "Garder");
  await pressButton(page, "Rechercher un élément");
  await page.route(`${apiUrl}/features`, (route) =>
    route.fulfill({ status: 403, json: { code: "territory_read_only" } }),
  );
  await pressButton(page, /Carrefour Poste/);
  await page.getByLabel("Notes").fill("Échelle à réparer.");
  await pressButton(page, "Enregistrer");
  await capturePage(page, "features");
  await page.getByRole("searchbox").fill("Palombière");
  await capturePage(page, "features-no-match");
  await pressButton(page, "Effacer la recherche");
  await pressButton(page, /Carrefour Poste/);
  await page.getByLabel("N° du poste").fill("0");
  await pressButton(page, "Enregistrer");
  await capturePage(page, "editor-failed");
  await restartApp(page, "/map");
  await pressButton(page, /Le Grand Bois/);
  await capturePage(page, "picker");
  await page.getByRole("radio", { name: "Crêt de la Dôle" }).click();
  await captureMap(page, "map-viewer");
  await pressButton(page, /Le gros chêne/);
  await capturePage(page, "feature-viewer");
  await openLink(page, "/territories");
  await getVisibleText(page, LONG_NAME).waitFor();
  await capturePage(page, "list");
  await pressButton(page, /Forêt domaniale/);
  await capturePage(page, "territory-guest");
  await page.goBack();
  await pressButton(page, /Crêt de la Dôle/);
  await pressButton(page, "Quitter le territoire");
  await capturePage(page, "leave-dialog");
});

test("sharing", async ({ openPhone, createUser, apiUrl }) => {
  const { user, territory } = await createClubTerritories(createUser);
  const page = await openPhone(user);
  await openLink(page, `/territories/${territory.id}`);
  await getVisibleText(page, "Yann Berthet").waitFor();
  await capturePage(page, "territory");
  await pressButton(page, "Partager avec des chasseurs");
  await capturePage(page, "share-hunters");
  await page.keyboard.press("Escape");
  await pressButton(page, /Yann Berthet/);
  await capturePage(page, "share-actions");
  await pressButton(page, "Retirer l’accès");
  await capturePage(page, "share-revoke");
  await pressButton(page, "Retirer");
  await enableAirplaneMode(page);
  await pressButton(page, "Partager avec un groupe");
  await page.getByRole("radio", { name: "ACCA" }).click();
  await pressButton(page, "Créer un lien");
  await getVisibleText(
    page,
    "Supprimer le territoire",
  ).scrollIntoViewIfNeeded();
  await capturePage(page, "sharing-pending");
  await disableAirplaneMode(page);
  await pressButton(page, "Désactiver");
  await capturePage(page, "link-revoke");
  await pressButton(page, "Garder");
  await pressButton(page, "Supprimer le territoire");
  await capturePage(page, "delete-dialog");
  await pressButton(page, "Garder");

  await page.route(`${apiUrl}/territories/${territory.id}`, (route) =>
    route.fulfill({ status: 403, json: { code: "territory_not_owned" } }),
  );
  await pressButton(page, "Renommer");
  await page.getByLabel("Nom du territoire").fill(LONG_NAME);
  await capturePage(page, "rename");
  await pressButton(page, "Enregistrer");
  await getVisibleText(page, /Seul le propriétaire/).waitFor();
  await getVisibleText(page, LONG_NAME).scrollIntoViewIfNeeded();
  await capturePage(page, "territory-failed");
});

test("links and load failures", async ({ openPhone, createUser, apiUrl }) => {
  const owner = await createUser();
  const { id } = await createTerritory(owner);
  const revokedLink = await createTerritoryLink(owner, id);
  const expiredLink = await createTerritoryLink(owner, id, {
    createdAt: new Date(Date.now() - 8 * DAY_MS).toISOString(),
  });
  const page = await openPhone(null, {
    previewSettings: { account: (await createUser()).account },
  });
  const failListRequests = await delayFailure(page, `${apiUrl}/territories`);

  await page.goto(`/territory-link/${expiredLink.id}`);
  await getVisibleText(page, /Connectez-vous/).waitFor();
  await capturePage(page, "link-sign-in");
  await pressButton(page, /Google/);
  await getVisibleText(page, /expiré/).waitFor();
  await capturePage(page, "link-expired");
  await enableAirplaneMode(page);
  await restartApp(page, `/territory-link/${revokedLink.id}`);
  await getVisibleText(page, /besoin du réseau/).waitFor();
  await capturePage(page, "link-offline");
  await disableAirplaneMode(page);
  await getVisibleText(page, /désactivé/).waitFor();
  await capturePage(page, "link-revoked");

  const failRedemption = await delayFailure(
    page,
    `${apiUrl}/territory-links/redeem`,
  );
  await restartApp(page, `/territory-link/${revokedLink.id}`);
  await getVisibleText(page, "Territoire partagé").waitFor();
  await capturePage(page, "link-loading");
  await failRedemption();
  await capturePage(page, "link-error");

  await restartApp(page, "/map");
  await captureMap(page, "map-loading");
  await failListRequests();
  await captureMap(page, "map-error");
  await page.unroute(`${apiUrl}/territories`);
  await openLink(page, `/territories/${id}`);
  await getVisibleText(page, /plus disponible/).waitFor();
  await capturePage(page, "territory-unavailable");
  await openLink(page, `/territories/${id}/draw?type=boundary`);
  await capturePage(page, "drawing-unavailable");
});

test("a shape of 9,000 vertices on a small phone", async ({
  openPhone,
  createUser,
}) => {
  const user = await createUser();
  await createComplexTerritory(user, LONG_NAME);
  const page = await openPhone(user, { viewport: SMALL_VIEWPORT });
  await openTab(page, "Carte");
  await expectTilesDrawn(page);
  await enableAirplaneMode(page);
  await capturePage(page, "map-offline-320");
  await disableAirplaneMode(page);
  await pressButton(page, "Rechercher un élément");
  await pressButton(page, /^Forêt/);
  await pressButton(page, "Retracer");
  await getVisibleText(page, /Zoomez/).waitFor();
  await captureMap(page, "drawing-dense-320");
  await enlargeText(page);
  await capturePage(page, "drawing-large-text");
});

test("English on a small phone", async ({ openPhone, createUser }) => {
  const page = await openPhone((await createClubTerritories(createUser)).user, {
    locale: "en-GB",
    viewport: SMALL_VIEWPORT,
  });
  await openTab(page, "Map");
  await captureMap(page, "map-en-320");
  await pressButton(page, "Search map items");
  await pressButton(page, /Carrefour Stand/);
  await capturePage(page, "editor-en-320");
  await enlargeText(page);
  await capturePage(page, "editor-large-text");
  await restartApp(page, "/territories");
  await getVisibleText(page, "Shared with me").waitFor();
  await capturePage(page, "list-en-320");
  await pressButton(page, /Le Grand Bois/);
  await capturePage(page, "territory-en-320");
  await enlargeText(page);
  await capturePage(page, "territory-large-text");
});

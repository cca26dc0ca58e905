import { randomUUID } from "node:crypto";

import { test } from "@/test/e2e/support/fixtures";
import {
  disableAirplaneMode,
  enableAirplaneMode,
  getVisibleText,
  openTab,
  pressButton,
} from "@/test/e2e/support/phone";
import {
  addGroupMember,
  createGroup,
  requestMembership,
} from "@/test/support/api/groups";
import { createHuntDay } from "@/test/support/api/hunts";
import { createPost, uploadPhoto } from "@/test/support/api/posts";
import {
  createTerritory,
  shareTerritory,
} from "@/test/support/api/territories";

import {
  captureBothTextSizes,
  captureScreen,
  SMALL_VIEWPORT,
} from "./support/captureScreen";
import { LONG_NAME } from "./support/community";
import { openLink } from "./support/openLink";

const LONG_GROUP_NAME =
  "Groupement d’intérêt cynégétique des Hautes-Fagnes et Ourthe";

async function createClub(createUser) {
  const admin = await createUser("Mathieu Roche");
  const group = await createGroup(admin, {
    description: "Battues le samedi, travaux le premier dimanche du mois.",
  });
  const members = [
    await createUser("Luc Perrin"),
    await createUser("Claire Martin"),
    await createUser("Yves Berthod", "CH"),
    await createUser(LONG_NAME, "BE"),
  ];
  for (const member of members) {
    await addGroupMember(admin, group.id, member);
  }
  await requestMembership(await createUser("Émile Favre", "CH"), group.id);
  const requester = await createUser("Henri Dubois");
  await requestMembership(requester, group.id);
  const territory = await createTerritory(admin);
  await shareTerritory(admin, territory.id, { groupId: group.id });
  await createHuntDay(admin, { groupId: group.id });
  await createPost(members[0], {
    audience: "group",
    groupId: group.id,
    text: "Beaucoup de pieds frais à la coulée du ruisseau.",
    mediaKeys: [await uploadPhoto(members[0])],
  });
  for (const name of ["Bécassiers du Jura", LONG_GROUP_NAME]) {
    await addGroupMember(
      members[0],
      (await createGroup(members[0], { name })).id,
      admin,
    );
  }
  await createGroup(members[2], {
    name: "Chamois du Valais",
    description: "La chasse en montagne, de l’approche au retour.",
  });
  await createGroup(members[3], {
    name: "Chasseurs d’Ardenne",
    description: "Sorties, conseils et récits entre Semois et Ourthe.",
    requiresApproval: false,
  });
  return { admin, group, requester, territory };
}

test("a first group", async ({ createUser, openPhone, apiUrl }) => {
  const page = await openPhone(await createUser());
  // The worker's server also holds the groups of earlier tests.
  await page.route(`${apiUrl}/groups?query=*`, (route) =>
    route.fulfill({ json: [] }),
  );
  await openTab(page, "Groupes");
  await getVisibleText(page, "Aucun autre groupe").waitFor();
  await captureScreen(page, "groups/list-empty");
  await page.getByRole("searchbox").fill("Diane");
  await getVisibleText(page, "Aucun groupe trouvé").waitFor();
  await captureScreen(page, "groups/search-empty");
  await pressButton(page, "Nouveau groupe");
  await pressButton(page, "Créer le groupe");
  await captureScreen(page, "groups/form-invalid");
  await enableAirplaneMode(page);
  await page.getByLabel("Nom du groupe").fill("Diane du Jura");
  await captureScreen(page, "groups/form-offline");
  await pressButton(page, "Créer le groupe");
  await captureScreen(page, "groups/page-pending");
  await pressButton(page, "Retour");
  await captureScreen(page, "groups/search-pending");
  await pressButton(page, /^Diane du Jura/);
  await disableAirplaneMode(page);
  await getVisibleText(page, /^Admin$/).waitFor();
  await captureScreen(page, "groups/wall-empty");
  await openTab(page, "Chasses");
  await captureScreen(page, "groups/hunts-empty");

  await openLink(page, `/groups/${randomUUID()}`);
  await getVisibleText(page, "plus disponible").waitFor();
  await captureScreen(page, "groups/page-unavailable");
});

test("an admin's group", async ({ createUser, openPhone }) => {
  const { admin, group, requester, territory } = await createClub(createUser);
  const page = await openPhone(admin);
  await openTab(page, "Groupes");
  await getVisibleText(page, "Chasseurs d’Ardenne").waitFor();
  await captureScreen(page, "groups/list");
  await pressButton(page, /^ACCA du Val.*admin/);
  await getVisibleText(page, "pieds frais").waitFor();
  await captureScreen(page, "groups/wall");
  await page.mouse.wheel(0, 400);
  await captureScreen(page, "groups/wall-scrolled");
  await openTab(page, "Chasses");
  await captureScreen(page, "groups/hunts");
  await pressButton(page, "Options du groupe");
  await captureScreen(page, "groups/menu");
  await pressButton(page, "Supprimer le groupe");
  await captureScreen(page, "groups/delete-dialog");
  await pressButton(page, "Garder");
  await pressButton(page, "Options du groupe");
  await pressButton(page, "Modifier le groupe");
  await captureScreen(page, "groups/edit");
  await page.getByRole("radio", { name: /Ouvert à tous/ }).click();
  await pressButton(page, "Enregistrer");
  await captureScreen(page, "groups/opening-dialog");
  await pressButton(page, "Annuler");
  await pressButton(page, "Fermer");
  await pressButton(page, "Options du groupe");
  await pressButton(page, "Quitter le groupe");
  await captureScreen(page, "groups/handover-dialog");
  await pressButton(page, "Voir les membres");
  await captureScreen(page, "groups/members");

  await enableAirplaneMode(page);
  await pressButton(page, /^Accepter.*Émile Favre/);
  await captureScreen(page, "groups/members-pending");
  await pressButton(page, /^Accepter.*Henri Dubois/);
  await pressButton(page, "Gérer Claire Martin");
  await captureScreen(page, "groups/member-menu");
  await pressButton(page, "Retirer du groupe");
  await captureScreen(page, "groups/remove-dialog");
  await pressButton(page, "Garder");
  await pressButton(page, "Gérer Claire Martin");
  await pressButton(page, /^Nommer admin/);
  await requester.api.delete(`/groups/${group.id}/members/${requester.id}`);
  await disableAirplaneMode(page);
  await getVisibleText(page, "Non envoyé").waitFor();
  await captureScreen(page, "groups/members-failed");
  await pressButton(page, "Gérer Claire Martin");
  await pressButton(page, "Retirer le rôle d’admin");
  await captureScreen(page, "groups/demote-dialog");
  await openLink(page, "/posts/new");
  await getVisibleText(page, /^Un groupe$/).click();
  await captureScreen(page, "groups/picker");
  await openLink(page, `/territories/${territory.id}`);
  await pressButton(page, "Partager avec un groupe");
  await captureScreen(page, "groups/picker-approval-only");
});

test("joining and leaving", async ({ createUser, openPhone }) => {
  const [admin, user] = [await createUser("Yves Berthod"), await createUser()];
  const group = await createGroup(admin, {
    name: "Diane d’Entremont",
    description: "Chamois et cerf, de Bagnes au Grand-Saint-Bernard.",
  });
  const page = await openPhone(user);
  await openLink(page, "/posts/new");
  await getVisibleText(page, /^Un groupe$/).click();
  await captureScreen(page, "groups/picker-empty");
  await openLink(page, "/groups");
  await page.getByRole("searchbox").fill("Entremont");
  await getVisibleText(page, "Chamois et cerf").waitFor();
  await captureScreen(page, "groups/search");
  await pressButton(page, /^Diane d’Entremont/);
  await getVisibleText(page, "Réservé aux membres").waitFor();
  await captureScreen(page, "groups/page-non-member");
  await pressButton(page, /^Demander à rejoindre/);
  await captureScreen(page, "groups/page-requested");
  await addGroupMember(admin, group.id, user);
  await pressButton(page, "Options du groupe");
  await pressButton(page, "Quitter le groupe");
  await captureScreen(page, "groups/leave-dialog");
  await pressButton(page, "Rester");
  await openLink(page, `/groups/${group.id}/edit`);
  await getVisibleText(page, "plus disponible").waitFor();
  await captureScreen(page, "groups/edit-forbidden");
  await enableAirplaneMode(page);
  await openLink(page, "/groups");
  await getVisibleText(page, "Pas de réseau").waitFor();
  await captureScreen(page, "groups/list-offline");
});

test("a refused request", async ({ createUser, openPhone }) => {
  const admin = await createUser("Luc Perrin");
  const group = await createGroup(admin, { name: "Archers du Morvan" });
  const page = await openPhone(await createUser());
  await openLink(page, `/groups/${group.id}`);
  await getVisibleText(page, "Réservé aux membres").waitFor();
  await enableAirplaneMode(page);
  await pressButton(page, /^Demander à rejoindre/);
  await admin.api.delete(`/groups/${group.id}`);
  await disableAirplaneMode(page);
  await getVisibleText(page, "Non envoyé").waitFor();
  await captureScreen(page, "groups/page-failed");
});

test("in English on a small phone", async ({ createUser, openPhone }) => {
  const { admin } = await createClub(createUser);
  const page = await openPhone(admin, {
    locale: "en-GB",
    viewport: SMALL_VIEWPORT,
  });
  await openTab(page, "Groups");
  await captureScreen(page, "groups/list-en-320");
  await pressButton(page, "New group");
  await captureBothTextSizes(page, "groups/form-en-320");
  await pressButton(page, "Close");
  await getVisibleText(page, LONG_GROUP_NAME).first().click();
  await captureBothTextSizes(page, "groups/wall-en-320");
  await pressButton(page, "Back");
  await captureScreen(page, "groups/list-en-320-large-text");
  await pressButton(page, /^ACCA du Val.*admin/);
  await openTab(page, "Members");
  await captureScreen(page, "groups/members-en-320");
  await enableAirplaneMode(page);
  await pressButton(page, /^Accept.*Émile Favre/);
  await getVisibleText(page, "Marie-Hélène").scrollIntoViewIfNeeded();
  await captureBothTextSizes(page, "groups/members-pending-en-320");
});

import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { addGroupMember, createGroup } from "@/test/support/api/groups";
import { createHuntDay, createLiveHunt } from "@/test/support/api/hunts";
import { createMessage, createReport } from "@/test/support/api/live";
import {
  createComment,
  createPost,
  uploadPhoto,
} from "@/test/support/api/posts";
import { createDemoTerritory } from "@/test/support/api/territories";

import { expect, test } from "./support/fixtures";
import { joinLiveHunt } from "./support/live";
import {
  getVisibleText,
  openTab,
  pressButton,
  restartApp,
} from "./support/phone";

const REPORTED_IMPACTS = ["serious", "critical"];

/** Scans the screen once `expectedText` is visible. The assertion is soft, so one run lists every screen's violations. */
async function expectNoSeriousViolation(
  page: Page,
  expectedText: string | RegExp,
) {
  await getVisibleText(page, expectedText).last().waitFor();
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page on each scan, which only cross-origin frames need.
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => REPORTED_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
  expect.soft(findings, page.url()).toEqual([]);
}

test("sign-in and profile setup have no serious axe violation", async ({
  openPhone,
}) => {
  const page = await openPhone(null);
  await expectNoSeriousViolation(page, "Continuer avec Google");

  await pressButton(page, "Continuer avec Google");
  await pressButton(page, /Nouveau compte/);
  await expectNoSeriousViolation(page, "Nom affiché");
});

test("the tabs and their main screens have no serious axe violation", async ({
  createUser,
  openPhone,
}) => {
  const user = await createUser();
  const member = await createUser("Claire Martin");
  const group = await createGroup(user, { name: "Diane du Mont Noir" });
  await addGroupMember(user, group.id, member);
  const post = await createPost(member, {
    audience: "group",
    groupId: group.id,
    mediaKeys: [await uploadPhoto(member)],
  });
  const comment = await createComment(member, post.id);
  const territory = await createDemoTerritory(user, "Crêt de la Dôle");
  await createHuntDay(member, { inviteeIds: [user.id] });
  const page = await openPhone(user);
  await expectNoSeriousViolation(page, post.text);

  await pressButton(page, "Commenter (1)");
  await expectNoSeriousViolation(page, comment.text);
  await pressButton(page, "Retour");
  await pressButton(page, /^Notifications/);
  await expectNoSeriousViolation(page, /vous invite/);
  await pressButton(page, "Retour");
  await pressButton(page, "Nouvelle publication");
  await expectNoSeriousViolation(page, /Qui peut la voir/);
  await pressButton(page, "Fermer");
  await openTab(page, "Carte");
  await expectNoSeriousViolation(page, territory.name);
  await openTab(page, "Groupes");
  await expectNoSeriousViolation(page, /2 membres/);
  await openTab(page, "Profil");
  await expectNoSeriousViolation(page, "Se déconnecter");
  await openTab(page, "Agenda");
  await expectNoSeriousViolation(page, "Mes chasses");
  await pressButton(page, "Nouvelle journée");
  await expectNoSeriousViolation(page, "Créer la journée");
});

test("a hunt's screens have no serious axe violation", async ({
  createUser,
  openPhone,
}) => {
  const organiser = await createUser();
  const invitee = await createUser("Claire Martin");
  const { id: territoryId } = await createDemoTerritory(organiser);
  const { id } = await createLiveHunt(organiser, [invitee], { territoryId });
  await createMessage(invitee, id, "Rien au 4");
  await createReport(invitee, id);
  const page = await openPhone(organiser);

  await joinLiveHunt(page);
  await expectNoSeriousViolation(page, "1 localisé sur 2");
  await pressButton(page, "Annoncer");
  await expectNoSeriousViolation(page, "Annoncer un animal");
  await restartApp(page, `/hunt-days/${id}`);
  await expectNoSeriousViolation(page, "Plan des postes");
  await pressButton(page, /^Tableau de chasse/);
  await expectNoSeriousViolation(page, "Annonces");
});

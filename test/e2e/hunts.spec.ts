import { readFile } from "node:fs/promises";

import { addGroupMember, createGroup } from "@/test/support/api/groups";
import { createHuntDay } from "@/test/support/api/hunts";
import { createDemoTerritory } from "@/test/support/api/territories";

import { expect, test } from "./support/fixtures";
import {
  disableAirplaneMode,
  enableAirplaneMode,
  getVisibleText,
  openTab,
  pressButton,
  restartApp,
} from "./support/phone";

test("acceptance 7: the organiser sees that one invitee accepted and one declined", async ({
  createUser,
  openPhone,
}) => {
  const acceptingUser = await createUser("Apolline Vasseur");
  const decliningUser = await createUser("Barnabé Lenoir");
  const page = await openPhone(await createUser());

  await openTab(page, "Agenda");
  await pressButton(page, "Nouvelle journée");
  await page.getByLabel("Titre").fill("Battue des Ronciers");
  await pressButton(page, "Inviter des chasseurs");
  for (const { displayName } of [acceptingUser, decliningUser]) {
    await page
      .getByLabel("Chercher un chasseur")
      .filter({ visible: true })
      .last()
      .fill(displayName);
    await page.getByRole("checkbox", { name: displayName }).click();
  }
  await pressButton(page, "Ajouter 2 chasseurs");
  await pressButton(page, "Créer la journée");
  for (const [invitee, answer] of [
    [acceptingUser, /^Accepter/],
    [decliningUser, /^Refuser/],
  ] as const) {
    const inviteePage = await openPhone(invitee);
    await openTab(inviteePage, "Agenda");
    await pressButton(inviteePage, answer);
  }

  await expect(
    page.getByRole("button", { name: "Apolline Vasseur" }),
  ).toContainText("Accepté");
  await expect(
    page.getByRole("button", { name: "Barnabé Lenoir" }),
  ).toContainText("Refusé");
});

test("a community event shows its notes and territory only once the request is accepted", async ({
  createUser,
  openPhone,
}) => {
  const organiser = await createUser();
  const event = await createHuntDay(organiser, {
    title: "Journée découverte",
    startsAt: new Date().toISOString(),
    notes: "Code du portail 4512",
    territoryId: (await createDemoTerritory(organiser)).id,
    groupId: (await createGroup(organiser)).id,
    isCommunityEvent: true,
  });
  const page = await openPhone(await createUser("Anne Lejeune"));
  await openTab(page, "Agenda");
  await openTab(page, "Communauté");
  await pressButton(page, /Journée découverte/);
  await pressButton(page, "Demander à participer");
  const organiserPage = await openPhone(organiser);
  await restartApp(organiserPage, `/hunt-days/${event.id}`);
  await expect(getVisibleText(page, "4512")).toHaveCount(0);

  await pressButton(organiserPage, /^Accepter.*Anne Lejeune/);

  await expect(getVisibleText(page, "4512")).toBeVisible();
  await expect(getVisibleText(page, /Lever .* coucher/)).toBeVisible();
});

test("a hunt day created offline for a whole group reaches its members after a restart", async ({
  createUser,
  openPhone,
}) => {
  const organiser = await createUser();
  const member = await createUser("Claire Martin");
  const group = await createGroup(organiser);
  await addGroupMember(organiser, group.id, member);
  const page = await openPhone(organiser);
  await openTab(page, "Agenda");
  await pressButton(page, "Nouvelle journée");
  await page.getByLabel("Titre").fill("Battue de la Combe");
  await pressButton(page, "Inviter tout un groupe");
  await page.getByRole("radio", { name: group.name }).waitFor();

  await enableAirplaneMode(page);
  await page.getByRole("radio", { name: group.name }).click();
  await pressButton(page, "Créer la journée");
  await expect(getVisibleText(page, "Pas encore envoyé")).toBeVisible();
  await restartApp(page);
  await disableAirplaneMode(page);

  await expect
    .poll(async () => (await member.api.get("/hunt-days")).data)
    .toMatchObject([{ title: "Battue de la Combe" }]);
});

test("the calendar file of a duplicate keeps the local time across the end of summer time", async ({
  createUser,
  openPhone,
}) => {
  const organiser = await createUser();
  const huntDay = await createHuntDay(organiser, {
    startsAt: "2031-10-19T06:00:00.000Z",
  });
  const page = await openPhone(organiser);
  await restartApp(page, `/hunt-days/${huntDay.id}/duplicate`);
  await pressButton(page, "Créer la journée");

  const download = page.waitForEvent("download");
  await pressButton(page, "Plus d’options");
  await pressButton(page, "Ajouter à mon calendrier");

  expect(await readFile(await (await download).path(), "utf8")).toContain(
    "DTSTART:20311026T070000Z",
  );
});

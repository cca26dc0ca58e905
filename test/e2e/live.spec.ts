import type { Page } from "@playwright/test";

import { createLiveHunt } from "@/test/support/api/hunts";
import { fetchHistory, sendFix } from "@/test/support/api/live";

import { expect, test } from "./support/fixtures";
import { joinLiveHunt } from "./support/live";
import {
  disableAirplaneMode,
  enableAirplaneMode,
  getVisibleText,
  pressButton,
  restartApp,
} from "./support/phone";

const OFFLINE_DURATION_MS = 6 * 60_000;
const GREEN = "rgb(31, 107, 69)";
const GREY = "rgb(110, 117, 111)";

function getMarkerCircle(page: Page, displayName: string) {
  return page
    .getByRole("img", { name: displayName })
    .getByText(/^[A-Z]{2}$/)
    .locator("..");
}

/** Starts a hunt, and opens the phones of its organiser and its invitee. */
async function openTwoPhones(createUser, openPhone) {
  const organiser = await createUser("Mathieu Roche");
  const invitee = await createUser("Claire Martin");
  const huntDay = await createLiveHunt(organiser, [invitee]);
  const pages: Page[] = await Promise.all([
    openPhone(organiser),
    openPhone(invitee),
  ]);
  const [organiserPage, inviteePage] = pages;
  return { organiser, invitee, huntDay, pages, organiserPage, inviteePage };
}

test.afterEach(({ request, apiUrl }) =>
  request.put(`${apiUrl}/dev/clock`, { data: { offsetMs: 0 } }),
);

test("acceptance 8: markers appear, turn grey after 6 minutes offline, then update", async ({
  createUser,
  openPhone,
}) => {
  const { organiser, huntDay, pages, organiserPage, inviteePage } =
    await openTwoPhones(createUser, openPhone);
  for (const page of pages) {
    await joinLiveHunt(page);
    await page.clock.install();
    await restartApp(page, `/live/${huntDay.id}`);
  }
  const inviteeMarker = getMarkerCircle(organiserPage, "Claire Martin");
  await expect(inviteeMarker).toHaveCSS("background-color", GREEN);
  await expect(getMarkerCircle(inviteePage, "Mathieu Roche")).toBeVisible();

  await enableAirplaneMode(inviteePage);
  await organiser.api.put("/dev/clock", { offsetMs: OFFLINE_DURATION_MS });
  await Promise.all(
    pages.map((page) =>
      page.clock.setSystemTime(Date.now() + OFFLINE_DURATION_MS),
    ),
  );
  await expect(inviteeMarker).toHaveCSS("background-color", GREY);

  await disableAirplaneMode(inviteePage);
  await expect(inviteeMarker).toHaveCSS("background-color", GREEN);
});

test("acceptance 9: a report in four taps gives every participant a marker and a chat entry", async ({
  createUser,
  openPhone,
}) => {
  const { pages, inviteePage } = await openTwoPhones(createUser, openPhone);
  await Promise.all(pages.map(joinLiveHunt));
  await expect(getVisibleText(inviteePage, "2 localisés sur 2")).toBeVisible();

  await pressButton(inviteePage, "Annoncer");
  await inviteePage.getByRole("tab", { name: "Prélevé" }).click();
  await inviteePage.getByRole("radio", { name: "Chevreuil" }).click();
  await pressButton(inviteePage, "Annoncer 1 chevreuil prélevé");

  for (const page of pages) {
    await expect(
      page.locator(".maplibregl-marker").getByLabel("1 chevreuil prélevé"),
    ).toBeInViewport();
    await pressButton(page, "Discussion");
    await expect(
      page.getByRole("button", { name: /^1 chevreuil prélevé (Claire|Vous)/ }),
    ).toBeInViewport();
  }
});

test("acceptance 11: no position is accepted after the organiser ends the hunt", async ({
  createUser,
  openPhone,
}) => {
  const { invitee, huntDay, pages, organiserPage, inviteePage } =
    await openTwoPhones(createUser, openPhone);
  await Promise.all(pages.map(joinLiveHunt));

  await pressButton(organiserPage, "Participants");
  await pressButton(organiserPage, "Terminer la chasse");
  await pressButton(organiserPage, "Terminer");

  await expect(
    getVisibleText(inviteePage, "La chasse est terminée"),
  ).toBeVisible();
  await expect(sendFix(invitee, huntDay.id)).rejects.toMatchObject({
    response: { status: 409 },
  });
});

test("messages written offline survive a restart and arrive once, in order", async ({
  createUser,
  openPhone,
}) => {
  const organiser = await createUser();
  const huntDay = await createLiveHunt(organiser);
  const page = await openPhone(organiser);
  const texts = ["Ça monte vers le 3", "Rien au 4"];
  await joinLiveHunt(page);
  await enableAirplaneMode(page);

  await pressButton(page, "Discussion");
  for (const text of texts) {
    await page.getByRole("textbox", { name: "Message" }).fill(text);
    await page.keyboard.press("Enter");
    await expect(getVisibleText(page, text)).toBeInViewport();
  }
  await expect(getVisibleText(page, "Pas encore envoyé")).toHaveCount(2);
  await restartApp(page);
  await disableAirplaneMode(page);

  await expect
    .poll(async () =>
      (await fetchHistory(organiser, huntDay.id)).messages.map(
        ({ text }) => text,
      ),
    )
    .toEqual(texts);
});

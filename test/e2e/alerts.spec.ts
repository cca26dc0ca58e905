import { createLiveHunt } from "@/test/support/api/hunts";

import { expect, test } from "./support/fixtures";
import { joinLiveHunt } from "./support/live";
import {
  disableAirplaneMode,
  enableAirplaneMode,
  getVisibleText,
  pressButton,
} from "./support/phone";

test("driven hunt: an alert raised offline reaches a second phone, which acknowledges and resolves it", async ({
  createUser,
  openPhone,
}) => {
  const organiser = await createUser("Mathieu Roche");
  const sender = await createUser("Henri Dumas");
  await createLiveHunt(organiser, [sender]);
  const [organiserPage, senderPage] = await Promise.all([
    openPhone(organiser),
    openPhone(sender),
  ]);
  await joinLiveHunt(senderPage);
  await enableAirplaneMode(senderPage);

  await pressButton(senderPage, "SOS, urgence");
  await getVisibleText(senderPage, "Maintenir pour alerter").hover();
  await senderPage.mouse.down();
  await expect(getVisibleText(senderPage, "Alerte non envoyée")).toBeVisible();
  await senderPage.mouse.up();

  await disableAirplaneMode(senderPage);
  await expect(
    getVisibleText(organiserPage, /Henri Dumas a lancé une alerte/),
  ).toBeVisible();
  await expect(organiserPage.locator("body")).toHaveAttribute("data-vibrating");
  await pressButton(organiserPage, "J’ai vu l’alerte");
  await expect(
    getVisibleText(senderPage, "Vue par 1 participant sur 1"),
  ).toBeVisible();

  await pressButton(organiserPage, "Fermer");
  await pressButton(organiserPage, /Alerte\s: Henri Dumas/);
  await pressButton(organiserPage, "Mettre fin à l’alerte");
  await pressButton(organiserPage, "Mettre fin");
  await expect(
    getVisibleText(senderPage, /Alerte levée.*Henri Dumas/),
  ).toBeVisible();
});

import type { Page } from "@playwright/test";

import { pressButton } from "./phone";

/** Opens the live hunt from the bar above the tabs, and agrees to share the position. */
export async function joinLiveHunt(page: Page) {
  await pressButton(page, /Revenir à la chasse/);
  await pressButton(page, "Continuer");
  await page.getByRole("button", { name: "Annoncer" }).waitFor();
}

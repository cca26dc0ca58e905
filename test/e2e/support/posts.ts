import type { Locator, Page } from "@playwright/test";

import { pickGalleryPhotos, pressButton } from "./phone";

const SWIPE_RELEASE_DELAY_MS = 100;

export function selectOption(page: Page, name: string) {
  return page.getByRole("radio", { name }).click();
}

/** Opens the compose screen and fills it, without publishing. */
export async function startPost(
  page: Page,
  text: string,
  photoPaths: string[] = [],
) {
  await pressButton(page, "Nouvelle publication");
  await page.getByLabel("Texte de la publication").fill(text);
  if (photoPaths.length > 0) {
    await pressButton(page, "Ajouter une photo");
    await pickGalleryPhotos(page, photoPaths);
    await page.getByLabel(`Retirer la photo ${photoPaths.length}`).waitFor();
  }
}

export async function swipeLeft(page: Page, photo: Locator) {
  const { x, y, width, height } = await photo.boundingBox();
  await page.mouse.move(x + width * 0.9, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.25, y + height / 2, { steps: 12 });
  // The pointer stops first, so that the result does not depend on the velocity estimated from uneven events.
  await page.waitForTimeout(SWIPE_RELEASE_DELAY_MS);
  await page.mouse.up();
}

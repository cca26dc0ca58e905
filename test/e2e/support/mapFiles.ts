import type { Page } from "@playwright/test";

import { pressButton } from "./phone";

/** Answers the import screen's system picker, in either language. */
export async function pickMapFile(page: Page, name: string, bytes: Uint8Array) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, /^(Choisir un.* fichier|Choose a.* file)$/);
  await (
    await fileChooser
  ).setFiles({
    name,
    mimeType: "application/octet-stream",
    buffer: Buffer.from(bytes),
  });
}

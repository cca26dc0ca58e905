import type { Locator, Page } from "@playwright/test";

const MIN_PRESS_INTERVAL_MS = 350;

/** Screens lower in the stack stay in the document, so a text locator must exclude them. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text).filter({ visible: true });
}

/** The app counts two quick presses of one button as a double tap, so a second press waits, as a person's would. */
export async function pressButton(
  scope: Page | Locator,
  name: string | RegExp,
) {
  const button = scope.getByRole("button", { name, exact: true });
  const elapsedMs = await button.evaluate((element: HTMLElement) => {
    element.addEventListener(
      "click",
      () => (element.dataset.pressedAtMs = String(Date.now())),
      { once: true },
    );
    return Date.now() - Number(element.dataset.pressedAtMs ?? 0);
  });
  if (elapsedMs < MIN_PRESS_INTERVAL_MS) {
    await button.page().waitForTimeout(MIN_PRESS_INTERVAL_MS);
  }
  await button.click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name, exact: true }).click();
}

/** Reloads the app at `path`, as a restart or a deep link does, once the preview has saved its database. */
export async function restartApp(page: Page, path = "/") {
  await page.evaluate(() =>
    navigator.locks.request("layon-database-save", () => undefined),
  );
  await page.goto(path);
}

/** Cuts the network. The app's own files still load, since a phone has them installed. */
export async function enableAirplaneMode(page: Page) {
  // Chromium treats a page served by route.fulfill as remote, and the test API is on loopback.
  await page.context().grantPermissions(["local-network-access"]);
  await page
    .context()
    .route(`${new URL(page.url()).origin}/**`, async (route) => {
      const response = await fetch(route.request().url());
      await route.fulfill({
        status: response.status,
        contentType: response.headers.get("content-type"),
        body: Buffer.from(await response.arrayBuffer()),
      });
    });
  await page.context().setOffline(true);
}

export function disableAirplaneMode(page: Page) {
  return page.context().setOffline(false);
}

export function setPreviewSetting(page: Page, name: string, value: unknown) {
  return page.evaluate(
    ([key, json]) => localStorage.setItem(key, json),
    [`layon.preview.${name}`, JSON.stringify(value)],
  );
}

/** Answers the open photo sheet with files from the gallery. */
export async function pickGalleryPhotos(
  page: Page,
  paths = ["assets/images/landscape-autumn.webp"],
) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Choisir dans la galerie");
  await (await fileChooser).setFiles(paths);
}

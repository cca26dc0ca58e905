import type { Page } from "@playwright/test";

export const SMALL_VIEWPORT = { width: 320, height: 640 };

const LARGE_FONT_SCALE = 1.3;
const MAX_CAPTURE_COUNT = 8;
const CAPTURE_INTERVAL_MS = 250;

/** Saves screenshots/<name>.png once two consecutive captures are identical. */
export async function captureScreen(page: Page, name: string) {
  let previousCapture: Buffer | null = null;
  for (
    let captureCount = 0;
    captureCount < MAX_CAPTURE_COUNT;
    captureCount += 1
  ) {
    await page.waitForTimeout(CAPTURE_INTERVAL_MS);
    const capture = await page.screenshot({
      path: `screenshots/${name}.png`,
      animations: "disabled",
    });
    if (previousCapture?.equals(capture)) {
      return;
    }
    previousCapture = capture;
  }
}

/** Scales the text that is now mounted, as a phone's 130% text size does. react-native-web has no such setting. */
export function enlargeText(page: Page) {
  return page.evaluate((fontScale) => {
    const selector =
      ":is([dir=auto], [dir=auto] span, input, textarea):not([data-enlarged])";
    const elements = [...document.querySelectorAll<HTMLElement>(selector)];
    // Children first, so that an inherited size is not scaled twice.
    for (const element of elements.reverse()) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `calc(${fontSize} * ${fontScale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${fontScale})`;
      element.dataset.enlarged = "true";
    }
  }, LARGE_FONT_SCALE);
}

/** Saves <name>.png, then <name>-large-text.png. The mounted text stays enlarged. */
export async function captureBothTextSizes(page: Page, name: string) {
  await captureScreen(page, name);
  await enlargeText(page);
  await captureScreen(page, `${name}-large-text`);
}

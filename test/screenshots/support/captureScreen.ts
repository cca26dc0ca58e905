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
    const capture = await page.screenshot({ path: `screenshots/${name}.png` });
    if (previousCapture?.equals(capture)) {
      return;
    }
    previousCapture = capture;
  }
}

/** Scales the text that is now mounted, as a phone's 130% text size does. react-native-web has no such setting. */
export function enlargeText(page: Page) {
  return page.evaluate((fontScale) => {
    const selector = ":is([dir=auto], input, textarea):not([data-enlarged])";
    for (const element of document.querySelectorAll<HTMLElement>(selector)) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `calc(${fontSize} * ${fontScale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${fontScale})`;
      element.dataset.enlarged = "true";
    }
  }, LARGE_FONT_SCALE);
}

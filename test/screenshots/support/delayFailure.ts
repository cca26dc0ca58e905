import type { Page } from "@playwright/test";

import { getVisibleText } from "@/test/e2e/support/phone";

/**
 * Leaves the requests to `url` pending, for a loading state. The returned function answers them
 * and all later ones with a 500, and waits for `errorText`.
 */
export async function delayFailure(
  page: Page,
  url: string | RegExp,
  errorText = "Chargement impossible",
) {
  let releaseRequests: () => void;
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(url, async (route) => {
    await release;
    await route.fulfill({ status: 500 });
  });
  return async () => {
    releaseRequests();
    await getVisibleText(page, errorText).waitFor();
  };
}

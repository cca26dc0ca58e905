import type { Page } from "@playwright/test";

/** Opens `path` in the running app, as a deep link does. Unlike restartApp, it does not reload the bundle. */
export function openLink(page: Page, path: string) {
  return page.evaluate((url) => {
    history.pushState(null, "", url);
    dispatchEvent(new PopStateEvent("popstate"));
  }, path);
}

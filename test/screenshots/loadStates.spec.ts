import { randomUUID } from "node:crypto";

import type { Locator, Page, Route } from "@playwright/test";

import { test } from "@/test/e2e/support/fixtures";
import {
  enableAirplaneMode,
  getVisibleText,
  pressButton,
} from "@/test/e2e/support/phone";
import { grantModeratorRole } from "@/test/support/api/posts";

import { captureScreen } from "./support/captureScreen";
import { openLink } from "./support/openLink";

const SIGN_IN_PATH_PATTERN = /^\/(dev\/|auth\/|me$)/;
const PATHS_BY_NAME = {
  "posts/wall": "/",
  "posts/post": `/posts/${randomUUID()}`,
  "friends/list": "/friends",
  "friends/search": "/hunters",
  "friends/page": `/hunters/${randomUUID()}`,
  "friends/blocked": "/blocked-hunters",
  "groups/list": "/groups",
  "groups/page": `/groups/${randomUUID()}`,
  "groups/edit": `/groups/${randomUUID()}/edit`,
  "moderation/flags": "/moderation",
  "profile/notifications": "/notifications",
  "profile/observations": "/observations",
  "maps/storage": "/offline-maps",
  "territories/list": "/territories",
  "territories/territory": `/territories/${randomUUID()}`,
  "territories/features": `/territories/${randomUUID()}/features`,
  "hunts/agenda": "/agenda",
  "hunts/hunt-day": `/hunt-days/${randomUUID()}`,
  "live/hunt": `/live/${randomUUID()}`,
  "live/history": `/chat/${randomUUID()}`,
  "summary/logbook": "/logbook",
};

/** Signs a moderator in on a phone that stores nothing, because `handleRequest` receives every request for data. */
async function openEmptyPhone(
  { openPhone, createUser, apiUrl },
  handleRequest: (route: Route) => unknown,
): Promise<Page> {
  const user = await createUser();
  await grantModeratorRole(user);
  const page = await openPhone(null, {
    previewSettings: { account: user.account },
  });
  await page.route(
    (url: URL) =>
      url.origin === apiUrl && !SIGN_IN_PATH_PATTERN.test(url.pathname),
    handleRequest,
  );
  // The client's timeout would end the loading state before the last capture.
  await page.evaluate(() => {
    Object.defineProperty(XMLHttpRequest.prototype, "timeout", {
      set: () => undefined,
    });
  });
  await pressButton(page, /Google/);
  await page.getByRole("tab", { name: "Profil" }).waitFor();
  return page;
}

async function captureEachPath(
  page: Page,
  stateLocator: Locator,
  stateName: string,
) {
  for (const [name, path] of Object.entries(PATHS_BY_NAME)) {
    await openLink(page, path);
    await stateLocator.first().waitFor();
    await captureScreen(page, `${name}-${stateName}`);
  }
}

test("loading, with no stored data", async ({
  openPhone,
  createUser,
  apiUrl,
}) => {
  const page = await openEmptyPhone(
    { openPhone, createUser, apiUrl },
    () => undefined,
  );
  await captureEachPath(page, page.getByRole("progressbar"), "loading");
});

test("a server error, with no stored data", async ({
  openPhone,
  createUser,
  apiUrl,
}) => {
  const page = await openEmptyPhone(
    { openPhone, createUser, apiUrl },
    (route) => route.fulfill({ status: 500 }),
  );
  await captureEachPath(
    page,
    getVisibleText(page, "Chargement impossible"),
    "error",
  );
});

test("offline, with no stored data", async ({
  openPhone,
  createUser,
  apiUrl,
}) => {
  const page = await openEmptyPhone(
    { openPhone, createUser, apiUrl },
    (route) => route.abort(),
  );
  await enableAirplaneMode(page);
  await captureEachPath(
    page,
    getVisibleText(page, "Pas de réseau"),
    "offline-empty",
  );
});

import {
  type BrowserContextOptions,
  test as base,
  expect,
  type Page,
} from "@playwright/test";

import { type ApiUser, createApiUser } from "@/test/support/apiUsers";
import { startFlaskServer } from "@/test/support/flaskServer";

// The browser logs each request that fails, which the offline and refusal tests cause on purpose.
const NETWORK_LOG_PATTERN = /Failed to load resource|WebSocket connection to/;
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const SMALL_PHONE_INSETS = { top: 24, bottom: 0 };

export interface PhoneOptions extends BrowserContextOptions {
  /** Initial values for the stand-ins' readPreviewSetting. */
  previewSettings?: Record<string, unknown>;
}

interface TestFixtures {
  createUser: (displayName?: string, country?: string) => Promise<ApiUser>;
  /** Opens the app in a new browser context, signed in as `user` or on the sign-in screen. A console error fails the test. */
  openPhone: (
    user: Pick<ApiUser, "account"> | null,
    options?: PhoneOptions,
  ) => Promise<Page>;
}

interface WorkerFixtures {
  hasDemoData: boolean;
  apiUrl: string;
}

function createStorageState(
  origin: string,
  previewSettings: Record<string, unknown>,
) {
  const localStorage = Object.entries(previewSettings).map(([name, value]) => ({
    name: `layon.preview.${name}`,
    value: JSON.stringify(value),
  }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}

async function emulateSafeArea(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  const insets =
    page.viewportSize().height > 700 ? SAFE_AREA_INSETS : SMALL_PHONE_INSETS;
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  hasDemoData: [false, { scope: "worker", option: true }],

  // One server per worker, so that a test may move its clock.
  apiUrl: [
    async ({ hasDemoData }, provide, workerInfo) => {
      const previewPort = new URL(workerInfo.project.use.baseURL).port;
      const { apiUrl, stopServer } = await startFlaskServer([
        "--preview-port",
        previewPort,
        ...(hasDemoData ? [] : ["--no-demo"]),
      ]);
      await provide(apiUrl);
      await stopServer();
    },
    { scope: "worker", timeout: 180_000 },
  ],

  createUser: ({ apiUrl }, provide) =>
    provide((displayName, country) =>
      createApiUser({ baseURL: apiUrl }, displayName, country),
    ),

  openPhone: async ({ browser, baseURL, apiUrl }, provide) => {
    const pages: Page[] = [];
    const consoleErrors: string[] = [];

    await provide(async (user, { previewSettings, ...contextOptions } = {}) => {
      const storageState = createStorageState(baseURL, {
        apiUrl,
        account: user?.account ?? null,
        ...previewSettings,
      });
      const context = await browser.newContext({
        storageState,
        reducedMotion: "reduce",
        ...contextOptions,
      });
      const page = await context.newPage();
      pages.push(page);
      page.on("pageerror", (error) =>
        consoleErrors.push(error.stack ?? error.message),
      );
      page.on("console", (message) => {
        if (
          message.type() === "error" &&
          !NETWORK_LOG_PATTERN.test(message.text())
        ) {
          consoleErrors.push(message.text());
        }
      });

      await emulateSafeArea(page);
      await page.goto("/");
      if (user) {
        await page.getByRole("button", { name: "Google" }).click();
        await expect(page.getByRole("tab", { name: "Agenda" })).toBeVisible();
      }
      return page;
    });

    await Promise.all(pages.map((page) => page.context().close()));
    expect(consoleErrors).toEqual([]);
  },
});

export { expect };

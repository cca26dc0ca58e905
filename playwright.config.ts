import { availableParallelism } from "node:os";

import { defineConfig } from "@playwright/test";
import which from "which";

const PREVIEW_PORT = Number(process.env.E2E_PREVIEW_PORT ?? 8092);
const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];
const DISABLED_CHROMIUM_FEATURES = [
  // For each browser context, these start renderer processes that no test uses.
  "SpareRendererForSitePerProcess",
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxPopup",
  // Chromium reads only the last --disable-features, so these repeat Playwright's defaults:
  // its workarounds, then the features that use the network at startup.
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "PaintHolding",
  "AimEnabled",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PreconnectToSearch",
];

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) =>
      which.sync(command, { nothrow: true }),
    ).find(Boolean);
  if (!path) {
    throw new Error(
      `None of ${CHROMIUM_COMMANDS.join(", ")} is on PATH, and CHROMIUM_PATH is not set`,
    );
  }
  return path;
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  // Each worker has its own API server, with its own PostgreSQL connections.
  workers: Math.min(availableParallelism(), 4),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "fr-FR",
    timezoneId: "Europe/Paris",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: [`--disable-features=${DISABLED_CHROMIUM_FEATURES.join(",")}`],
    },
  },
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    { name: "screenshots", testDir: "test/screenshots" },
  ],
  webServer: {
    command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
    port: PREVIEW_PORT,
  },
});

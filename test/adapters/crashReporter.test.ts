import * as Sentry from "@sentry/react-native";

import { createCrashReporter } from "@/services/device/adapters/crashReporter";

jest.mock("@sentry/react-native", () => ({ init: jest.fn() }));

const CONFIGURATION = { sentryDsn: "https://key@sentry.example.org/1" };

test("starts Sentry without personal data or request URLs", () => {
  createCrashReporter(CONFIGURATION);

  expect(Sentry.init.mock.lastCall[0]).toMatchObject({
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableNetworkBreadcrumbs: false,
  });
});

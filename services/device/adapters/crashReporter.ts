import * as Sentry from "@sentry/react-native";

import type { AppConfiguration } from "@/services/device/configuration";
import type { CrashReporter } from "@/services/device/interfaces/crashReporter";

export function createCrashReporter({
  sentryDsn,
}: AppConfiguration): CrashReporter {
  // Breadcrumbs record request URLs, and a tile URL reveals a location. The native SDKs read the last two options.
  const privacyOptions = {
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableNetworkBreadcrumbs: false,
    enableCaptureFailedRequests: false,
  };
  if (sentryDsn) {
    Sentry.init({ dsn: sentryDsn, ...privacyOptions });
  }
  return { reportError: (error) => void Sentry.captureException(error) };
}

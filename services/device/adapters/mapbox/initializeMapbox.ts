import { setAccessToken, setTelemetryEnabled } from "@rnmapbox/maps";

let initialization: Promise<void> | undefined;

async function configureSdk(accessToken: string): Promise<void> {
  await setAccessToken(accessToken);
  // Android creates a temporary map for this call, which needs the token.
  setTelemetryEnabled(false);
}

/** Configures the SDK on the first call only. */
export function initializeMapbox(accessToken: string): Promise<void> {
  initialization ??= configureSdk(accessToken);
  return initialization;
}

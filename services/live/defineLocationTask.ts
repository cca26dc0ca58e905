import type { Services } from "@/services/services";

/** Each entry point calls this at module scope, because the system also starts the app without any screen. */
export function defineLocationTask(
  { adapters, authentication }: Services,
  restoreLanguage?: () => Promise<void>,
): void {
  const { locationTask, crashReporter } = adapters;

  locationTask.defineTask(async (positions) => {
    // First, because opening the session may show an alert's notification.
    await restoreLanguage?.();
    const session = await authentication.restoreSession();
    if (session) {
      await session.live
        .handlePositions(positions)
        .catch(crashReporter.reportError);
    } else if (authentication.store.getState().status !== "restoreFailed") {
      await locationTask.stopUpdates();
    }
  });
}

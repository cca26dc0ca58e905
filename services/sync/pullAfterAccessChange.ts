import type { Session } from "@/services/session";

/** A friendship, a block or a membership changes which posts, territories and hunt days the user may see. */
export function pullAfterAccessChange({ pulls, connectivity }: Session): void {
  // In the background, the pulls wait for the return to the foreground.
  if (connectivity.getState().isForeground) {
    void pulls.runWatchedPulls();
  }
}

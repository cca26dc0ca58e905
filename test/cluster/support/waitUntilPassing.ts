import { setTimeout as sleep } from "node:timers/promises";

// Longer than beat's interval, and than the outbox's first two retry delays together.
const TIMEOUT_MS = 100_000;
const POLL_INTERVAL_MS = 250;

/** Repeats `runAssertion` until it passes. After TIMEOUT_MS, throws its last error. */
export async function waitUntilPassing(runAssertion: () => unknown) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    try {
      await runAssertion();
      return;
    } catch {
      await sleep(POLL_INTERVAL_MS);
    }
  }
  await runAssertion();
}

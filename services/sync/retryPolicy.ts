import { MINUTE_MS, SECOND_MS } from "@/lib/time";
import type { Failure } from "@/services/api/errors";
import type { OutboxItem } from "@/services/database/schema/sync";

const RETRY_DELAYS_MS = [
  5 * SECOND_MS,
  30 * SECOND_MS,
  2 * MINUTE_MS,
  10 * MINUTE_MS,
];
const EMERGENCY_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_ATTEMPT_COUNT = 10;

export function getRetryDelayMs(attemptCount: number): number {
  return RETRY_DELAYS_MS[Math.min(attemptCount, RETRY_DELAYS_MS.length) - 1];
}

export function getRemainingBackoffMs(
  { lastFailureAtMs, nextAttemptAtMs }: OutboxItem,
  deviceTimeMs: number,
): number {
  // The whole queue would otherwise wait for the device clock to catch up.
  const isClockSetBack = deviceTimeMs < lastFailureAtMs;
  return isClockSetBack ? 0 : nextAttemptAtMs - deviceTimeMs;
}

export function getStateAfterFailure(
  item: OutboxItem,
  failure: Failure,
  deviceTimeMs: number,
): Partial<OutboxItem> {
  const attemptCount = item.attemptCount + 1;
  const isEmergency = item.queue === "emergency";
  const hasAttemptsLeft = isEmergency || attemptCount < MAX_ATTEMPT_COUNT;
  const delayMs = isEmergency
    ? EMERGENCY_RETRY_DELAY_MS
    : Math.max(getRetryDelayMs(attemptCount), failure.retryAfterMs ?? 0);

  return {
    status:
      failure.kind !== "refused" && hasAttemptsLeft ? "pending" : "failed",
    attemptCount,
    lastFailureAtMs: deviceTimeMs,
    nextAttemptAtMs: deviceTimeMs + delayMs,
    hasReceivedResponse:
      item.hasReceivedResponse || failure.status !== undefined,
    errorCode: failure.code,
  };
}

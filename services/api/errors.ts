import { isAxiosError } from "axios";

import { SECOND_MS } from "@/lib/time";
import type { CrashReporter } from "@/services/device/interfaces/crashReporter";

import type { ApiSchemas } from "./types";

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];
// For responses that a proxy generates, which have no `code`.
const STATUS_ERROR_CODES: Partial<Record<number, string>> = {
  413: "payload_too_large",
  429: "rate_limited",
};
const NON_REFUSAL_CODES = [
  "network_error",
  "server_error",
  "rate_limited",
  "unknown",
];

/** A failure detected on the device. Like a server refusal, it has a `code` that the locales translate. */
export class CodedError extends Error {
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.code = code;
  }
}

export interface Failure {
  /** unreachable: no response. transient: a response that a retry may change. refused: final. unexpected: a defect. */
  kind: "unreachable" | "transient" | "refused" | "unexpected";
  code: string;
  status?: number;
  retryAfterMs?: number;
}

export function classifyFailure(error: unknown): Failure {
  if (error instanceof CodedError) {
    return { kind: "refused", code: error.code };
  }
  if (!isAxiosError<Partial<ApiSchemas["Error"]> | null>(error)) {
    return { kind: "unexpected", code: "unknown" };
  }
  if (!error.response) {
    return { kind: "unreachable", code: "network_error" };
  }

  const { status, data, headers } = error.response;
  const isRefused =
    status >= 400 &&
    status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(status);
  return {
    kind: isRefused ? "refused" : "transient",
    code: data?.code ?? STATUS_ERROR_CODES[status] ?? "server_error",
    status,
    // A 5xx follows the outbox's backoff, even if a proxy adds Retry-After.
    retryAfterMs:
      status < 500 ? (Number(headers["retry-after"]) || 0) * SECOND_MS : 0,
  };
}

/** Returns whether `errorCode` proves that a write was not stored. After any other failure, only its response may have been lost. */
export function isRefusalCode(errorCode: string | null): boolean {
  return errorCode !== null && !NON_REFUSAL_CODES.includes(errorCode);
}

/** Classifies `error`, and sends it to `crashReporter` if it is unexpected. */
export function reportFailure(
  crashReporter: CrashReporter,
  error: unknown,
): Failure {
  const failure = classifyFailure(error);
  if (failure.kind === "unexpected") {
    crashReporter.reportError(error);
  }
  return failure;
}

import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/lib/time";
import { RELIABLE_EXCHANGE } from "@/test/services/simulation/faultyTransport";
import { advanceTime } from "@/test/support/phone";

import type { Action } from "./action";

const CLOCK_OFFSETS_MS = [
  0,
  20 * SECOND_MS,
  -5 * MINUTE_MS,
  HOUR_MS,
  -3 * HOUR_MS,
];
const MAX_ATTEMPT_COUNT = 10;
const ATTEMPT_DURATION_MS = 10;

function deleteUserTokens(tokens: Map<string, string>, userId: string) {
  for (const [token, tokenUserId] of tokens) {
    if (tokenUserId === userId) {
      tokens.delete(token);
    }
  }
}

export const restartApp: Action = ({ phone }) => phone.restartApp();

export const deliverLateRequests: Action = ({ phone }) =>
  phone.deliverLateRequests();

export const toggleConnection: Action = ({ phone, session }) =>
  phone.adapters.deviceMonitor.setConnected(
    !session.connectivity.getState().isConnected,
  );

export const shiftClock: Action = ({ phone, pickOne }) => {
  phone.clockOffsetMs = pickOne(CLOCK_OFFSETS_MS);
};

export const expireAccessToken: Action = ({ phone: { server, user } }) =>
  deleteUserTokens(server.accessTokens, user.id);

export const expireSignIn: Action = ({ phone: { server, user } }) => {
  deleteUserTokens(server.accessTokens, user.id);
  deleteUserTokens(server.refreshTokens, user.id);
};

/** Fails the first item of each queue without simulating an hour of backoff. */
export const exhaustAttempts: Action = async ({ phone, session, pickOne }) => {
  const { exchanges } = phone;
  const outcome = pickOne(["serverError", "responseLost"] as const);
  phone.exchanges = [{ ...RELIABLE_EXCHANGE, outcome }];
  for (
    let attemptCount = 0;
    attemptCount < MAX_ATTEMPT_COUNT;
    attemptCount += 1
  ) {
    session.sender.sendWithoutBackoff();
    await advanceTime(ATTEMPT_DURATION_MS);
  }
  phone.exchanges = exchanges;
};

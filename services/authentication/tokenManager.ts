import { HttpStatusCode } from "axios";

import { createAnonymousClient } from "@/services/api/anonymousClient";
import { postSignOut, postTokenRefresh } from "@/services/api/authentication";
import { classifyFailure } from "@/services/api/errors";
import type { Adapters } from "@/services/device/interfaces";

import {
  type Credentials,
  deleteCredentials,
  writeCredentials,
} from "./credentials";

export interface TokenManager {
  getAccessToken(): string;
  /** Concurrent callers share one request. Only a 401 ends the sign-in; any other failure keeps it. */
  refreshAccessToken(): Promise<void>;
  /** Ends a sign-in whose tokens the server refuses. */
  expireSignIn(): void;
  /** Deletes the tokens from the device, and revokes them if the server is reachable. */
  revokeTokens(): Promise<void>;
}

export function createTokenManager(
  adapters: Adapters,
  credentials: Credentials,
  onExpired: () => void,
): TokenManager {
  const client = createAnonymousClient(adapters);
  let { accessToken } = credentials;
  let pendingRefresh: Promise<void> | null = null;
  let isSignedIn = true;

  function expireSignIn(): void {
    if (isSignedIn) {
      isSignedIn = false;
      deleteCredentials(adapters.secureStore).catch(
        adapters.crashReporter.reportError,
      );
      onExpired();
    }
  }

  async function requestAccessToken(): Promise<void> {
    try {
      ({ accessToken } = await postTokenRefresh(
        client,
        credentials.refreshToken,
      ));
    } catch (error) {
      if (classifyFailure(error).status === HttpStatusCode.Unauthorized) {
        expireSignIn();
      }
      throw error;
    } finally {
      pendingRefresh = null;
    }
    if (isSignedIn) {
      await writeCredentials(adapters.secureStore, {
        ...credentials,
        accessToken,
      });
    }
  }

  return {
    getAccessToken: () => accessToken,
    refreshAccessToken: () => (pendingRefresh ??= requestAccessToken()),
    expireSignIn,
    async revokeTokens() {
      isSignedIn = false;
      await deleteCredentials(adapters.secureStore);
      // Sign-out must work offline, and the device no longer holds the token.
      postSignOut(client, credentials.refreshToken).catch(() => undefined);
    },
  };
}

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
  /** Makes a refusal of the tokens count as the account's deletion, whose response may be lost. */
  recordDeletionRequest(): Promise<void>;
  /** Ends the sign-in of an account that the server has deleted. */
  confirmDeletion(): void;
}

interface SignInObserver {
  onExpired(): void;
  onAccountDeleted(): void;
}

export function createTokenManager(
  adapters: Adapters,
  initialCredentials: Credentials,
  observer: SignInObserver,
): TokenManager {
  const client = createAnonymousClient(adapters);
  let credentials = initialCredentials;
  let pendingRefresh: Promise<void> | null = null;
  let isSignedIn = true;

  function endSignIn(onEnded: () => void): void {
    if (isSignedIn) {
      isSignedIn = false;
      deleteCredentials(adapters.secureStore).catch(
        adapters.crashReporter.reportError,
      );
      onEnded();
    }
  }

  function expireSignIn(): void {
    endSignIn(
      credentials.isDeletionRequested
        ? observer.onAccountDeleted
        : observer.onExpired,
    );
  }

  async function updateCredentials(
    changes: Partial<Credentials>,
  ): Promise<void> {
    credentials = { ...credentials, ...changes };
    if (isSignedIn) {
      await writeCredentials(adapters.secureStore, credentials);
    }
  }

  async function requestAccessToken(): Promise<void> {
    try {
      const { accessToken } = await postTokenRefresh(
        client,
        credentials.refreshToken,
      );
      await updateCredentials({ accessToken, isDeletionRequested: false });
    } catch (error) {
      if (classifyFailure(error).status === HttpStatusCode.Unauthorized) {
        expireSignIn();
      }
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  return {
    getAccessToken: () => credentials.accessToken,
    refreshAccessToken: () => (pendingRefresh ??= requestAccessToken()),
    expireSignIn,
    recordDeletionRequest: () =>
      updateCredentials({ isDeletionRequested: true }),
    confirmDeletion: () => endSignIn(observer.onAccountDeleted),
    async revokeTokens() {
      isSignedIn = false;
      await deleteCredentials(adapters.secureStore);
      // Sign-out must work offline, and the device no longer holds the token.
      postSignOut(client, credentials.refreshToken).catch(() => undefined);
    },
  };
}

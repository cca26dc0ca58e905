import { createStore, type StoreApi } from "zustand/vanilla";

import { createAnonymousClient } from "@/services/api/anonymousClient";
import { postGoogleSignIn } from "@/services/api/authentication";
import { CodedError } from "@/services/api/errors";
import type { Database } from "@/services/database/database";
import { findProfile, storeProfile } from "@/services/database/queries/users";
import type { Adapters } from "@/services/device/interfaces";
import { createSession, type Session } from "@/services/session";
import {
  type ConnectivityStore,
  updateConnectivity,
} from "@/services/sync/connectivity";
import { startSync } from "@/services/sync/startSync";

import {
  type Credentials,
  deleteCredentials,
  readCredentials,
  writeCredentials,
} from "./credentials";
import { deleteLocalData } from "./deleteLocalData";
import { createTokenManager } from "./tokenManager";
import { openUserDatabase } from "./userStorage";

export interface AuthenticationState {
  status: "restoring" | "restoreFailed" | "signedOut" | "expired" | "signedIn";
  session: Session | null;
}

export interface Authentication {
  store: StoreApi<AuthenticationState>;
  /** Opens the stored sign-in without the network. The screens and the background task may both call it. */
  restoreSession(): Promise<Session | null>;
  signIn(): Promise<void>;
  /** Keeps the user's database and files, so that unsent items wait for their next sign-in. */
  signOut(): Promise<void>;
  /** Stops the session's timers, requests and socket, and keeps the stored sign-in. */
  stopSync(): void;
}

export function createAuthentication(
  adapters: Adapters,
  connectivity: ConnectivityStore,
): Authentication {
  const store = createStore<AuthenticationState>(() => ({
    status: "restoring",
    session: null,
  }));
  let restoration: Promise<void> | null = null;
  let stopSessionSync: (() => void) | null = null;

  function openSession(credentials: Credentials, database: Database): void {
    const tokens = createTokenManager(adapters, credentials, {
      onExpired: () => closeSession("expired"),
      onAccountDeleted() {
        // Closing first unmounts the screens, which read the database.
        closeSession("signedOut");
        void deleteLocalData(session);
      },
    });
    const session = createSession({
      userId: credentials.userId,
      adapters,
      connectivity,
      database,
      tokens,
    });
    stopSessionSync = startSync(session);
    store.setState({ status: "signedIn", session });
  }

  function stopSync(): void {
    stopSessionSync?.();
    stopSessionSync = null;
  }

  function closeSession(status: "signedOut" | "expired"): void {
    stopSync();
    // Without a session, no request would correct a stale value.
    updateConnectivity(connectivity, { isServerReachable: true });
    store.setState({ status, session: null });
  }

  async function openStoredSession(): Promise<void> {
    const credentials = await readCredentials(adapters.secureStore);
    if (credentials) {
      const database = await openUserDatabase(adapters, credentials.userId);
      if (findProfile(database)) {
        openSession(credentials, database);
        return;
      }
      // The iOS keychain outlives an uninstall; the database does not.
      await deleteCredentials(adapters.secureStore);
    }
    store.setState({ status: "signedOut" });
  }

  return {
    store,
    stopSync,
    async restoreSession() {
      restoration ??= openStoredSession().catch((error: unknown) => {
        restoration = null;
        adapters.crashReporter.reportError(error);
        store.setState({ status: "restoreFailed" });
      });
      await restoration;
      return store.getState().session;
    },
    async signIn() {
      if (adapters.configuration.apiUrl === "") {
        throw new CodedError(
          "server_not_configured",
          "The app was built without API_URL",
        );
      }
      const idToken = await adapters.identityProvider.requestIdToken();
      if (idToken === null) {
        return;
      }
      const { user, accessToken, refreshToken } = await postGoogleSignIn(
        createAnonymousClient(adapters),
        idToken,
      );
      const database = await openUserDatabase(adapters, user.id);
      // A stored profile may have an unsent edit; the profile pull updates it.
      if (!findProfile(database)) {
        storeProfile(database, user);
      }
      const credentials = { userId: user.id, accessToken, refreshToken };
      await writeCredentials(adapters.secureStore, credentials);
      openSession(credentials, database);
    },
    async signOut() {
      await store.getState().session?.tokens.revokeTokens();
      closeSession("signedOut");
    },
  };
}

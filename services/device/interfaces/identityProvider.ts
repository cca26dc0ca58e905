export interface IdentityProvider {
  /** Resolves to a Google ID token, or to null if the user cancels. */
  requestIdToken(): Promise<string | null>;
}

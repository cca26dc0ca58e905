import type { SecureStore } from "@/services/device/interfaces/secureStore";

const CREDENTIALS_KEY = "layon.credentials";

export interface Credentials {
  userId: string;
  accessToken: string;
  refreshToken: string;
  /** Set from a request to delete the account until a token refresh shows that the account still exists. */
  isDeletionRequested?: boolean;
}

export async function readCredentials(
  secureStore: SecureStore,
): Promise<Credentials | null> {
  const json = await secureStore.getItem(CREDENTIALS_KEY);
  return json === null ? null : JSON.parse(json);
}

export function writeCredentials(
  secureStore: SecureStore,
  credentials: Credentials,
): Promise<void> {
  return secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function deleteCredentials(secureStore: SecureStore): Promise<void> {
  return secureStore.deleteItem(CREDENTIALS_KEY);
}

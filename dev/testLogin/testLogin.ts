import axios from "axios";
import { create } from "zustand";

import type { IdentityProvider } from "@/services/device/interfaces/identityProvider";

const REQUEST_TIMEOUT_MS = 15_000;

export interface TestAccount {
  subject: string;
  email: string;
  name: string;
  description?: string;
}

interface AccountChoice {
  accounts: TestAccount[];
  /** Set while the chooser is open. */
  resolveChoice: ((account: TestAccount | null) => void) | null;
}

export const useAccountChoiceStore = create<AccountChoice>(() => ({
  accounts: [],
  resolveChoice: null,
}));

export async function fetchTestIdToken(
  apiUrl: string,
  account: TestAccount,
): Promise<string> {
  return (
    await axios.post(`${apiUrl}/dev/id-token`, account, {
      timeout: REQUEST_TIMEOUT_MS,
    })
  ).data.idToken;
}

/** Shows AccountChooser in place of Google's page, and has the development server sign the ID token. */
export function createTestLogin(apiUrl: string): IdentityProvider {
  return {
    async requestIdToken() {
      const { data: accounts } = await axios.get<TestAccount[]>(
        `${apiUrl}/dev/accounts`,
        { timeout: REQUEST_TIMEOUT_MS },
      );
      const account = await new Promise<TestAccount | null>((resolveChoice) =>
        useAccountChoiceStore.setState({ accounts, resolveChoice }),
      );
      useAccountChoiceStore.setState({ resolveChoice: null });
      return account && fetchTestIdToken(apiUrl, account);
    },
  };
}

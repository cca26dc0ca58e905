import { readPreviewSetting } from "@/dev/previewSettings";
import {
  createTestLogin,
  fetchTestIdToken,
  type TestAccount,
} from "@/dev/testLogin/testLogin";
import type { AppConfiguration } from "@/services/device/configuration";
import type { IdentityProvider } from "@/services/device/interfaces/identityProvider";

/** The test login. The `account` preview setting skips its chooser. */
export function createIdentityProvider({
  apiUrl,
}: AppConfiguration): IdentityProvider {
  return {
    requestIdToken() {
      const account = readPreviewSetting<TestAccount>("account");
      return account
        ? fetchTestIdToken(apiUrl, account)
        : createTestLogin(apiUrl).requestIdToken();
    },
  };
}

import { applicationId } from "expo-application";
import { AuthRequest, exchangeCodeAsync, Prompt } from "expo-auth-session";
import { Platform } from "react-native";

import { CodedError } from "@/services/api/errors";
import type { AppConfiguration } from "@/services/device/configuration";
import type { IdentityProvider } from "@/services/device/interfaces/identityProvider";

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
  tokenEndpoint: "https://oauth2.googleapis.com/token",
};

async function exchangeAuthorizationCode(
  { clientId, redirectUri, codeVerifier = "" }: AuthRequest,
  code: string,
): Promise<string> {
  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code,
      extraParams: { code_verifier: codeVerifier },
    },
    GOOGLE_ENDPOINTS,
  ).catch(() => {
    throw new CodedError(
      "google_unavailable",
      "The authorization code exchange failed",
    );
  });
  if (!idToken) {
    throw new CodedError(
      "invalid_id_token",
      "The token response has no id_token",
    );
  }
  return idToken;
}

// The Google provider's hook reports no failed exchange, so this uses the authorization code flow with PKCE directly.
export function createIdentityProvider({
  googleIosClientId,
  googleAndroidClientId,
}: AppConfiguration): IdentityProvider {
  return {
    async requestIdToken() {
      const clientId =
        Platform.OS === "ios" ? googleIosClientId : googleAndroidClientId;
      if (!clientId) {
        throw new CodedError(
          "google_not_configured",
          `No Google client id for platform=${Platform.OS}`,
        );
      }
      const request = new AuthRequest({
        clientId,
        redirectUri: `${applicationId}:/oauthredirect`,
        scopes: ["openid", "profile", "email"],
        prompt: Prompt.SelectAccount,
      });
      const result = await request.promptAsync(GOOGLE_ENDPOINTS);
      if (result.type === "error" && result.params.error !== "access_denied") {
        throw new CodedError(
          "invalid_id_token",
          `Authorization failed with error=${result.params.error}`,
        );
      }
      return result.type === "success"
        ? exchangeAuthorizationCode(request, result.params.code)
        : null;
    },
  };
}

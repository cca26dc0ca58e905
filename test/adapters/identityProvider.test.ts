import { exchangeCodeAsync } from "expo-auth-session";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";

import { createIdentityProvider } from "@/services/device/adapters/identityProvider";

jest.mock("expo-application", () => ({ applicationId: "app.layon" }));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-auth-session", () => ({
  ...jest.requireActual("expo-auth-session"),
  exchangeCodeAsync: jest.fn(),
}));

const CONFIGURATION = {
  googleIosClientId: "ios-client",
  googleAndroidClientId: "android-client",
};

function answerAuthorization(query: string) {
  openAuthSessionAsync.mockImplementation(
    async (authorizationUrl, redirectUri) => ({
      type: "success",
      url: `${redirectUri}?${query}&state=${new URL(authorizationUrl).searchParams.get("state")}`,
    }),
  );
  exchangeCodeAsync.mockResolvedValue({ idToken: "id-token" });
}

test("requests a code with PKCE for the platform's client", async () => {
  answerAuthorization("code=abc");

  await createIdentityProvider(CONFIGURATION).requestIdToken();

  expect(
    Object.fromEntries(
      new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams,
    ),
  ).toMatchObject({
    client_id: `${Platform.OS}-client`,
    redirect_uri: "app.layon:/oauthredirect",
    response_type: "code",
    code_challenge_method: "S256",
    scope: "openid profile email",
  });
});

test("resolves to the ID token of the code exchange", async () => {
  answerAuthorization("code=abc");

  expect(await createIdentityProvider(CONFIGURATION).requestIdToken()).toBe(
    "id-token",
  );
});

test("resolves to null when the user refuses", async () => {
  answerAuthorization("error=access_denied");

  expect(
    await createIdentityProvider(CONFIGURATION).requestIdToken(),
  ).toBeNull();
});

test("rejects with google_unavailable when the exchange fails", async () => {
  answerAuthorization("code=abc");
  exchangeCodeAsync.mockRejectedValue(new Error("Network request failed"));

  await expect(
    createIdentityProvider(CONFIGURATION).requestIdToken(),
  ).rejects.toMatchObject({ code: "google_unavailable" });
});

test("rejects with google_not_configured without a client id", async () => {
  await expect(
    createIdentityProvider({}).requestIdToken(),
  ).rejects.toMatchObject({ code: "google_not_configured" });
});

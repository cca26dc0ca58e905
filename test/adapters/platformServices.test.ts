import NetInfo from "@react-native-community/netinfo";
import * as Sentry from "@sentry/react-native";
import { exchangeCodeAsync } from "expo-auth-session";
import { ImageManipulator } from "expo-image-manipulator";
import { requestCameraPermissionsAsync } from "expo-image-picker";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";

import { createCrashReporter } from "@/services/device/adapters/crashReporter";
import { createDeviceMonitor } from "@/services/device/adapters/deviceMonitor";
import { createIdentityProvider } from "@/services/device/adapters/identityProvider";
import { createPhotoPicker } from "@/services/device/adapters/photoPicker";

jest.mock("@sentry/react-native", () => ({ init: jest.fn() }));
jest.mock("expo-application", () => ({ applicationId: "app.layon" }));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-auth-session", () => ({
  ...jest.requireActual("expo-auth-session"),
  exchangeCodeAsync: jest.fn(),
}));
jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const CONFIGURATION = {
  apiUrl: "https://api.example.org",
  googleIosClientId: "ios-client",
  googleAndroidClientId: "android-client",
  sentryDsn: "https://key@sentry.example.org/1",
};

describe("identityProvider", () => {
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
});

describe("deviceMonitor", () => {
  test("makes NetInfo probe the Layon API", () => {
    createDeviceMonitor(CONFIGURATION);

    expect(NetInfo.configure).toHaveBeenCalledWith({
      reachabilityUrl: "https://api.example.org/reachability",
    });
  });

  test("treats an unknown connection state as connected", () => {
    const listener = jest.fn();
    createDeviceMonitor(CONFIGURATION).watchConnection(listener);

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected: null });

    expect(listener).toHaveBeenLastCalledWith(true);
  });
});

describe("crashReporter", () => {
  test("starts Sentry without personal data or request URLs", () => {
    createCrashReporter(CONFIGURATION);

    expect(Sentry.init.mock.lastCall[0]).toMatchObject({
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      enableNetworkBreadcrumbs: false,
    });
  });
});

describe("photoPicker", () => {
  test.each([
    { width: 4000, height: 3000, expectedResizes: [[{ width: 1600 }]] },
    { width: 3000, height: 4000, expectedResizes: [[{ height: 1600 }]] },
    { width: 800, height: 600, expectedResizes: [] },
  ])(
    "limits the long edge of a $width × $height photo",
    async ({ width, height, expectedResizes }) => {
      const image = {
        saveAsync: async () => ({ uri: "file:///cache/a.jpg" }),
        release: jest.fn(),
      };
      const context = {
        resize: jest.fn(),
        renderAsync: async () => image,
        release: jest.fn(),
      };
      ImageManipulator.manipulate.mockReturnValue(context);

      await createPhotoPicker().encodeJpeg(
        { uri: "file:///a.heic", width, height },
        { maxEdgePx: 1600, quality: 0.8 },
      );

      expect(context.resize.mock.calls).toEqual(expectedResizes);
    },
  );

  test("reports a denied camera permission", async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await createPhotoPicker().pickPhotos("camera", 1)).toBe("denied");
  });
});

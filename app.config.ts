import type { ExpoConfig } from "expo/config";

import frenchTexts from "./locales/native/fr.json";
import type { AppConfiguration } from "./services/device/configuration";

const APPLICATION_ID = "app.layon";
const PRIMARY_COLOR = "#1F6B45";
const usageTexts = frenchTexts.ios;

const configuration: AppConfiguration = {
  apiUrl: process.env.API_URL ?? "",
  googleIosClientId: process.env.GOOGLE_IOS_CLIENT_ID ?? "",
  googleAndroidClientId: process.env.GOOGLE_ANDROID_CLIENT_ID ?? "",
  mapboxAccessToken: process.env.MAPBOX_ACCESS_TOKEN ?? "",
  sentryDsn: process.env.SENTRY_DSN ?? "",
  contactEmail: process.env.CONTACT_EMAIL ?? "",
};

const config: ExpoConfig = {
  name: "Layon",
  slug: "layon",
  version: "1.0.0",
  platforms: ["ios", "android"],
  // Google redirects to the application id, which Expo does not register as a scheme on Android.
  scheme: ["layon", APPLICATION_ID],
  orientation: "portrait",
  userInterfaceStyle: "light",
  primaryColor: PRIMARY_COLOR,
  icon: "./assets/images/icon.png",
  locales: { fr: "./locales/native/fr.json", en: "./locales/native/en.json" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // Lets an emergency alert through a Focus mode.
    entitlements: {
      "com.apple.developer.usernotifications.time-sensitive": true,
    },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      CFBundleDevelopmentRegion: "fr",
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon.png",
      backgroundColor: PRIMARY_COLOR,
    },
    // expo-task-manager schedules persistent jobs without declaring this permission, which crashes the app.
    permissions: ["android.permission.RECEIVE_BOOT_COMPLETED"],
  },
  plugins: [
    "expo-router",
    "expo-font",
    "expo-notifications",
    "expo-sqlite",
    "expo-web-browser",
    "@rnmapbox/maps",
    "@react-native-community/datetimepicker",
    ["expo-localization", { supportedLocales: ["fr", "en"] }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-icon.png",
        imageWidth: 140,
        backgroundColor: PRIMARY_COLOR,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: usageTexts.NSCameraUsageDescription,
        photosPermission: usageTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          usageTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission:
          usageTexts.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
  ],
  experiments: { typedRoutes: true },
  extra: configuration,
};

export default config;

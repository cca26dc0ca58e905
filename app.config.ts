import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist, withInfoPlist } from "expo/config-plugins";

import frenchTexts from "./locales/native/fr.json";
import type { AppConfiguration } from "./services/device/configuration";

const APPLICATION_ID = "app.layon";
const PRIMARY_COLOR = "#1F6B45";
// White on transparent, as Android's status bar requires.
const MONOCHROME_ICON = "./assets/images/splash-icon.png";
const UNUSED_ANDROID_PERMISSIONS = [
  // From Expo's template and the file modules. The system's pickers need no permission.
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  // From expo-application's install referrer library.
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // From expo-notifications' libraries for remote push and launcher badges.
  "com.google.android.c2dm.permission.RECEIVE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];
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
  version: "1.1.0",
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
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    // A backup would restore the location task's registration without its sign-in.
    allowBackup: false,
  },
  plugins: [
    "expo-router",
    "expo-font",
    "expo-sqlite",
    "expo-web-browser",
    "@rnmapbox/maps",
    "@react-native-community/datetimepicker",
    ["expo-localization", { supportedLocales: ["fr", "en"] }],
    ["expo-notifications", { icon: MONOCHROME_ICON }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: MONOCHROME_ICON,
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
        // Never shown. expo-location links CoreMotion, so App Store Connect rejects a build without this text.
        motionUsagePermission: usageTexts.NSMotionUsageDescription,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: MONOCHROME_ICON,
      },
    ],
  ],
  experiments: { typedRoutes: true },
  extra: configuration,
};

/** expo-task-manager adds the `fetch` background mode, which the location task does not need. */
function removeBackgroundFetch(expoConfig: ExpoConfig): ExpoConfig {
  return withInfoPlist(expoConfig, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter(
      (mode) => mode !== "fetch",
    );
    return modConfig;
  });
}

/** expo-notifications adds the remote push entitlement, which local notifications do not need. */
function removePushEntitlement(expoConfig: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(expoConfig, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

export default removeBackgroundFetch(removePushEntitlement(config));

import { execSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import englishTexts from "@/locales/native/en.json";
import frenchTexts from "@/locales/native/fr.json";
import packageLock from "@/package-lock.json";

const PERMISSION_PATTERN = /<uses-permission\s[^>]*?android:name="([^"]+)"/g;
// docs/phone.md gives the use of each.
const EXPECTED_ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "ACCESS_WIFI_STATE",
  "CAMERA",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_LOCATION",
  "INTERNET",
  "POST_NOTIFICATIONS",
  "RECEIVE_BOOT_COMPLETED",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE",
].map((name) => `android.permission.${name}`);

const config = JSON.parse(
  execSync("npx expo config --type introspect --json", { encoding: "utf8" }),
);
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;

/** Returns the permissions that Gradle merges in from the npm packages. Maven dependencies are not covered. */
function readLibraryPermissions(): string[] {
  return Object.keys(packageLock.packages)
    .filter((directory) => directory.startsWith("node_modules/"))
    .map((directory) =>
      path.join(directory, "android/src/main/AndroidManifest.xml"),
    )
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, "utf8").matchAll(PERMISSION_PATTERN),
    ])
    .map(([, name]) => name);
}

function getMergedPermissions(): string[] {
  const names = new Set(readLibraryPermissions());
  for (const { $: attributes } of manifest["uses-permission"]) {
    if (attributes["tools:node"] === "remove") {
      names.delete(attributes["android:name"]);
    } else {
      names.add(attributes["android:name"]);
    }
  }
  return [...names].sort();
}

describe("Android", () => {
  test("the merged manifest requests exactly the permissions in use", () => {
    expect(getMergedPermissions()).toEqual(EXPECTED_ANDROID_PERMISSIONS);
  });

  test("backup is disabled", () => {
    expect(application.$["android:allowBackup"]).toBe("false");
  });

  test("the activity receives deep links and Google's redirect", () => {
    const schemes = application.activity[0]["intent-filter"]
      .flatMap((intentFilter) => intentFilter.data ?? [])
      .map(({ $: attributes }) => attributes["android:scheme"]);

    expect(schemes).toEqual(
      expect.arrayContaining(["layon", config.android.package]),
    );
  });
});

describe("iOS", () => {
  test("location is the only background mode", () => {
    expect(infoPlist.UIBackgroundModes).toEqual(["location"]);
  });

  test("time-sensitive notifications are the only entitlement", () => {
    expect(entitlements).toEqual({
      "com.apple.developer.usernotifications.time-sensitive": true,
    });
  });

  test("every usage text comes from the French translations", () => {
    const usageTexts = Object.entries(infoPlist).filter(
      ([key]) =>
        key.endsWith("UsageDescription") &&
        // expo-dev-launcher removes its text from release builds.
        key !== "NSLocalNetworkUsageDescription",
    );

    expect(Object.fromEntries(usageTexts)).toEqual(frenchTexts.ios);
  });

  test("every usage text has an English translation", () => {
    expect(Object.keys(englishTexts.ios)).toEqual(Object.keys(frenchTexts.ios));
  });
});

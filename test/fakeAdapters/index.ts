import { createFakeAlertNotifier } from "./alertNotifier";
import { createFakeCrashReporter } from "./crashReporter";
import { createFakeDateTimePicker } from "./dateTimePicker";
import { createFakeDeviceMonitor } from "./deviceMonitor";
import { createFakeDialer } from "./dialer";
import { createFakeDocumentPicker } from "./documentPicker";
import { createFakeFileStore } from "./fileStore";
import { createFakeHaptics } from "./haptics";
import { createFakeIdGenerator } from "./idGenerator";
import { createFakeIdentityProvider } from "./identityProvider";
import { createFakeLocationTask } from "./locationTask";
import { createFakeMapEngine } from "./mapEngine";
import { createFakeMapboxPacks } from "./mapboxPacks";
import { createFakePdfPrinter } from "./pdfPrinter";
import { createFakePhotoPicker } from "./photoPicker";
import { createFakePositionProvider } from "./positionProvider";
import { createFakeSecureStore } from "./secureStore";
import { createFakeShareSheet } from "./shareSheet";
import { createFakeSqliteDriver } from "./sqliteDriver";
import { createFakeTileClient } from "./tileClient";
import { createFakeVibrator } from "./vibrator";

export function createFakeAdapters() {
  return {
    alertNotifier: createFakeAlertNotifier(),
    crashReporter: createFakeCrashReporter(),
    dateTimePicker: createFakeDateTimePicker(),
    deviceMonitor: createFakeDeviceMonitor(),
    dialer: createFakeDialer(),
    documentPicker: createFakeDocumentPicker(),
    fileStore: createFakeFileStore(),
    haptics: createFakeHaptics(),
    idGenerator: createFakeIdGenerator(),
    identityProvider: createFakeIdentityProvider(),
    locationTask: createFakeLocationTask(),
    mapEngine: createFakeMapEngine(),
    mapboxPacks: createFakeMapboxPacks(),
    pdfPrinter: createFakePdfPrinter(),
    photoPicker: createFakePhotoPicker(),
    positionProvider: createFakePositionProvider(),
    secureStore: createFakeSecureStore(),
    shareSheet: createFakeShareSheet(),
    sqliteDriver: createFakeSqliteDriver(),
    tileClient: createFakeTileClient(),
    vibrator: createFakeVibrator(),
  };
}

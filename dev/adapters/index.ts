import { createHaptics } from "@/services/device/adapters/haptics";
import { createIdGenerator } from "@/services/device/adapters/idGenerator";
import { createTransport } from "@/services/device/adapters/transport";
import type { AppConfiguration } from "@/services/device/configuration";
import type { Adapters } from "@/services/device/interfaces";

import { createAlertNotifier } from "./alertNotifier";
import { createCrashReporter } from "./crashReporter";
import { createDateTimePicker } from "./dateTimePicker";
import { createDeviceMonitor } from "./deviceMonitor";
import { createDialer } from "./dialer";
import { createDocumentPicker } from "./documentPicker";
import { createFileStore } from "./fileStore";
import { createIdentityProvider } from "./identityProvider";
import { createLocationTask } from "./locationTask";
import { createMapEngine } from "./mapEngine";
import { createMapboxPacks } from "./mapboxPacks";
import { createPdfPrinter } from "./pdfPrinter";
import { createPhotoPicker } from "./photoPicker";
import { createPositionProvider } from "./positionProvider";
import { createSecureStore } from "./secureStore";
import { createShareSheet } from "./shareSheet";
import { createSqliteDriver } from "./sqliteDriver";
import { createTileClient } from "./tileClient";
import { createVibrator } from "./vibrator";

/** Browser stand-ins, and the phone's adapters whose library also runs in a browser. */
export function createBrowserAdapters(
  configuration: AppConfiguration,
): Adapters {
  return {
    configuration,
    alertNotifier: createAlertNotifier(),
    crashReporter: createCrashReporter(),
    dateTimePicker: createDateTimePicker(),
    deviceMonitor: createDeviceMonitor(),
    dialer: createDialer(),
    documentPicker: createDocumentPicker(),
    fileStore: createFileStore(),
    haptics: createHaptics(),
    idGenerator: createIdGenerator(),
    identityProvider: createIdentityProvider(configuration),
    locationTask: createLocationTask(),
    mapEngine: createMapEngine(),
    mapboxPacks: createMapboxPacks(),
    pdfPrinter: createPdfPrinter(),
    photoPicker: createPhotoPicker(),
    positionProvider: createPositionProvider(),
    secureStore: createSecureStore(),
    shareSheet: createShareSheet(),
    sqliteDriver: createSqliteDriver(),
    tileClient: createTileClient(),
    transport: createTransport(configuration),
    vibrator: createVibrator(),
  };
}

import type { AppConfiguration } from "@/services/device/configuration";
import type { Adapters } from "@/services/device/interfaces";

import { createAlertNotifier } from "./alertNotifier";
import { createCrashReporter } from "./crashReporter";
import { createDateTimePicker } from "./dateTimePicker";
import { createDeviceMonitor } from "./deviceMonitor";
import { createDialer } from "./dialer";
import { createDocumentPicker } from "./documentPicker";
import { createFileStore } from "./fileStore";
import { createHaptics } from "./haptics";
import { createIdGenerator } from "./idGenerator";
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
import { createTransport } from "./transport";
import { createVibrator } from "./vibrator";

/** The adapters over the phone's native modules. */
export function createDeviceAdapters(
  configuration: AppConfiguration,
): Adapters {
  return {
    configuration,
    alertNotifier: createAlertNotifier(),
    crashReporter: createCrashReporter(configuration),
    dateTimePicker: createDateTimePicker(),
    deviceMonitor: createDeviceMonitor(configuration),
    dialer: createDialer(),
    documentPicker: createDocumentPicker(),
    fileStore: createFileStore(),
    haptics: createHaptics(),
    idGenerator: createIdGenerator(),
    identityProvider: createIdentityProvider(configuration),
    locationTask: createLocationTask(),
    mapEngine: createMapEngine(configuration),
    mapboxPacks: createMapboxPacks(configuration),
    pdfPrinter: createPdfPrinter(),
    photoPicker: createPhotoPicker(),
    positionProvider: createPositionProvider(),
    secureStore: createSecureStore(),
    shareSheet: createShareSheet(),
    sqliteDriver: createSqliteDriver(),
    tileClient: createTileClient(configuration),
    transport: createTransport(configuration),
    vibrator: createVibrator(),
  };
}

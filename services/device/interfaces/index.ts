import type { AppConfiguration } from "../configuration";
import type { AlertNotifier } from "./alertNotifier";
import type { CrashReporter } from "./crashReporter";
import type { DateTimePicker } from "./dateTimePicker";
import type { DeviceMonitor } from "./deviceMonitor";
import type { Dialer } from "./dialer";
import type { DocumentPicker } from "./documentPicker";
import type { FileStore } from "./fileStore";
import type { Haptics } from "./haptics";
import type { IdGenerator } from "./idGenerator";
import type { IdentityProvider } from "./identityProvider";
import type { LocationTask } from "./locationTask";
import type { MapEngine } from "./mapEngine";
import type { MapboxPacks } from "./mapboxPacks";
import type { PhotoPicker } from "./photoPicker";
import type { PositionProvider } from "./positionProvider";
import type { SecureStore } from "./secureStore";
import type { ShareSheet } from "./shareSheet";
import type { SqliteDriver } from "./sqliteDriver";
import type { TileClient } from "./tileClient";
import type { Transport } from "./transport";
import type { Vibrator } from "./vibrator";

/** Everything that an entry point hands in. An adapter only translates calls; the rules are in shared code. */
export interface Adapters {
  configuration: AppConfiguration;
  alertNotifier: AlertNotifier;
  crashReporter: CrashReporter;
  dateTimePicker: DateTimePicker;
  deviceMonitor: DeviceMonitor;
  dialer: Dialer;
  documentPicker: DocumentPicker;
  fileStore: FileStore;
  haptics: Haptics;
  idGenerator: IdGenerator;
  identityProvider: IdentityProvider;
  locationTask: LocationTask;
  mapEngine: MapEngine;
  mapboxPacks: MapboxPacks;
  photoPicker: PhotoPicker;
  positionProvider: PositionProvider;
  secureStore: SecureStore;
  shareSheet: ShareSheet;
  sqliteDriver: SqliteDriver;
  tileClient: TileClient;
  transport: Transport;
  vibrator: Vibrator;
}

// Everything that the app needs from its platform. Each entry passes one
// implementation of these ports to `App`.

import type { AppInfo } from './appInfo';
import type { BillingFactory } from './billing';
import type { DeviceClock } from './clock';
import type { DateTimePickerComponent } from './dateTimePicker';
import type { FileExporter } from './fileExport';
import type { IdGenerator } from './ids';
import type { LocationProvider } from './location';
import type { LockScreen } from './lockScreen';
import type { MapViewComponent } from './map';
import type { NetworkMonitor } from './network';
import type { Notifications } from './notifications';
import type { PhotoLibrary } from './photos';
import type { Push } from './push';
import type { SecretStore } from './secrets';
import type { KeyValueStorage } from './storage';
import type { Widgets } from './widgets';

export interface AppPorts {
  storage: KeyValueStorage;
  secrets: SecretStore;
  network: NetworkMonitor;
  location: LocationProvider;
  clock: DeviceClock;
  ids: IdGenerator;
  appInfo: AppInfo;
  photos: PhotoLibrary;
  fileExport: FileExporter;
  notifications: Notifications;
  lockScreen: LockScreen;
  widgets: Widgets;
  /** Null in an Android build without a Google Maps key: show the list alone. */
  MapView: MapViewComponent | null;
  DateTimePicker: DateTimePickerComponent;
  /** Absent in a build without a store adapter. */
  createBilling?: BillingFactory;
  /** Absent in a build without a push adapter. */
  push?: Push;
}

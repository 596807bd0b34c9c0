// The app's ports as a browser can provide them.

import { version } from '../../../packages/mobile/package.json';
import { idGenerator } from '../../../packages/mobile/src/device/ids';
import type { AppPorts } from '../../../packages/mobile/src/ports';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFileExport } from './fileExport';
import { browserLocation } from './location';
import { LeafletMapView } from './map/LeafletMapView';
import { browserNetwork } from './network';
import { browserNotifications } from './notifications';
import { browserPhotos } from './photos';
import { browserSecrets, browserStorage } from './storage';
import { browserLockScreen, browserWidgets } from './surfaces';

export const browserPorts: Omit<AppPorts, 'clock'> = {
  storage: browserStorage,
  secrets: browserSecrets,
  network: browserNetwork,
  location: browserLocation,
  ids: idGenerator,
  appInfo: { version, buildNumber: 'preview', locale: navigator.language },
  photos: browserPhotos,
  fileExport: browserFileExport,
  notifications: browserNotifications,
  lockScreen: browserLockScreen,
  widgets: browserWidgets,
  MapView: LeafletMapView,
  DateTimePicker: BrowserDateTimePicker,
};

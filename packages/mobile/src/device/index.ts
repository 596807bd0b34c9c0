// The app's ports on iOS and Android. Only an entry imports this directory.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { AppPorts } from '../ports';
import { androidStorage } from './androidStorage';
import { readAppInfo } from './appInfo';
import { hasGoogleMapsKey } from './buildSettings';
import { deviceClock } from './clock';
import { AndroidDateTimePicker } from './dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from './dateTimePicker/IosDateTimePicker';
import { fileExporter } from './fileExport';
import { idGenerator } from './ids';
import { createLocationProvider } from './location';
import { liveActivityLockScreen } from './lockScreen/liveActivity';
import { notificationLockScreen } from './lockScreen/ongoingNotification';
import { NativeMapView } from './map/NativeMapView';
import { createNetworkMonitor } from './network';
import { deviceNotifications } from './notifications';
import { photoLibrary } from './photos';
import { createSecretStore } from './secrets';
import { androidWidgets } from './widgets/androidWidgets';
import { iosWidgets } from './widgets/iosWidgets';

const isIos = Platform.OS === 'ios';

export const devicePorts: AppPorts = {
  storage: isIos ? AsyncStorage : androidStorage,
  secrets: createSecretStore(AsyncStorage),
  network: createNetworkMonitor(),
  location: createLocationProvider(),
  clock: deviceClock,
  ids: idGenerator,
  appInfo: readAppInfo(),
  photos: photoLibrary,
  fileExport: fileExporter,
  notifications: deviceNotifications,
  lockScreen: isIos ? liveActivityLockScreen : notificationLockScreen,
  widgets: isIos ? iosWidgets : androidWidgets,
  // Google's map crashes the app when it mounts without a key.
  MapView: isIos || hasGoogleMapsKey ? NativeMapView : null,
  DateTimePicker: isIos ? IosDateTimePicker : AndroidDateTimePicker,
};

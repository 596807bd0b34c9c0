// Reads the installed version and the device's locale.

import { getBuildNumber, getVersion } from 'react-native-device-info';

import type { AppInfo } from '../ports/appInfo';

export function readAppInfo(): AppInfo {
  return {
    version: getVersion(),
    buildNumber: getBuildNumber(),
    locale: new Intl.NumberFormat().resolvedOptions().locale,
  };
}

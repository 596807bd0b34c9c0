// One approximate position fix, with the smallest permission that allows it.

import Geolocation from '@react-native-community/geolocation';
import { MINUTE_MS } from '@wayover/shared';
import { PermissionsAndroid, Platform } from 'react-native';

import type { LocationProvider, LocationResult } from '../ports/location';

const PERMISSION_DENIED_CODE = 1;
const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  timeout: 20_000,
  maximumAge: 5 * MINUTE_MS,
};

async function requestAndroidPermission(): Promise<boolean> {
  const result = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION
  );
  return result === PermissionsAndroid.RESULTS.GRANTED;
}

async function fetchPosition(): Promise<LocationResult> {
  if (Platform.OS === 'android' && !(await requestAndroidPermission()))
    return { status: 'denied' };

  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'granted',
          position: { lat: coords.latitude, lng: coords.longitude },
        }),
      ({ code }) =>
        resolve({
          status: code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable',
        }),
      POSITION_OPTIONS
    )
  );
}

export function createLocationProvider(): LocationProvider {
  Geolocation.setRNConfiguration({
    // The library's own Android prompt also asks for the precise location.
    skipPermissionRequests: Platform.OS === 'android',
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  return {
    requestPosition: () =>
      fetchPosition().catch(() => ({ status: 'unavailable' })),
  };
}

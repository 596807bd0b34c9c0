// The location provider against the replies of geolocation and PermissionsAndroid.

import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

import { createLocationProvider } from '../location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const GRANTED_RESULT = {
  status: 'granted',
  position: { lat: 46.1, lng: 19.7 },
};

beforeEach(() => {
  jest.restoreAllMocks();
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 46.1, longitude: 19.7, accuracy: 2000 } })
  );
});

describe('on iOS', () => {
  test('returns the position', async () => {
    expect(await createLocationProvider().requestPosition()).toEqual(
      GRANTED_RESULT
    );
  });

  test('requests no background location', () => {
    createLocationProvider();
    expect(Geolocation.setRNConfiguration).toHaveBeenLastCalledWith({
      skipPermissionRequests: false,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
    });
  });

  test.each([
    ['PERMISSION_DENIED', 1, 'denied'],
    ['POSITION_UNAVAILABLE', 2, 'unavailable'],
    ['TIMEOUT', 3, 'unavailable'],
  ])('maps %s (%i) to %s', async (message, code, status) => {
    Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
      onError({ code, message })
    );
    expect(await createLocationProvider().requestPosition()).toEqual({
      status,
    });
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  });

  test('requests the coarse permission only', async () => {
    expect(await createLocationProvider().requestPosition()).toEqual(
      GRANTED_RESULT
    );
    expect(PermissionsAndroid.request.mock.calls).toEqual([
      ['android.permission.ACCESS_COARSE_LOCATION'],
    ]);
    expect(
      Geolocation.setRNConfiguration.mock.lastCall[0].skipPermissionRequests
    ).toBe(true);
  });

  test.each(['denied', 'never_ask_again'])(
    'maps %s to denied',
    async result => {
      PermissionsAndroid.request.mockResolvedValue(result);
      expect(await createLocationProvider().requestPosition()).toEqual({
        status: 'denied',
      });
    }
  );

  test('maps a prompt without an activity to unavailable', async () => {
    PermissionsAndroid.request.mockRejectedValue(
      new Error('E_INVALID_ACTIVITY')
    );
    expect(await createLocationProvider().requestPosition()).toEqual({
      status: 'unavailable',
    });
  });
});

// The assembled device ports under each platform and build setting.

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@notifee/react-native', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.2.0',
  getBuildNumber: () => '34',
}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('../specs/NativeUptime', () => ({}));

function loadDevicePorts(platform, hasGoogleMapsKey) {
  jest.resetModules();
  jest.doMock('../buildSettings', () => ({ hasGoogleMapsKey }));
  jest.requireActual('react-native').Platform.OS = platform;
  return jest.requireActual('..').devicePorts;
}

test.each([
  { platform: 'ios', hasKey: false, hasMap: true },
  { platform: 'android', hasKey: true, hasMap: true },
  { platform: 'android', hasKey: false, hasMap: false },
])(
  '$platform with hasKey $hasKey gives hasMap $hasMap',
  ({ platform, hasKey, hasMap }) => {
    expect(loadDevicePorts(platform, hasKey).MapView !== null).toBe(hasMap);
  }
);

test('reads the installed version', () => {
  expect(loadDevicePorts('ios', false).appInfo).toMatchObject({
    version: '1.2.0',
    buildNumber: '34',
  });
});

// Checks the entries of Info.plist and the privacy manifest that the app's
// libraries and the App Store require.

import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import path from 'node:path';

import type ExpoPlist from '@expo/plist';

import {
  assertIncludesAll,
  FONT_DIRECTORY,
  IOS_DIRECTORY,
  listFiles,
  readText,
  URL_SCHEME,
} from './projectFiles';

// Node does not unwrap the default export of this CommonJS package.
export const plist: typeof ExpoPlist = createRequire(import.meta.url)(
  '@expo/plist'
).default;

const REQUIRED_INFO_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSupportsLiveActivities',
  'UILaunchScreen',
];

export function checkPropertyLists(): string {
  const info = plist.parse(readText(IOS_DIRECTORY, 'Wayover/Info.plist'));
  assertIncludesAll(
    Object.keys(info).filter(key => info[key]),
    REQUIRED_INFO_KEYS,
    'Info.plist lacks'
  );
  assertIncludesAll(
    info.UIAppFonts,
    listFiles(FONT_DIRECTORY, '.ttf').map(fontPath => path.basename(fontPath)),
    'UIAppFonts lacks'
  );
  assertIncludesAll(
    info.CFBundleURLTypes[0].CFBundleURLSchemes,
    [URL_SCHEME],
    'CFBundleURLSchemes lacks'
  );
  assert(
    !('NSLocationAlwaysUsageDescription' in info),
    'NSLocationAlwaysUsageDescription makes the app request background location'
  );
  assert(
    !info.NSAppTransportSecurity.NSAllowsArbitraryLoads,
    'NSAllowsArbitraryLoads must be false'
  );

  const privacy = plist.parse(
    readText(IOS_DIRECTORY, 'Wayover/PrivacyInfo.xcprivacy')
  );
  assert.equal(
    privacy.NSPrivacyTracking,
    false,
    'NSPrivacyTracking must be false'
  );
  assert(
    privacy.NSPrivacyCollectedDataTypes.length > 0,
    'NSPrivacyCollectedDataTypes is empty'
  );
  return 'permissions, fonts, URL scheme, transport security, privacy';
}

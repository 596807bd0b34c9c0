// Checks the permissions and entries of AndroidManifest.xml, and release signing.

import assert from 'node:assert/strict';

import { WIDGET_NAMES } from '@wayover/shared';
import { XMLParser } from 'fast-xml-parser';

import {
  ANDROID_SOURCE_DIRECTORY,
  assertIncludesAll,
  readText,
  URL_SCHEME,
} from './projectFiles';

const REQUESTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'INTERNET',
  'POST_NOTIFICATIONS',
];
const REMOVED_PERMISSIONS = ['SCHEDULE_EXACT_ALARM', 'WRITE_EXTERNAL_STORAGE'];

type Attributes = Record<string, string>;

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});

/** Returns the attributes of every element at `elementPath`, such as "application/service". */
export function findManifestElements(elementPath: string): Attributes[] {
  let elements = [
    xmlParser.parse(readText(ANDROID_SOURCE_DIRECTORY, 'AndroidManifest.xml'))
      .manifest,
  ];
  for (const tagName of elementPath.split('/'))
    elements = elements.flatMap(element => element[tagName] ?? []);
  return elements;
}

export function assertManifestElement(
  elementPath: string,
  expected: Attributes
): void {
  assert(
    findManifestElements(elementPath).some(element =>
      Object.entries(expected).every(([name, value]) => element[name] === value)
    ),
    `The manifest has no ${elementPath} with ${JSON.stringify(expected)}`
  );
}

function listPermissions(mergeRule: 'merge' | 'remove'): string[] {
  return findManifestElements('uses-permission')
    .filter(({ node = 'merge' }) => node === mergeRule)
    .map(({ name = '' }) => name.replace('android.permission.', ''));
}

export function checkAndroidManifest(): string {
  assertIncludesAll(
    listPermissions('merge'),
    REQUESTED_PERMISSIONS,
    'Missing permissions'
  );
  assertIncludesAll(
    REQUESTED_PERMISSIONS,
    listPermissions('merge'),
    'Unexpected permissions'
  );
  assertIncludesAll(
    listPermissions('remove'),
    REMOVED_PERMISSIONS,
    'Permissions not removed'
  );

  assertManifestElement('application', {
    allowBackup: 'false',
    usesCleartextTraffic: '${usesCleartextTraffic}',
  });
  assertManifestElement('application/meta-data', {
    name: 'com.google.android.geo.API_KEY',
    value: '${googleMapsKey}',
  });
  assertManifestElement('application/service', {
    name: 'app.notifee.core.ForegroundService',
    foregroundServiceType: 'dataSync',
    replace: 'android:foregroundServiceType',
  });
  for (const widgetName of WIDGET_NAMES) {
    assertManifestElement('application/receiver', {
      name: `.widgets.${widgetName}`,
      exported: 'false',
    });
    assertManifestElement('application/receiver/meta-data', {
      name: 'android.appwidget.provider',
      resource: `@xml/${widgetName.replace('Widget', '_widget').toLowerCase()}`,
    });
    assert.match(
      readText(
        ANDROID_SOURCE_DIRECTORY,
        `java/app/wayover/widgets/${widgetName}.kt`
      ),
      new RegExp(`class ${widgetName} : RNWidgetProvider`)
    );
  }
  assertManifestElement('application/provider', {
    name: 'com.reactnativeandroidwidget.RNWidgetImageProvider',
    node: 'remove',
  });
  assertManifestElement('application/provider', {
    name: '.widgets.WidgetImageProvider',
    authorities: '${applicationId}.rnwidget.imageprovider',
  });
  assertManifestElement('application/activity/intent-filter/data', {
    scheme: URL_SCHEME,
  });

  assert.doesNotMatch(
    readText(ANDROID_SOURCE_DIRECTORY, '../../build.gradle'),
    /signingConfigs\.debug/,
    'app/build.gradle must not assign the debug key to a build type'
  );
  return 'permissions, Maps key, foreground service, widget receivers, URL scheme, signing';
}

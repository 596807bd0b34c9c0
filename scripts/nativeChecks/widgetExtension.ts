// Checks that the app builds and embeds the widget extension, and that the two
// targets share their model files and the App Group.

import assert from 'node:assert/strict';
import path from 'node:path';

import { PBXFileReference, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import { WIDGET_NAMES } from '@wayover/shared';

import {
  assertIncludesAll,
  FONT_DIRECTORY,
  IOS_DIRECTORY,
  listFiles,
  readText,
} from './projectFiles';
import { plist } from './propertyLists';

const EXTENSION_NAME = 'WayoverWidgets';
const APP_GROUP_ID = 'group.app.wayover';
const APP_GROUP_DEFAULTS_REASON = '1C8F.1';

function getTarget(project: XcodeProject, name: string): PBXNativeTarget {
  const target = [...project.values()]
    .filter(PBXNativeTarget.is)
    .find(({ props }) => props.name === name);
  assert(target, `The project has no target ${name}`);
  return target;
}

function listBuiltPaths(target: PBXNativeTarget): string[] {
  return target.props.buildPhases
    .flatMap(phase => phase.props.files)
    .map(buildFile => buildFile.props.fileRef)
    .filter(PBXFileReference.is)
    .filter(reference => reference.props.sourceTree === '<group>')
    .map(reference => path.resolve(reference.getRealPath()));
}

function assertSharedSetup(target: PBXNativeTarget, bundleId: string): void {
  const { name, buildConfigurationList } = target.props;
  const privacyPath = path.join(IOS_DIRECTORY, name, 'PrivacyInfo.xcprivacy');
  assertIncludesAll(
    listBuiltPaths(target),
    [
      privacyPath,
      ...[name, 'Shared'].flatMap(directory =>
        listFiles(path.join(IOS_DIRECTORY, directory), '.swift')
      ),
    ],
    `${name} does not build`
  );
  assert(
    JSON.stringify(plist.parse(readText(privacyPath))).includes(
      APP_GROUP_DEFAULTS_REASON
    ),
    `${privacyPath} lacks the reason ${APP_GROUP_DEFAULTS_REASON}`
  );

  for (const { props } of buildConfigurationList.props.buildConfigurations) {
    const { CODE_SIGN_ENTITLEMENTS, PRODUCT_BUNDLE_IDENTIFIER } =
      props.buildSettings;
    assert.equal(PRODUCT_BUNDLE_IDENTIFIER, bundleId);
    const entitlements = plist.parse(
      readText(IOS_DIRECTORY, String(CODE_SIGN_ENTITLEMENTS))
    );
    assertIncludesAll(
      entitlements['com.apple.security.application-groups'] ?? [],
      [APP_GROUP_ID],
      `${name} (${props.name}) lacks the App Group`
    );
  }
}

export function checkWidgetExtension(): string {
  const project = XcodeProject.open(
    path.join(IOS_DIRECTORY, 'Wayover.xcodeproj/project.pbxproj')
  );
  const app = getTarget(project, 'Wayover');
  const extension = getTarget(project, EXTENSION_NAME);
  assertSharedSetup(app, 'app.wayover');
  assertSharedSetup(extension, 'app.wayover.widgets');

  assert.equal(
    extension.props.productType,
    'com.apple.product-type.app-extension'
  );
  assert(
    app.props.dependencies.some(({ props }) => props.target === extension),
    `Wayover does not depend on ${EXTENSION_NAME}`
  );
  assert(
    app.props.buildPhases
      .flatMap(phase => phase.props.files)
      .some(({ props }) => props.fileRef === extension.props.productReference),
    `Wayover does not embed ${EXTENSION_NAME}`
  );

  const info = plist.parse(
    readText(IOS_DIRECTORY, EXTENSION_NAME, 'Info.plist')
  );
  assert.equal(
    info.NSExtension.NSExtensionPointIdentifier,
    'com.apple.widgetkit-extension'
  );
  assertIncludesAll(
    listBuiltPaths(extension),
    info.UIAppFonts.map((name: string) => path.join(FONT_DIRECTORY, name)),
    `${EXTENSION_NAME} does not bundle`
  );

  assert(
    readText(IOS_DIRECTORY, 'Shared/TimelineStore.swift').includes(
      `"${APP_GROUP_ID}"`
    ),
    `TimelineStore.swift does not use ${APP_GROUP_ID}`
  );
  for (const name of WIDGET_NAMES) {
    assert(
      readText(IOS_DIRECTORY, EXTENSION_NAME, `${name}.swift`).includes(
        `kind = "${name}"`
      ),
      `The kind of ${name}.swift must be "${name}"`
    );
  }
  return 'target, embedding, App Group, privacy manifest, fonts, widget kinds';
}

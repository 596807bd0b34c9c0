// Checks that the Xcode project parses, builds every source file and font, and
// carries the package's version.

import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import {
  PBXBuildFile,
  PBXFileReference,
  PBXNativeTarget,
  XcodeProject,
} from '@bacons/xcode';

import { version } from '../../packages/mobile/package.json';
import {
  assertIncludesAll,
  FONT_DIRECTORY,
  IOS_DIRECTORY,
  listFiles,
} from './projectFiles';

export function checkXcodeProject(): string {
  const project = XcodeProject.open(
    path.join(IOS_DIRECTORY, 'Wayover.xcodeproj/project.pbxproj')
  );
  const objects = [...project.values()];

  const builtPaths = objects
    .filter(PBXBuildFile.is)
    .map(buildFile => buildFile.props.fileRef)
    .filter(PBXFileReference.is)
    .filter(reference => reference.props.sourceTree === '<group>')
    .map(reference => path.resolve(reference.getRealPath()));
  assertIncludesAll(
    builtPaths.filter(existsSync),
    builtPaths,
    'Missing on disk'
  );
  assertIncludesAll(
    builtPaths,
    [
      ...listFiles(IOS_DIRECTORY, '.swift'),
      ...listFiles(IOS_DIRECTORY, '.mm'),
      ...listFiles(IOS_DIRECTORY, '.xcprivacy'),
      ...listFiles(FONT_DIRECTORY, '.ttf'),
    ],
    'Not in any target'
  );

  const targets = objects.filter(PBXNativeTarget.is);
  for (const { props: target } of targets) {
    for (const { props: configuration } of target.buildConfigurationList.props
      .buildConfigurations) {
      assert.equal(
        configuration.buildSettings.MARKETING_VERSION,
        version,
        `MARKETING_VERSION of ${target.name} (${configuration.name}) must be ${version}`
      );
    }
  }
  return `${builtPaths.length} files in ${targets.map(target => target.props.name).join(', ')}`;
}

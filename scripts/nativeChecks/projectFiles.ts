// Locates and reads the source files of the native projects.

import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { MOBILE_DIRECTORY } from '../reactNativeCli';

export const IOS_DIRECTORY = path.join(MOBILE_DIRECTORY, 'ios');
export const ANDROID_SOURCE_DIRECTORY = path.join(
  MOBILE_DIRECTORY,
  'android/app/src/main'
);
export const FONT_DIRECTORY = path.join(
  MOBILE_DIRECTORY,
  'src/assets/native/fonts'
);
export const URL_SCHEME = 'wayover';

const GENERATED_DIRECTORY_NAMES = ['build', 'Pods'];

/** Returns absolute paths, recursively. */
export function listFiles(directory: string, extension = ''): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter(entry => !GENERATED_DIRECTORY_NAMES.includes(entry.name))
    .flatMap(entry => {
      const entryPath = path.join(directory, entry.name);
      return entry.isDirectory() ? listFiles(entryPath) : [entryPath];
    })
    .filter(filePath => filePath.endsWith(extension));
}

export function readText(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

export function assertIncludesAll(
  actual: string[],
  expected: string[],
  message: string
): void {
  const missingItems = expected.filter(item => !actual.includes(item));
  assert(missingItems.length === 0, `${message}: ${missingItems.join(', ')}`);
}

// Checks that the Android XML files are well formed and that the resources which
// they and the Kotlin files refer to exist.

import assert from 'node:assert/strict';
import path from 'node:path';

import { XMLValidator } from 'fast-xml-parser';

import {
  ANDROID_SOURCE_DIRECTORY,
  assertIncludesAll,
  listFiles,
  readText,
} from './projectFiles';

const VALUE_PATTERN = /<(color|string|style) name="(\w+)"/g;
/** Matches "@color/page" and "R.color.page". AppCompat provides the abc_ names. */
const REFERENCE_PATTERN =
  /(?:@|(?<![\w.])R\.)(color|drawable|layout|mipmap|string|style|xml)[/.](?!abc_)(\w+)/g;

function findResourceIds(filePath: string, pattern: RegExp): string[] {
  return [...readText(filePath).matchAll(pattern)].map(
    ([, type, name]) => `${type}/${name}`
  );
}

function listDefinedResources(filePath: string): string[] {
  const { dir, name } = path.parse(filePath);
  const [type] = path.basename(dir).split('-');
  return type === 'values'
    ? findResourceIds(filePath, VALUE_PATTERN)
    : [`${type}/${name}`];
}

export function checkAndroidResources(): string {
  const xmlPaths = listFiles(ANDROID_SOURCE_DIRECTORY, '.xml');
  for (const filePath of xmlPaths) {
    const result = XMLValidator.validate(readText(filePath));
    if (result !== true)
      assert.fail(`${filePath}:${result.err.line}: ${result.err.msg}`);
  }

  const definedIds = listFiles(
    path.join(ANDROID_SOURCE_DIRECTORY, 'res')
  ).flatMap(listDefinedResources);
  const referencedIds = [
    ...xmlPaths,
    ...listFiles(ANDROID_SOURCE_DIRECTORY, '.kt'),
  ].flatMap(filePath => findResourceIds(filePath, REFERENCE_PATTERN));
  assertIncludesAll(definedIds, referencedIds, 'Undefined resources');
  return `${xmlPaths.length} XML files, ${referencedIds.length} references`;
}

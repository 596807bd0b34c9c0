// Checks that every dependency with native code is linked on its platforms.

import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../packages/mobile/package.json';
import { REPOSITORY_ROOT, runReactNativeCli } from '../reactNativeCli';
import { assertIncludesAll } from './projectFiles';

const NATIVE_ENTRY_PATTERNS = { ios: /\.podspec$/, android: /^android$/ };

interface CliConfig {
  dependencies: Record<string, { platforms: Record<string, object | null> }>;
}

function hasDirectoryEntry(packageName: string, pattern: RegExp): boolean {
  const directory = path.join(REPOSITORY_ROOT, 'node_modules', packageName);
  return (
    existsSync(directory) &&
    readdirSync(directory).some(name => pattern.test(name))
  );
}

export async function checkAutolinking(): Promise<string> {
  const config: CliConfig = JSON.parse(await runReactNativeCli(['config']));
  const libraryNames = Object.keys(dependencies).filter(
    name => name !== 'react-native'
  );

  return Object.entries(NATIVE_ENTRY_PATTERNS)
    .map(([platform, pattern]) => {
      const linkedNames = libraryNames.filter(
        name => config.dependencies[name]?.platforms[platform]
      );
      const expectedNames = libraryNames.filter(name =>
        hasDirectoryEntry(name, pattern)
      );
      assertIncludesAll(
        linkedNames,
        expectedNames,
        `Not linked on ${platform}`
      );
      return `${linkedNames.length} libraries on ${platform}`;
    })
    .join(', ');
}

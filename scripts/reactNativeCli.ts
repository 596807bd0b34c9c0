// Runs the React Native CLI in the phone app's directory.

import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '..');
export const MOBILE_DIRECTORY = path.join(REPOSITORY_ROOT, 'packages/mobile');
export const REACT_NATIVE_CLI = createRequire(import.meta.url).resolve(
  'react-native/cli.js'
);

/** Resolves with the standard output. */
export async function runReactNativeCli(
  cliArguments: string[],
  environment: Record<string, string> = {}
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [REACT_NATIVE_CLI, ...cliArguments],
    {
      cwd: MOBILE_DIRECTORY,
      env: { ...process.env, ...environment },
    }
  );
  return stdout;
}

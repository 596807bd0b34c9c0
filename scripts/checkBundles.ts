// `npm run check:bundles`: builds the iOS and Android release bundles, compiles
// them with Hermes, and fails if either contains code that must not ship.

import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT, runReactNativeCli } from './reactNativeCli';
import { findUnshippedSources } from './unshippedSources';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, '.local/bundles');
const HERMESC_PATHS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const {
  ENTRY_FILE = 'index.js',
  WAYOVER_API_URL = 'https://api.wayover.example',
} = process.env;

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(1)} MB`;
}

/** Uses the flags of a native release build, and returns the bundled files. */
async function buildBundle(
  platform: string,
  bundlePath: string
): Promise<string[]> {
  const sourceMapPath = `${bundlePath}.map`;
  await runReactNativeCli(
    [
      'bundle',
      `--platform=${platform}`,
      `--entry-file=${ENTRY_FILE}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    { WAYOVER_API_URL }
  );
  return JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
}

/** Returns a description of the result. */
function compileBytecode(bundlePath: string): string {
  const host = `${process.platform}-${process.arch}`;
  const hermescPath = HERMESC_PATHS[host];
  if (!hermescPath) return `NOT COMPILED: Hermes has no compiler for ${host}`;

  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    path.join(
      REPOSITORY_ROOT,
      'node_modules/hermes-compiler/hermesc',
      hermescPath
    ),
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ]
  );
  return `${formatFileSize(bytecodePath)} of Hermes bytecode`;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sources = await buildBundle(platform, bundlePath);

  const unshippedSources = findUnshippedSources(sources);
  if (unshippedSources.length > 0) {
    throw new Error(
      `The ${platform} release bundle contains unshipped files:\n${unshippedSources.join('\n')}`
    );
  }
  console.log(
    `${platform}: ${sources.length} modules, ${formatFileSize(bundlePath)} of JavaScript, ${compileBytecode(bundlePath)}`
  );
}

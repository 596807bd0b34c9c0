// Checks that React Native's codegen accepts every native module's specification.

import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runReactNativeCli } from '../reactNativeCli';

export async function checkCodegen(): Promise<string> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'wayover-codegen-'));
  try {
    await runReactNativeCli([
      'codegen',
      '--platform=all',
      `--outputPath=${outputDirectory}`,
    ]);
    const fileNames = readdirSync(outputDirectory, {
      recursive: true,
      encoding: 'utf8',
    });
    const iosCount = fileNames.filter(name => name.endsWith('.mm')).length;
    const androidCount = fileNames.filter(name =>
      name.endsWith('.java')
    ).length;
    const summary = `${iosCount} Objective-C++ and ${androidCount} Java files`;
    assert(iosCount > 0 && androidCount > 0, `Generated ${summary}`);
    return summary;
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

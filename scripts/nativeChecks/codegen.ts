// Checks that React Native's codegen accepts every native module's specification,
// and that the app's own iOS modules implement what codegen declares.

import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { codegenConfig } from '../../packages/mobile/package.json';
import { runReactNativeCli } from '../reactNativeCli';
import { assertIncludesAll, IOS_DIRECTORY, readText } from './projectFiles';

/** Returns Objective-C method signatures with their whitespace normalised. */
function listMethodSignatures(source: string): string[] {
  return (source.match(/^- \([^;{]+/gm) ?? []).map(signature =>
    signature.trim().replace(/\s+/g, ' ')
  );
}

function assertModulesImplemented(
  readGeneratedFile: (name: string) => string
): void {
  const header = readGeneratedFile(`${codegenConfig.name}.h`);
  const providers = readGeneratedFile('RCTModuleProviders.mm');

  for (const [moduleName, className] of Object.entries(
    codegenConfig.ios.modulesProvider
  )) {
    const protocol = header.match(
      new RegExp(`@protocol ${moduleName}Spec .*?@end`, 's')
    );
    assert(protocol, `Codegen declared no protocol for ${moduleName}`);
    assertIncludesAll(
      listMethodSignatures(readText(IOS_DIRECTORY, `Wayover/${className}.mm`)),
      listMethodSignatures(protocol[0]),
      `${className}.mm lacks`
    );
    assert(
      providers.includes(`@"${moduleName}": @"${className}"`),
      `Codegen registered no provider for ${moduleName}`
    );
  }
}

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
    assertModulesImplemented(baseName => {
      const fileName = fileNames.find(name => path.basename(name) === baseName);
      assert(fileName, `Codegen wrote no ${baseName}`);
      return readText(outputDirectory, fileName);
    });
    return `${summary}, and the methods of the app's own modules`;
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

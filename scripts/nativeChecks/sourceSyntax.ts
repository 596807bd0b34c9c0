// Parses the app's Swift and Kotlin files. It finds syntax errors, not type errors.

import assert from 'node:assert/strict';
import { createRequire } from 'node:module';

import { Language, Parser } from 'web-tree-sitter';

import {
  ANDROID_SOURCE_DIRECTORY,
  IOS_DIRECTORY,
  listFiles,
  readText,
} from './projectFiles';

const { resolve } = createRequire(import.meta.url);

async function assertValidSyntax(
  languageName: string,
  filePaths: string[]
): Promise<void> {
  const grammarPath = resolve(
    `tree-sitter-wasms/out/tree-sitter-${languageName}.wasm`
  );
  const parser = new Parser().setLanguage(await Language.load(grammarPath));
  for (const filePath of filePaths) {
    const { rootNode } = parser.parse(readText(filePath))!;
    const errorNode = rootNode.descendantsOfType('ERROR')[0] ?? rootNode;
    assert(
      !rootNode.hasError,
      `Syntax error in ${filePath}:${errorNode.startPosition.row + 1}`
    );
  }
}

export async function checkSourceSyntax(): Promise<string> {
  const swiftPaths = listFiles(IOS_DIRECTORY, '.swift');
  const kotlinPaths = listFiles(ANDROID_SOURCE_DIRECTORY, '.kt');
  await Parser.init();
  await assertValidSyntax('swift', swiftPaths);
  await assertValidSyntax('kotlin', kotlinPaths);
  return `${swiftPaths.length} Swift and ${kotlinPaths.length} Kotlin files`;
}

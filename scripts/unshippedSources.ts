// Finds the files of a phone bundle that belong to development or tests.

import path from 'node:path';

import { REPOSITORY_ROOT } from './reactNativeCli';

const SHIPPED_SOURCE_PATTERN =
  /^(node_modules\/|(packages\/(mobile|shared)|deploy)\/(?!.*__tests__))/;

/** `sources` come from a source map, where Metro's own prelude has no path. */
export function findUnshippedSources(sources: string[]): string[] {
  return sources
    .filter(source => path.isAbsolute(source))
    .map(source =>
      path.relative(REPOSITORY_ROOT, source).replaceAll(path.sep, '/')
    )
    .filter(source => !SHIPPED_SOURCE_PATTERN.test(source));
}

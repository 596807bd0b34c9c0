// A Jest transformer for modules that need no Babel plugin.

const { hash } = require('node:crypto');
const path = require('node:path');

const esbuild = require('esbuild');

const LOADERS = { '.ts': 'ts', '.tsx': 'tsx', '.js': 'jsx' };
const TRANSFORM_OPTIONS = {
  format: 'cjs',
  jsx: 'automatic',
  sourcemap: true,
  sourcesContent: false,
};

module.exports = {
  getCacheKey: (source, filePath) =>
    hash(
      'sha1',
      JSON.stringify([source, filePath, TRANSFORM_OPTIONS, esbuild.version])
    ),

  process: (source, filePath) =>
    esbuild.transformSync(source, {
      ...TRANSFORM_OPTIONS,
      loader: LOADERS[path.extname(filePath)],
      sourcefile: filePath,
    }),
};

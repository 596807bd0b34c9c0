// The Vitest configuration of screenshot flows, which `npm test` does not run.

import path from 'node:path';

import { defineConfig } from 'vitest/config';

// Makes React's warnings fail a flow.
process.env.PREVIEW_BUILD ??= 'development';

export default defineConfig({
  root: path.resolve(import.meta.dirname, '../../..'),
  test: {
    include: ['{.local,test}/**/*.screens.ts'],
    globalSetup: [
      'test/support/databaseTemplate.ts',
      'test/support/previewSetup.ts',
    ],
    testTimeout: 300_000,
    hookTimeout: 120_000,
  },
});

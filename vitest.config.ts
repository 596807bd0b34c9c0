// The Vitest projects: pure rules, the server on PostgreSQL, and browser journeys.

import { defineConfig } from 'vitest/config';

const DATABASE_TEMPLATE_SETUP = 'test/support/databaseTemplate.ts';

// A zone other than UTC exposes dates that pass through local time.
process.env.TZ = 'Europe/Sofia';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
    coverage: { provider: 'v8', include: ['packages/{server,shared}/src/**'] },
    projects: [
      {
        extends: true,
        test: { name: 'shared', include: ['packages/shared/**/*.test.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{packages/server,dev,deploy,bench,scripts}/**/*.test.ts'],
          globalSetup: [DATABASE_TEMPLATE_SETUP],
        },
      },
      {
        extends: true,
        test: {
          name: 'journeys',
          include: ['test/journeys/**/*.test.ts'],
          globalSetup: [
            DATABASE_TEMPLATE_SETUP,
            'test/support/previewSetup.ts',
          ],
        },
      },
    ],
  },
});

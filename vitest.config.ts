// The Vitest projects: pure rules, the server on PostgreSQL, and browser journeys.

import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

const DATABASE_TEMPLATE_SETUP = 'test/support/databaseTemplate.ts';
/** Keeps a run within PostgreSQL's default `max_connections` of 100. */
const MAX_WORKER_COUNT = 4;

// A zone other than UTC exposes dates that pass through local time.
process.env.TZ = 'Europe/Sofia';

export default defineConfig({
  test: {
    // A worker imports the server once, not once per file. Each file still has
    // its own database and server context.
    isolate: false,
    setupFiles: ['test/support/workerReset.ts'],
    // The default leaves one core idle, which on two cores means one worker.
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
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

// Gives a journey file its own server, database and browser. A test fails if its
// app logs an error or warning, throws, or calls another origin.

import { HOUR_MS } from '@wayover/shared';
import { afterAll, afterEach, beforeAll, expect, inject } from 'vitest';

import type { AppOptions } from './appDriver';
import { startAppEnvironment, type AppEnvironment } from './appEnvironment';
import { startTestServer } from './testServer';

const CHROMIUM_ARGUMENTS = [
  // The pages of a context share one renderer: see contextPool.ts.
  '--process-per-site',
  // A page closes before optimised code repays its compilation.
  '--js-flags=--no-turbofan --no-maglev --no-flush-bytecode --min-semi-space-size=32',
];

const APP_DEFAULTS: AppOptions = {
  hasBaseMap: false,
  // On a loaded machine a toast would otherwise expire before a test sees it.
  accessibilityTimeoutMs: HOUR_MS,
};

/**
 * Call it once, at the top of the file. The returned object is filled before the
 * first test. `serverOptions` are those of `startTestServer`.
 */
export function setUpJourney(
  serverOptions = {},
  appDefaults: AppOptions = APP_DEFAULTS
) {
  const journey = {} as AppEnvironment;

  beforeAll(async () => {
    journey.server = await startTestServer(serverOptions);
    Object.assign(
      journey,
      await startAppEnvironment(
        journey.server,
        inject('previewBuildDirectory'),
        { chromiumArguments: CHROMIUM_ARGUMENTS, appDefaults }
      )
    );
  });

  afterEach(async () => {
    expect(await journey.closeApps()).toEqual([]);
  });

  afterAll(async () => {
    await journey.stop?.();
    await journey.server?.stop();
  });

  return journey;
}

// Gives a journey file its own server, database and browser. A test fails if its
// app logs an error, throws, or calls another origin.

import { afterAll, afterEach, beforeAll, expect, inject } from 'vitest';

import { startAppEnvironment, type AppEnvironment } from './appEnvironment';
import { startTestServer } from './testServer';

/**
 * Call it once, at the top of the file. The returned object is filled before the
 * first test. `serverOptions` are those of `startTestServer`.
 */
export function setUpJourney(serverOptions = {}) {
  const journey = {} as AppEnvironment;

  beforeAll(async () => {
    journey.server = await startTestServer(serverOptions);
    Object.assign(
      journey,
      await startAppEnvironment(journey.server, inject('previewBuildDirectory'))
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

// Loads the invented data of `npm run dev` and keeps its waits current.

import { MINUTE_MS } from '@wayover/shared';

import { openDatabase } from '../../packages/server/src/db/connection';
import type { DevContext } from '../context';
import { loadSampleReviews } from './reviews';
import { loadSampleStays } from './stays';
import { loadSampleWaits } from './waits';

const CLOCK_POLL_INTERVAL_MS = 250;

/** Resolves once the data is stored, with a function that stops the updates. */
export async function startSampleData(
  serverContext: DevContext
): Promise<() => Promise<void>> {
  const { clock, logger, settings } = serverContext;
  // An import can outlast the query timeout of the server's pool.
  const db = openDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  const context = { ...serverContext, db };
  let loadedAtMs = clock.now().getTime();
  let isLoading = false;

  await loadSampleWaits(context);
  await loadSampleReviews(context);
  await loadSampleStays(context);

  // Polling the dev clock covers both passing time and a jump either way.
  const timer = setInterval(() => {
    const nowMs = clock.now().getTime();
    if (isLoading || Math.abs(nowMs - loadedAtMs) < MINUTE_MS) return;

    isLoading = true;
    loadedAtMs = nowMs;
    loadSampleWaits(context)
      .catch(error => logger.error({ err: error }, 'loadSampleWaits failed'))
      .finally(() => (isLoading = false));
  }, CLOCK_POLL_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    return db.destroy();
  };
}

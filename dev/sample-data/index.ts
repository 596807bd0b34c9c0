// Loads the invented data of `npm run dev` and keeps its waits current.

import { MINUTE_MS } from '@wayover/shared';

import { runWithoutQueryTimeout } from '../../packages/server/src/context';
import type { DevContext } from '../context';
import { loadSampleReviews } from './reviews';
import { loadSampleStays } from './stays';
import { loadSampleWaits } from './waits';

const CLOCK_POLL_INTERVAL_MS = 250;

/** Resolves once the data is stored, with a function that stops the updates. */
export async function startSampleData(
  context: DevContext
): Promise<() => void> {
  const { clock, logger } = context;
  let loadedAtMs = clock.now().getTime();
  let isLoading = false;

  await runWithoutQueryTimeout(context, loadSampleWaits);
  await loadSampleReviews(context);
  await loadSampleStays(context);

  // Polling the dev clock covers both passing time and a jump either way.
  const timer = setInterval(() => {
    const nowMs = clock.now().getTime();
    if (isLoading || Math.abs(nowMs - loadedAtMs) < MINUTE_MS) return;

    isLoading = true;
    loadedAtMs = nowMs;
    runWithoutQueryTimeout(context, loadSampleWaits)
      .catch(error => logger.error({ err: error }, 'loadSampleWaits failed'))
      .finally(() => (isLoading = false));
  }, CLOCK_POLL_INTERVAL_MS);

  return () => clearInterval(timer);
}

// Keeps the follow current by polling, for Android's foreground service.

import { MINUTE_MS, SECOND_MS } from '@wayover/shared';

import type { AppServices } from '../appServices';
import { refreshFollow } from './followCard';
import { syncFollowRegistration } from './followRegistration';
import { followStore } from './followStore';
import { startFollowSync } from './followSync';

const POLL_INTERVAL_MS = MINUTE_MS;
/** Timers pause while the device sleeps. A short one finds an overdue poll soon after it wakes. */
const TICK_INTERVAL_MS = 3 * SECOND_MS;

function waitForTick(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, TICK_INTERVAL_MS));
}

/** Resolves when the follow has ended. */
export async function pollUntilFollowEnds(
  services: AppServices
): Promise<void> {
  const { cache, stores } = services;
  // The app's own sync stops when Android destroys the activity.
  const stopSync = startFollowSync(services);
  let polledAtMs = 0;

  try {
    // The service can start before `startFollow` has stored the follow.
    await refreshFollow(services);
    while (stores.getStore(followStore).getValue()) {
      if (Math.abs(Date.now() - polledAtMs) >= POLL_INTERVAL_MS) {
        polledAtMs = Date.now();
        // A retry that was pending when the app lost focus would block this fetch.
        await cache.queryClient.cancelQueries({ fetchStatus: 'paused' });
        await cache.queryClient.prefetchQuery(
          cache.getQueryOptions('listEstimates', {})
        );
        await refreshFollow(services);
      }
      await waitForTick();
    }
    await syncFollowRegistration(services);
  } finally {
    stopSync();
  }
}

// Connects the follow to everything that changes it: estimates, pushes, the
// plan, the session, the clock, the lock screen and "I’m through".

import { MINUTE_MS, type FollowMessage } from '@wayover/shared';

import { logError } from '../../helpers/logError';
import type { AppServices } from '../appServices';
import { findCachedCrossing, subscribeToResponses } from '../cachedResponses';
import { queueTimerStore } from '../queueTimer';
import { getCachedWait, refreshFollow, stopFollow } from './followCard';
import { syncFollowRegistration } from './followRegistration';
import { followStore } from './followStore';

export async function handleFollowMessage(
  services: AppServices,
  { data, createdAt }: FollowMessage
): Promise<void> {
  const currentFollow = services.stores.getStore(followStore).getValue();

  if (data.kind === 'follow-update') {
    const pushedWait = {
      estimate: data.estimate,
      asOfMs: Date.parse(createdAt),
    };
    await refreshFollow(services, follow =>
      follow.registration.id === data.followId ? pushedWait : follow.wait
    );
    services.cache.invalidate('listEstimates', 'getBreakdown');
  } else if (data.followId === currentFollow?.registration.id) {
    await stopFollow(services);
  }
  await syncFollowRegistration(services);
}

/** Any crossing of the followed border counts, since the driver may have taken a quicker one. */
function subscribeToBorderCrossed(
  services: AppServices,
  listener: () => void
): () => void {
  const timerStore = services.stores.getStore(queueTimerStore);
  let previousTimer = timerStore.getValue();

  return timerStore.subscribe(() => {
    const timer = timerStore.getValue();
    const wasRunning = previousTimer?.crossedAtMs === null;
    previousTimer = timer;
    if (!wasRunning || !timer?.crossedAtMs) return;

    const followed = services.stores.getStore(followStore).getValue()?.crossing;
    const crossed = findCachedCrossing(services, timer.series.crossingId);
    if (
      followed &&
      followed.countryA === crossed?.countryA &&
      followed.countryB === crossed.countryB
    )
      listener();
  });
}

/** Returns the function that stops it. */
export function startFollowSync(services: AppServices): () => void {
  const { clock, isOnline, ports, session, stores } = services;
  const store = stores.getStore(followStore);

  function syncFollow(): void {
    refreshFollow(services)
      .then(() => syncFollowRegistration(services))
      .catch(logError);
  }

  function applyCachedWait(): void {
    if (!store.getValue()) return;
    refreshFollow(services, follow =>
      getCachedWait(services, follow.registration)
    ).catch(logError);
  }

  const timer = setInterval(syncFollow, MINUTE_MS);
  const cleanups = [
    () => clearInterval(timer),
    ...[store, session, isOnline, clock, ports.lockScreen].map(source =>
      source.subscribe(syncFollow)
    ),
    subscribeToResponses(services, ['getEntitlement'], syncFollow),
    subscribeToResponses(services, ['listEstimates'], applyCachedWait),
    subscribeToBorderCrossed(services, () =>
      stopFollow(services).catch(logError)
    ),
  ];
  syncFollow();
  return () => cleanups.forEach(cleanup => cleanup());
}

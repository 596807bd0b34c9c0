// Starts, updates and ends the follow on this device. None of it needs the network.

import {
  buildFollowDisplay,
  getFollowEndMs,
  getSeriesKey,
  MINUTE_MS,
  pickSeries,
  summariseEstimate,
  type Crossing,
  type FollowDisplay,
  type Series,
} from '@wayover/shared';
import { replaceEqualDeep } from '@tanstack/react-query';

import { createSerialRunner } from '../../helpers/serialRunner';
import { translate } from '../../i18n';
import type { AppServices } from '../appServices';
import { getCachedResponse } from '../cachedResponses';
import { getCachedEntitlement } from '../plans';
import {
  followStore,
  type ActiveFollow,
  type FollowedWait,
} from './followStore';

// Without it, an update in flight could post the card again after a stop.
const runSerially = createSerialRunner();

export function getCachedWait(
  services: AppServices,
  series: Series
): FollowedWait {
  const response = getCachedResponse(services, 'listEstimates');
  const seriesKey = getSeriesKey(series);
  return {
    estimate: summariseEstimate(
      response?.body.estimates.find(
        estimate => getSeriesKey(estimate) === seriesKey
      )
    ),
    asOfMs: response?.fetchedAtMs ?? 0,
  };
}

/** By the app's clock. */
export function getEndTimeMs(
  services: AppServices,
  startedAt: Date | string
): number {
  return getFollowEndMs(
    startedAt,
    getCachedEntitlement(services).expiresAt,
    services.ports.lockScreen.maxDurationMs
  );
}

function buildDeviceDisplay(
  services: AppServices,
  { registration, crossing, wait }: Omit<ActiveFollow, 'display'>
): FollowDisplay {
  const { content, staleAtMs, endsAtMs } = buildFollowDisplay(
    translate,
    {
      crossing,
      series: registration,
      estimate: wait.estimate,
      timeZone: registration.timeZone,
    },
    getEndTimeMs(services, registration.startedAt),
    services.clock.now()
  );
  const offsetMs = services.clock.getOffsetMs() ?? 0;
  return {
    content,
    staleAtMs: staleAtMs - offsetMs,
    endsAtMs: endsAtMs - offsetMs,
  };
}

function selectNewerWait(
  shown: FollowedWait,
  received: FollowedWait,
  now: Date
): FollowedWait {
  const wasClockSetBack = shown.asOfMs > now.getTime() + MINUTE_MS;
  return wasClockSetBack || received.asOfMs >= shown.asOfMs ? received : shown;
}

async function removeFollow({ ports, stores }: AppServices): Promise<void> {
  await ports.lockScreen.removeCard();
  await stores.getStore(followStore).update(() => null);
}

/** Replaces any other follow. */
export function startFollow(
  services: AppServices,
  { name, countryA, countryB }: Crossing,
  series: Series
): Promise<void> {
  const { clock, ports, stores } = services;
  return runSerially(async () => {
    const follow = {
      registration: {
        ...pickSeries(series),
        id: ports.ids.createUuid(),
        startedAt: clock.now().toISOString(),
        timeZone: clock.getTimeZone(),
        activityToken: null,
      },
      crossing: { name, countryA, countryB },
      wait: getCachedWait(services, series),
    };
    const display = buildDeviceDisplay(services, follow);
    await ports.lockScreen.showCard(display);
    await stores.getStore(followStore).update(() => ({ ...follow, display }));
  });
}

export function stopFollow(services: AppServices): Promise<void> {
  return runSerially(() => removeFollow(services));
}

/**
 * Ends the follow if its card, session or time is gone. Otherwise applies the
 * result of `getWait`, unless that is older than the wait on the card.
 */
export function refreshFollow(
  services: AppServices,
  getWait = (follow: ActiveFollow): FollowedWait => follow.wait
): Promise<void> {
  const { clock, ports, session, stores } = services;
  const store = stores.getStore(followStore);

  return runSerially(async () => {
    const { isVisible, activityToken } = await ports.lockScreen.getCardState();
    const follow = store.getValue();
    if (
      !follow ||
      !isVisible ||
      !session.getValue().token ||
      getEndTimeMs(services, follow.registration.startedAt) <=
        clock.now().getTime()
    )
      return removeFollow(services);

    const nextFollow = {
      ...follow,
      registration: {
        ...follow.registration,
        activityToken,
        timeZone: clock.getTimeZone(),
      },
      wait: selectNewerWait(follow.wait, getWait(follow), clock.now()),
    };
    const display = replaceEqualDeep(
      follow.display,
      buildDeviceDisplay(services, nextFollow)
    );
    if (display !== follow.display) await ports.lockScreen.updateCard(display);
    // A sign-out may have reset the store meanwhile.
    await store.update(
      current =>
        current && replaceEqualDeep(current, { ...nextFollow, display })
    );
  });
}

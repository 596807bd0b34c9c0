// Fixtures for the Jest tests of the follow card and the widgets.

import { HOUR_MS } from '@wayover/shared';
import catalogue from '@wayover/shared/data/crossings.json';

import { loadAppServices } from '../../../packages/mobile/src/services/appServices';
import { saveSession } from '../../../packages/mobile/src/services/sessionStore';
import { ROSZKE_INBOUND } from '../waitInputs';
import { createMemoryPorts } from './memoryPorts';
import { buildSession, STUB_API_URL } from './stubApi';

export const NOW = new Date('2027-07-16T12:20:00Z');
export const ROSZKE = catalogue.crossings.find(
  ({ id }) => id === ROSZKE_INBOUND.crossingId
);

export const addHoursToNow = hours => NOW.getTime() + hours * HOUR_MS;

export function buildEstimate(fields = {}) {
  return {
    ...ROSZKE_INBOUND,
    minutes: 48,
    newestInputAt: NOW.toISOString(),
    ...fields,
  };
}

/** Stores `body` as a response that has just been fetched. */
export function cacheResponse({ cache }, name, body) {
  cache.queryClient.setQueryData([name, {}], { body, fetchedAtMs: Date.now() });
}

/** Loads the services of a signed-in user whose pass ends `planHours` after NOW. */
export async function loadSubscriberServices({ planHours = 72 } = {}) {
  const ports = createMemoryPorts();
  await saveSession(ports, buildSession('ana'));
  const services = await loadAppServices(ports, STUB_API_URL);
  const expiresAt = new Date(addHoursToNow(planHours)).toISOString();
  cacheResponse(services, 'getEntitlement', {
    entitlement: { plan: 'weekend', expiresAt, active: true },
  });
  cacheResponse(services, 'listEstimates', { estimates: [buildEstimate()] });
  cacheResponse(services, 'listFavourites', {
    favourites: [{ crossingId: ROSZKE.id }],
  });
  return services;
}

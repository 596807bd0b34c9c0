// Builds request bodies for reports and readings, and reads estimates back.

import { randomUUID } from 'node:crypto';

import { getSeriesKey, MINUTE_MS } from '@wayover/shared';

export const ROSZKE_INBOUND = {
  crossingId: 'hu-rs-roszke',
  direction: 'BtoA',
  vehicle: 'car',
} as const;

/** `ageMinutes` is the time from crossing to `now`. Other fields override. */
export function buildReport(
  now: Date,
  { minutes = 40, ageMinutes = 0, ...overrides } = {}
) {
  const crossedAtMs = now.getTime() - ageMinutes * MINUTE_MS;
  return {
    id: randomUUID(),
    ...ROSZKE_INBOUND,
    joinedAt: new Date(crossedAtMs - minutes * MINUTE_MS).toISOString(),
    crossedAt: new Date(crossedAtMs).toISOString(),
    ...overrides,
  };
}

export function buildReading(now: Date, { ageMinutes = 0, ...overrides } = {}) {
  return {
    id: randomUUID(),
    ...ROSZKE_INBOUND,
    observedAt: new Date(now.getTime() - ageMinutes * MINUTE_MS).toISOString(),
    carsQueueing: 60,
    lanesOpen: 3,
    ...overrides,
  };
}

/** Returns the series' entry of GET /v1/estimates, or undefined. */
export async function fetchEstimate(api, series = ROSZKE_INBOUND) {
  const { body } = await api.get('/v1/estimates').expect(200);
  return body.estimates.find(
    estimate => getSeriesKey(estimate) === getSeriesKey(series)
  );
}

export async function fetchBreakdown(api, series = ROSZKE_INBOUND) {
  const { crossingId, direction, vehicle } = series;
  const { body } = await api
    .get(`/v1/crossings/${crossingId}/breakdown`)
    .query({ direction, vehicle })
    .expect(200);
  return body;
}

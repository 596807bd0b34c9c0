import {
  getSeriesKey,
  indexEstimates,
  MINUTE_MS,
  type Crossing,
} from '@wayover/shared';
import catalogue from '@wayover/shared/data/crossings.json';

import { buildCrossingItems } from '../crossingItems';
import { sortCrossingsByName } from '../crossingText';
import { resolveCurrentWait } from '../currentWait';

export const NOW = new Date('2027-07-16T12:20:00Z');
export const ROSZKE = 'hu-rs-roszke';
export const TOMPA = 'hu-rs-tompa';
export const crossings = sortCrossingsByName(catalogue.crossings as Crossing[]);

export function buildEstimate({ ageMinutes = 0, ...overrides } = {}) {
  return {
    crossingId: ROSZKE,
    direction: 'BtoA',
    vehicle: 'car',
    minutes: 40,
    newestInputAt: new Date(
      NOW.getTime() - ageMinutes * MINUTE_MS
    ).toISOString(),
    computedAt: NOW.toISOString(),
    reportCount: 1,
    readingCount: 0,
    range: null,
    tendency: null,
    ...overrides,
  };
}

export function buildItems({
  estimates = [],
  direction = 'both',
  vehicle = 'car',
  position = null,
} = {}) {
  const estimatesBySeries = indexEstimates(estimates);
  const getWait = series =>
    resolveCurrentWait(
      estimatesBySeries.get(getSeriesKey(series)) ?? null,
      false,
      NOW
    );
  return buildCrossingItems(
    crossings,
    { direction, vehicle },
    getWait,
    position
  );
}

export function listIds(items) {
  return items.map(item => item.crossing.id);
}

// Pairs each crossing with the one wait that the map and the list show for it.

import {
  computeDistanceKm,
  type Crossing,
  type Direction,
  type GeoPoint,
  type Series,
  type Vehicle,
} from '@wayover/shared';

import type { CurrentWait } from './currentWait';

export const DIRECTION_FILTERS = ['into', 'outOf', 'both'] as const;

export const FILTER_VEHICLES: readonly Vehicle[] = ['car', 'truck'];

export type DirectionFilter = (typeof DIRECTION_FILTERS)[number];

export interface WaitFilter {
  direction: DirectionFilter;
  vehicle: Vehicle;
}

export interface DirectedWait {
  direction: Direction;
  wait: CurrentWait;
  /** False if the filter leaves the direction open, so that a pin must name it. */
  isDirectionFiltered: boolean;
}

export interface CrossingItem extends DirectedWait {
  crossing: Crossing;
  vehicle: Vehicle;
  /** Null without the device's position. */
  distanceKm: number | null;
}

type WaitLookup = (series: Series) => CurrentWait;

/**
 * Returns the filtered direction's wait. Under "both", and at a crossing that
 * is not on the Schengen border, returns the longer of the two.
 */
export function selectDirectedWait(
  crossing: Crossing,
  filter: WaitFilter,
  getWait: WaitLookup
): DirectedWait {
  const isDirectionFiltered =
    crossing.kind === 'external' && filter.direction !== 'both';
  const getDirectedWait = (direction: Direction): DirectedWait => ({
    direction,
    isDirectionFiltered,
    wait: getWait({
      crossingId: crossing.id,
      direction,
      vehicle: filter.vehicle,
    }),
  });

  // Side A is the Schengen side of an external crossing.
  const inbound = getDirectedWait('BtoA');
  const outbound = getDirectedWait('AtoB');
  if (isDirectionFiltered)
    return filter.direction === 'into' ? inbound : outbound;
  return (outbound.wait.minutes ?? -1) > (inbound.wait.minutes ?? -1)
    ? outbound
    : inbound;
}

export function buildCrossingItems(
  crossings: readonly Crossing[],
  filter: WaitFilter,
  getWait: WaitLookup,
  position: GeoPoint | null
): CrossingItem[] {
  return crossings.map(crossing => ({
    ...selectDirectedWait(crossing, filter, getWait),
    crossing,
    vehicle: filter.vehicle,
    distanceKm: position && computeDistanceKm(position, crossing),
  }));
}

export function hasWait(item: CrossingItem): boolean {
  return item.wait.minutes !== null;
}

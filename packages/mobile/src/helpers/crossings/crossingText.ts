// Wording shared by pins, rows and Crossing Detail.

import type { Crossing, Neighbour } from '@wayover/shared';

import { translate } from '../../i18n';
import {
  formatAge,
  formatDirection,
  formatWait,
  getCountryName,
  joinSpoken,
} from '../format';
import { sortByName } from '../sortByName';
import type { CrossingItem } from './crossingItems';
import type { CurrentWait } from './currentWait';

/** Returns "Hungary – Serbia". */
export function formatBorder({ countryA, countryB }: Crossing): string {
  return translate('crossings.border', {
    countryA: getCountryName(countryA),
    countryB: getCountryName(countryB),
  });
}

/** Returns whole kilometres, and at least "1 km". */
export function formatDistance(distanceKm: number): string {
  return translate('crossings.distance', {
    kilometres: Math.max(1, Math.round(distanceKm)),
  });
}

/** Returns "32 km west". */
export function formatNeighbourPosition({
  distanceKm,
  compassPoint,
}: Neighbour): string {
  return translate('crossings.position', {
    distance: formatDistance(distanceKm),
    compassPoint: translate(`crossings.compassPoints.${compassPoint}`),
  });
}

/** Returns "48 min", "48 min, not live", "No recent data" or "Wait not loaded". */
export function describeWait({
  minutes,
  isStale,
  isUnknown,
}: CurrentWait): string {
  if (isUnknown) return translate('crossings.notLoaded');
  if (minutes === null) return translate('common.noRecentData');
  const wait = formatWait(minutes);
  return isStale ? translate('common.staleWait', { wait }) : wait;
}

/** Returns the wait's age, or why the crossing has no wait. Null if there is nothing to say. */
export function formatItemStatus(
  { crossing, vehicle, wait }: CrossingItem,
  now: Date
): string | null {
  if (wait.estimate) {
    const age = formatAge(wait.estimate.newestInputAt, now);
    return wait.minutes === null
      ? translate('crossings.lastReport', { age })
      : age;
  }
  if (crossing.status === 'closed')
    return translate('crossings.opening.closed');
  if (!crossing.vehicleTypes.includes(vehicle))
    return translate(`crossings.opening.vehicleNotListed.${vehicle}`);
  return null;
}

/** Returns a row or a pin as one sentence for a screen reader. */
export function describeItem(item: CrossingItem, now: Date): string {
  const { crossing, direction, wait, distanceKm } = item;
  return joinSpoken(
    crossing.name,
    formatDirection(crossing, direction),
    distanceKm !== null && formatDistance(distanceKm),
    wait.tendency && translate(`crossings.tendencies.${wait.tendency}`),
    formatItemStatus(item, now),
    describeWait(wait)
  );
}

/** Returns "Röszke" for "Röszke – Horgoš". */
export function getShortName({ name }: Crossing): string {
  return name.replace(/ – .*/, '');
}

export function sortCrossingsByName(
  crossings: readonly Crossing[]
): Crossing[] {
  return sortByName(crossings, crossing => crossing.name);
}

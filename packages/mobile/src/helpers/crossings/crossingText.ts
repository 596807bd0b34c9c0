// Wording shared by pins, rows and Crossing Detail.

import type { Crossing, Neighbour } from '@wayover/shared';

import { translate } from '../../i18n';
import { formatWait, getCountryName } from '../format';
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

/** Returns "48 min", "48 min, not live" or "No recent data". */
export function describeWait({ minutes, isStale }: CurrentWait): string {
  if (minutes === null) return translate('common.noRecentData');
  const wait = formatWait(minutes);
  return isStale ? translate('common.staleWait', { wait }) : wait;
}

/** Returns "Röszke" for "Röszke – Horgoš". */
export function getShortName({ name }: Crossing): string {
  return name.replace(/ – .*/, '');
}

const nameCollator = new Intl.Collator('en');

export function sortCrossingsByName(
  crossings: readonly Crossing[]
): Crossing[] {
  return [...crossings].sort((a, b) => nameCollator.compare(a.name, b.name));
}

// The speed limits of a country, as its road signs show them.

import type { CountryFacts } from '../../contracts/guide';

const KM_PER_MILE = 1.609344;

export function getSignedSpeed(
  speedKmh: number,
  signsIn: CountryFacts['rules']['signsIn']
): number {
  return signsIn === 'mph' ? Math.round(speedKmh / KM_PER_MILE) : speedKmh;
}

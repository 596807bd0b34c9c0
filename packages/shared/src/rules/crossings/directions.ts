// Maps a direction to the countries that it leaves and enters.

import type { Crossing, Direction } from '../../contracts';

export function getRouteCountries(
  { countryA, countryB }: Pick<Crossing, 'countryA' | 'countryB'>,
  direction: Direction
): { origin: string; destination: string } {
  return direction === 'AtoB'
    ? { origin: countryA, destination: countryB }
    : { origin: countryB, destination: countryA };
}

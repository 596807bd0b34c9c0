// Country names and the wording of a direction of travel.

import type { Direction } from '../../contracts/primitives';
import { countries } from '../../messages/en/countries';
import { getRouteCountries } from '../crossings/directions';
import type { NamedCountryCode, TranslateText } from './translateText';

export interface CountryPair {
  countryA: string;
  countryB: string;
}

function isNamedCountry(iso2: string): iso2 is NamedCountryCode {
  return iso2 in countries;
}

/** Returns `iso2` itself for a country that the catalogue does not name. */
export function getCountryName(translate: TranslateText, iso2: string): string {
  return isNamedCountry(iso2) ? translate(`countries.${iso2}`) : iso2;
}

/** Returns "Serbia → Hungary". */
export function formatDirection(
  translate: TranslateText,
  crossing: CountryPair,
  direction: Direction
): string {
  const { origin, destination } = getRouteCountries(crossing, direction);
  return translate('common.direction', {
    origin: getCountryName(translate, origin),
    destination: getCountryName(translate, destination),
  });
}

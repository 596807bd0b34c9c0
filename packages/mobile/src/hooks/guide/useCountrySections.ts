// The sections of the country list: search results, or every country with those
// of favourite crossings first.

import type { CountryInfo } from '@wayover/shared';
import { useMemo } from 'react';

import { getCountryName } from '../../helpers/format';
import { createCountrySearch } from '../../helpers/guide/search';
import { sortByName } from '../../helpers/sortByName';
import { translate } from '../../i18n';
import { useCrossings } from '../crossings/useCrossings';
import { useFavourites } from '../useFavourites';
import { useCountries } from './useGuide';

export interface CountrySection {
  key: string;
  title: string | null;
  data: CountryInfo[];
}

/** Omits empty sections. */
export function useCountrySections(query: string): CountrySection[] {
  const countries = useCountries();
  const crossings = useCrossings();
  const { favouriteIds } = useFavourites();
  const searchCountries = useMemo(
    () =>
      createCountrySearch(
        sortByName(countries, ({ iso2 }) => getCountryName(iso2))
      ),
    [countries]
  );

  const matches = searchCountries(query);
  if (query.trim() !== '')
    return matches.length > 0
      ? [{ key: 'all', title: null, data: matches }]
      : [];

  const favouriteCodes = new Set(
    crossings
      .filter(crossing => favouriteIds.has(crossing.id))
      .flatMap(crossing => [crossing.countryA, crossing.countryB])
  );
  return [
    {
      key: 'favourites',
      title: translate('guide.favouriteCountries'),
      data: matches.filter(({ iso2 }) => favouriteCodes.has(iso2)),
    },
    {
      key: 'all',
      title: translate(
        favouriteCodes.size > 0 ? 'guide.otherCountries' : 'guide.allCountries'
      ),
      data: matches.filter(({ iso2 }) => !favouriteCodes.has(iso2)),
    },
  ].filter(section => section.data.length > 0);
}

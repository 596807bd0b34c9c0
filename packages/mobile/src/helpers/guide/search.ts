// Finds countries and currencies by code, name or other names. Case, accents
// and small typing errors do not matter.

import { shippedCountries, type CountryInfo } from '@wayover/shared';
import Fuse from 'fuse.js';

import { getCountryName } from '../format';
import { getCurrencyName } from './moneyText';

export type Search<Item> = (query: string) => Item[];

interface SearchEntry<Item> {
  item: Item;
  code: string;
  names: string[];
}

/** An exact code ranks first. An empty query returns every item in order. */
function createSearch<Item>(entries: SearchEntry<Item>[]): Search<Item> {
  // One record per name, so that many weak matches do not outrank an exact one.
  const records = entries.flatMap(({ item, code, names }) =>
    [code, ...names].map(name => ({ item, name }))
  );
  const fuse = new Fuse(records, {
    keys: ['name'],
    ignoreDiacritics: true,
    ignoreFieldNorm: true,
    threshold: 0.24,
  });

  return query => {
    const text = query.trim();
    if (text === '') return entries.map(entry => entry.item);
    const matches = [
      ...entries.filter(entry => entry.code === text.toUpperCase()),
      ...fuse.search(text).map(result => result.item),
    ];
    return [...new Set(matches.map(match => match.item))];
  };
}

export function createCountrySearch(
  countries: CountryInfo[]
): Search<CountryInfo> {
  return createSearch(
    countries.map(country => ({
      item: country,
      code: country.iso2,
      names: [getCountryName(country.iso2), ...country.otherNames],
    }))
  );
}

/** A currency also matches the names of the countries that use it. */
export function createCurrencySearch(currencies: string[]): Search<string> {
  return createSearch(
    currencies.map(currency => {
      const countryNames = shippedCountries
        .filter(country => country.currency === currency)
        .flatMap(({ iso2, otherNames }) => [
          getCountryName(iso2),
          ...otherNames,
        ]);
      const names = [getCurrencyName(currency), ...countryNames];
      return { item: currency, code: currency, names };
    })
  );
}

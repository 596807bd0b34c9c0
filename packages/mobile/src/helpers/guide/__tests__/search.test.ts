import { shippedCountries, SUPPORTED_CURRENCIES } from '@wayover/shared';

import { createCountrySearch, createCurrencySearch } from '../search';

const searchCountries = createCountrySearch(shippedCountries);
const searchCurrencies = createCurrencySearch(SUPPORTED_CURRENCIES);

test('ranks each country first for its code, name and other names', () => {
  for (const { iso2, name, otherNames } of shippedCountries) {
    for (const query of [iso2.toLowerCase(), name, ...otherNames])
      expect([query, searchCountries(query)[0].iso2]).toEqual([query, iso2]);
  }
});

test.each([
  ['turkiye', 'TR'],
  ['osterreich', 'AT'],
  [' HUNG ', 'HU'],
  ['swizerland', 'CH'],
  ['herzegovina', 'BA'],
  ['србија', 'RS'],
])('finds the country for "%s"', (query, expected) => {
  expect(searchCountries(query)[0].iso2).toBe(expected);
});

test('finds no country for an unrelated word', () => {
  expect(searchCountries('xyzzy')).toEqual([]);
});

test.each([
  ['bgn', 'BGN'],
  ['lev', 'BGN'],
  ['zloty', 'PLN'],
  ['euro', 'EUR'],
  ['turkey', 'TRY'],
  ['kosovo', 'EUR'],
  ['canada', 'CAD'],
])('finds the currency for "%s"', (query, expected) => {
  expect(searchCurrencies(query)[0]).toBe(expected);
});

import { describe, expect, test } from 'vitest';

import { endpoints } from '../../../contracts';
import { findRate, isSupportedCurrency } from '../../money';
import {
  buildCountryInfo,
  compareNeighbourFuelPrices,
  getFuelPrice,
  getSignedSpeed,
  mergeCountryFacts,
  mergeRates,
  shippedCountries,
  shippedFuelPrices,
  shippedRates as rates,
  shippedSources,
} from '..';

const countries = shippedCountries.map(facts =>
  buildCountryInfo(facts, shippedFuelPrices, rates)
);
const sections = countries.flatMap(country => [
  country,
  country.vignette,
  country.rules,
  country.customs,
]);

function getCountry(iso2) {
  return countries.find(country => country.iso2 === iso2);
}

describe('the shipped data', () => {
  test('has 47 countries that satisfy the contract', () => {
    const guide = { countries, sources: shippedSources };
    expect(
      endpoints.listCountries.response.parse(guide).countries
    ).toHaveLength(47);
  });

  test('has rates that satisfy the contract', () => {
    expect(endpoints.listRates.response.parse({ rates })).toEqual({ rates });
  });

  test('has a name and a rate for the currency of every country', () => {
    const incomplete = countries.filter(
      ({ currency }) =>
        !isSupportedCurrency(currency) || !findRate(rates, currency)
    );
    expect(incomplete).toEqual([]);
  });

  test('refers only to listed sources', () => {
    const sources = [...sections, ...shippedFuelPrices, ...rates].flatMap(
      entry => entry.source
    );
    expect(sources.filter(source => !shippedSources[source])).toEqual([]);
  });

  test('marks only existing fields as model-labelled', () => {
    const unknownFields = sections.flatMap(section =>
      section.modelLabelled.filter(field => !(field in section))
    );
    expect(unknownFields).toEqual([]);
  });

  test('lists neighbours symmetrically', () => {
    for (const { iso2, neighbours } of countries) {
      for (const neighbour of neighbours)
        expect(getCountry(neighbour).neighbours).toContain(iso2);
    }
  });
});

describe('buildCountryInfo', () => {
  test('omits missing fuel prices instead of reporting 0', () => {
    expect(getCountry('TR').fuel).toEqual({ currency: 'TRY', prices: [] });
  });

  test('has a null vignette price where none is sold', () => {
    expect(getCountry('DE').vignette.price).toBeNull();
  });

  test('converts a cash threshold to euros', () => {
    expect(getCountry('GB').customs.cashDeclareEur).toBe(11_666);
  });

  test('summarises prices of mixed currencies in one currency', () => {
    const [petrol] = getCountry('HU').fuel.prices;
    const cng = { ...petrol, fuel: 'cng', price: 732.76, currency: 'HUF' };
    const { fuel } = buildCountryInfo(getCountry('HU'), [petrol, cng], rates);
    expect(fuel).toMatchObject({ currency: 'EUR', petrol: 1.75, cng: 2 });
  });
});

describe('fuel prices', () => {
  function compareNeighbours(iso2) {
    return compareNeighbourFuelPrices(getCountry(iso2), 'petrol', 'EUR', {
      countries,
      rates,
    }).map(row => [row.country.iso2, row.priceDifference?.toString() ?? null]);
  }

  test('rounds a forint price to a whole number', () => {
    const price = getFuelPrice(getCountry('HU'), 'petrol', 'HUF', rates);
    expect(price.amount.toString()).toBe('641');
  });

  test('orders neighbours cheapest first, with missing prices last', () => {
    expect(compareNeighbours('BG')).toEqual([
      ['MK', '0.02'],
      ['RS', '0.18'],
      ['RO', '0.26'],
      ['GR', '0.46'],
      ['TR', null],
    ]);
  });

  test('has no differences when the country itself has no price', () => {
    expect(compareNeighbours('TR')).toEqual([
      ['BG', null],
      ['GR', null],
      ['GE', null],
    ]);
  });
});

describe('merging shipped and downloaded data', () => {
  const shippedRate = findRate(rates, 'HUF');

  test.each([
    ['newer', '2026-10-02', '400'],
    ['equally old', '2026-10-01', '400'],
    ['older', '2026-09-30', shippedRate.rate],
  ])('resolves a downloaded rate that is %s', (_name, date, expected) => {
    const merged = mergeRates(rates, [{ ...shippedRate, rate: '400', date }]);
    expect(findRate(merged, 'HUF').rate).toBe(expected);
  });

  test('keeps a shipped rate that the download lacks', () => {
    expect(mergeRates(rates, [shippedRate])).toEqual(rates);
  });

  test('takes the newer version of each section', () => {
    const shipped = getCountry('AT');
    const downloaded = {
      ...shipped,
      vignette: { ...shipped.vignette, asOf: '2027-02-01' },
      rules: { ...shipped.rules, asOf: '2020-01-01' },
    };
    const [merged] = mergeCountryFacts([shipped], [downloaded]);
    expect(merged.vignette).toBe(downloaded.vignette);
    expect(merged.rules).toBe(shipped.rules);
  });
});

test('shows the limits of the United Kingdom in miles per hour', () => {
  const { urbanKmh, ruralKmh, motorwayKmh, signsIn } = getCountry('GB').rules;
  const speeds = [urbanKmh, ruralKmh, motorwayKmh];
  expect(speeds.map(speed => getSignedSpeed(speed, signsIn))).toEqual([
    30, 60, 70,
  ]);
});

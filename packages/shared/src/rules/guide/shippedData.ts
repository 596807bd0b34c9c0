// The data files that seed the server and that the app shows before its first
// download. A test validates them against the contracts.

import countriesFile from '../../../data/countries.json';
import fuelPricesFile from '../../../data/fuel-prices.json';
import ratesFile from '../../../data/rates.json';
import type {
  CountryFacts,
  DataSource,
  FuelPrice,
  Rate,
} from '../../contracts/guide';
import type { CalendarDate } from '../../contracts/primitives';

/** The source key of facts that were checked against no document. */
export const MODEL_LABELLED_SOURCE = 'model-labelled';

export const shippedCountriesCompiledOn: CalendarDate =
  countriesFile.compiledOn;
export const shippedCountries =
  countriesFile.countries as unknown as CountryFacts[];
export const shippedFuelPrices = fuelPricesFile.prices as FuelPrice[];
export const shippedRates: Rate[] = ratesFile.rates;
export const shippedSources: Record<string, DataSource> = {
  ...countriesFile.sources,
  ...fuelPricesFile.sources,
  ...ratesFile.sources,
};

/** The sources whose terms require a credit. */
export const guideCredits: DataSource[] = Object.values(shippedSources).filter(
  source => source.credit ?? source.licence
);

/** Resolves a country's code, name or other name, in any case, to its code. */
export function findCountryCode(text: string): string | undefined {
  const searchText = text.normalize('NFKC').trim().toLowerCase();
  return shippedCountries.find(({ iso2, name, otherNames }) =>
    [iso2, name, ...otherNames].some(
      candidate => candidate.toLowerCase() === searchText
    )
  )?.iso2;
}

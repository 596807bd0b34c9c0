// The road guide and the rates. The shipped copies serve until newer ones have
// been downloaded, so neither is ever empty or loading.

import {
  buildCountryInfo,
  HOUR_MS,
  mergeCountryFacts,
  mergeFuelPrices,
  mergeRates,
  shippedCountries,
  shippedFuelPrices,
  shippedRates,
  shippedSources,
  type CountryInfo,
  type DataSource,
  type Rate,
} from '@wayover/shared';
import { useMemo } from 'react';

import { useApiQuery } from '../useApiQuery';

const QUERY_OPTIONS = { staleTime: HOUR_MS, refetchInterval: HOUR_MS };

export function useRates(): Rate[] {
  const { data } = useApiQuery('listRates', {}, QUERY_OPTIONS);
  return useMemo(() => mergeRates(shippedRates, data?.rates ?? []), [data]);
}

export function useCountries(): CountryInfo[] {
  const { data } = useApiQuery('listCountries', {}, QUERY_OPTIONS);
  const rates = useRates();

  return useMemo(() => {
    const downloaded = data?.countries ?? [];
    const fuelPrices = mergeFuelPrices(
      shippedFuelPrices,
      downloaded.flatMap(country => country.fuel.prices)
    );
    return mergeCountryFacts(shippedCountries, downloaded).map(facts =>
      buildCountryInfo(facts, fuelPrices, rates)
    );
  }, [data, rates]);
}

export function useDataSources(): Record<string, DataSource> {
  const { data } = useApiQuery('listCountries', {}, QUERY_OPTIONS);
  return { ...shippedSources, ...data?.sources };
}

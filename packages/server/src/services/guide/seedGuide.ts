// Loads the shipped guide. Newer figures and operators' corrections are kept.

import {
  shippedCountries,
  shippedCountriesCompiledOn,
  shippedFuelPrices,
  shippedRates,
} from '@wayover/shared';

import type { ServiceContext } from '../../context';
import { upsertCountryFacts } from '../../db/guide';
import { fuelPriceTable, rateTable } from './figureTables';
import { runGuideTransaction } from './guideTransaction';
import { storeFigures } from './storeFigures';

export async function seedGuide(context: ServiceContext): Promise<void> {
  const options = { origin: 'release' } as const;
  await runGuideTransaction(context, trx =>
    upsertCountryFacts(trx, shippedCountries, shippedCountriesCompiledOn)
  );
  await storeFigures(context, rateTable, shippedRates, options);
  await storeFigures(context, fuelPriceTable, shippedFuelPrices, options);
}

// The guide and the rates as cached, pre-serialised response bodies.

import {
  buildCountryInfo,
  dataSourceSchema,
  fuelPriceSchema,
  rateSchema,
  shippedSources,
  type Guide,
  type Rate,
} from '@wayover/shared';
import { z } from 'zod';

import type { ServiceContext } from '../../context';
import type { Database } from '../../db/connection';
import { listFuelPrices, listRates } from '../../db/guide';
import { PreparedJson } from '../support/preparedJson';
import { SnapshotCache } from '../support/snapshotCache';
import { loadCorrectedFacts } from './correctedFacts';
import { GUIDE_TOPIC } from './guideTransaction';

interface GuideResponses {
  countries: PreparedJson<Guide>;
  rates: PreparedJson<{ rates: Rate[] }>;
}

// Parsing strips the fields that are not in the contract, such as `origin`.
const sources = z.record(z.string(), dataSourceSchema).parse(shippedSources);
const rateListSchema = z.array(rateSchema);
const fuelPriceListSchema = z.array(fuelPriceSchema);

export async function loadRates(db: Database): Promise<Rate[]> {
  return rateListSchema.parse(await listRates(db));
}

export async function loadGuide(db: Database): Promise<Guide> {
  const rates = await loadRates(db);
  const fuelPrices = fuelPriceListSchema.parse(await listFuelPrices(db));
  const countries = (await loadCorrectedFacts(db)).map(facts =>
    buildCountryInfo(facts, fuelPrices, rates)
  );
  return { countries, sources };
}

export function createGuideResponseCache(
  context: ServiceContext
): SnapshotCache<GuideResponses> {
  return new SnapshotCache(context, GUIDE_TOPIC, async () => ({
    value: {
      countries: new PreparedJson(await loadGuide(context.db)),
      rates: new PreparedJson({ rates: await loadRates(context.db) }),
    },
  }));
}

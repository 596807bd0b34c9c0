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

async function loadGuideResponses(db: Database): Promise<GuideResponses> {
  // Parsing strips the fields that are not in the contract, such as `origin`.
  const rates = z.array(rateSchema).parse(await listRates(db));
  const fuelPrices = z.array(fuelPriceSchema).parse(await listFuelPrices(db));
  const sources = z.record(z.string(), dataSourceSchema).parse(shippedSources);
  const countries = (await loadCorrectedFacts(db)).map(facts =>
    buildCountryInfo(facts, fuelPrices, rates)
  );
  return {
    countries: new PreparedJson({ countries, sources }),
    rates: new PreparedJson({ rates }),
  };
}

export function createGuideResponseCache(
  context: ServiceContext
): SnapshotCache<GuideResponses> {
  return new SnapshotCache(context, GUIDE_TOPIC, async () => ({
    value: await loadGuideResponses(context.db),
  }));
}

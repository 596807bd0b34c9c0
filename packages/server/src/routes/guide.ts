// The road guide and the exchange rates.

import { endpoints } from '@wayover/shared';

import type { ServerContext } from '../context';
import { createGuideResponseCache } from '../services/guide/guideResponses';
import { defineRoute, type Route } from './support/route';

export function createGuideRoutes(context: ServerContext): Route[] {
  const getResponses = createGuideResponseCache(context);
  return [
    defineRoute(
      endpoints.listCountries,
      async () => (await getResponses()).countries,
      { skipRateLimit: true }
    ),
    defineRoute(endpoints.listRates, async () => (await getResponses()).rates, {
      skipRateLimit: true,
    }),
  ];
}

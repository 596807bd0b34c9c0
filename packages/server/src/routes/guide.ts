// The road guide and the exchange rates.

import { endpoints } from '@wayover/shared';

import type { ServerContext } from '../context';
import { createGuideResponseCache } from '../services/guide/guideResponses';
import { defineRoute, type Route } from './support/route';

export function createGuideRoutes(context: ServerContext): Route[] {
  const cache = createGuideResponseCache(context);
  return [
    defineRoute(
      endpoints.listCountries,
      async () => (await cache.getValue()).countries,
      { skipRateLimit: true, useRouteCache: true }
    ),
    defineRoute(
      endpoints.listRates,
      async () => (await cache.getValue()).rates,
      {
        skipRateLimit: true,
        useRouteCache: true,
      }
    ),
  ];
}

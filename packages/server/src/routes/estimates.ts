// Current estimates, and the breakdown of one.

import { endpoints } from '@wayover/shared';

import type { ServerContext } from '../context';
import { getCrossing } from '../services/crossings/catalogue';
import { createEstimateCache } from '../services/waits/estimateSnapshot';
import { defineRoute, type Route } from './support/route';

export function createEstimateRoutes(context: ServerContext): Route[] {
  const cache = createEstimateCache(context);

  return [
    defineRoute(
      endpoints.listEstimates,
      async () => (await cache.getValue()).getListVersion().list,
      { skipRateLimit: true, useRouteCache: true }
    ),
    defineRoute(
      endpoints.listEstimateChanges,
      async ({ query }) =>
        (await cache.getValue()).getListVersion().getChanges(query.since),
      { skipRateLimit: true, useRouteCache: true }
    ),
    defineRoute(
      endpoints.getBreakdown,
      async ({ params, query }) => {
        const crossing = await getCrossing(context, params.id);
        const snapshot = await cache.getValue();
        return snapshot.getBreakdown({ crossingId: crossing.id, ...query });
      },
      { skipRateLimit: true, useRouteCache: true }
    ),
  ];
}

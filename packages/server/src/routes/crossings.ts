// The crossing catalogue.

import { endpoints } from '@wayover/shared';

import type { ServerContext } from '../context';
import { getCatalogue } from '../services/crossings/catalogue';
import { defineRoute, type Route } from './support/route';

export function createCrossingRoutes(context: ServerContext): Route[] {
  return [
    defineRoute(
      endpoints.listCrossings,
      async () => (await getCatalogue(context)).json,
      { skipRateLimit: true, useRouteCache: true }
    ),
  ];
}

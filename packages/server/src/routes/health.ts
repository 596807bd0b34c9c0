// The health check.

import { endpoints } from '@wayover/shared';

import type { ServerContext } from '../context';
import { isDatabaseHealthy } from '../services/health';
import { createUnavailableError } from './support/errorHandler';
import { defineRoute, type Route } from './support/route';

export function createHealthRoutes(context: ServerContext): Route[] {
  return [
    defineRoute(endpoints.getHealth, async ({ response }) => {
      // The app sets its clock by this response.
      response.setHeader('Cache-Control', 'no-store');
      if (!(await isDatabaseHealthy(context))) throw createUnavailableError();
      return { status: 'ok' as const };
    }),
  ];
}

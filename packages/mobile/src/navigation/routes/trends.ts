// The stack routes of Trends.

import type { Series } from '@wayover/shared';

import type { RouteDefinitions } from '../routeDefinition';

export type TrendRouteParams = { Trends: Series };

export const trendRoutes: RouteDefinitions<TrendRouteParams> = {};

// The stack routes of plans.

import type { RouteDefinitions } from '../routeDefinition';

export type PlanRouteParams = { Plans: undefined };

export const planRoutes: RouteDefinitions<PlanRouteParams> = {};

// The stack routes of the Schengen counter.

import type { RouteDefinitions } from '../routeDefinition';

export type SchengenRouteParams = {
  StayEditor: { stayId?: string } | undefined;
  Planner: undefined;
  Timeline: undefined;
};

export const schengenRoutes: RouteDefinitions<SchengenRouteParams> = {};

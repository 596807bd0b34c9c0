// The stack routes of alerts.

import type { RouteDefinitions } from '../routeDefinition';

export type AlertRouteParams = { Alerts: { crossingId?: string } | undefined };

export const alertRoutes: RouteDefinitions<AlertRouteParams> = {};

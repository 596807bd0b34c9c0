// The stack routes of alerts.

import { AlertsScreen } from '../../screens/main/alerts/AlertsScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type AlertRouteParams = { Alerts: { crossingId?: string } | undefined };

export const alertRoutes: RouteDefinitions<AlertRouteParams> = {
  Alerts: { component: AlertsScreen },
};

// The stack routes of plans.

import { PlansScreen } from '../../screens/main/plans/PlansScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type PlanRouteParams = { Plans: undefined };

export const planRoutes: RouteDefinitions<PlanRouteParams> = {
  Plans: {
    component: PlansScreen,
    options: { animation: 'slide_from_bottom' },
  },
};

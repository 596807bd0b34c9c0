// The stack routes of plans.

import type { Series } from '@wayover/shared';

import { PlansScreen } from '../../screens/main/plans/PlansScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type PlanRouteParams = {
  /** `trendsSeries` is the series whose Trends the user tried to open. */
  Plans: { trendsSeries: Series } | undefined;
};

export const planRoutes: RouteDefinitions<PlanRouteParams> = {
  Plans: {
    component: PlansScreen,
    options: { animation: 'slide_from_bottom' },
  },
};

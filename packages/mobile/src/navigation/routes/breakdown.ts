// The stack routes of the estimate breakdown.

import type { Series } from '@wayover/shared';

import { EstimateBreakdownScreen } from '../../screens/main/breakdown/EstimateBreakdownScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type BreakdownRouteParams = { EstimateBreakdown: Series };

export const breakdownRoutes: RouteDefinitions<BreakdownRouteParams> = {
  EstimateBreakdown: { component: EstimateBreakdownScreen },
};

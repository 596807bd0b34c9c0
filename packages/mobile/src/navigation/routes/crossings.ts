// The stack routes of crossings.

import type { Direction, Vehicle } from '@wayover/shared';

import { CrossingDetailScreen } from '../../screens/main/crossings/CrossingDetailScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type CrossingRouteParams = {
  CrossingDetail: {
    crossingId: string;
    direction?: Direction;
    vehicle?: Vehicle;
  };
};

export const crossingRoutes: RouteDefinitions<CrossingRouteParams> = {
  CrossingDetail: { component: CrossingDetailScreen },
};

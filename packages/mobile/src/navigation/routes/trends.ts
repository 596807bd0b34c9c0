// The stack routes of Trends.

import type { Series } from '@wayover/shared';

import { TrendsScreen } from '../../screens/main/trends/TrendsScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type TrendRouteParams = { Trends: Series };

export const trendRoutes: RouteDefinitions<TrendRouteParams> = {
  Trends: {
    component: TrendsScreen,
    // From iOS 26 any swipe to the right goes back, including a drag on a chart.
    options: { fullScreenGestureEnabled: false },
  },
};

// Every resource's routes. Express matches in order, so the busiest come first.

import type { ServerContext } from '../context';
import { createAccountRoutes } from './account';
import { createCrossingRoutes } from './crossings';
import { createEstimateRoutes } from './estimates';
import { createFavouriteRoutes } from './favourites';
import { createFollowRoutes } from './follow';
import { createGuideRoutes } from './guide';
import { createHealthRoutes } from './health';
import { createModerationRoutes } from './moderation';
import { createPlanRoutes } from './plans';
import { createPrivacyRoutes } from './privacy';
import { createPushRoutes } from './pushes';
import { createReportRoutes } from './reports';
import { createReviewRoutes } from './reviews';
import { createStayRoutes } from './stays';
import { createTrendRoutes } from './trends';
import type { Route } from './support/route';

export function createRoutes(context: ServerContext): Route[] {
  return [
    ...createEstimateRoutes(context),
    ...createTrendRoutes(context),
    ...createCrossingRoutes(context),
    ...createReportRoutes(context),
    ...createFavouriteRoutes(context),
    ...createPlanRoutes(context),
    ...createStayRoutes(context),
    ...createReviewRoutes(context),
    ...createModerationRoutes(context),
    ...createPrivacyRoutes(context),
    ...createPushRoutes(context),
    ...createFollowRoutes(context),
    ...createGuideRoutes(context),
    ...createAccountRoutes(context),
    ...createHealthRoutes(context),
  ];
}

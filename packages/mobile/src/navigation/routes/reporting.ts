// The stack routes of reports, readings and the queue timer.

import type { Series } from '@wayover/shared';

import type { RouteDefinitions } from '../routeDefinition';

export type ReportingRouteParams = {
  ReportWait: Series;
  QueueReading: Series;
  QueueTimer: undefined;
  MyReports: undefined;
};

export const reportingRoutes: RouteDefinitions<ReportingRouteParams> = {};

// Route names and their params.

import type { NavigatorScreenParams } from '@react-navigation/native';

import type { AccountRouteParams } from './routes/account';
import type { AlertRouteParams } from './routes/alerts';
import type { BreakdownRouteParams } from './routes/breakdown';
import type { CommunityRouteParams } from './routes/community';
import type { CrossingRouteParams } from './routes/crossings';
import type { GuideRouteParams } from './routes/guide';
import type { PlanRouteParams } from './routes/plans';
import type { ReportingRouteParams } from './routes/reporting';
import type { SchengenRouteParams } from './routes/schengen';
import type { TrendRouteParams } from './routes/trends';

export type GuideStackParams = {
  Countries: undefined;
  CountryDetail: GuideRouteParams['CountryDetail'];
};

export type TabParams = {
  Crossings: undefined;
  Schengen: undefined;
  Guide: NavigatorScreenParams<GuideStackParams> | undefined;
  Account: undefined;
};

export type StackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AccountRouteParams &
  AlertRouteParams &
  BreakdownRouteParams &
  CommunityRouteParams &
  CrossingRouteParams &
  GuideRouteParams &
  PlanRouteParams &
  ReportingRouteParams &
  SchengenRouteParams &
  TrendRouteParams;

// Every stack route above the tabs.

import { accountRoutes } from './account';
import { alertRoutes } from './alerts';
import { breakdownRoutes } from './breakdown';
import { communityRoutes } from './community';
import { crossingRoutes } from './crossings';
import { guideRoutes } from './guide';
import { planRoutes } from './plans';
import { reportingRoutes } from './reporting';
import { schengenRoutes } from './schengen';
import { trendRoutes } from './trends';

export const stackRoutes = {
  ...accountRoutes,
  ...alertRoutes,
  ...breakdownRoutes,
  ...communityRoutes,
  ...crossingRoutes,
  ...guideRoutes,
  ...planRoutes,
  ...reportingRoutes,
  ...schengenRoutes,
  ...trendRoutes,
};

// The stack routes of the road guide.

import type { RouteDefinitions } from '../routeDefinition';

export type GuideRouteParams = {
  CountryDetail: {
    iso2: string;
    tab?: 'fuel' | 'vignette' | 'rules' | 'customs';
  };
  Converter: undefined;
};

export const guideRoutes: RouteDefinitions<GuideRouteParams> = {};

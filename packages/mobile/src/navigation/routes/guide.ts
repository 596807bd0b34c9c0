// The stack routes of the road guide.

import { ConverterScreen } from '../../screens/main/guide/ConverterScreen';
import { CountryDetailScreen } from '../../screens/main/guide/CountryDetailScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type GuideRouteParams = {
  CountryDetail: {
    iso2: string;
    tab?: 'fuel' | 'vignette' | 'rules' | 'customs';
  };
  Converter: undefined;
};

export const guideRoutes: RouteDefinitions<GuideRouteParams> = {
  CountryDetail: { component: CountryDetailScreen },
  Converter: { component: ConverterScreen },
};

// The stack routes of sign-in and the account.

import { SignInScreen } from '../../screens/auth/SignInScreen';
import { CreditsScreen } from '../../screens/main/account/CreditsScreen';
import { WidgetsScreen } from '../../screens/main/surfaces/WidgetsScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type AccountRouteParams = {
  SignIn: undefined;
  Credits: undefined;
  Widgets: undefined;
};

export const accountRoutes: RouteDefinitions<AccountRouteParams> = {
  SignIn: {
    component: SignInScreen,
    options: { animation: 'slide_from_bottom' },
  },
  Credits: { component: CreditsScreen },
  Widgets: { component: WidgetsScreen },
};

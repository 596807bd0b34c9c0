// The stack routes of sign-in and the account.

import type { RouteDefinitions } from '../routeDefinition';

export type AccountRouteParams = { SignIn: undefined; Credits: undefined };

export const accountRoutes: RouteDefinitions<AccountRouteParams> = {};

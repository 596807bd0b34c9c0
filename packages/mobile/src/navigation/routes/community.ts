// The stack routes of reviews, moderation and the legal pages.

import type { RouteDefinitions } from '../routeDefinition';

export type CommunityRouteParams = {
  Reviews: { crossingId: string };
  WriteReview: { crossingId: string };
  Moderation: undefined;
  LegalDocument: { document: 'terms' | 'privacy' | 'rules' };
};

export const communityRoutes: RouteDefinitions<CommunityRouteParams> = {};

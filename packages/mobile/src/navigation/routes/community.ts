// The stack routes of reviews, moderation and the legal pages.

import { ModerationScreen } from '../../screens/admin/ModerationScreen';
import { BlockedUsersScreen } from '../../screens/main/community/BlockedUsersScreen';
import { LegalDocumentScreen } from '../../screens/main/community/LegalDocumentScreen';
import { PhotoViewerScreen } from '../../screens/main/community/PhotoViewerScreen';
import { ReviewsScreen } from '../../screens/main/community/ReviewsScreen';
import { WriteReviewScreen } from '../../screens/main/community/WriteReviewScreen';
import type { FormDraft } from '../../services/formDrafts';
import type { RouteDefinitions } from '../routeDefinition';

export type CommunityRouteParams = {
  Reviews: { crossingId: string };
  WriteReview: { crossingId: string; draft?: FormDraft };
  PhotoViewer: { photoUris: string[]; initialIndex: number; caption: string };
  BlockedUsers: undefined;
  Moderation: undefined;
  LegalDocument: { document: 'terms' | 'privacy' | 'rules' };
};

export const communityRoutes: RouteDefinitions<CommunityRouteParams> = {
  Reviews: { component: ReviewsScreen },
  WriteReview: {
    component: WriteReviewScreen,
    options: { animation: 'slide_from_bottom' },
  },
  PhotoViewer: {
    component: PhotoViewerScreen,
    options: { animation: 'fade', gestureEnabled: false },
  },
  BlockedUsers: { component: BlockedUsersScreen },
  Moderation: { component: ModerationScreen },
  LegalDocument: { component: LegalDocumentScreen },
};

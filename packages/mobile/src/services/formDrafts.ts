// The unsent input of open forms. The system can kill an app in the background,
// and Android often does while the camera or the photo picker is open.

import type { NewReport } from '@wayover/shared';

import type { ReviewContent } from './reviews';
import type { StoreDefinition } from './storage/persistentStores';

export interface FormDraft {
  review: ReviewContent;
  report?: NewReport;
}

/** The navigation route that reopens a form with its draft. */
export interface DraftRoute {
  key: string;
  name: string;
  params: { crossingId: string; draft: FormDraft };
}

export const draftRoutesStore: StoreDefinition<DraftRoute[]> = {
  key: 'draftRoutes',
  version: 1,
  scope: 'user',
  initialValue: [],
};

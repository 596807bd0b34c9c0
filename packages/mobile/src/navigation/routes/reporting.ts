// The stack routes of reports, readings and the queue timer.

import type { Series } from '@wayover/shared';

import { MyReportsScreen } from '../../screens/main/reporting/MyReportsScreen';
import { QueueReadingScreen } from '../../screens/main/reporting/QueueReadingScreen';
import { QueueTimerScreen } from '../../screens/main/reporting/QueueTimerScreen';
import { ReportWaitScreen } from '../../screens/main/reporting/ReportWaitScreen';
import type { FormDraft } from '../../services/formDrafts';
import type { RouteDefinitions } from '../routeDefinition';

/** With `refusedItemId`, the form starts from that queue item and replaces it. */
type InputFormParams = Series & { refusedItemId?: string };

export type ReportingRouteParams = {
  ReportWait: InputFormParams & { isFromTimer?: boolean; draft?: FormDraft };
  QueueReading: InputFormParams;
  QueueTimer: undefined;
  MyReports: undefined;
};

const options = { animation: 'slide_from_bottom' } as const;

export const reportingRoutes: RouteDefinitions<ReportingRouteParams> = {
  ReportWait: { component: ReportWaitScreen, options },
  QueueReading: { component: QueueReadingScreen, options },
  QueueTimer: { component: QueueTimerScreen, options },
  MyReports: { component: MyReportsScreen },
};

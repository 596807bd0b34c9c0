// Evaluates wait alerts: one crossing after a change, and all of them each minute.

import { seriesSchema } from '@wayover/shared';

import {
  checkAllAlerts,
  checkCrossingAlerts,
} from '../services/alerts/checkAlerts';
import { CHECK_CROSSING_ALERTS_JOB } from '../services/alerts/triggers';
import type { Job } from './job';

const payloadSchema = seriesSchema.pick({ crossingId: true });

export const alertJobs: Job[] = [
  {
    name: CHECK_CROSSING_ALERTS_JOB,
    run: (context, payload) =>
      checkCrossingAlerts(context, payloadSchema.parse(payload).crossingId),
  },
  {
    name: 'checkAllAlerts',
    cron: '* * * * *',
    runAtStartup: true,
    run: checkAllAlerts,
  },
];

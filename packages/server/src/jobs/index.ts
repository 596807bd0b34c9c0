// Every background job and its schedule.

import { seriesSchema } from '@wayover/shared';

import {
  checkAllAlerts,
  checkCrossingAlerts,
} from '../services/alerts/checkAlerts';
import { CHECK_CROSSING_ALERTS_JOB } from '../services/alerts/triggers';
import { deleteExpiredRows } from '../services/cleanup';
import { sendFollowUpdates } from '../services/follow/sendFollowUpdates';
import { SEND_FOLLOW_UPDATES_JOB } from '../services/follow/triggers';
import { refreshDueFeeds } from '../services/guide/refreshFeeds';
import { refreshSubscriptions } from '../services/plans/receipts';
import { sendPendingPushes } from '../services/push/delivery';
import { deleteOldPushes, SEND_PUSHES_JOB } from '../services/push/outbox';
import { sweepOrphanedPhotos } from '../services/reviews/photoStorage';
import { enqueueDueReminders } from '../services/schengen/reminders';
import { refreshExpiredEstimates } from '../services/waits/refreshEstimates';
import type { Job } from './job';

const EACH_MINUTE = { cron: '* * * * *', runAtStartup: true };

const crossingPayloadSchema = seriesSchema.pick({ crossingId: true });

export const jobs: Job[] = [
  {
    name: CHECK_CROSSING_ALERTS_JOB,
    run: (context, payload) =>
      checkCrossingAlerts(
        context,
        crossingPayloadSchema.parse(payload).crossingId
      ),
  },
  { name: 'checkAllAlerts', ...EACH_MINUTE, run: checkAllAlerts },
  {
    name: 'refreshExpiredEstimates',
    ...EACH_MINUTE,
    run: refreshExpiredEstimates,
  },
  // A change also enqueues these two. Their schedule covers retries, follows
  // that end and a killed worker.
  { name: SEND_PUSHES_JOB, ...EACH_MINUTE, run: sendPendingPushes },
  { name: SEND_FOLLOW_UPDATES_JOB, ...EACH_MINUTE, run: sendFollowUpdates },

  {
    name: 'enqueueDueReminders',
    cron: '5 * * * *',
    runAtStartup: true,
    run: enqueueDueReminders,
  },
  { name: 'deleteExpiredRows', cron: '17 * * * *', run: deleteExpiredRows },
  {
    name: 'refreshDueFeeds',
    cron: '23 * * * *',
    runAtStartup: true,
    run: refreshDueFeeds,
  },
  { name: 'sweepOrphanedPhotos', cron: '37 * * * *', run: sweepOrphanedPhotos },
  {
    name: 'refreshSubscriptions',
    cron: '41 * * * *',
    run: refreshSubscriptions,
  },
  { name: 'deleteOldPushes', cron: '23 3 * * *', run: deleteOldPushes },
];

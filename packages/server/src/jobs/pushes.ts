// Sends pending pushes, and deletes old ones.

import { sendPendingPushes } from '../services/push/delivery';
import { deleteOldPushes, SEND_PUSHES_JOB } from '../services/push/outbox';
import type { Job } from './job';

export const pushJobs: Job[] = [
  // Enqueued with each push. The schedule covers a worker that was killed.
  {
    name: SEND_PUSHES_JOB,
    cron: '* * * * *',
    runAtStartup: true,
    run: sendPendingPushes,
  },
  { name: 'deleteOldPushes', cron: '23 3 * * *', run: deleteOldPushes },
];

// Pushes changed waits to the lock screens that follow them.

import { sendFollowUpdates } from '../services/follow/sendFollowUpdates';
import { SEND_FOLLOW_UPDATES_JOB } from '../services/follow/triggers';
import type { Job } from './job';

export const followJobs: Job[] = [
  // Enqueued after a change. The schedule covers ended follows, retries and a killed worker.
  {
    name: SEND_FOLLOW_UPDATES_JOB,
    cron: '* * * * *',
    runAtStartup: true,
    run: sendFollowUpdates,
  },
];

// Refreshes stored estimates each minute, as inputs leave the 3-hour window.

import { refreshExpiredEstimates } from '../services/waits/refreshEstimates';
import type { Job } from './job';

export const estimateJobs: Job[] = [
  {
    name: 'refreshExpiredEstimates',
    cron: '* * * * *',
    runAtStartup: true,
    run: refreshExpiredEstimates,
  },
];

// Hourly refresh of the rate and fuel feeds that are due.

import { refreshDueFeeds } from '../services/guide/refreshFeeds';
import type { Job } from './job';

export const guideJobs: Job[] = [
  {
    name: 'refreshDueFeeds',
    cron: '23 * * * *',
    runAtStartup: true,
    run: refreshDueFeeds,
  },
];

// Hourly deletion of expired codes, sessions, suspended addresses and failed jobs.

import { deleteExpiredRows } from '../services/cleanup';
import type { Job } from './job';

export const cleanupJobs: Job[] = [
  { name: 'deleteExpiredRows', cron: '17 * * * *', run: deleteExpiredRows },
];

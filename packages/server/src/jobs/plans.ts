// Hourly check of the subscriptions that are due to renew.

import { refreshSubscriptions } from '../services/plans/receipts';
import type { Job } from './job';

export const planJobs: Job[] = [
  {
    name: 'refreshSubscriptions',
    cron: '41 * * * *',
    run: refreshSubscriptions,
  },
];

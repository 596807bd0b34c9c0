// Every background job.

import { alertJobs } from './alerts';
import { cleanupJobs } from './cleanup';
import { communityJobs } from './community';
import { estimateJobs } from './estimates';
import { followJobs } from './follow';
import { guideJobs } from './guide';
import { planJobs } from './plans';
import { pushJobs } from './pushes';
import { reminderJobs } from './reminders';
import type { Job } from './job';

export const jobs: Job[] = [
  ...alertJobs,
  ...cleanupJobs,
  ...communityJobs,
  ...estimateJobs,
  ...followJobs,
  ...guideJobs,
  ...planJobs,
  ...pushJobs,
  ...reminderJobs,
];

// Hourly deletion of stored photos that no review refers to.

import { sweepOrphanedPhotos } from '../services/reviews/photoStorage';
import type { Job } from './job';

export const communityJobs: Job[] = [
  { name: 'sweepOrphanedPhotos', cron: '37 * * * *', run: sweepOrphanedPhotos },
];

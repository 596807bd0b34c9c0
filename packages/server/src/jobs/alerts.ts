import type { Job } from './job';

export const alertJobs: Job[] = [];

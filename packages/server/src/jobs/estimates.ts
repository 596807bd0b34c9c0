import type { Job } from './job';

export const estimateJobs: Job[] = [];

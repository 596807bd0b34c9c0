import type { Job } from './job';

export const guideJobs: Job[] = [];

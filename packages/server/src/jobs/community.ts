import type { Job } from './job';

export const communityJobs: Job[] = [];

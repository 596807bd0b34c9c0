import type { Job } from './job';

export const reminderJobs: Job[] = [];

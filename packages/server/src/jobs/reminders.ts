// Hourly Schengen reminders, for the time zones in which it is daytime.

import { enqueueDueReminders } from '../services/schengen/reminders';
import type { Job } from './job';

export const reminderJobs: Job[] = [
  {
    name: 'enqueueDueReminders',
    cron: '5 * * * *',
    runAtStartup: true,
    run: enqueueDueReminders,
  },
];

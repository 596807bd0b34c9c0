// Drops the seconds of an instant. date-fns's startOfMinute goes through local
// time, which moves an instant in the hour that repeats when DST ends.

import { MINUTE_MS } from '@wayover/shared';

export function truncateToMinute(instant: Date): Date {
  return new Date(Math.floor(instant.getTime() / MINUTE_MS) * MINUTE_MS);
}

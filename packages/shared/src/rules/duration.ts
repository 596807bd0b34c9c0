// Millisecond lengths of fixed durations, and rounding to them.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/**
 * date-fns's `startOfMinute` goes through local time, which moves an instant
 * in the hour that repeats when DST ends.
 */
export function truncateToMinute(instant: Date): Date {
  return new Date(Math.floor(instant.getTime() / MINUTE_MS) * MINUTE_MS);
}

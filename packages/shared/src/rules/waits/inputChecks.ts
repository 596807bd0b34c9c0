// Validates a report or a queue reading and derives its minutes.

import type { Crossing, Vehicle } from '../../contracts';
import type { waits } from '../../messages/en/waits';
import { DAY_MS, MINUTE_MS } from '../duration';
import { roundHalfUp } from './rounding';

export const MAX_WAIT_MINUTES = 1440;
export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const MAX_INPUT_AGE_MS = 365 * DAY_MS;
/** Vehicles per lane per minute. */
export const DEFAULT_THROUGHPUT = 2;

/** An ISO 8601 string or a Date. */
type Instant = string | Date;

export type WaitProblem = keyof typeof waits.problems;
export type WaitCheck<Field extends string = string> =
  | { isValid: true; minutes: number }
  | { isValid: false; problem: WaitProblem; field: Field };

function findTimeProblem(time: Instant, now: Date): WaitProblem | null {
  const ageMs = now.getTime() - new Date(time).getTime();
  if (ageMs < -MAX_CLOCK_SKEW_MS) return 'time_in_future';
  if (ageMs > MAX_INPUT_AGE_MS) return 'time_too_old';
  return null;
}

/** Judges the exact instants, and only then rounds the wait. */
export function checkReportWindow(
  { joinedAt, crossedAt }: { joinedAt: Instant; crossedAt: Instant },
  now: Date
): WaitCheck<'joinedAt' | 'crossedAt'> {
  const waitMs = new Date(crossedAt).getTime() - new Date(joinedAt).getTime();
  const problem =
    waitMs < 0 ? 'crossed_before_joined' : findTimeProblem(crossedAt, now);
  if (problem) return { isValid: false, problem, field: 'crossedAt' };
  if (waitMs > MAX_WAIT_MINUTES * MINUTE_MS)
    return { isValid: false, problem: 'wait_too_long', field: 'joinedAt' };
  return { isValid: true, minutes: roundHalfUp(waitMs / MINUTE_MS) };
}

export function getThroughput(
  crossing: Pick<Crossing, 'throughput'>,
  vehicle: Vehicle
): number {
  return crossing.throughput[vehicle] ?? DEFAULT_THROUGHPUT;
}

export function deriveReadingMinutes(
  carsQueueing: number,
  lanesOpen: number,
  throughput: number
): number {
  return roundHalfUp(carsQueueing / lanesOpen / throughput);
}

/** `reading` must already satisfy `carsQueueingSchema` and `lanesOpenSchema`. */
export function checkReading(
  reading: { observedAt: Instant; carsQueueing: number; lanesOpen: number },
  throughput: number,
  now: Date
): WaitCheck<'observedAt' | 'carsQueueing'> {
  const { observedAt, carsQueueing, lanesOpen } = reading;
  const problem = findTimeProblem(observedAt, now);
  if (problem) return { isValid: false, problem, field: 'observedAt' };

  const minutes = deriveReadingMinutes(carsQueueing, lanesOpen, throughput);
  if (minutes > MAX_WAIT_MINUTES)
    return { isValid: false, problem: 'queue_too_long', field: 'carsQueueing' };
  return { isValid: true, minutes };
}

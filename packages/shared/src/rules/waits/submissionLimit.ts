// How often one user may send a report or a reading for a crossing and direction.

import type { WaitInputKind, WaitInputStatus } from '../../contracts';
import { MINUTE_MS } from '../duration';

export const SUBMISSION_INTERVAL_MS: Record<WaitInputKind, number> = {
  report: 30 * MINUTE_MS,
  reading: 10 * MINUTE_MS,
};

/** The `details` of a report's 429 with the code `too_soon`. */
export interface TooSoonDetails {
  lastCrossedAt: string;
}

/**
 * Returns the milliseconds until another input is accepted, or 0 if it is now.
 * `submissions` are the user's inputs of `kind` there, latest receipt first.
 * Only the latest is excused by withdrawal, which allows one correction.
 */
export function computeSubmissionDelayMs(
  kind: WaitInputKind,
  submissions: readonly { createdAt: Date; status: WaitInputStatus }[],
  now: Date
): number {
  const [latest, previous] = submissions;
  const limiting = latest?.status === 'withdrawn' ? previous : latest;
  if (!limiting) return 0;
  const elapsedMs = now.getTime() - limiting.createdAt.getTime();
  return Math.max(0, SUBMISSION_INTERVAL_MS[kind] - elapsedMs);
}

/**
 * True if two reports describe separate trips. An offline report refused as
 * `too_soon` may be resent after Retry-After only in that case.
 */
export function isSeparateTrip(
  crossedAt: string,
  lastCrossedAt: string
): boolean {
  const intervalMs = Date.parse(crossedAt) - Date.parse(lastCrossedAt);
  return Math.abs(intervalMs) >= SUBMISSION_INTERVAL_MS.report;
}

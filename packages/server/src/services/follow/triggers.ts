// Schedules follow updates. It listens to the change feed, so a report's
// transaction does no work for followers.

import { SECOND_MS } from '@wayover/shared';

import type { ServiceContext } from '../../context';
import type { Database } from '../../db/connection';
import { enqueueJob, type EnqueueOptions } from '../../db/jobQueue';
import { WAIT_INPUTS_TOPIC } from '../waits/refreshEstimates';

export const SEND_FOLLOW_UPDATES_JOB = 'sendFollowUpdates';

const COALESCING_WINDOW_MS = 2 * SECOND_MS;

export function enqueueFollowUpdates(
  db: Database,
  options: EnqueueOptions = {}
): Promise<void> {
  // The job also runs every minute, which retries a failed attempt.
  return enqueueJob(
    db,
    SEND_FOLLOW_UPDATES_JOB,
    {},
    { ...options, maxAttempts: 1 }
  );
}

/** Repeated calls leave one pending job. */
export function postponeFollowUpdates(db: Database): Promise<void> {
  return enqueueFollowUpdates(db, {
    key: SEND_FOLLOW_UPDATES_JOB,
    delayMs: COALESCING_WINDOW_MS,
  });
}

/** The first change opens a window. One job, at its end, covers every change in it. */
export function watchFollowedEstimates({
  changes,
  db,
  logger,
}: ServiceContext): void {
  let windowEndMs = 0;
  changes.subscribe(WAIT_INPUTS_TOPIC, () => {
    if (performance.now() < windowEndMs) return;
    windowEndMs = performance.now() + COALESCING_WINDOW_MS;
    enqueueFollowUpdates(db, { delayMs: COALESCING_WINDOW_MS }).catch(error =>
      logger.warn({ err: error }, 'enqueueing follow updates failed')
    );
  });
}

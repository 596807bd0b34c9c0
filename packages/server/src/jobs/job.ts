// The shape of a background job.

import type { ServiceContext } from '../context';

/**
 * A job that throws is retried with back-off, so `run` must be idempotent. One
 * whose process is killed stays locked for 4 h; urgent work needs a `cron` sweep.
 */
export interface Job {
  /** The name passed to `enqueueJob`. */
  name: string;
  /** A five-field UTC schedule. Each occurrence runs in one process. */
  cron?: string;
  /** Also enqueues the job whenever a server starts. */
  runAtStartup?: boolean;
  run(context: ServiceContext, payload: unknown): Promise<unknown>;
}

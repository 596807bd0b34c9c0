// Background jobs, stored in PostgreSQL by graphile-worker.

import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  runMigrations,
  type CronItem,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import pg from 'pg';
import type { Logger } from 'pino';

import { buildClientConfig, type Database } from './connection';

export const WORKER_CONCURRENCY = 3;
export const JOB_QUERY_TIMEOUT_MS = 120_000;
const RESTART_INTERVAL_MS = 1000;
const DEFAULT_MAX_ATTEMPTS = 10;

export interface EnqueueOptions {
  /** Replaces a pending job that has the same key. */
  key?: string;
  delayMs?: number;
  maxAttempts?: number;
}

/** When `db` is a transaction, the job commits or rolls back with it. */
export async function enqueueJob(
  db: Database,
  name: string,
  payload: object = {},
  { key, delayMs = 0, maxAttempts = DEFAULT_MAX_ATTEMPTS }: EnqueueOptions = {}
): Promise<void> {
  await db.raw(
    `SELECT 1 FROM graphile_worker.add_job(
       ?, ?::json, job_key => ?, max_attempts => ?,
       run_at => now() + ? * interval '1 millisecond')`,
    [name, JSON.stringify(payload), key ?? null, maxAttempts, delayMs]
  );
}

/** graphile-worker deletes a job that succeeds and keeps one that never did. */
export async function deleteExhaustedJobs(db: Database): Promise<void> {
  await db.raw(
    `SELECT 1 FROM graphile_worker.complete_jobs(ARRAY(
       SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts))`
  );
}

function adaptLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => {
    if (level === 'error' || level === 'warning') logger.warn(message);
  });
}

function openWorkerPool(
  databaseUrl: string,
  logger: Logger,
  timeoutMs?: number
): pg.Pool {
  const logError = (error: Error): void =>
    logger.warn({ err: error }, 'job queue connection failed');
  return new pg.Pool({
    ...buildClientConfig(databaseUrl, timeoutMs),
    max: WORKER_CONCURRENCY + 1,
  })
    .on('error', logError)
    .on('connect', client => client.on('error', logError));
}

export async function migrateJobQueue(
  databaseUrl: string,
  logger: Logger
): Promise<void> {
  const pgPool = openWorkerPool(databaseUrl, logger);
  try {
    await runMigrations({ pgPool, logger: adaptLogger(logger) });
  } finally {
    await pgPool.end();
  }
}

/** Retries until the database answers. Resolves with null if `signal` aborts first. */
async function restartRunner(
  options: RunnerOptions,
  signal: AbortSignal
): Promise<Runner | null> {
  while (!signal.aborted) {
    try {
      // graphile-worker caches a runner's state by the identity of its options.
      return await run({ ...options });
    } catch (error) {
      options.logger?.warn(`job runner restart failed: ${error}`);
      await setTimeout(RESTART_INTERVAL_MS);
    }
  }
  return null;
}

/** Replaces a runner that stops by itself. Stops the current one when `signal` aborts. */
async function superviseRunner(
  firstRunner: Runner,
  options: RunnerOptions,
  signal: AbortSignal
): Promise<void> {
  const aborted = once(signal, 'abort');
  let runner: Runner | null = firstRunner;
  while (runner) {
    await Promise.race([runner.promise, aborted]);
    // stop() rejects if the runner has already stopped.
    await Promise.allSettled([runner.stop(), runner.promise]);
    runner = await restartRunner(options, signal);
  }
}

/** Resolves with a function that waits for running jobs and stops the worker. */
export async function startJobWorker(
  databaseUrl: string,
  logger: Logger,
  taskList: TaskList,
  cronItems: CronItem[]
): Promise<() => Promise<void>> {
  const pgPool = openWorkerPool(databaseUrl, logger, JOB_QUERY_TIMEOUT_MS);
  const options: RunnerOptions = {
    pgPool,
    taskList,
    parsedCronItems: parseCronItems(cronItems),
    concurrency: WORKER_CONCURRENCY,
    logger: adaptLogger(logger),
    noHandleSignals: true,
    // Unbatched, the query that records a job's result is never awaited, so its
    // failure is an unhandled rejection. Batched, its failure stops the runner.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
  const shutdown = new AbortController();
  const supervision = superviseRunner(
    await run(options),
    options,
    shutdown.signal
  );
  return async () => {
    shutdown.abort();
    await supervision;
    await pgPool.end();
  };
}

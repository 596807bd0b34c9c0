// Background jobs, stored in PostgreSQL by graphile-worker.

import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  runMigrations,
  type CronItem,
  type TaskList,
} from 'graphile-worker';
import pg from 'pg';
import type { Logger } from 'pino';

import { CONNECT_TIMEOUT_MS, type Database } from './connection';

const WORKER_CONCURRENCY = 3;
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

function openWorkerPool(databaseUrl: string, logger: Logger): pg.Pool {
  const logError = (error: Error): void =>
    logger.warn({ err: error }, 'job queue connection failed');
  return new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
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

/** Resolves with a function that waits for running jobs and stops the worker. */
export async function startJobWorker(
  databaseUrl: string,
  logger: Logger,
  taskList: TaskList,
  cronItems: CronItem[]
): Promise<() => Promise<void>> {
  const pgPool = openWorkerPool(databaseUrl, logger);
  const runner = await run({
    pgPool,
    taskList,
    parsedCronItems: parseCronItems(cronItems),
    concurrency: WORKER_CONCURRENCY,
    logger: adaptLogger(logger),
    noHandleSignals: true,
  });
  return async () => {
    await runner.stop();
    await pgPool.end();
  };
}

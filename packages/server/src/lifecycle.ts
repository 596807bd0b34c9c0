// Starts and stops one server: the HTTP listener, the change feed and the job worker.

import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createRequestListener } from './app';
import { SetupError } from './config/setupError';
import type { ServerContext } from './context';
import { openDatabase } from './db/connection';
import {
  enqueueJob,
  JOB_QUERY_TIMEOUT_MS,
  startJobWorker,
  WORKER_CONCURRENCY,
} from './db/jobQueue';
import { jobs as defaultJobs } from './jobs';
import type { Job } from './jobs/job';
import type { Route } from './routes/support/route';
import { watchFollowedEstimates } from './services/follow/triggers';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;
/** Longer than the 60 s idle timeout of common load balancers. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

export interface ServerOptions {
  extraRoutes?: Route[];
  jobs?: Job[];
}

export interface RunningServer {
  port: number;
  /** One object for all jobs, because the catalogue is cached per context. */
  jobContext: ServerContext;
  /** Finishes running requests and jobs, then closes every connection. */
  stop(): Promise<void>;
}

/** Jobs have their own pool, because their statements may outlast a request's timeout. */
function createJobContext(context: ServerContext): ServerContext {
  const { DATABASE_URL, DATABASE_POOL_SIZE } = context.settings;
  const poolSize = Math.min(DATABASE_POOL_SIZE, WORKER_CONCURRENCY);
  const db = openDatabase(DATABASE_URL, poolSize, JOB_QUERY_TIMEOUT_MS);
  return { ...context, db };
}

async function startJobs(
  context: ServerContext,
  jobs: Job[]
): Promise<() => Promise<void>> {
  const taskList = Object.fromEntries(
    jobs.map(job => [
      job.name,
      async (payload: unknown) => {
        await job.run(context, payload);
      },
    ])
  );
  const cronItems = jobs.flatMap(({ name, cron }) =>
    cron ? [{ task: name, match: cron }] : []
  );
  for (const { name } of jobs.filter(job => job.runAtStartup)) {
    await enqueueJob(context.db, name, {}, { key: `startup:${name}` });
  }
  return startJobWorker(
    context.settings.DATABASE_URL,
    context.logger,
    taskList,
    cronItems
  );
}

async function openListener(
  context: ServerContext,
  extraRoutes?: Route[]
): Promise<Server> {
  const { HOST, PORT } = context.settings;
  const server = createServer(createRequestListener(context, extraRoutes));
  server.listen(PORT, HOST);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new SetupError(
      `Cannot listen on ${HOST}:${PORT} (${(error as NodeJS.ErrnoException).code}). Free that port or set PORT.`
    );
  }
  return server;
}

async function closeListener(server: Server): Promise<void> {
  // close() leaves a keep-alive connection open if it is busy at that moment.
  const idleTimer = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS
  );
  const timeout = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS
  );
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(timeout);
}

/** The database must already be migrated: see `prepareDatabase`. */
export async function startServer(
  context: ServerContext,
  { extraRoutes, jobs = defaultJobs }: ServerOptions = {}
): Promise<RunningServer> {
  const shutdown = new AbortController();
  await context.changes.startListening(shutdown.signal);
  watchFollowedEstimates(context);
  const server = await openListener(context, extraRoutes);
  const jobContext = createJobContext(context);
  const stopJobs = await startJobs(jobContext, jobs);

  return {
    port: (server.address() as AddressInfo).port,
    jobContext,
    async stop() {
      await Promise.all([closeListener(server), stopJobs()]);
      shutdown.abort();
      await Promise.all([context.db.destroy(), jobContext.db.destroy()]);
    },
  };
}

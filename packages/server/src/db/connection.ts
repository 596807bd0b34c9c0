// Opens the Knex pool and classifies connection failures.

import knex, { type Knex } from 'knex';
import pg from 'pg';

/** The pool or a transaction. Inside a transaction, always pass the transaction. */
export type Database = Knex;
export type Transaction = Knex.Transaction;

const CONNECT_TIMEOUT_MS = 3000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const MAX_ACQUIRE_TIMEOUT_MS = 10_000;
/** Lets PostgreSQL cancel a slow statement first, which keeps the connection. */
const CLIENT_TIMEOUT_MARGIN_MS = 500;
/** Frees the locks of a process that has vanished inside a transaction. */
const MIN_IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

// SQLSTATE 08 is a connection failure, 53 insufficient resources, 57 a shutdown
// or a cancelled statement, and 55000 a database that accepts no connections.
const UNAVAILABLE_CODE_PATTERN =
  /^(08|53|57|55000|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)/;
// pg and Knex raise these without a code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /Connection (terminated|ended)|not queryable|timeout expired|Query read timeout|Timeout acquiring a connection|Unable to acquire a connection/;

// By default pg converts a `date` to local midnight, which shifts it in JSON.
pg.types.setTypeParser(pg.types.builtins.DATE, value => value);

/** Without `timeoutMs`, a query can take any time. */
export function buildClientConfig(
  databaseUrl: string,
  timeoutMs?: number
): pg.ClientConfig & Knex.PgConnectionConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    query_timeout: timeoutMs && timeoutMs + CLIENT_TIMEOUT_MARGIN_MS,
    // Only in pipeline mode does pg close the connection of a query that timed
    // out. Otherwise it returns to the pool, hung and in an open transaction.
    pipeline: timeoutMs !== undefined,
  };
}

/** SET is used because PgBouncer refuses these as start-up parameters. */
function buildTimeoutStatements(timeoutMs: number): string {
  const idleTimeoutMs = Math.max(timeoutMs, MIN_IDLE_TRANSACTION_TIMEOUT_MS);
  return `SET statement_timeout = ${timeoutMs};
          SET idle_in_transaction_session_timeout = ${idleTimeoutMs}`;
}

/** `timeoutMs` limits each statement, and each wait for a connection. */
export function openDatabase(
  databaseUrl: string,
  poolSize: number,
  timeoutMs?: number
): Database {
  const pool: Knex.PoolConfig = { min: 0, max: poolSize };
  if (timeoutMs)
    pool.afterCreate = (client: pg.Client, done: (error: Error) => void) =>
      client.query(buildTimeoutStatements(timeoutMs), done);

  return knex({
    client: 'pg',
    connection: buildClientConfig(databaseUrl, timeoutMs),
    pool,
    acquireConnectionTimeout: Math.min(
      timeoutMs ?? Infinity,
      MAX_ACQUIRE_TIMEOUT_MS
    ),
    // Keeps bound values, such as email addresses, out of error messages.
    compileSqlOnError: false,
    // Knex prints connection errors as plain text and also throws them.
    log: { warn: () => undefined },
  });
}

export async function pingDatabase(db: Database): Promise<void> {
  await db.raw('SELECT 1').timeout(CONNECT_TIMEOUT_MS);
}

export function isDatabaseUnavailableError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '' } = error as { code?: string };
  return (
    UNAVAILABLE_CODE_PATTERN.test(code) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(error.message)
  );
}

/** Serialises transactions that pass the same `key`, until commit or rollback. */
export async function acquireAdvisoryLock(
  trx: Transaction,
  key: string
): Promise<void> {
  await trx.raw('SELECT pg_advisory_xact_lock(hashtextextended(?, 0))', [key]);
}

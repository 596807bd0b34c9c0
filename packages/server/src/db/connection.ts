// Opens the Knex pool and classifies connection failures.

import knex, { type Knex } from 'knex';
import pg from 'pg';

/** The pool or a transaction. Inside a transaction, always pass the transaction. */
export type Database = Knex;
export type Transaction = Knex.Transaction;

export const CONNECT_TIMEOUT_MS = 3000;
export const KEEP_ALIVE_DELAY_MS = 10_000;
const ACQUIRE_TIMEOUT_MS = 10_000;

// SQLSTATE 08 is a connection failure, 53 insufficient resources, 57P a
// shutdown, and 55000 a database that accepts no connections.
const UNAVAILABLE_CODE_PATTERN =
  /^(08|53|57P|55000|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)/;
// pg and Knex raise these without a code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /Connection (terminated|ended)|not queryable|timeout expired|Timeout acquiring a connection|Unable to acquire a connection/;

// By default pg converts a `date` to local midnight, which shifts it in JSON.
pg.types.setTypeParser(pg.types.builtins.DATE, value => value);

export function openDatabase(databaseUrl: string, poolSize: number): Database {
  return knex({
    client: 'pg',
    connection: {
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    },
    pool: { min: 0, max: poolSize },
    acquireConnectionTimeout: ACQUIRE_TIMEOUT_MS,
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

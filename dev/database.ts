// Creates the development database and the temporary ones of tests and benchmarks.

import { randomBytes } from 'node:crypto';

import { SetupError } from '../packages/server/src/config/setupError';
import {
  openDatabase,
  pingDatabase,
  type Database,
} from '../packages/server/src/db/connection';
import {
  DEVELOPMENT_MARKER_TABLE,
  hasDevelopmentMarker,
} from '../packages/server/src/db/migrate';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/wayover_dev';
const INVALID_AUTHORIZATION_CLASS = '28';
const INSUFFICIENT_PRIVILEGE = '42501';

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function buildDatabaseUrl(databaseName: string): string {
  if (!URL.canParse(DEVELOPMENT_DATABASE_URL)) {
    throw new SetupError(
      `DATABASE_URL is not a URL. Write it like ${DEFAULT_DATABASE_URL}`
    );
  }
  const url = new URL(DEVELOPMENT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

function describeFix(errorCode: string): string {
  if (errorCode.startsWith(INVALID_AUTHORIZATION_CLASS)) {
    return `Set the default password:\n  sudo -u postgres psql -c "ALTER ROLE postgres PASSWORD 'postgres'"`;
  }
  if (errorCode === INSUFFICIENT_PRIVILEGE)
    return 'Let the role create databases: ALTER ROLE <name> CREATEDB';
  return 'Start PostgreSQL 15 or later, for example:\n  sudo service postgresql start';
}

function throwWithFix({ code = '', message }: NodeJS.ErrnoException): never {
  throw new SetupError(
    [
      `Cannot use PostgreSQL at ${new URL(DEVELOPMENT_DATABASE_URL).host}: ${message || code}`,
      describeFix(code),
      'Or set DATABASE_URL to another server, with a role that may create databases.',
    ].join('\n')
  );
}

export async function runOnDatabase<T>(
  databaseUrl: string,
  task: (db: Database) => PromiseLike<T>
): Promise<T> {
  const db = openDatabase(databaseUrl, 1);
  try {
    await pingDatabase(db).catch(throwWithFix);
    return await task(db);
  } finally {
    await db.destroy();
  }
}

/** Runs `task` on the server's maintenance database, `postgres`. */
export function runOnDatabaseServer<T>(
  task: (db: Database) => PromiseLike<T>
): Promise<T> {
  return runOnDatabase(buildDatabaseUrl('postgres'), task);
}

/** Creates and marks the database. Refuses an unmarked one that has tables. */
export async function ensureDevelopmentDatabase(): Promise<void> {
  await runOnDatabaseServer(async db => {
    const databaseName = getDatabaseName(DEVELOPMENT_DATABASE_URL);
    const existingRow = await db('pg_database')
      .where({ datname: databaseName })
      .first('datname');
    if (!existingRow)
      await db.raw('CREATE DATABASE ??', [databaseName]).catch(throwWithFix);
  });

  await runOnDatabase(DEVELOPMENT_DATABASE_URL, async db => {
    if (await hasDevelopmentMarker(db)) return;
    if (await db('pg_stat_user_tables').first('relname')) {
      throw new SetupError(
        `The database "${getDatabaseName(DEVELOPMENT_DATABASE_URL)}" holds data and was not set up by \`npm run dev\`. Set DATABASE_URL to a new or empty database.`
      );
    }
    await db.raw('CREATE TABLE ?? ()', [DEVELOPMENT_MARKER_TABLE]);
  });
}

/** The database is empty, or a copy of the one at `templateUrl`. */
export async function createTemporaryDatabase(
  templateUrl?: string
): Promise<TemporaryDatabase> {
  const databaseName = `wayover_tmp_${randomBytes(6).toString('hex')}`;
  const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  await runOnDatabaseServer(db =>
    db
      .raw('CREATE DATABASE ?? TEMPLATE ??', [databaseName, templateName])
      .catch(throwWithFix)
  );
  return {
    url: buildDatabaseUrl(databaseName),
    async drop() {
      await runOnDatabaseServer(db =>
        db.raw('DROP DATABASE IF EXISTS ?? WITH (FORCE)', [databaseName])
      );
    },
  };
}

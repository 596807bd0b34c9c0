// Applies pending migrations, and records whether a database is for development.

import type { Knex } from 'knex';

import { acquireAdvisoryLock, openDatabase, type Database } from './connection';
import { migrations } from './migrations';

const migrationSource: Knex.MigrationSource<string> = {
  getMigrations: async () => Object.keys(migrations),
  getMigrationName: name => name,
  getMigration: async name => migrations[name]!,
};

export async function migrateSchema(db: Database): Promise<void> {
  await db.migrate.latest({ migrationSource });
}

/**
 * Runs `task` in one process at a time. Knex's own lock does not cover creating
 * its tables. The lock has its own connection, so a pool of 1 cannot deadlock.
 */
export async function runWithSetupLock(
  databaseUrl: string,
  task: () => Promise<void>
): Promise<void> {
  const lockDatabase = openDatabase(databaseUrl, 1);
  try {
    await lockDatabase.transaction(async trx => {
      await acquireAdvisoryLock(trx, 'setup');
      await task();
    });
  } finally {
    await lockDatabase.destroy();
  }
}

/** The development entry creates this table in the database that it sets up. */
export const DEVELOPMENT_MARKER_TABLE = 'development_marker';

export function hasDevelopmentMarker(db: Database): Promise<boolean> {
  return db.schema.hasTable(DEVELOPMENT_MARKER_TABLE);
}

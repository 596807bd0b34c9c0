// Brings a database to the current release: migrations, then the shipped data.

import { SetupError } from '../config/setupError';
import type { ServiceContext } from '../context';
import { openDatabase, pingDatabase } from '../db/connection';
import { migrateJobQueue } from '../db/jobQueue';
import {
  hasDevelopmentMarker,
  migrateSchema,
  runWithSetupLock,
} from '../db/migrate';
import { seedCrossings } from './crossings/seedCrossings';
import { seedGuide } from './guide/seedGuide';

export async function assertDatabaseReachable({
  db,
}: ServiceContext): Promise<void> {
  try {
    await pingDatabase(db);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(`Cannot connect to DATABASE_URL: ${message || code}`);
  }
}

export async function assertProductionDatabase(
  context: ServiceContext
): Promise<void> {
  await assertDatabaseReachable(context);
  if (await hasDevelopmentMarker(context.db)) {
    throw new SetupError(
      'DATABASE_URL names a development database, which can hold sample data. Use a separate database for production.'
    );
  }
}

/** Idempotent, and safe when several processes start at once. */
export async function prepareDatabase(context: ServiceContext): Promise<void> {
  const { DATABASE_URL, DATABASE_POOL_SIZE } = context.settings;
  // Unlike a server's `context.db`, this pool has no query timeout.
  const db = openDatabase(DATABASE_URL, DATABASE_POOL_SIZE);
  await runWithSetupLock(DATABASE_URL, async () => {
    await migrateJobQueue(DATABASE_URL, context.logger);
    await migrateSchema(db);
    await seedCrossings({ ...context, db });
    await seedGuide({ ...context, db });
  }).finally(() => db.destroy());
}

// Brings a database to the current release: migrations, then the shipped data.

import { SetupError } from '../config/setupError';
import { runWithoutQueryTimeout, type ServiceContext } from '../context';
import { pingDatabase } from '../db/connection';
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

async function migrateAndSeed(context: ServiceContext): Promise<void> {
  await migrateJobQueue(context.settings.DATABASE_URL, context.logger);
  await migrateSchema(context.db);
  await seedCrossings(context);
  await seedGuide(context);
}

/** Idempotent, and safe when several processes start at once. */
export async function prepareDatabase(context: ServiceContext): Promise<void> {
  await runWithSetupLock(context.settings.DATABASE_URL, () =>
    runWithoutQueryTimeout(context, migrateAndSeed)
  );
}

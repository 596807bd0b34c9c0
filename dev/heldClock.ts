// Sets the development server's clock. The held time is also stored in the
// database, where operator commands, which run in their own process, read it.

import {
  acquireAdvisoryLock,
  type Database,
} from '../packages/server/src/db/connection';
import { enqueueJob } from '../packages/server/src/db/jobQueue';
import { jobs } from '../packages/server/src/jobs';
import type { DevContext } from './context';

const CLOCK_TABLE = 'development_clock';

const catchUpJobs = jobs.filter(job => job.runAtStartup);

export function storeHeldTime(
  db: Database,
  heldAt: Date | null
): Promise<void> {
  return db.transaction(async trx => {
    await acquireAdvisoryLock(trx, CLOCK_TABLE);
    await trx.raw('CREATE TABLE IF NOT EXISTS ?? (held_at timestamptz)', [
      CLOCK_TABLE,
    ]);
    await trx(CLOCK_TABLE).delete();
    await trx(CLOCK_TABLE).insert({ held_at: heldAt });
  });
}

/** Returns null while the clock runs, and for a production database. */
export async function findHeldTime(db: Database): Promise<Date | null> {
  if (!(await db.schema.hasTable(CLOCK_TABLE))) return null;
  const [heldAt] = await db(CLOCK_TABLE).pluck('held_at');
  return heldAt;
}

/** Cron follows the system time, so this runs the jobs that `now` makes due. */
export async function setDevClock(
  context: DevContext,
  now: string | null
): Promise<void> {
  context.clock.holdAt(now);
  await storeHeldTime(context.db, context.clock.heldAt);
  for (const job of catchUpJobs) await job.run(context, {});
}

/** Has the server re-evaluate estimates and alerts by its own clock. */
export async function enqueueCatchUpJobs(db: Database): Promise<void> {
  for (const { name } of catchUpJobs) await enqueueJob(db, name);
}

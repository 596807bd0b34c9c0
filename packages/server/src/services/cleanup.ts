// Deletes rows that are no longer needed.

import type { ServiceContext } from '../context';
import { deleteExhaustedJobs } from '../db/jobQueue';
import { deleteExpiredSessions } from '../db/sessions';
import { deleteCodesBefore } from '../db/signInCodes';
import { deleteExpiredSuspendedAddresses } from '../db/suspensions';
import { CODE_RETENTION_MS } from './auth/signInCodes';

export async function deleteExpiredRows({
  db,
  clock,
}: ServiceContext): Promise<void> {
  const now = clock.now();
  await deleteCodesBefore(db, new Date(now.getTime() - CODE_RETENTION_MS));
  await deleteExpiredSessions(db, now);
  await deleteExpiredSuspendedAddresses(db, now);
  await deleteExhaustedJobs(db);
}

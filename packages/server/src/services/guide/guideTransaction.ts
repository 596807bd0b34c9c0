// The transaction that every write to the guide runs in.

import type { ServiceContext } from '../../context';
import { acquireAdvisoryLock, type Transaction } from '../../db/connection';

export const GUIDE_TOPIC = 'guide';

/** Serialises writers, and invalidates every process's cache on commit. */
export function runGuideTransaction<T>(
  { db, changes }: ServiceContext,
  write: (trx: Transaction) => Promise<T>
): Promise<T> {
  return db.transaction(async trx => {
    await acquireAdvisoryLock(trx, GUIDE_TOPIC);
    await changes.publish(trx, GUIDE_TOPIC);
    return write(trx);
  });
}
